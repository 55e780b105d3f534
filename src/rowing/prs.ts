import { BENCHMARKS, type Benchmark, type BenchmarkId } from './benchmarks';
import { exactSplit } from './figures';
import { LIMITS, within } from './limits';
import { newestFirst, type Log, type Piece } from './piece';
import { remember } from './remember';
import type { Measure } from './stretch';

export type Board = Partial<Record<BenchmarkId, Piece>>;

const byValue = (kind: Measure) =>
  new Map(BENCHMARKS.filter((each) => each.kind === kind).map((each) => [each.value, each.id]));
const BY_DISTANCE = byValue('distance');
const BY_TIME = byValue('time');

/** An imported piece can have a mistyped time, which must not become a PR. */
function canHoldPr(piece: Piece): boolean {
  return piece.type !== 'intervals' && within(piece.splitTenths, LIMITS.split);
}

const qualifiersOf = remember((pieces: readonly Piece[]) => {
  const qualifiers: Partial<Record<BenchmarkId, Piece[]>> = {};
  for (const piece of pieces) {
    const byDistance = BY_DISTANCE.get(piece.distanceM);
    const byTime = BY_TIME.get(piece.timeTenths);
    if (byDistance && canHoldPr(piece)) (qualifiers[byDistance] ??= []).push(piece);
    if (byTime && canHoldPr(piece)) (qualifiers[byTime] ??= []).push(piece);
  }
  return qualifiers;
});

/** Every piece with the benchmark's exact meters or tenths, newest first. */
export function qualifying(log: Log, id: BenchmarkId): Log {
  return qualifiersOf(log)[id] ?? [];
}

/** A tie stays with the earlier piece. */
export function beats(piece: Piece, holder: Piece | undefined): boolean {
  if (!holder) return true;
  const order =
    exactSplit(piece) - exactSplit(holder) ||
    Date.parse(piece.startedAt) - Date.parse(holder.startedAt) ||
    newestFirst(holder, piece);
  return order < 0;
}

export function bestOf(pieces: readonly Piece[]): Piece | undefined {
  let best: Piece | undefined;
  for (const piece of pieces) if (beats(piece, best)) best = piece;
  return best;
}

export const boardOf = remember((pieces: readonly Piece[]): Board => {
  const board: Board = {};
  for (const { id } of BENCHMARKS) board[id] = bestOf(qualifying(pieces, id));
  return board;
});

export function prsHeldBy(piece: Piece, board: Board): Benchmark[] {
  return BENCHMARKS.filter(({ id }) => board[id]?.id === piece.id);
}

export interface NewPr {
  benchmark: Benchmark;
  piece: Piece;
  previous: Piece | undefined;
}

/** The rows of the board that got better. */
export function newPrs(before: Board, after: Board): NewPr[] {
  return BENCHMARKS.flatMap((benchmark) => {
    const piece = after[benchmark.id];
    const previous = before[benchmark.id];
    const improved = piece && (!previous || exactSplit(piece) < exactSplit(previous));
    return improved ? [{ benchmark, piece, previous }] : [];
  });
}

/** The pieces of one benchmark that were a PR on their day. */
export function prsOfTheirDay(qualifiers: Log): Set<Piece> {
  const prs: Piece[] = [];
  for (const piece of [...qualifiers].reverse()) if (beats(piece, prs.at(-1))) prs.push(piece);
  return new Set(prs);
}
