import { useRef, useState } from 'react';
import type { TextInput } from 'react-native';
import type { FormSpec } from '@/components/keypad/useKeypadForm';
import { Button } from '@/components/ui/Button';
import type { IconName } from '@/components/ui/Icon';
import { Line } from '@/components/ui/Line';
import { Sheet } from '@/components/ui/Sheet';
import { Caption, ErrorText } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { faultOf } from '@/draft/fields';
import { DECIMAL } from '@/draft/notation';
import { textOf } from '@/draft/typing';
import { SettingRow } from './SettingRow';

/** Android shows no keyboard for a field that is focused before its dialog is. */
const FOCUS_DELAY_MS = 100;

interface Props {
  icon: IconName;
  spec: FormSpec;
  value: number | null;
  /** What the row reads. */
  shown: string | undefined;
  help: string;
  onSave(value: number | null): void;
  testID: string;
}

/** A row that opens a sheet for one number. */
export function NumberRow({ icon, spec, value, shown = 'Not set', help, onSave, testID }: Props) {
  const [typed, setTyped] = useState<{ text: string; fault?: string } | null>(null);
  const input = useRef<TextInput>(null);
  const current = textOf(spec.notation, value);
  const label = spec.unit ? `${spec.label} in ${spec.unit}` : spec.label;

  function save(text: string) {
    // Text that was not changed is not saved, which would round what is stored.
    if (text === current) return setTyped(null);
    const fault = faultOf(spec, text, spec.limit)?.message;
    setTyped(fault ? { text, fault } : null);
    if (!fault) onSave(spec.notation.read(text));
  }

  return (
    <>
      <SettingRow
        icon={icon}
        title={spec.label}
        value={shown}
        onPress={() => setTyped({ text: current })}
        testID={testID}
      />
      {typed && (
        <Sheet
          title={label}
          onShow={() => setTimeout(() => input.current?.focus(), FOCUS_DELAY_MS)}
          onClose={() => setTyped(null)}
        >
          <Caption>{help}</Caption>
          <TextField
            ref={input}
            label={label}
            inputMode={spec.notation === DECIMAL ? 'decimal' : 'numeric'}
            selectTextOnFocus={current !== ''}
            value={typed.text}
            invalid={typed.fault !== undefined}
            onChangeText={(text) => setTyped({ text })}
            onSubmitEditing={() => save(typed.text)}
            testID="number-input"
          />
          {typed.fault && <ErrorText testID="number-error">{typed.fault}</ErrorText>}
          <Line>
            {value !== null && (
              <Button grow label="Clear" onPress={() => save('')} testID="number-clear" />
            )}
            <Button
              grow
              look="accent"
              label="Save"
              onPress={() => save(typed.text)}
              testID="number-save"
            />
          </Line>
        </Sheet>
      )}
    </>
  );
}
