import { BENCHMARK, BENCHMARKS, matchesBenchmark } from '@/rowing/benchmarks';
import { MAX_NOTES } from '@/rowing/limits';
import type { Piece } from '@/rowing/piece';
import { formatStretch } from '@/rowing/stretch';
import { formatCount } from '@/rowing/wording';
import type { Draft } from './draft';
import { rowProblems, soundFigures, type Problem, type Row } from './row';

export function problemsIn(_draft: Draft, row: Row): Problem[] {
  return rowProblems(row);
}

export function problemsOf(draft: Draft): Problem[] {
  return problemsIn(draft, draft.piece);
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
  if ((picked ? [picked] : BENCHMARKS).some((each) => matchesBenchmark(figures, each))) return null;
  return picked
    ? `This won't count as a ${picked.nickname} PR, which takes exactly ${formatStretch(picked)}.`
    : "This won't count as a PR, which takes the exact distance or time of a benchmark.";
}
