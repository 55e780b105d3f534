/** Cuts each way of changing the log short at every one of its writes. */

import { describe, expect, test } from 'vitest';
import { exportFiles } from '@/csv/export';
import { previewImport } from '@/csv/import';
import { tally } from '@/csv/preview';
import { previewRestore } from '@/csv/restore';
import { blankDraft } from '@/draft/draft';
import { keepDraft, saveDraft } from '@/state/drafts';
import { deletePiece } from '@/state/pieces';
import { syncNow } from '@/state/sync';
import { addRecords } from '@/state/transfer';
import { pickedFile } from '../dev/pickedFile';
import { sampleLog } from '../dev/sampleLog';
import { sampleLogbook } from '../dev/sampleLogbook';
import { idsIn, recordsOf, relaunch, syncingPhone } from './support/phone';
import { NOW, piece } from './support/pieces';

const [own, others] = [1, 2].map((seed) => sampleLog({ count: 25, days: 60 }, NOW, seed));
const typed = piece(2000, '7:00');

const fromFiles = (preview, origin, texts) => async (book) => {
  const { rows } = await preview(
    texts.map((text) => pickedFile(text)),
    recordsOf(book),
  );
  return addRecords(book, tally(rows).records, origin);
};

/** Each resolves to whether the app reported success. */
const CHANGES = {
  save: (book) => saveDraft(book, 'new', typed),
  delete: (book) => deletePiece(book, own[0]),
  import: fromFiles(previewImport, 'import', [sampleLogbook(others).replace(/^\d+/gm, '')]),
  restore: fromFiles(
    previewRestore,
    'restore',
    exportFiles(others, [], '2027-01-08').map(({ text }) => text()),
  ),
  sync: (book) => syncNow(book).then(() => !book.getState().syncPause && !book.getState().unsaved),
};

async function phone() {
  const cloud = new Map();
  const [book, other] = [await syncingPhone(cloud), await syncingPhone(cloud)];
  await addRecords(other, others, 'restore');
  await syncNow(other);
  keepDraft(book, 'new', blankDraft(typed.id, NOW));
  await addRecords(book, own, 'restore');
  return book;
}

describe.each(Object.entries(CHANGES))('%s', (_, change) => {
  /** Fails the change after 0, 1, 2… writes, until there is room for all of it. */
  async function atEachWrite(check) {
    const whole = await phone();
    await change(whole);
    for (let writes = 0; ; writes++) {
      const book = await phone();
      const before = recordsOf(book);
      book.services.storage.writesLeft = writes;
      if (await change(book)) {
        expect(writes).toBeGreaterThan(0);
        return expect(recordsOf(await relaunch(book))).toEqual(recordsOf(whole));
      }
      await check(book, before, whole);
    }
  }

  test('a kill leaves each record as it was or as it should be, and doing it again completes it', () =>
    atEachWrite(async (book, before, whole) => {
      const reopened = await relaunch(book);
      const found = recordsOf(reopened);
      expect([...before, ...recordsOf(whole)]).toEqual(expect.arrayContaining(found));
      const kept = [
        ...found.map(({ id }) => id),
        ...reopened.getState().drafts.map(({ draft }) => draft.pieceId),
      ];
      expect(kept).toEqual(expect.arrayContaining([typed.id, ...before.map(({ id }) => id)]));
      expect(await change(reopened)).toBe(true);
      expect(idsIn(reopened)).toEqual(idsIn(whole));
    }));

  test('a failed write is shown, and the next flush stores all that is on screen', () =>
    atEachWrite(async (book) => {
      expect(book.getState().unsaved).toBe(true);
      book.services.storage.writesLeft = Infinity;
      await book.flush();
      expect(recordsOf(await relaunch(book))).toEqual(recordsOf(book));
    }));
});
