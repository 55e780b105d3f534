import { BenchmarkChips } from '@/components/records/BenchmarkChips';
import { Caption } from '@/components/ui/Text';
import { pickBenchmark } from '@/draft/draft';
import { missedBenchmark } from '@/draft/problems';
import { usePieces } from '@/hooks/useLogbook';
import type { BenchmarkId } from '@/rowing/benchmarks';
import { qualifying } from '@/rowing/prs';
import { useEditing, useEditorActions } from './editorStore';

/** Makes the draft a test, with the last attempt at the benchmark as its hint. */
export function usePickBenchmark() {
  const log = usePieces();
  const { reshape } = useEditorActions();
  return (id: BenchmarkId) =>
    reshape((draft) =>
      pickBenchmark(
        draft,
        id,
        qualifying(log, id).find(({ type }) => type === 'test'),
      ),
    );
}

export function BenchmarkPick() {
  const picked = useEditing(({ draft }) => draft.benchmarkId);
  const pick = usePickBenchmark();
  return <BenchmarkChips value={picked} onPick={pick} testID="editor-benchmark" />;
}

export function MissedBenchmark() {
  const message = useEditing(({ draft }) => missedBenchmark(draft));
  return (
    message && (
      <Caption tone="amber" testID="editor-wont-count">
        {message}
      </Caption>
    )
  );
}
