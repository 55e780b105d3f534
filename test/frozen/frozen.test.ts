/**
 * Each `v` folder holds what one format version stored, synced and exported, and is never edited.
 * `records.json` is the same log in today's shape.
 */

import { readdirSync, readFileSync } from 'node:fs';
import { describe, expect, test } from 'vitest';
import { tally } from '@/csv/preview';
import { previewRestore } from '@/csv/restore';
import { syncNow } from '@/state/sync';
import { addRecords } from '@/state/transfer';
import { FORMAT_VERSION } from '@/storage/migrations';
import { entryIn } from '@/storage/shards';
import { pickedFile } from '../../dev/pickedFile';
import { memoryStorage } from '../../dev/standins/memoryStorage';
import { openPhone, recordsOf, syncingPhone } from '../support/phone';
import records from './records.json';

const versions = readdirSync(import.meta.dirname).filter((name) => /^v\d+$/.test(name));

test('every format version is frozen', () => {
  expect(versions).toHaveLength(FORMAT_VERSION);
});

describe.each(versions)('%s', (version) => {
  const read = (name) => readFileSync(`${import.meta.dirname}/${version}/${name}`);

  test('the stored log opens whole, with each record where its id leads', async () => {
    const values = new Map(Object.entries(JSON.parse(read('storage.json'))));
    const book = await openPhone({ storage: memoryStorage(values) });
    expect(records.map(({ id }) => entryIn(book.getState().shards, id).record)).toEqual(records);
    expect(book.getState()).toMatchObject({
      damageNotice: false,
      settings: { displayUnits: 'lb', proUnlocked: true, syncEnabled: true, healthEnabled: true },
      run: { laps: [1038] },
      drafts: [{ draft: { reps: [{ texts: { time: '1:44.6' } }, { texts: { time: '145' } }] } }],
    });
  });

  test('the sync batch is pulled whole', async () => {
    const book = await syncingPhone(new Map([['/first/frozen', String(read('batch.json'))]]));
    await syncNow(book);
    expect(recordsOf(book)).toEqual(records);
  });

  test('the export restores whole', async () => {
    const files = ['pieces', 'reps', 'profile'].map((name) => pickedFile(read(`${name}.csv`)));
    const book = await openPhone();
    await addRecords(book, tally((await previewRestore(files, [])).rows).records, 'restore');
    expect(recordsOf(book)).toEqual(records.filter(({ kind }) => kind !== 'tombstone'));
  });
});
