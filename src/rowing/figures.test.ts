import fc from 'fast-check';
import { expect, test } from 'vitest';
import { formatTime, parseClock } from './clock';
import {
  fromDistanceAndSplit,
  fromDistanceAndTime,
  fromTimeAndSplit,
  solve,
  splitAtWatts,
  totalsOf,
  wattsAt,
} from './figures';
import { LIMITS } from './limits';
import { spoken } from './wording';

const [distance, time, split] = [LIMITS.distance, LIMITS.time, LIMITS.split].map((limit) =>
  fc.integer(limit),
);

test('a calculated split is cut down, and its watts are not', () => {
  expect(fromDistanceAndTime(2000, 4200)).toMatchObject({ splitTenths: 1050, watts: 302 });
  expect(fromDistanceAndTime(2000, 4203).splitTenths).toBe(1050);
  expect(fromDistanceAndTime(10_000, 18_019)).toMatchObject({ splitTenths: 900, watts: 479 });
  expect(wattsAt(900)).toBe(480);
});

test('a calculated time or distance rounds half up', () => {
  expect(fromDistanceAndSplit(250, 1051).timeTenths).toBe(526);
  expect(fromTimeAndSplit(18_000, 1200).distanceM).toBe(7500);
  expect(fromTimeAndSplit(1001, 1000).distanceM).toBe(501);
});

test('an 8:00.0 2k is 203 W, and a 2:05.0 split is 179 W', () => {
  expect(fromDistanceAndTime(2000, 4800).watts).toBe(203);
  expect(wattsAt(1250)).toBe(179);
  expect([splitAtWatts(179), splitAtWatts(350)]).toEqual([1250, 1000]);
});

test('exactly two figures are needed', () => {
  expect(solve({ distance: 2000, time: null, split: null })).toBeNull();
  expect(solve({ distance: 2000, time: 4200, split: 1050 })).toBeNull();
  expect(solve({ distance: 0, time: 4200, split: null })).toBeNull();
});

test('a set adds up its work', () => {
  const reps = Array.from({ length: 4 }, () => fromDistanceAndSplit(500, 1100));
  expect(totalsOf(reps)).toMatchObject({ distanceM: 2000, timeTenths: 4400, splitTenths: 1100 });
});

test('any two figures give the third within its rounding', () => {
  fc.assert(
    fc.property(distance, time, split, (d, t, s) => {
      const cut = fromDistanceAndTime(d, t).splitTenths;
      expect(cut * d <= t * 500 && t * 500 < (cut + 1) * d).toBe(true);
      expect(Math.abs(fromDistanceAndSplit(d, s).timeTenths * 500 - s * d)).toBeLessThanOrEqual(
        250,
      );
      expect(Math.abs(fromTimeAndSplit(t, s).distanceM * s - t * 500)).toBeLessThanOrEqual(s / 2);
    }),
  );
});

test('times are written as on the monitor and read back', () => {
  expect([87, 4203, 36_000].map(formatTime)).toEqual(['0:08.7', '7:00.3', '1:00:00.0']);
  fc.assert(fc.property(time, (t) => parseClock(formatTime(t)) === t));
});

test('figures are spoken as a person would say them', () => {
  expect(spoken('2,000 m · split 1:45.0 · 302 W')).toBe(
    '2,000 meters, split 1 minute 45.0 seconds, 302 watts',
  );
  expect(spoken('8 × 500 m / 2:00')).toBe('8 times 500 meters, rest 2 minutes');
});
