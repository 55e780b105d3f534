import { afterEach, describe, expect, test, vi } from 'vitest';
import { piece } from '../../test/support/pieces';

afterEach(() => vi.unstubAllEnvs());

async function inZone(zone) {
  vi.stubEnv('TZ', zone);
  vi.resetModules();
  return { ...(await import('./calendar')), ...(await import('./weeks')) };
}

describe.each(['UTC', 'America/Sao_Paulo', 'America/Los_Angeles', 'Pacific/Auckland'])(
  'in %s',
  (zone) => {
    test('every day of twelve years belongs to the Monday before it', async () => {
      const { weekOf } = await inZone(zone);
      const day = (index) => new Date(Date.UTC(2016, 0, 4 + index)).toISOString().slice(0, 10);
      for (let index = 0; index < 12 * 366; index++)
        expect(weekOf(day(index))).toBe(day(index - (index % 7)));
    });

    test('a piece stays in the week in which it was rowed', async () => {
      const { weeksOf, metersInWeek } = await inZone(zone);
      const log = [
        piece(1000, '4:00', { startedAt: '2027-01-04T00:00:00+13:00' }),
        piece(2000, '8:00', { startedAt: '2027-01-03T23:59:59-08:00' }),
        piece(4000, '16:00', { startedAt: '2026-12-28T00:10:00+01:00' }),
      ];
      expect(weeksOf(log).map(({ monday, meters }) => [monday, meters])).toEqual([
        ['2027-01-04', 1000],
        ['2026-12-28', 6000],
      ]);
      expect(metersInWeek(log, '2027-01-11')).toBe(0);
    });
  },
);

test('a stamp keeps its offset on both sides of a clock change', async () => {
  const { stampAt, isStamp } = await inZone('Europe/London');
  expect(stampAt(Date.UTC(2026, 9, 25, 0, 30))).toBe('2026-10-25T01:30:00+01:00');
  expect(stampAt(Date.UTC(2026, 9, 25, 1, 30))).toBe('2026-10-25T01:30:00+00:00');
  expect(isStamp('2026-02-30T01:30:00+00:00')).toBe(false);
});
