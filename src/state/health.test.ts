import { expect, test, vi } from 'vitest';
import { standInHealth } from '../../dev/standins/health';
import { openPhone } from '../../test/support/phone';
import { piece } from '../../test/support/pieces';
import { followHealth, setHealthEnabled } from './health';
import { deletePiece, savePiece } from './pieces';
import { addRecords } from './transfer';

async function phoneWithHealth(health = standInHealth()) {
  const book = await openPhone({ health });
  const { wake } = followHealth(book);
  await savePiece(book, piece(1000, '4:00', { id: 'old' }));
  await setHealthEnabled(book, true);
  const written = async () => (
    await wake(),
    health.state.getState().workouts.map(({ meters }) => meters)
  );
  return { book, health, written };
}

test('only pieces logged while it is on are written, and they follow edits and deletes', async () => {
  const { book, written } = await phoneWithHealth();
  const rowed = piece(2000, '7:00');
  await savePiece(book, piece(1100, '4:00', { id: 'old' }));
  await addRecords(book, [piece(3000, '12:00')], 'import');
  await addRecords(book, [piece(4000, '16:00')], 'restore');
  await savePiece(book, rowed);
  const { pieces } = book.getState();
  expect(await written()).toEqual([2000]);
  expect(book.getState().pieces).toBe(pieces);
  await savePiece(book, { ...rowed, distanceM: 2100 });
  expect(await written()).toEqual([2100]);
  await deletePiece(book, rowed);
  expect(await written()).toEqual([]);
});

test('Save does not wait for the health store, and an edit made meanwhile is written too', async () => {
  const real = standInHealth();
  let answer;
  const slow = new Promise((resolve) => (answer = resolve));
  const writeWorkout = vi.fn((rowed) => slow.then(() => real.writeWorkout(rowed)));
  const { book, written } = await phoneWithHealth({ ...real, writeWorkout });
  await savePiece(book, piece(2000, '7:00', { id: 'a' }));
  await vi.waitFor(() => expect(writeWorkout).toHaveBeenCalled());
  await savePiece(book, piece(2100, '7:00', { id: 'a' }));
  answer();
  expect(await written()).toEqual([2100]);
});

test('a piece that could not be stored is not written', async () => {
  const { book, written } = await phoneWithHealth();
  book.services.storage.writesLeft = 0;
  await savePiece(book, piece(2000, '7:00'));
  expect(await written()).toEqual([]);
});

test('a removal that keeps failing is given up', async () => {
  const remove = vi.fn(() => Promise.reject(new Error('absent')));
  const { book, written } = await phoneWithHealth({ ...standInHealth(), remove });
  const rowed = piece(2000, '7:00');
  await savePiece(book, rowed);
  await deletePiece(book, rowed);
  for (let launch = 0; launch < 9; launch++) await written();
  expect(remove).toHaveBeenCalledTimes(5);
});
