import { Button } from '@/components/ui/Button';
import { Line } from '@/components/ui/Line';
import { Caption } from '@/components/ui/Text';
import { textIn } from '@/draft/row';
import { useEditing, useEditorActions } from './editorStore';

/** A phone's stopwatch is never quite the monitor, so its time has to be replaced or confirmed. */
export function StopwatchNotice({ onResume }: { onResume(): void }) {
  const time = useEditing(({ draft }) => textIn(draft.piece, 'time'));
  const { reshape } = useEditorActions();
  return (
    <>
      <Caption>Type the monitor's time or its split, or confirm the stopwatch.</Caption>
      <Line>
        <Button
          grow
          face="smallStrong"
          label={`Confirm ${time}`}
          onPress={() => reshape((draft) => ({ ...draft, stopwatch: false }))}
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
