import { openLogbook } from '@/state/logbook';
import { changeSettings } from '@/state/settings';
import { allRecords } from '@/storage/shards';
import { folderStore } from '@/sync/folderStore';
import { standInFolder } from '../../dev/standins/cloud';
import { headlessServices } from '../../dev/standins/headless';
import { memoryStorage } from '../../dev/standins/memoryStorage';
import { NOW } from './pieces';

export const openPhone = (given = {}) =>
  openLogbook(headlessServices({ now: () => NOW, ...given }));

/** Opens what has reached storage, as after a kill: nothing that was only in memory comes along. */
export function relaunch(book) {
  return openLogbook({
    ...book.services,
    storage: memoryStorage(new Map(book.services.storage.values)),
  });
}

export const idsIn = (book) => book.getState().pieces.map(({ id }) => id);

export const recordsOf = (book) =>
  allRecords(book.getState().shards).sort((a, b) => a.id.localeCompare(b.id));

/** A phone with Pro and sync on, whose cloud is the given Map. */
export async function syncingPhone(cloud, given = {}) {
  const book = await openPhone({
    cloud: folderStore(standInFolder(cloud), () => crypto.randomUUID()),
    ...given,
  });
  await changeSettings(book, { proUnlocked: true, syncEnabled: true });
  return book;
}
