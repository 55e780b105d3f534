import { subDays } from 'date-fns/subDays';
import { useState } from 'react';
import { Button } from '@/components/ui/Button';
import { Line } from '@/components/ui/Line';
import { Sheet } from '@/components/ui/Sheet';
import { ErrorText } from '@/components/ui/Text';
import { startFault } from '@/draft/problems';
import { useLogbook } from '@/hooks/useLogbook';
import { stampAt, wallDate } from '@/rowing/calendar';
import { useEditing, useEditorActions } from './editorStore';

export function DateSheet({ onClose }: { onClose(): void }) {
  const { DatePicker, now } = useLogbook().services;
  const { startedAt, openedAt } = useEditing(({ draft }) => draft);
  const { change } = useEditorActions();
  const [latest] = useState(now);
  const [picked, setPicked] = useState(startedAt);
  const [fault, setFault] = useState<string | null>(null);

  function pick(date: Date) {
    const stamp = stampAt(date);
    setPicked(stamp);
    setFault(startFault(stamp, now()));
  }

  function choose(stamp: string) {
    if (stamp !== startedAt) change((draft) => ({ ...draft, startedAt: stamp }));
    onClose();
  }

  return (
    <Sheet title="When did you start?" onClose={() => choose(fault ? startedAt : picked)}>
      <Line>
        <Button grow label="Now" onPress={() => choose(openedAt)} testID="date-now" />
        <Button
          grow
          label="Yesterday"
          onPress={() => choose(stampAt(subDays(latest, 1)))}
          testID="date-yesterday"
        />
      </Line>
      <DatePicker value={wallDate(picked)} latest={new Date(latest)} onChange={pick} />
      {fault && <ErrorText testID="date-error">{fault}</ErrorText>}
      <Button
        look="accent"
        label="Use this date"
        disabled={fault !== null}
        onPress={() => choose(picked)}
        testID="date-done"
      />
    </Sheet>
  );
}
