/** A believable log: mostly steady work, weekly intervals, a test now and then, slowly improving. */

import { set } from 'date-fns/set';
import { subDays } from 'date-fns/subDays';
import { BENCHMARKS, BENCHMARK } from '@/rowing/benchmarks';
import { stampAt } from '@/rowing/calendar';
import { MINUTE } from '@/rowing/clock';
import {
  fromDistanceAndSplit,
  fromDistanceAndTime,
  fromTimeAndSplit,
  totalsOf,
  type Figures,
} from '@/rowing/figures';
import type { Piece } from '@/rowing/piece';
import type { Stretch } from '@/rowing/stretch';
import { seededRandom, type Random } from './random';

const meters = (value: number): Stretch => ({ kind: 'distance', value });
const minutes = (value: number): Stretch => ({ kind: 'time', value: value * MINUTE });

const STEADY = [
  meters(10_000),
  meters(10_000),
  meters(5000),
  meters(2000),
  meters(12_000),
  minutes(30),
  minutes(45),
  minutes(60),
];
const SETS = [
  { count: 8, work: meters(500), restSec: 120, over2k: -10 },
  { count: 4, work: meters(1500), restSec: 180, over2k: 70 },
  { count: 3, work: minutes(10), restSec: 120, over2k: 120 },
];
const TESTS = [...BENCHMARKS, BENCHMARK['2000m'], BENCHMARK['2000m']];
const NOTES = [
  'Felt strong',
  'Heavy legs',
  'Rate 20 throughout',
  'Negative split',
  'Hot in the garage',
];

export const ONE_SEASON = { count: 250, days: 365 };
export const TEN_YEARS = { count: 3000, days: 3650 };

function rowed({ kind, value }: Stretch, split: number, random: Random): Figures {
  return kind === 'distance'
    ? fromDistanceAndTime(
        value,
        fromDistanceAndSplit(value, split).timeTenths + random.between(0, 9),
      )
    : fromDistanceAndTime(fromTimeAndSplit(value, split).distanceM, value);
}

function workout(split2k: number, random: Random): Figures & Partial<Piece> {
  if (random.chance(0.08)) {
    const test = random.pick(TESTS);
    const doublings = Math.log2(rowed(test, split2k, random).distanceM / 2000);
    const figures = rowed(test, Math.round(split2k + 48 * doublings), random);
    return {
      ...figures,
      type: 'test',
      benchmarkId: test.id,
      strokeRate: random.between(28, 34),
      avgHr: random.between(168, 182),
    };
  }
  if (random.chance(0.22)) {
    const { count, work, restSec, over2k } = random.pick(SETS);
    const reps = Array.from({ length: count }, () => ({
      ...rowed(work, split2k + over2k + random.between(-8, 8), random),
      restSec,
      strokeRate: random.between(26, 32),
    }));
    return { ...totalsOf(reps), type: 'intervals', reps, avgHr: random.between(155, 170) };
  }
  const figures = rowed(random.pick(STEADY), split2k + random.between(180, 250), random);
  return {
    ...figures,
    strokeRate: random.between(18, 23),
    avgHr: random.chance(0.6) ? random.between(128, 152) : null,
  };
}

export function sampleLog({ count, days }: typeof ONE_SEASON, now: number, seed: number): Piece[] {
  const random = seededRandom(seed);
  return Array.from({ length: count }, (_, index) => {
    const age = index / count;
    const day = subDays(now, 1 + Math.floor(age * days));
    const start = set(day, {
      hours: random.pick([6, 7, 12, 18]),
      minutes: random.between(0, 59),
      seconds: 0,
      milliseconds: 0,
    });
    return {
      kind: 'piece',
      id: random.id(),
      startedAt: stampAt(start),
      type: 'steady',
      benchmarkId: null,
      strokeRate: null,
      avgHr: null,
      dragFactor: random.chance(0.3) ? random.between(115, 130) : null,
      notes: random.chance(0.15) ? random.pick(NOTES) : '',
      reps: [],
      source: 'manual',
      externalId: null,
      importedRow: null,
      importedSet: null,
      createdAt: start.getTime(),
      updatedAt: start.getTime(),
      ...workout(Math.round(1050 + 70 * age) + random.between(-8, 12), random),
    };
  });
}
