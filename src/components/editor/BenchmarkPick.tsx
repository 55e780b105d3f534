import { BenchmarkChips } from '@/components/records/BenchmarkChips';
import { Caption } from '@/components/ui/Text';
import { pickBenchmark } from '@/draft/draft';
import { missedBenchmark } from '@/draft/problems';
import { useEditing, useEditorActions } from './editorStore';

export function BenchmarkPick() {
  const picked = useEditing(({ draft }) => draft.benchmarkId);
  const { reshape } = useEditorActions();
  return (
    <BenchmarkChips
      value={picked}
      onPick={(id) => reshape((draft) => pickBenchmark(draft, id))}
      testID="editor-benchmark"
    />
  );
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
