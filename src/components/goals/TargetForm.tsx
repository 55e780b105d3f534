import type { ReactNode } from 'react';
import { FieldScroll } from '@/components/keypad/FieldScroll';
import { FormField, FormKeypad } from '@/components/keypad/FormField';
import { useKeypadForm, type FormSpec } from '@/components/keypad/useKeypadForm';
import { ProGate } from '@/components/pro/ProGate';
import { Button } from '@/components/ui/Button';
import { Confirm } from '@/components/ui/Confirm';
import { goBack, NavBar } from '@/components/ui/Headings';
import { Screen } from '@/components/ui/Screen';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useLogbook, usePro } from '@/hooks/useLogbook';
import type { LogRecord } from '@/rowing/record';
import { saveRecord } from '@/state/athlete';

interface Props {
  title: string;
  spec: FormSpec;
  current: number | undefined;
  goalOf(target: number): LogRecord;
  above?: ReactNode;
  below(target: number | null): ReactNode;
}

export function TargetForm({ title, spec, current, goalOf, above, below }: Props) {
  const book = useLogbook();
  const pro = usePro();
  const form = useKeypadForm({ target: spec }, { values: { target: current }, focus: 'target' });
  const target = form.valueIn('target');
  const typed = form.shownText('target') !== '';
  const guard = useLeaveGuard(typed && target !== current);

  function save() {
    // Leaving the field shows what is wrong with it.
    if (target === null) return form.focusOn(undefined);
    void saveRecord(book, goalOf(target)).then(() => guard.leave(goBack));
  }

  return (
    <Screen>
      <NavBar closes title={title}>
        {pro && (
          <Button look="accent" label="Save" disabled={!typed} onPress={save} testID="goal-save" />
        )}
      </NavBar>
      <ProGate>
        <FieldScroll>
          {above}
          <FormField form={form} name="target" testID="goal-target" />
          {below(target)}
        </FieldScroll>
        <FormKeypad form={form} />
      </ProGate>
      {guard.asking && (
        <Confirm
          question="Discard this target?"
          detail="What you typed has not been saved."
          confirmLabel="Discard"
          cancelLabel="Keep editing"
          onConfirm={guard.proceed}
          onCancel={guard.stay}
        />
      )}
    </Screen>
  );
}
