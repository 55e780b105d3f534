import type { KeyValueStorage } from '@/services';
import { DEVICE_SLOTS, type DeviceData } from './deviceSchema';
import { keyOf, shardSlot } from './keys';
import type { Shards } from './shards';

export interface Stored extends DeviceData {
  shards: Shards;
}

/** Stores whatever differs from the last call that succeeded. Calls run one after another. */
export type Writer = (stored: Stored) => Promise<void>;

/** Android accepts a value over about 2 MB and then cannot read it back. */
const LONGEST_VALUE = 1_500_000;

type Slots = (readonly [slot: string, value: unknown])[];

const logSlots = (stored: Stored): Slots =>
  stored.shards.map((shard, index) => [shardSlot(index), shard]);
const deviceSlots = (stored: Stored): Slots => DEVICE_SLOTS.map((slot) => [slot, stored[slot]]);

function encode(value: unknown): string {
  const text = JSON.stringify(value instanceof Map ? [...value.values()] : value);
  if (text.length > LONGEST_VALUE) throw new Error('A value is too large to store.');
  return text;
}

export function createWriter(
  storage: KeyValueStorage,
  version: number,
  loaded: Stored,
  outdated: readonly string[],
): Writer {
  const written = new Map([...logSlots(loaded), ...deviceSlots(loaded)]);
  for (const slot of outdated) written.delete(slot);

  async function write(slots: Slots) {
    const changed = slots.filter(([slot, value]) => written.get(slot) !== value);
    if (changed.length === 0) return;
    // After a failure nobody knows which of these were stored, so all stay owed.
    for (const [slot] of changed) written.delete(slot);
    await storage.multiSet(changed.map(([slot, value]) => [keyOf(slot, version), encode(value)]));
    for (const [slot, value] of changed) written.set(slot, value);
  }

  let last = Promise.resolve();
  return (stored) => {
    // The log goes first: a cleared draft or a sync cursor must never be stored ahead of it.
    const run = async () => {
      await write(logSlots(stored));
      await write(deviceSlots(stored));
    };
    last = last.then(run, run);
    return last;
  };
}
