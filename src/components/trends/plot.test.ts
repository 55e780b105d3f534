import { expect, test } from 'vitest';
import { bestOf } from '@/rowing/prs';
import { sampleLog, TEN_YEARS } from '../../../dev/sampleLog';
import { NOW, piece } from '../../../test/support/pieces';
import { splitPlot, volumeAxis } from './plot';

const twoK = (time, day) => piece(2000, time, { day });

test.each([
  ['one piece', [twoK('7:00', '2027-01-01')]],
  ['equal values', [twoK('7:00', '2027-01-01'), twoK('7:00', '2026-01-01')]],
  ['the widest range', [twoK('4:00', '2027-01-01'), twoK('20:00', '2016-01-01')]],
  ['3,000 pieces', sampleLog(TEN_YEARS, NOW, 1)],
])('a split chart of %s stays inside its frame and keeps the best', (_, pieces) => {
  const { points, ticks } = splitPlot(pieces, 20);
  expect(points.flatMap(({ x, y }) => [x, y]).every((at) => at >= 0 && at <= 1)).toBe(true);
  expect(points.map((point) => point.piece)).toContain(bestOf(pieces));
  expect(points.length).toBeLessThanOrEqual(21);
  expect([2, 3, 4, 5]).toContain(ticks.length);
});

test('time is to scale and faster is higher', () => {
  const { points } = splitPlot(
    [twoK('7:00', '2026-01-01'), twoK('7:10', '2017-01-01'), twoK('7:20', '2016-01-01')],
    20,
  );
  expect(points[1].x).toBeCloseTo(0.1);
  expect(points[2].y).toBeLessThan(points[0].y);
});

test('the volume axis is round, also with no meters', () => {
  expect(volumeAxis(31_400).ticks).toEqual([0, 10_000, 20_000, 30_000, 40_000]);
  expect(volumeAxis(0).yOf(0)).toBe(1);
});
