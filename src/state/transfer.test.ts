import fc from 'fast-check';
import Papa from 'papaparse';
import { expect, test } from 'vitest';
import { previewImport } from '@/csv/import';
import { tally } from '@/csv/preview';
import { previewRestore } from '@/csv/restore';
import { EMPTY_PROFILE, toKg } from '@/rowing/athlete';
import { fromTimeAndSplit } from '@/rowing/figures';
import { benchmarkGoal, weeklyGoal } from '@/rowing/goals';
import { allRecords } from '@/storage/shards';
import { pickedFile } from '../../dev/pickedFile';
import { sampleLog } from '../../dev/sampleLog';
import { sampleLogbook } from '../../dev/sampleLogbook';
import { openPhone, recordsOf, relaunch } from '../../test/support/phone';
import { intervals, NOW, piece } from '../../test/support/pieces';
import { deletePiece, pieceIn, savePiece } from './pieces';
import { addRecords, filesToExport } from './transfer';

const exported = (book) => filesToExport(book.getState()).map(({ text }) => text());

async function phoneWith(records) {
  const book = await openPhone();
  await addRecords(book, records, 'restore');
  return book;
}

async function restore(book, texts) {
  const preview = await previewRestore(
    texts.map((text) => pickedFile(text)),
    allRecords(book.getState().shards),
  );
  await addRecords(book, tally(preview.rows).records, 'restore');
  return preview;
}

async function everyKindOfRecord(seed, notes) {
  const typed = sampleLog({ count: 8, days: 400 }, NOW, seed);
  const { rows } = await previewImport([pickedFile(sampleLogbook(typed))], []);
  const profile = { ...EMPTY_PROFILE, sex: 'f', birthYear: 1990, weightKg: toKg(135.3, 'lb') };
  const bySplit = { ...piece(1, 1), ...fromTimeAndSplit(18_000, 1213), notes };
  return [
    ...typed,
    ...tally(rows).records,
    bySplit,
    profile,
    weeklyGoal(30_000),
    benchmarkGoal(seed % 2 ? '2000m' : '30min', 4155),
  ];
}

test('export, then restore on an empty phone, gives the same log with any text in the notes', async () => {
  const notes = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.string({ unit: fc.constantFrom(...'=+-@\'",;\t\r\n a\uFFFD\uFEFF') }),
  );
  await fc.assert(
    fc.asyncProperty(fc.nat(), notes, async (seed, text) => {
      const old = await phoneWith(await everyKindOfRecord(seed, text));
      const fresh = await openPhone();
      await restore(fresh, exported(old));
      expect(recordsOf(await relaunch(fresh))).toEqual(recordsOf(old));
    }),
  );
});

test('an export saved again by a European spreadsheet restores the same', async () => {
  const old = await phoneWith(await everyKindOfRecord(1, 'a; b'));
  const european = (text) =>
    Papa.unparse(
      Papa.parse(text).data.map((cells) =>
        cells.map((cell) => cell.replace(/^(\d+)\.(\d+)$/, '$1,$2')),
      ),
      { delimiter: ';' },
    );
  const fresh = await openPhone();
  await restore(fresh, exported(old).map(european).reverse());
  expect(recordsOf(fresh)).toEqual(recordsOf(old));
});

test('a very long log is exported in parts that restore together', async () => {
  const old = await phoneWith(sampleLog({ count: 10_001, days: 3650 }, NOW, 1));
  const fresh = await openPhone();
  expect(exported(old)).toHaveLength(4);
  await restore(fresh, exported(old));
  expect(fresh.getState().pieces).toHaveLength(10_001);
});

test('restore brings a deleted piece back as a new edit and leaves an edited one alone', async () => {
  const [deleted, edited] = [piece(2000, '7:00'), piece(5000, '20:00')];
  const book = await phoneWith([deleted, edited, EMPTY_PROFILE]);
  const backup = exported(book);
  expect(backup).toHaveLength(2);
  await deletePiece(book, deleted);
  await savePiece(book, { ...edited, notes: 'later' });
  expect(exported(book)[0]).not.toContain(deleted.id);

  await restore(book, backup);
  expect(pieceIn(book.getState(), deleted.id)).toEqual({ ...deleted, updatedAt: NOW + 1 });
  expect(pieceIn(book.getState(), edited.id).notes).toBe('later');
});

test('a set waits for all of its reps, and a bad row names its column', async () => {
  const [pieces, reps] = exported(
    await phoneWith([
      intervals(
        [
          [500, '1:45'],
          [500, '1:46'],
        ],
        60,
      ),
    ]),
  );
  const fresh = await openPhone();
  for (const texts of [[pieces], [pieces, reps.replace('106.0', 'n/a')]]) {
    expect((await restore(fresh, texts)).rows).toMatchObject([{ outcome: 'withoutReps' }]);
  }
  expect(
    (await restore(fresh, [pieces.replace('2027-01-05T', '5 Jan '), reps])).rows,
  ).toMatchObject([{ line: 2, reason: 'Cannot read its startedAt' }]);
  expect(fresh.getState().pieces).toEqual([]);
});

test('a logbook given to Restore is sent to Import', async () => {
  expect((await restore(await openPhone(), [sampleLogbook([])])).refused[0].message).toContain(
    'Import logbook',
  );
});
