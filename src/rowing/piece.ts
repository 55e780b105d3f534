import { BENCHMARK, matchesBenchmark, type Benchmark, type BenchmarkId } from './benchmarks';
import type { Day } from './calendar';
import { SECOND } from './clock';
import type { Effort, Figures } from './figures';

export const PIECE_TYPES = ['steady', 'intervals', 'test'] as const;
export type PieceType = (typeof PIECE_TYPES)[number];

export const TYPE_LABEL: Record<PieceType, string> = {
  steady: 'Steady',
  intervals: 'Intervals',
  test: 'Test',
};

export const SOURCES = ['manual', 'timer', 'import'] as const;
export type Source = (typeof SOURCES)[number];

/** A rep is known by its piece and its place in it. */
export interface Rep extends Figures {
  restSec: number | null;
  strokeRate: number | null;
}

/** The logbook row that a piece came from. Edits leave it alone, so the row always matches. */
export interface ImportedRow extends Effort {
  /** The start on the wall clock, as seconds since 1970 with no time zone. */
  wallStart: number;
  dateOnly: boolean;
}

/** What a logbook says about an interval workout in place of its reps. */
interface ImportedSet {
  name: string;
  restTenths: number;
  restDistanceM: number;
}

export interface Piece extends Figures {
  kind: 'piece';
  id: string;
  /** Wall-clock time with its UTC offset, as in `2027-01-08T06:40:00+01:00`. */
  startedAt: string;
  type: PieceType;
  benchmarkId: BenchmarkId | null;
  strokeRate: number | null;
  avgHr: number | null;
  dragFactor: number | null;
  notes: string;
  reps: readonly Rep[];
  source: Source;
  externalId: string | null;
  importedRow: ImportedRow | null;
  importedSet: ImportedSet | null;
  /** Milliseconds since 1970, like `updatedAt`. */
  createdAt: number;
  updatedAt: number;
}

/** Live pieces in the order of `newestFirst`. */
export type Log = readonly Piece[];

/** Wall-clock order keeps each day together, wherever its pieces were rowed. */
export function newestFirst(a: Piece, b: Piece): number {
  if (a.startedAt !== b.startedAt) return a.startedAt < b.startedAt ? 1 : -1;
  return b.createdAt - a.createdAt || Number(a.id < b.id) - Number(a.id > b.id);
}

export function restTenthsOf(piece: Piece): number {
  if (piece.type !== 'intervals') return 0;
  if (piece.reps.length === 0) return piece.importedSet?.restTenths ?? 0;
  return piece.reps.reduce((sum, rep) => sum + (rep.restSec ?? 0) * SECOND, 0);
}

/** The benchmark of a test, unless its figures were edited away from it. */
export function testedBenchmark(piece: Piece): Benchmark | null {
  const picked = piece.benchmarkId && BENCHMARK[piece.benchmarkId];
  return picked && matchesBenchmark(piece, picked) ? picked : null;
}

/** How many pieces are from this day or later. */
export function countSince(log: Log, day: Day): number {
  let [low, high] = [0, log.length];
  while (low < high) {
    const middle = (low + high) >> 1;
    if ((log[middle]?.startedAt ?? '') >= day) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** The pieces from one day up to, but not on, another. */
export function piecesBetween(log: Log, from: Day, until: Day): Log {
  return log.slice(countSince(log, until), countSince(log, from));
}
