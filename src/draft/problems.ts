import { BENCHMARK, BENCHMARKS, matchesBenchmark } from '@/rowing/benchmarks';
import { totalsOf } from '@/rowing/figures';
import { LIMITS, MAX_NOTES } from '@/rowing/limits';
import type { Piece } from '@/rowing/piece';
import { formatStretch, type Measure } from '@/rowing/stretch';
import { formatCount } from '@/rowing/wording';
import { hasReps, type Draft } from './draft';
import {
  calculatedFault,
  isFigureField,
  needsValue,
  PIECE_ROW,
  rowProblems,
  SET_ROW,
  soundFigures,
  soundValue,
  typedProblems,
  type Problem,
  type Row,
} from './row';

const UNCONFIRMED: Problem = {
  row: PIECE_ROW,
  field: 'time',
  cause: 'missing',
  message: "Type the monitor's time or split, or confirm this time.",
};

const REPS_KEPT: Problem = {
  row: SET_ROW,
  field: 'count',
  cause: 'typed',
  message: "Reps with a result are kept. Tap a rep's number to remove it.",
};

const tooFewFor = ({ set, reps }: Draft) => (soundValue(set, 'count') ?? reps.length) < reps.length;

/** What is wrong with the set as a whole. It stands at the builder, once Save is tapped. */
function setProblems(draft: Draft): Problem[] {
  const rowed = draft.reps.filter((rep) => !needsValue(rep));
  const reps = rowed.flatMap((rep) => soundFigures(rep) ?? []);
  if (reps.length < rowed.length) return [];
  const totalFault = (field: Measure) =>
    calculatedFault(draft.piece, totalsOf(reps), field, `Total ${field}`);
  const message =
    reps.length < LIMITS.count.min
      ? 'Intervals need at least two reps with a result.'
      : (totalFault('distance') ?? totalFault('time'));
  return message ? [{ row: SET_ROW, field: 'count', cause: 'missing', message }] : [];
}

const isThere = ({ cause }: Problem) => cause !== 'missing';

/** A rep without its result is no problem: Save offers to drop it. */
export const repProblems = (rep: Row) => rowProblems(rep).filter(isThere);

/** `missing` adds what the rower has yet to type, which is only a problem on Save. */
export function problemsIn(draft: Draft, row: Row, missing: boolean): Problem[] {
  if (row === draft.set)
    return [
      ...typedProblems(row),
      ...(tooFewFor(draft) ? [REPS_KEPT] : []),
      ...(missing ? setProblems(draft) : []),
    ];
  if (row !== draft.piece) return repProblems(row);
  if (hasReps(draft)) return typedProblems(row).filter(({ field }) => !isFigureField(field));
  if (draft.stopwatch) return missing ? [UNCONFIRMED] : [];
  return missing ? rowProblems(row) : rowProblems(row).filter(isThere);
}

export function problemsOf(draft: Draft): Problem[] {
  const rows = hasReps(draft) ? [draft.set, ...draft.reps, draft.piece] : [draft.piece];
  return rows.flatMap((row) => problemsIn(draft, row, true));
}

export function startFault(startedAt: string, now: number) {
  return Date.parse(startedAt) > now ? 'A piece cannot start in the future.' : null;
}

export function notesFault(notes: string, original: Piece | undefined) {
  // A long imported comment is kept whole and does not use up the room for a note.
  const kept = original && original.notes.length > MAX_NOTES ? original.notes.length : 0;
  const over = [...notes].length - kept - MAX_NOTES;
  return over > 0 ? `Notes can have ${MAX_NOTES} characters. Remove ${formatCount(over)}.` : null;
}

/** A test that misses its benchmark still saves; this is the line that says it won't count. */
export function missedBenchmark({ type, benchmarkId, piece }: Draft): string | null {
  const figures = type === 'test' && soundFigures(piece);
  if (!figures) return null;
  const picked = benchmarkId && BENCHMARK[benchmarkId];
  if (BENCHMARKS.some((each) => matchesBenchmark(figures, each))) return null;
  return picked
    ? `This won't count as a ${picked.nickname} PR, which takes exactly ${formatStretch(picked)}.`
    : "This won't count as a PR, which takes the exact distance or time of a benchmark.";
}
