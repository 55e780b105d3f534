import fc from 'fast-check';
import { expect, test } from 'vitest';
import { sampleLog } from '../../dev/sampleLog';
import { NOW, piece } from '../../test/support/pieces';
import { totalMeters } from './figures';
import { newestFirst } from './piece';
import { comparePeriods, volumePage } from './volume';
import { weeksOf } from './weeks';

function allBars(log, period, today, page = 0) {
  const { bars, earlier } = volumePage(log, period, today, 11, page);
  return earlier ? [...allBars(log, period, today, earlier), ...bars] : bars;
}

const logOf = (days) =>
  Object.entries(days)
    .map(([day, meters]) => piece(meters, meters * 3, { day }))
    .sort(newestFirst);

test("the chart's totals equal the Log's for any log", () => {
  const span = fc.record({ count: fc.nat(150), days: fc.integer({ min: 1, max: 1500 }) });
  fc.assert(
    fc.property(
      span,
      fc.nat(),
      fc.constantFrom('2027-01-08', '2027-01-03', '2029-03-31'),
      (size, seed, today) => {
        const log = sampleLog(size, NOW, seed).sort(newestFirst);
        const weeks = weeksOf(log).map(({ monday, meters }) => ({ start: monday, meters }));
        expect(
          allBars(log, 'week', today)
            .filter(({ meters }) => meters > 0)
            .reverse(),
        ).toEqual(weeks);
        expect(allBars(log, 'month', today).reduce((sum, { meters }) => sum + meters, 0)).toBe(
          totalMeters(log),
        );
      },
    ),
  );
});

test('a Monday does not read as a collapse', () => {
  const log = logOf({ '2027-01-04': 6000, '2026-12-28': 5000, '2026-12-29': 25_000 });
  expect(comparePeriods(log, 'week', '2027-01-04')).toMatchObject({
    current: 6000,
    previous: 30_000,
    change: -80,
    changeSoFar: 20,
  });
  expect(comparePeriods(log, 'week', '2026-12-29')).toMatchObject({
    change: null,
    changeSoFar: null,
  });
});

test('31 March is compared with all of February and none of March', () => {
  const log = logOf({ '2027-02-28': 4000, '2027-03-01': 5000 });
  expect(comparePeriods(log, 'month', '2027-03-31').changeSoFar).toBe(25);
});

test('paging steps over a gap of years, and empty periods keep their place', () => {
  const log = logOf({ '2020-06-15': 5000, '2016-06-15': 6000 });
  const page = (number) => volumePage(log, 'month', '2027-01-08', 12, number);
  expect([0, 6, 10].map(page)).toMatchObject([
    { earlier: 6 },
    { earlier: 10, later: 0 },
    { earlier: null, later: 6 },
  ]);
  expect(page(6).bars.map(({ meters }) => meters)).toEqual([0, 0, 0, 0, 5000, 0, 0, 0, 0, 0, 0, 0]);
});
