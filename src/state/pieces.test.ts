import fc from 'fast-check';
import { afterEach, expect, test, vi } from 'vitest';
import { BENCHMARKS } from '@/rowing/benchmarks';
import { newestFirst } from '@/rowing/piece';
import { boardOf } from '@/rowing/prs';
import { idsIn, openPhone, relaunch } from '../../test/support/phone';
import { NOW, piece } from '../../test/support/pieces';
import { commit } from './commit';
import { follow } from './lifecycle';
import { deletePiece, pieceIn, savePiece } from './pieces';

afterEach(() => vi.useRealTimers());

test('a relaunch straight after Save keeps the piece', async () => {
  const book = await openPhone();
  await savePiece(book, piece(2000, '7:00', { id: 'a' }));
  expect(book.getState().toast).toMatchObject({ tone: 'pr', title: 'New PR: 2,000 m' });
  expect((await relaunch(book)).getState().pieces).toEqual(book.getState().pieces);
  expect(idsIn(book)).toEqual(['a']);
});

test('a failed write says so, keeps the piece and is retried with the next change', async () => {
  const book = await openPhone();
  book.services.storage.writesLeft = 0;
  expect(await savePiece(book, piece(2000, '7:00', { id: 'a' }))).toBe(false);
  expect(book.getState()).toMatchObject({
    unsaved: true,
    toast: { tone: 'error' },
    pieces: [{ id: 'a' }],
  });

  book.services.storage.writesLeft = Infinity;
  await savePiece(book, piece(5000, '20:00', { id: 'b' }));
  expect(book.getState().unsaved).toBe(false);
  expect(idsIn(await relaunch(book))).toEqual(['b', 'a']);
});

test('changes that nobody waits for are written shortly after', async () => {
  vi.useFakeTimers();
  const book = await openPhone();
  commit(book, [piece(2000, '7:00', { id: 'a' })], 'rower');
  expect(idsIn(await relaunch(book))).toEqual([]);
  await vi.advanceTimersByTimeAsync(300);
  expect(idsIn(await relaunch(book))).toEqual(['a']);
});

test('a deleted piece leaves a tombstone without its notes or heart rate', async () => {
  const book = await openPhone();
  const rowed = piece(2000, '7:00', { notes: 'private', avgHr: 171 });
  await savePiece(book, rowed);
  await deletePiece(book, rowed);
  const stored = [...book.services.storage.values.values()].join();
  expect(stored).toContain('tombstone');
  expect(stored).not.toMatch(/private|avgHr/);
});

test('an edit is newer than what it edits, even when the clock is behind', async () => {
  const book = await openPhone();
  commit(book, [piece(2000, '7:00', { id: 'a', updatedAt: NOW + 5000 })], 'restore');
  await savePiece(book, piece(2000, '7:01', { id: 'a' }));
  expect(pieceIn(book.getState(), 'a').updatedAt).toBe(NOW + 5001);
});

test('today rolls over at midnight and on waking', async () => {
  vi.useFakeTimers({ now: new Date(2027, 0, 10, 23, 59) });
  const book = await openPhone({ now: () => Date.now() });
  const followers = follow(book);
  followers.wake();
  await vi.advanceTimersByTimeAsync(60_000);
  expect(book.getState().today).toBe('2027-01-11');
  vi.setSystemTime(new Date(2027, 0, 20));
  followers.wake();
  expect(book.getState().today).toBe('2027-01-20');
  followers.stop();
});

test('after any saves, edits and deletes the PR board equals a plain scan', async () => {
  const step = fc.record({
    id: fc.constantFrom(...'abcdefgh'),
    remove: fc.constantFrom(false, false, false, true),
    meters: fc.constantFrom(5000, 5001, 6000, 7200, 7300),
    tenths: fc.constantFrom(12_000, 12_001, 18_000, 18_001),
    type: fc.constantFrom('steady', 'test', 'intervals'),
    day: fc.constantFrom('2026-12-31', '2027-01-01', '2027-01-02'),
  });
  await fc.assert(
    fc.asyncProperty(fc.array(step, { maxLength: 40, size: 'max' }), async (steps) => {
      const book = await openPhone();
      const kept = new Map();
      for (const { remove, meters, tenths, ...rest } of steps) {
        const rowed = piece(meters, tenths, rest);
        await (remove ? deletePiece : savePiece)(book, rowed);
        if (remove) kept.delete(rowed.id);
        else kept.set(rowed.id, rowed);
      }
      const log = [...kept.values()].sort(newestFirst);
      expect(idsIn(book)).toEqual(log.map(({ id }) => id));
      for (const { id, kind, value } of BENCHMARKS) {
        const [best] = log
          .filter(
            (each) =>
              each.type !== 'intervals' &&
              (kind === 'time' ? each.timeTenths : each.distanceM) === value,
          )
          .reverse()
          .sort((a, b) => a.timeTenths - b.timeTenths || b.distanceM - a.distanceM);
        expect(boardOf(book.getState().pieces)[id]?.id).toBe(best?.id);
      }
    }),
  );
});
