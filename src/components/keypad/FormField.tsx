import { StyleSheet } from 'react-native';
import { pressKey } from '@/draft/typing';
import { space } from '@/theme';
import { FaultMessage } from './FaultMessage';
import { InView } from './FieldScroll';
import { Keypad } from './Keypad';
import { NumberField } from './NumberField';
import type { KeypadForm } from './useKeypadForm';

interface Props<Name extends string> {
  form: KeypadForm<Name>;
  name: Name;
  testID: string;
}

export function FormField<Name extends string>({ form, name, testID }: Props<Name>) {
  const { label, notation, unit } = form.specs[name];
  const focused = form.focus === name;
  const text = form.shownText(name);
  const fault = form.shownFault(name);
  return (
    <InView active={focused} style={styles.field}>
      <NumberField
        wide
        label={label}
        notation={notation}
        unit={unit}
        text={text}
        focused={focused}
        selected={form.selected}
        invalid={fault !== null}
        onFocus={() => form.focusOn(name)}
        onText={(typed) => form.type(name, typed)}
        onNext={() => form.focusOn(undefined)}
        testID={testID}
      />
      {fault && (
        <FaultMessage fault={fault} onAccept={(meant) => form.type(name, meant)} testID={testID} />
      )}
    </InView>
  );
}

export function FormKeypad<Name extends string>({ form }: { form: KeypadForm<Name> }) {
  const { focus } = form;
  if (!focus) return null;
  return (
    <Keypad
      last
      notation={form.specs[focus].notation}
      onKey={(key) => form.type(focus, pressKey(form.shownText(focus), key, form.selected))}
      onNext={() => form.focusOn(undefined)}
    />
  );
}

const styles = StyleSheet.create({
  field: { gap: space.xs },
});
