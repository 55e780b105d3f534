import { BENCHMARKS, matchesBenchmark } from '@/rowing/benchmarks';
import type { Figures } from '@/rowing/figures';
import type { Piece } from '@/rowing/piece';
import type { Draft } from './draft';
import { soundFigures, valueIn } from './row';

/** A test is named after the benchmark that it matches, by preference the one picked. */
function benchmarkOf(draft: Draft, figures: Figures) {
  if (draft.type !== 'test') return null;
  const matches = BENCHMARKS.filter((each) => matchesBenchmark(figures, each));
  return (
    (matches.find(({ id }) => id === draft.benchmarkId) ?? matches[0])?.id ?? draft.benchmarkId
  );
}

/** The piece that the draft amounts to so far. Check `problemsOf` before saving it. */
export function pieceOf(draft: Draft, original: Piece | undefined, now: number): Piece | null {
  const figures = soundFigures(draft.piece);
  if (!figures) return null;
  return {
    kind: 'piece',
    id: draft.pieceId,
    startedAt: draft.startedAt,
    type: draft.type,
    benchmarkId: benchmarkOf(draft, figures),
    ...figures,
    strokeRate: valueIn(draft.piece, 'rate'),
    avgHr: valueIn(draft.piece, 'heartRate'),
    dragFactor: valueIn(draft.piece, 'drag'),
    notes: draft.notes,
    reps: [],
    source: draft.source,
    externalId: original?.externalId ?? null,
    importedRow: original?.importedRow ?? null,
    importedSet: original?.importedSet ?? null,
    createdAt: original?.createdAt ?? now,
    updatedAt: now,
  };
}
