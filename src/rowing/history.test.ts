import { expect, test } from 'vitest';
import { intervals, piece } from '../../test/support/pieces';
import { gapBetween, rivalsOf, usualWorkouts } from './history';
import { newestFirst } from './piece';
import { planOf } from './plan';
import { searchLog } from './search';
import { shareText } from './shareText';
import { workoutName } from './workoutName';

const twoBy500 = () =>
  intervals(
    [
      [500, '1:44.6'],
      [500, '1:45.0'],
    ],
    120,
  );
const imported = (name, meters, time) =>
  piece(meters, time, {
    type: 'intervals',
    importedSet: { name, restTenths: 0, restDistanceM: 0 },
  });

test.each([
  ['30:00', piece(7214, '30:00')],
  ['30:00', piece(7500, '30:00')],
  ['30:00', piece(7480, '30:00.5')],
  ['10,000 m', piece(10_000, '40:00')],
  ['21,097 m', piece(21_097, '1:30:00')],
  ['30 min test', piece(6000, '30:00', { type: 'test', benchmarkId: '30min' })],
  ['2,050 m test', piece(2050, '7:10', { type: 'test', benchmarkId: '2000m' })],
  ['2 × 500 m / 2:00', twoBy500()],
  [
    '2 × 4:00 / 1:00',
    intervals(
      [
        [1000, '4:00'],
        [1013, '4:00'],
      ],
      60,
    ),
  ],
  [
    '250 + 500 + 250 m / 1:00',
    intervals(
      [
        [250, '0:50'],
        [500, '1:44'],
        [250, '0:49'],
      ],
      60,
    ),
  ],
  ['12 varied reps', imported('v250m/0:45r...12 row', 5000, '18:22')],
  ['5x1000m/2:00r', imported('5x1000m/2:00r row', 3400, '13:00')],
])('the workout is %s', (name, rowed) => expect(workoutName(rowed)).toBe(name));

test('a set joins its imported twin, and the last rest does not matter', () => {
  const typed = twoBy500();
  typed.reps[1].restSec = null;
  expect(planOf(imported('2x500m/2:00r row', 1000, '3:30')).key).toBe(planOf(typed).key);
  expect(planOf(imported('2x500m/1:00r row', 1000, '3:30')).key).not.toBe(planOf(typed).key);
});

test('a piece is compared with the attempt before it and with the best believable one', () => {
  const [later, rowed, last, best, typo] = ['41:00', '41:27.4', '41:51.2', '40:30', '4:00'].map(
    (time, index) => piece(10_000, time, { day: `2027-01-0${7 - index}` }),
  );
  expect(rivalsOf(rowed, [later, rowed, last, best, typo])).toMatchObject({ last, best });
  expect(gapBetween(rowed, last)).toMatchObject({ text: '−23.8 s', faster: true });
  expect(gapBetween(piece(7200, '30:00'), piece(7241, '30:00'))).toMatchObject({
    text: '−41 m',
    faster: false,
  });
});

test('the usual workouts are the latest and the most frequent, newest first', () => {
  const meters = [9000, 9000, 9000, 1000, 2000, 3000, 4000, 5000, 6000, 7000, 4321];
  const log = meters.map((each) => piece(each, Math.round(each * 2.5) + 17)).sort(newestFirst);
  expect(usualWorkouts(log).map(({ distanceM }) => distanceM)).toEqual([
    7000, 6000, 5000, 4000, 3000, 2000, 9000,
  ]);
});

test.each([
  ['2k', 'a'],
  ['2,000 m', 'a'],
  ['2k test', 'a'],
  ['2k steady', ''],
  ['30:00', 'b'],
  ['30 min', 'b'],
  ['CAFE', 'b'],
  ['2x500', 'c'],
  ['2 × 500 m / 2:00', 'c'],
  ['2x500/1:00', ''],
  ['x500', 'c'],
  ['1k', ''],
  ['interval', 'c'],
  ['2x500/(', ''],
  [' ', 'abc'],
])('searching for %j finds %j', (query, ids) => {
  const log = [
    piece(2000, '7:00', { id: 'a', type: 'test' }),
    piece(7214, '30:00', { id: 'b', notes: 'Café, 12k tomorrow' }),
    { ...twoBy500(), id: 'c' },
  ];
  expect(
    searchLog(log, query)
      .map(({ id }) => id)
      .join(''),
  ).toBe(ids);
});

test('a shared piece is plain text', () => {
  expect(shareText({ ...twoBy500(), avgHr: 160, notes: 'Good' }).split('\n')).toEqual([
    '2 × 500 m / 2:00 · Tue 5 Jan 2027, 07:00',
    '1,000 m · 3:29.6 · 1:44.8 /500 m · 304 W',
    '160 bpm',
    '1. 500 m · 1:44.6 · 1:44.6 /500 m · 306 W · rest 2:00',
    '2. 500 m · 1:45.0 · 1:45.0 /500 m · 302 W · rest 2:00',
    'Good',
  ]);
});
