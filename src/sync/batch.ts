import * as v from 'valibot';
import type { LogRecord } from '@/rowing/record';
import { parseJson } from '@/storage/decode';
import { FORMAT_VERSION, upgradeFrom } from '@/storage/migrations';
import { positive, recordSchema } from '@/storage/recordSchema';

export interface Batch {
  records: LogRecord[];
  /** How much of it is damaged or from a newer version. Such a batch is never removed. */
  unreadable: number;
  length: number;
}

const envelope = v.object({ version: positive, records: v.array(v.unknown()) });

export function decodeBatch(text: string): Batch {
  const { length } = text;
  const parsed = v.safeParse(envelope, parseJson(text));
  if (!parsed.success) return { records: [], unreadable: 1, length };
  const { version, records: items } = parsed.output;
  if (version > FORMAT_VERSION)
    return { records: [], unreadable: Math.max(items.length, 1), length };

  const upgrade = upgradeFrom(version);
  const records = items.flatMap((item) => {
    const record = v.safeParse(recordSchema, upgrade.record(item));
    return record.success ? [record.output] : [];
  });
  return { records, unreadable: items.length - records.length, length };
}

/** As few texts as hold the records, with about `mostBytes` of them in each at most. */
export function encodeBatches(records: Iterable<LogRecord>, mostBytes: number): string[] {
  const encoder = new TextEncoder();
  const batches: string[][] = [];
  let room = 0;
  for (const record of records) {
    const text = JSON.stringify(record);
    const bytes = encoder.encode(text).length + 1;
    if (bytes > room) {
      batches.push([]);
      room = mostBytes;
    }
    batches.at(-1)?.push(text);
    room -= bytes;
  }
  return batches.map((texts) => `{"version":${FORMAT_VERSION},"records":[${texts.join(',')}]}`);
}
