import { expect, test } from 'vitest';
import { tombstoneOf } from '@/rowing/record';
import { piece } from '../../test/support/pieces';
import { supersedes } from './merge';

const rowed = piece(2000, '7:00', { notes: 'a', updatedAt: 5 });
const reordered = (record) => Object.fromEntries(Object.entries(record).reverse());

test.each([
  ['the later edit', { ...rowed, updatedAt: 6 }, tombstoneOf(rowed)],
  ['on a tie, the tombstone', tombstoneOf(rowed), rowed],
  ['then the greater content', reordered({ ...rowed, notes: 'b' }), rowed],
  ['in any order of fields', { ...rowed, notes: 'b' }, reordered(rowed)],
])('the winner is %s', (_, winner, loser) => {
  expect([supersedes(winner, loser), supersedes(loser, winner)]).toEqual([true, false]);
});

test('a record does not supersede its own copy', () => {
  expect([supersedes(rowed, reordered(rowed)), supersedes(reordered(rowed), rowed)]).toEqual([
    false,
    false,
  ]);
});
