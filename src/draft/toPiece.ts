import { BENCHMARKS, matchesBenchmark } from '@/rowing/benchmarks';
import { totalsOf, type Figures } from '@/rowing/figures';
import type { Piece, Rep } from '@/rowing/piece';
import type { Measure } from '@/rowing/stretch';
import { hasReps, type Draft } from './draft';
import { soundFigures, valueIn, type Row } from './row';

/** A test is named after the benchmark that it matches, by preference the one picked. */
function benchmarkOf(draft: Draft, figures: Figures) {
  if (draft.type !== 'test') return null;
  const matches = BENCHMARKS.filter((each) => matchesBenchmark(figures, each));
  return (
    (matches.find(({ id }) => id === draft.benchmarkId) ?? matches[0])?.id ?? draft.benchmarkId
  );
}

function repOf(row: Row, work: Measure): Rep | null {
  const figures = soundFigures(row);
  if (!figures) return null;
  // The work goes first, which tells 10 × 30 s from 10 × 150 m when every rep is the same.
  const [first, second] = figures.enteredFields;
  return {
    ...figures,
    enteredFields: second === work ? [second, first] : [first, second],
    restSec: valueIn(row, 'rest'),
    strokeRate: valueIn(row, 'rate'),
  };
}

/** The piece that the draft amounts to so far. Check `problemsOf` before saving it. */
export function pieceOf(draft: Draft, original: Piece | undefined, now: number): Piece | null {
  const reps = hasReps(draft) ? draft.reps.flatMap((row) => repOf(row, draft.work) ?? []) : [];
  const figures = hasReps(draft) ? reps.length > 0 && totalsOf(reps) : soundFigures(draft.piece);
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
    reps,
    source: draft.source,
    externalId: original?.externalId ?? null,
    importedRow: original?.importedRow ?? null,
    importedSet: original?.importedSet ?? null,
    createdAt: original?.createdAt ?? now,
    updatedAt: now,
  };
}
