import type { LogRecord } from '@/rowing/record';
import { hashText } from './hash';

/** What this phone still owes a record. Marks are stored with it and never leave the phone. */
export interface Marks {
  syncWaiting: boolean;
  healthWaiting: boolean;
  healthWritten: boolean;
  /** Failed attempts to take its workout out of the health store. */
  healthFailures: number;
}

export interface Entry extends Marks {
  record: LogRecord;
}

export type Shard = ReadonlyMap<string, Entry>;
export type Shards = readonly Shard[];

export const SHARD_COUNT = 64;

export function shardOf(id: string): number {
  return hashText(id) % SHARD_COUNT;
}

export function entryIn(shards: Shards, id: string): Entry | undefined {
  return shards[shardOf(id)]?.get(id);
}

export const recordIn = (shards: Shards, id: string) => entryIn(shards, id)?.record;

export function allEntries(shards: Shards): Entry[] {
  return shards.flatMap((shard) => [...shard.values()]);
}

export const allRecords = (shards: Shards) => allEntries(shards).map(({ record }) => record);

/**
 * Replaces the entry of each item with what `revise` returns, if anything. Only the shards that
 * change are copied, which is how the writer knows what to store.
 */
export function reviseEntries<Item extends { id: string }>(
  shards: Shards,
  items: readonly Item[],
  revise: (item: Item, entry: Entry | undefined) => Entry | undefined,
): Shards {
  const copies: Map<string, Entry>[] = [];
  for (const item of items) {
    const index = shardOf(item.id);
    const revised = revise(item, (copies[index] ?? shards[index])?.get(item.id));
    if (revised) (copies[index] ??= new Map(shards[index])).set(item.id, revised);
  }
  return copies.length === 0 ? shards : shards.map((shard, index) => copies[index] ?? shard);
}
