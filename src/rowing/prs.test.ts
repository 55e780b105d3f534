import { expect, test } from 'vitest';
import { intervals, piece } from '../../test/support/pieces';
import { boardOf, newPrs } from './prs';

const held = (pieces) =>
  Object.entries(boardOf(pieces)).flatMap(([id, best]) => (best ? [id] : []));

test('only the exact distance or time counts, whatever the piece is called', () => {
  expect(held([piece(2050, '7:10', { type: 'test', benchmarkId: '2000m' })])).toEqual([]);
  expect(held([piece(7480, '30:00.5')])).toEqual([]);
  expect(held([piece(2000, '7:10', { benchmarkId: '5000m' })])).toEqual(['2000m']);
});

test('one piece can hold two rows', () => {
  expect(held([piece(6000, '30:00')])).toEqual(['6000m', '30min']);
});

test('intervals and impossible splits hold nothing', () => {
  const set = intervals(
    [
      [1000, '3:30'],
      [1000, '3:30'],
    ],
    60,
  );
  expect(held([set, piece(2000, '1:14.2'), piece(1000, '10:00.2')])).toEqual([]);
});

test('a tie stays with the piece rowed first, across time zones', () => {
  const sydney = piece(2000, '7:00', { startedAt: '2027-01-05T09:00:00+11:00' });
  const honolulu = piece(2000, '7:00', { startedAt: '2027-01-04T23:00:00-10:00' });
  expect(boardOf([honolulu, sydney])['2000m']).toBe(sydney);
  expect(boardOf([sydney, honolulu])['2000m']).toBe(sydney);
});

test('a first result and a better one are new PRs; an equal one is not', () => {
  const first = piece(7200, '30:00');
  const count = (before, added) => newPrs(boardOf(before), boardOf([...before, added])).length;
  expect(count([], first)).toBe(1);
  expect(count([first], piece(7201, '30:00'))).toBe(1);
  expect(count([first], piece(7200, '30:00', { day: '2026-01-01' }))).toBe(0);
});
