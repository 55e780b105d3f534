/** What a piece set out to be. Pieces with the same plan are attempts at one workout. */

import { MINUTE, parseClock, SECOND } from './clock';
import type { Effort, Figures } from './figures';
import { LIMITS } from './limits';
import { testedBenchmark, type Log, type Piece, type Rep } from './piece';
import { remember } from './remember';
import { MEASURES, stretchOf, type Measure, type Stretch } from './stretch';

export interface Step extends Stretch {
  restSec: number;
}

export type Plan = { key: string } & (
  | { shape: 'single'; stretch: Stretch }
  | { shape: 'set'; steps: Step[] }
  /** An imported set whose name does not spell out its reps. */
  | { shape: 'named'; name: string; count: number | null }
);

const CLASSIC_METERS = new Set([500, 1000, 1609, 2000, 5000, 6000, 10_000, 21_097, 42_195]);

/** A monitor that is stopped by hand runs a little past the minute. */
const withoutOverrun = (tenths: number) =>
  tenths % MINUTE < SECOND && tenths > MINUTE ? tenths - (tenths % MINUTE) : tenths;

function distanceRoundness(meters: number): number {
  if (CLASSIC_METERS.has(meters)) return 9;
  if (meters % 1000 === 0) return 7;
  if (meters % 500 === 0) return 5;
  return meters % 50 === 0 ? 3 : 0;
}

function timeRoundness(tenths: number): number {
  if (tenths % (30 * MINUTE) === 0) return 8;
  if (tenths % (5 * MINUTE) === 0) return 6;
  if (tenths % MINUTE === 0) return 4;
  return withoutOverrun(tenths) % (10 * SECOND) === 0 ? 2 : 0;
}

export function isRound({ kind, value }: Stretch): boolean {
  return (kind === 'distance' ? distanceRoundness : timeRoundness)(value) > 0;
}

/** The plan is the rounder figure: 7,214 m in 30:00 is a 30:00. */
function roundStretch({ distanceM, timeTenths }: Effort): Stretch {
  return timeRoundness(timeTenths) > distanceRoundness(distanceM)
    ? { kind: 'time', value: withoutOverrun(timeTenths) }
    : { kind: 'distance', value: distanceM };
}

/** The measure that every rep shares; when they share both, the one that was entered first. */
function sharedMeasure([first, ...rest]: readonly Figures[]): Measure | undefined {
  if (!first) return undefined;
  const shared = MEASURES.filter((kind) =>
    rest.every((rep) => stretchOf(rep, kind).value === stretchOf(first, kind).value),
  );
  return shared.find((kind) => kind === first.enteredFields[0]) ?? shared[0];
}

function stepsOfReps(reps: readonly Rep[]): Step[] {
  const measure = sharedMeasure(reps);
  return reps.map((rep) => {
    const { kind, value } = measure ? stretchOf(rep, measure) : roundStretch(rep);
    return { kind, value, restSec: rep.restSec ?? 0 };
  });
}

/** Reads a logbook's `8x500m/2:00r row`, provided that the totals show the set was finished. */
function stepsOfName(name: string, totals: Effort): Step[] {
  const [, reps, meters, time = '', rest = ''] =
    /^(\d+)x(?:([\d,]+)m|([\d:]+))\/([\d:]*)r/i.exec(name) ?? [];
  const count = Number(reps);
  const kind = meters ? 'distance' : 'time';
  const value = meters ? Number(meters.replaceAll(',', '')) : parseClock(time);
  if (!value || count > LIMITS.count.max) return [];
  if (Math.abs(stretchOf(totals, kind).value / (count * value) - 1) > 0.01) return [];
  return Array.from({ length: count }, () => ({
    kind,
    value,
    restSec: (parseClock(rest) ?? 0) / SECOND,
  }));
}

const stretchKey = ({ kind, value }: Stretch) => `${value}${kind === 'distance' ? 'm' : 't'}`;

/** The rest after the last rep changes nothing, so it does not tell two workouts apart. */
export function restsBetween(steps: readonly Step[]): number[] {
  return steps.slice(0, -1).map(({ restSec }) => restSec);
}

function singleStretch(piece: Piece): Stretch {
  const tested = testedBenchmark(piece);
  return tested ? stretchOf(piece, tested.kind) : roundStretch(piece);
}

export const planOf = remember((piece: Piece): Plan => {
  if (piece.type !== 'intervals') {
    const stretch = singleStretch(piece);
    return { shape: 'single', stretch, key: stretchKey(stretch) };
  }
  const name = piece.importedSet?.name ?? '';
  const steps = piece.reps.length > 0 ? stepsOfReps(piece.reps) : stepsOfName(name, piece);
  if (steps.length === 0) {
    // `v250m/0:45r...12` is twelve varied reps.
    const count = Number(/\.\.\.(\d+)/.exec(name)?.[1]) || null;
    return { shape: 'named', name, count, key: `named-${name}` };
  }
  return {
    shape: 'set',
    steps,
    key: `${steps.map(stretchKey).join('')}-${restsBetween(steps).join('-')}`,
  };
});

/** The pieces with this plan. Most are ruled out by their figures, before their plan is worked out. */
export function withPlan(log: Log, key: string): Log {
  if (key.includes('-'))
    return log.filter((piece) => piece.type === 'intervals' && planOf(piece).key === key);
  const value = Number.parseInt(key, 10);
  return log.filter(
    (piece) =>
      (piece.distanceM === value ||
        (piece.timeTenths >= value && piece.timeTenths < value + SECOND)) &&
      planOf(piece).key === key,
  );
}
