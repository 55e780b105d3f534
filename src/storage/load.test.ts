import { expect, test } from 'vitest';
import { sampleLog, TEN_YEARS } from '../../dev/sampleLog';
import { storedValues } from '../../dev/standins/headless';
import { memoryStorage } from '../../dev/standins/memoryStorage';
import { NOW, piece } from '../../test/support/pieces';
import { keyOf, shardSlot } from './keys';
import { load, NewerDataError } from './load';
import { allEntries, shardOf } from './shards';

const pieces = ['a', 'b', 'c'].map((id) => piece(2000, '7:00', { id }));
const keyOfA = keyOf(shardSlot(shardOf('a')), 1);
const phone = async () => memoryStorage(await storedValues(pieces));
const recordsIn = ({ stored }) =>
  allEntries(stored.shards)
    .map(({ record }) => record)
    .sort((a, b) => a.id.localeCompare(b.id));
const setAside = ({ values }) =>
  [...values].filter(([key]) => key.includes('damaged/')).map(([, text]) => text);

test('a failed read is not an empty log, and nothing is written', async () => {
  const storage = await phone();
  const before = new Map(storage.values);
  storage.failReads = true;
  await expect(load(storage)).rejects.toThrow('cannot be read');
  await expect(
    load({ ...storage, multiGet: async (keys) => keys.map((key) => [key, null]) }),
  ).rejects.toThrow('could not be read');
  expect(storage.values).toEqual(before);
});

test.each([
  ['cut short', (text) => text.slice(0, 90)],
  ['empty', () => ''],
  ['not a list', () => '{}'],
  ['a wrong figure', (text) => text.replace('"distanceM":2000', '"distanceM":"2k"')],
  ['an impossible date', (text) => text.replace('2027-01-05', '2027-02-31')],
])('a value that is %s is copied aside, and the rest opens', async (_, damage) => {
  const storage = await phone();
  const text = damage(storage.values.get(keyOfA));
  storage.values.set(keyOfA, text);
  for (const opened of [await load(storage), await load(storage)]) {
    expect(recordsIn(opened)).toEqual(pieces.slice(1));
    expect(opened.stored.damageNotice).toBe(true);
  }
  expect(setAside(storage)).toEqual([text]);
});

test('one damaged record does not take its neighbours with it', async () => {
  const storage = await phone();
  storage.values.set(keyOfA, storage.values.get(keyOfA).replace('[', '[null,{"record":7},'));
  expect(recordsIn(await load(storage))).toEqual(pieces);
  expect(setAside(storage)).toHaveLength(1);
});

test('a damaged value stays where it is when it cannot be copied aside', async () => {
  const storage = await phone();
  storage.values.set(keyOfA, 'broken');
  storage.writesLeft = 0;
  await expect(load(storage)).rejects.toThrow('full');
  expect(storage.values.get(keyOfA)).toBe('broken');
});

test('data from a newer version is refused and left alone', async () => {
  const storage = await phone();
  storage.values.set(keyOf('log/00', 2), 'anything');
  const before = new Map(storage.values);
  await expect(load(storage)).rejects.toThrow(NewerDataError);
  expect(storage.values).toEqual(before);
});

test.each([0, 1, 2, 3, 4, 5])(
  'a migration cut off after %i writes still runs once for each record',
  async (writes) => {
    const migrations = [
      { record: (old) => ({ ...old, notes: `${old.notes}+` }), device: (old) => old },
    ];
    const storage = await phone();
    storage.writesLeft = writes;
    await expect(load(storage, migrations)).rejects.toThrow('full');
    storage.writesLeft = Infinity;
    expect(recordsIn(await load(storage, migrations)).map(({ notes }) => notes)).toEqual([
      '+',
      '+',
      '+',
    ]);
    expect([...storage.values.keys()].every((key) => key.startsWith('per500/v2/'))).toBe(true);
  },
);

test('ten years spread over 64 values, none over 3% of the log', async () => {
  const sizes = [...(await storedValues(sampleLog(TEN_YEARS, NOW, 1))).values()].map(
    ({ length }) => length,
  );
  expect(sizes).toHaveLength(64);
  expect(Math.max(...sizes) / sizes.reduce((a, b) => a + b)).toBeLessThan(0.03);
});
