import { afterEach, expect, test, vi } from 'vitest';
import { CloudError } from '@/sync/cloudFolder';
import { sampleLog, TEN_YEARS } from '../../dev/sampleLog';
import { idsIn, recordsOf, relaunch, syncingPhone } from '../../test/support/phone';
import { NOW, piece } from '../../test/support/pieces';
import { changeProfile, profileIn } from './athlete';
import { followHealth, setHealthEnabled } from './health';
import { waitingForSync } from './marks';
import { deletePiece, pieceIn, savePiece } from './pieces';
import { followSync, syncNow } from './sync';
import { addRecords } from './transfer';

afterEach(() => vi.useRealTimers());

const waiting = (book) => waitingForSync(book.getState().shards).length;
const logAndSync = (book, id, more) =>
  savePiece(book, piece(2000, '7:00', { id, ...more })).then(() => syncNow(book));

test('ten years cross in batches under 700 KB that hold nothing of the device', async () => {
  const cloud = new Map();
  const [a, b] = [await syncingPhone(cloud), await syncingPhone(cloud)];
  await addRecords(
    a,
    sampleLog(TEN_YEARS, NOW, 1).map((each) => ({ ...each, notes: '漕'.repeat(200) })),
    'restore',
  );
  await syncNow(a);
  await syncNow(b);
  expect(recordsOf(b)).toEqual(recordsOf(a));
  for (const text of cloud.values()) {
    expect(Buffer.byteLength(text)).toBeLessThan(700_000);
    expect(/health|Waiting|proUnlocked/.test(text)).toBe(false);
  }
});

test('damaged and newer records are reported, block nothing and outlast compaction', async () => {
  const odd = {
    '/first/torn': '{"version":1,"rec',
    '/first/newer': JSON.stringify({
      version: 99,
      records: [piece(2000, '7:00', { id: 'future' })],
    }),
    '/first/mixed': JSON.stringify({
      version: 1,
      records: [{ kind: 'piece' }, piece(2000, '7:00', { id: 'sound' })],
    }),
  };
  const cloud = new Map(Object.entries(odd));
  const book = await syncingPhone(cloud);
  for (let edit = 0; edit < 31; edit++) await logAndSync(book, 'a', { notes: `${edit}` });
  expect(idsIn(book)).toEqual(['a', 'sound']);
  expect(book.getState().sync.unreadable).toBe(3);
  expect(Object.fromEntries(cloud)).toMatchObject(odd);
  expect(cloud.size).toBe(4);
});

test('after a change of account nothing moves either way until the rower agrees', async () => {
  const cloud = new Map([
    ['/second/x', JSON.stringify({ version: 1, records: [piece(2000, '7:00', { id: 'theirs' })] })],
  ]);
  const book = await syncingPhone(cloud);
  await logAndSync(book, 'mine');
  book.services.cloud.account.state.setState({ account: 'second' });
  await syncNow(book, 'tapped');
  expect([book.getState().syncPause, idsIn(book), cloud.size]).toEqual([
    'accountChanged',
    ['mine'],
    2,
  ]);
  await syncNow(book, 'agreed');
  expect([book.getState().syncPause, idsIn(book), cloud.size]).toEqual([
    null,
    ['mine', 'theirs'],
    3,
  ]);
});

test('an erased cloud is filled again, and a damaged phone is mended from the cloud', async () => {
  const cloud = new Map();
  const book = await syncingPhone(cloud);
  await logAndSync(book, 'a');
  cloud.clear();
  await syncNow(book);

  const { values } = book.services.storage;
  values.set(
    [...values.keys()].find((key) => key.includes('/log/')),
    'broken',
  );
  const damaged = await relaunch(book);
  expect(idsIn(damaged)).toEqual([]);
  await syncNow(damaged);
  expect(idsIn(damaged)).toEqual(['a']);
});

test('it runs shortly after a change, and waits as long as a busy cloud asks', async () => {
  vi.useFakeTimers();
  const book = await syncingPhone(new Map());
  const { wake, stop } = followSync(book);
  const create = vi
    .spyOn(book.services.cloud.account, 'create')
    .mockRejectedValueOnce(new CloudError('busy', 30_000));
  await savePiece(book, piece(2000, '7:00'));
  expect(waiting(await relaunch(book))).toBe(1);
  await vi.advanceTimersByTimeAsync(2000);
  await savePiece(book, piece(5000, '20:00'));
  wake();
  await vi.advanceTimersByTimeAsync(29_000);
  expect(create).toHaveBeenCalledTimes(1);
  await vi.advanceTimersByTimeAsync(1000);
  expect(waiting(book)).toBe(0);
  stop();
});

test('only the phone that wrote a workout removes it, wherever the delete came from', async () => {
  const cloud = new Map();
  const phones = [await syncingPhone(cloud), await syncingPhone(cloud)];
  const [a, b] = phones;
  const workouts = () =>
    Promise.all(
      phones.map(
        async (book) => (
          await followHealth(book).wake(),
          book.services.health.state.getState().workouts.length
        ),
      ),
    );
  for (const book of phones) await setHealthEnabled(book, true);
  await logAndSync(a, 'a');
  await syncNow(b);
  expect(await workouts()).toEqual([1, 0]);
  await deletePiece(b, b.getState().pieces[0]);
  for (const book of [b, a]) await syncNow(book);
  expect(await workouts()).toEqual([0, 0]);
});

test('heart rate and the profile can be kept out of the cloud without being lost', async () => {
  const cloud = new Map();
  const [a, b] = [await syncingPhone(cloud), await syncingPhone(cloud)];
  for (const book of [a, b]) book.services.cloud.account.takesBodyData = false;
  await changeProfile(a, { weightKg: 70 });
  await logAndSync(a, 'a', { avgHr: 171 });
  await logAndSync(b, 'other');
  await logAndSync(b, 'a', { notes: 'edited' });
  await syncNow(a);
  expect([...cloud.values()].join()).not.toMatch(/"avgHr":\d|weightKg/);
  expect(pieceIn(a.getState(), 'a')).toMatchObject({ notes: 'edited', avgHr: 171 });
  expect(waiting(a)).toBe(0);
});

test("a deleted piece's notes leave the cloud", async () => {
  const cloud = new Map();
  const book = await syncingPhone(cloud);
  await logAndSync(book, 'a', { notes: 'private' });
  await deletePiece(book, book.getState().pieces[0]);
  await syncNow(book);
  expect([...cloud.values()]).toEqual([expect.not.stringContaining('private')]);
});

test('a weight typed on a new phone does not wipe the rest of the profile', async () => {
  const cloud = new Map();
  const [old, fresh] = [
    await syncingPhone(cloud),
    await syncingPhone(cloud, { now: () => NOW + 1000 }),
  ];
  await changeProfile(old, { sex: 'f', birthYear: 1990, weightKg: 60 });
  await changeProfile(fresh, { weightKg: 61 });
  for (const book of [old, fresh, old]) await syncNow(book);
  expect(profileIn(old.getState())).toMatchObject({ sex: 'f', birthYear: 1990, weightKg: 61 });
});
