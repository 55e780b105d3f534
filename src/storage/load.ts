import type { KeyValueStorage } from '@/services';
import { decodeDevice, decodeShard } from './decode';
import { DEVICE_SLOTS, FRESH_DEVICE } from './deviceSchema';
import { asideKey, parseKey, shardSlot } from './keys';
import { MIGRATIONS, upgradeFrom, versionAfter, type Migration } from './migrations';
import { SHARD_COUNT } from './shards';
import { createWriter, type Stored, type Writer } from './writer';

export class NewerDataError extends Error {}

/**
 * Reads everything and gives the only way to write it, so nothing is written unless loading has
 * succeeded. Rejects when storage cannot be read or holds data from a newer version.
 */
export async function load(
  storage: KeyValueStorage,
  migrations = MIGRATIONS,
): Promise<{ stored: Stored; write: Writer }> {
  const current = versionAfter(migrations);
  const keys = (await storage.getAllKeys()).flatMap((key) => parseKey(key) ?? []);
  if (keys.some(({ version }) => version > current)) throw new NewerDataError();

  // An upgrade that was cut short leaves a slot in two versions, and the newer one counts.
  const newest = new Map(keys.sort((a, b) => a.version - b.version).map((key) => [key.slot, key]));
  const wanted = [...newest.values()].map(({ key }) => key);
  const texts = new Map(wanted.length > 0 ? await storage.multiGet(wanted) : []);
  const damaged: [slot: string, text: string][] = [];

  function read<Value>(
    slot: string,
    decode: (text: string, upgrade: Migration) => { value: Value; damaged: boolean },
  ): Value | undefined {
    const found = newest.get(slot);
    if (!found) return undefined;
    const text = texts.get(found.key);
    if (typeof text !== 'string') throw new Error(`${found.key} is listed but could not be read.`);
    const decoded = decode(text, upgradeFrom(found.version, migrations));
    if (decoded.damaged) damaged.push([slot, text]);
    return decoded.value;
  }

  const shards = Array.from(
    { length: SHARD_COUNT },
    (_, index) => read(shardSlot(index), decodeShard) ?? new Map(),
  );
  const stored: Stored = { ...FRESH_DEVICE, shards };
  for (const slot of DEVICE_SLOTS) {
    const value = read(slot, (text, upgrade) => decodeDevice(slot, text, upgrade));
    if (value !== undefined) Object.assign(stored, { [slot]: value });
  }

  const old = keys.filter(({ version }) => version < current);
  const outdated = old.map(({ slot }) => slot);
  if (damaged.length > 0) {
    stored.damageNotice = true;
    // Without its cursor, sync brings back from the cloud whatever was lost here.
    stored.sync = { ...stored.sync, cursor: null };
    // All of this is stored before any damaged value is replaced.
    await storage.multiSet(damaged.map(([slot, text]) => [asideKey(slot, text), text]));
    await createWriter(storage, current, stored, ['damageNotice', 'sync'])(stored);
    outdated.push(...damaged.map(([slot]) => slot));
  }
  const write = createWriter(storage, current, stored, outdated);
  await write(stored);
  if (old.length > 0) await storage.multiRemove(old.map(({ key }) => key));
  return { stored, write };
}
