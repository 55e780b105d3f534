import { expect, test } from 'vitest';
import { piece } from '../../test/support/pieces';
import { BENCHMARK } from './benchmarks';
import { exactSplit } from './figures';
import { estimate, trainingSplits } from './paces';
import { seasonOf } from './season';

test("Paul's law adds five seconds for each doubling", () => {
  expect(['500m', '1000m', '2000m'].map((id) => estimate(BENCHMARK[id], 4200).splitTenths)).toEqual(
    [950, 1000, 1050],
  );
  // 8,000 m is two doublings, and takes 30:00 at 1:52.5.
  expect(estimate(BENCHMARK['30min'], 4100).distanceM).toBe(8000);
  expect(exactSplit(estimate(BENCHMARK['5000m'], 4200))).toBeCloseTo(1116.1);
});

test('training splits run from 2k + 5 to 2k + 25', () => {
  expect(trainingSplits(4800).map(({ splitTenths }) => splitTenths)).toEqual([
    1250, 1300, 1350, 1400, 1450,
  ]);
});

test('a season runs from 1 May to 30 April', () => {
  const log = ['2027-05-01', '2027-04-30', '2026-05-01', '2026-04-30'].map((day) =>
    piece(2000, '7:00', { day }),
  );
  expect(seasonOf(log, '2027-04-30')).toEqual({ label: '2026–27', pieces: log.slice(1, 3) });
  expect(seasonOf(log, '2027-05-01').pieces).toEqual(log.slice(0, 1));
});
