import { Button } from '@/components/ui/Button';
import { Line } from '@/components/ui/Line';
import { Caption } from '@/components/ui/Text';
import { confirmStopwatch } from '@/draft/fromRun';
import { formatTime } from '@/rowing/clock';
import type { Run } from '@/rowing/timer';
import { useEditorActions } from './editorStore';

/** A phone's stopwatch is never quite the monitor, so its time has to be replaced or confirmed. */
export function StopwatchNotice({ run, onResume }: { run: Run; onResume(): void }) {
  const { reshape } = useEditorActions();
  return (
    <>
      <Caption>Type the monitor's time or its split, or confirm the stopwatch.</Caption>
      <Line>
        <Button
          grow
          face="smallStrong"
          label={`Confirm ${formatTime(run.finishTenths)}`}
          onPress={() => reshape((draft) => confirmStopwatch(draft, run))}
          testID="editor-confirm-time"
        />
        <Button
          grow
          face="smallStrong"
          label="Undo finish"
          onPress={onResume}
          testID="editor-resume"
        />
      </Line>
    </>
  );
}
