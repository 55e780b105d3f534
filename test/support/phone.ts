import { openLogbook } from '@/state/logbook';
import { allRecords } from '@/storage/shards';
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
