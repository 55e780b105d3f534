/** Where things go on a chart. Positions are fractions: x from the left, y from the top. */

import type { Log, Piece } from '@/rowing/piece';
import { beats } from '@/rowing/prs';

const MOST_STEPS = 4;
const DAY_MS = 86_400_000;

/** Round values that span a range, in at most four equal steps. */
function ticksOver(low: number, high: number, steps: readonly number[]) {
  const stepsFor = (step: number) => Math.ceil(high / step) - Math.floor(low / step);
  const step = steps.find((each) => stepsFor(each) <= MOST_STEPS) ?? high;
  const from = Math.floor(low / step) * step;
  const span = stepsFor(step) * step;
  return {
    from,
    span,
    values: Array.from({ length: stepsFor(step) + 1 }, (_, index) => from + index * step),
  };
}

const METER_STEPS = [1e3, 1e4, 1e5, 1e6].flatMap((power) => [power, 2 * power, 5 * power]);
const SPLIT_STEPS = [10, 20, 50, 100, 200, 300, 600];

export function volumeAxis(mostMeters: number) {
  const { span, values } = ticksOver(0, Math.max(mostMeters, 1), METER_STEPS);
  return { ticks: values, yOf: (meters: number) => 1 - meters / span };
}

export interface Point {
  piece: Piece;
  x: number;
  y: number;
}

/** Faster is higher and x is true time. Pieces that would crowd one column give way to its fastest. */
export function splitPlot(pieces: Log, columns: number) {
  const timed = pieces.map((piece) => ({ piece, at: Date.parse(piece.startedAt) }));
  let [first, last, fastest, slowest] = [Infinity, -Infinity, Infinity, -Infinity];
  for (const { piece, at } of timed) {
    first = Math.min(first, at);
    last = Math.max(last, at);
    fastest = Math.min(fastest, piece.splitTenths);
    slowest = Math.max(slowest, piece.splitTenths);
  }
  // One piece, or equal ones, stand in the middle.
  const slack = first === last ? DAY_MS : 0;
  const margin = fastest === slowest ? 10 : 0;
  const [start, length] = [first - slack, last - first + 2 * slack];
  const { from, span, values } = ticksOver(fastest - margin, slowest + margin, SPLIT_STEPS);
  const yOf = (split: number) => (split - from) / span;

  const shown = new Map<number, Point>();
  for (const { piece, at } of timed) {
    const x = (at - start) / length;
    const column = Math.round(x * columns);
    const rival = shown.get(column)?.piece;
    if (!rival || beats(piece, rival)) shown.set(column, { piece, x, y: yOf(piece.splitTenths) });
  }
  return {
    points: [...shown.values()].sort((a, b) => a.x - b.x),
    ticks: values,
    yOf,
    days: length / DAY_MS,
    momentAt: (x: number) => start + x * length,
  };
}
