import * as v from 'valibot';
import { DEVICE_SCHEMAS, FRESH_DEVICE, type DeviceSlot } from './deviceSchema';
import type { Migration } from './migrations';
import { entrySchema } from './recordSchema';
import type { Entry, Shard } from './shards';

interface Decoded<Value> {
  /** Whatever could be read. */
  value: Value;
  damaged: boolean;
}

const json = v.pipe(v.string(), v.parseJson());

/** Undefined when the text is not JSON. */
export function parseJson(text: string): unknown {
  const parsed = v.safeParse(json, text);
  return parsed.success ? parsed.output : undefined;
}

export function decodeShard(text: string, upgrade: Migration): Decoded<Shard> {
  const items = parseJson(text);
  const value = new Map<string, Entry>();
  if (!Array.isArray(items)) return { value, damaged: true };
  for (const item of items) {
    if (item?.record) item.record = upgrade.record(item.record);
    const parsed = v.safeParse(entrySchema, item);
    if (parsed.success) value.set(parsed.output.record.id, parsed.output);
  }
  return { value, damaged: value.size !== items.length };
}

export function decodeDevice(slot: DeviceSlot, text: string, upgrade: Migration): Decoded<unknown> {
  const stored = parseJson(text);
  const parsed = v.safeParse(
    DEVICE_SCHEMAS[slot],
    stored === undefined ? stored : upgrade.device(stored, slot),
  );
  return { value: parsed.success ? parsed.output : FRESH_DEVICE[slot], damaged: !parsed.success };
}
