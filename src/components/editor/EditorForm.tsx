import { Button } from '@/components/ui/Button';
import { Switcher } from '@/components/ui/Switcher';
import { Caption } from '@/components/ui/Text';
import { hasReps } from '@/draft/draft';
import { layOutReps } from '@/draft/fromPiece';
import { needsValue } from '@/draft/row';
import { TYPE_LABEL } from '@/rowing/piece';
import { endsByHand } from '@/rowing/timer';
import { formatMeters } from '@/rowing/wording';
import type { OpenedDraft } from '@/state/drafts';
import { BenchmarkPick, MissedBenchmark } from './BenchmarkPick';
import { useEditing, useEditorActions } from './editorStore';
import { Extras } from './Extras';
import { FigureFields } from './PieceFields';
import { QuickStarts } from './QuickStarts';
import { RepList } from './RepList';
import { SetBuilder } from './SetBuilder';
import { StopwatchNotice } from './StopwatchNotice';
import { Summary } from './Summary';

interface Props {
  opened: OpenedDraft;
  onResumeRun(): void;
}

export function EditorForm({ opened: { original, run }, onResumeRun }: Props) {
  const type = useEditing(({ draft }) => draft.type);
  const byReps = useEditing(({ draft }) => hasReps(draft));
  const dropsReps = useEditing(({ draft }) => !hasReps(draft) && !draft.reps.every(needsValue));
  const { reshape } = useEditorActions();

  return (
    <>
      {run && endsByHand(run) ? (
        <StopwatchNotice run={run} onResume={onResumeRun} />
      ) : (
        <>
          <Switcher
            label="Type"
            options={TYPE_LABEL}
            value={type}
            onChange={(next) => reshape((draft) => ({ ...draft, type: next }))}
            testID="editor-type"
          />
          {!original && <QuickStarts />}
          {type === 'test' && <BenchmarkPick />}
        </>
      )}
      {byReps ? (
        <>
          <SetBuilder />
          <RepList />
          {original?.reps.length === 0 && (
            <Caption tone="amber">
              The reps' totals replace the {formatMeters(original.distanceM)} that this piece has
              now.
            </Caption>
          )}
        </>
      ) : (
        <FigureFields area="editor" />
      )}
      {type === 'intervals' && !byReps && (
        <Button
          icon="add"
          label="Add the reps"
          onPress={() => reshape((draft) => layOutReps(draft, original))}
          testID="editor-add-reps"
        />
      )}
      {dropsReps && (
        <Caption tone="amber">The reps are kept only if you save this as intervals.</Caption>
      )}
      <MissedBenchmark />
      <Summary original={original} />
      <Extras original={original} />
    </>
  );
}
