import type { LogRecord } from '@/rowing/record';
import { remember } from '@/rowing/remember';
import { reviseEntries, type Marks, type Shard, type Shards } from '@/storage/shards';
import type { Logbook } from './logbook';

function entriesMarked(mark: 'syncWaiting' | 'healthWaiting') {
  const inShard = remember((shard: Shard) => [...shard.values()].filter((entry) => entry[mark]));
  return remember((shards: Shards) => shards.flatMap(inShard));
}

export const waitingForSync = entriesMarked('syncWaiting');
export const waitingForHealth = entriesMarked('healthWaiting');

/** Marks records without editing them. One that has changed in the meantime keeps waiting. */
export function setMarks(
  book: Logbook,
  records: readonly LogRecord[],
  marks: Partial<Marks>,
): void {
  const before = book.getState().shards;
  const shards = reviseEntries(before, records, (record, entry) =>
    entry?.record === record ? { ...entry, ...marks } : undefined,
  );
  if (shards !== before) book.setState({ shards });
}
