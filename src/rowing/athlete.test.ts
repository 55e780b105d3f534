import fc from 'fast-check';
import { expect, test } from 'vitest';
import { EMPTY_PROFILE, toKg, weightAdjusted, weightClass, weightIn } from './athlete';
import { fromDistanceAndTime } from './figures';
import { benchmarkGoal, goalFigures, goalGap, weekProgress } from './goals';
import { maxHeartRate, zoneOf, zonesOf } from './zones';

test('60 kg at 1:45.0 adjusts to 1:29.6', () => {
  expect(weightAdjusted(fromDistanceAndTime(2000, 4200), 60)).toEqual({
    splitTenths: 896,
    timeTenths: 3585,
    distanceM: 2343,
  });
});

test.each([
  ['m', 75.04, 'Lightweight'],
  ['m', 75.06, 'Openweight'],
  ['f', 61.5, 'Lightweight'],
  ['f', 61.6, 'Openweight'],
  ['unset', 50, null],
  ['f', null, null],
])('%s at %s kg is %s', (sex, weightKg, name) => expect(weightClass({ sex, weightKg })).toBe(name));

test('a weight typed in pounds reads back the same', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 441, max: 5512 }),
      (tenths) => weightIn(toKg(tenths / 10, 'lb'), 'lb') === tenths / 10,
    ),
  );
});

test('the maximum is entered, or comes from age', () => {
  const thirty = { ...EMPTY_PROFILE, birthYear: 1997 };
  expect(
    [EMPTY_PROFILE, thirty, { ...thirty, maxHrEntered: 195 }].map((each) =>
      maxHeartRate(each, '2027-01-08'),
    ),
  ).toEqual([null, 187, 195]);
});

test('a shared edge belongs to the higher zone', () => {
  expect(zonesOf(187)[1]).toMatchObject({ name: 'Z2', from: 112, to: 131 });
  expect([93, 94, 130, 131, 187, 188].map((rate) => zoneOf(rate, 187))).toEqual([
    'Below Z1',
    'Z1',
    'Z2',
    'Z3',
    'Z5',
    'Above max',
  ]);
});

test('a goal is met only when it is met', () => {
  expect(weekProgress(29_999, 30_000)).toEqual({
    percent: 99,
    filled: 99,
    line: '1 m to your goal',
  });
  expect(weekProgress(45_000, 30_000)).toEqual({ percent: 150, filled: 100, line: 'Goal reached' });
  const goal = benchmarkGoal('30min', 7500);
  expect(goalFigures(goal)).toMatchObject({ splitTenths: 1200, watts: 203 });
  expect(goalGap(goal, fromDistanceAndTime(7214, 18_000))).toBe(
    '286 m to go from your PR of 7,214 m.',
  );
  expect(goalGap(goal, fromDistanceAndTime(7500, 18_000))).toContain('Reached');
});
