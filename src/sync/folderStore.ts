import * as v from 'valibot';
import type { LogRecord } from '@/rowing/record';
import type { SyncStore } from '@/services';
import { parseJson } from '@/storage/decode';
import { FORMAT_VERSION } from '@/storage/migrations';
import { decodeBatch, encodeBatches, type Batch } from './batch';
import { CloudError, type CloudFolder } from './cloudFolder';
import { newestOf } from './merge';

/** CloudKit takes 1 MB a record. `spare` is how many batches too many bring on compaction. */
const SIZES = { batchBytes: 650_000, spare: 30 };
const MOST_LISTINGS = 4;

/** The batches that a phone has applied. After an upgrade it reads them all again. */
const cursorSchema = v.object({
  version: v.literal(FORMAT_VERSION),
  applied: v.array(v.object({ name: v.string(), length: v.number(), unreadable: v.number() })),
});

type Applied = v.InferOutput<typeof cursorSchema>['applied'];

const cursorOf = (applied: Applied) => JSON.stringify({ version: FORMAT_VERSION, applied });

function appliedIn(cursor: string | null): Applied {
  const parsed = v.safeParse(cursorSchema, parseJson(cursor ?? ''));
  return parsed.success ? parsed.output.applied : [];
}

const recordsIn = (batches: Iterable<Batch>) => [
  ...newestOf([...batches].flatMap(({ records }) => records)).values(),
];

export function folderStore(folder: CloudFolder, newName: () => string, sizes = SIZES): SyncStore {
  /** False as soon as one has vanished, which means that another phone is compacting. */
  async function readInto(batches: Map<string, Batch>, names: readonly string[]) {
    for (const name of names.filter((each) => !batches.has(each))) {
      const text = await folder.read(name);
      if (text === null) return false;
      batches.set(name, decodeBatch(text));
    }
    return true;
  }

  async function upload(records: readonly LogRecord[]) {
    const created: Applied = [];
    for (const text of encodeBatches(records, sizes.batchBytes)) {
      const name = newName();
      await folder.create(name, text);
      created.push({ name, length: text.length, unreadable: 0 });
    }
    return created;
  }

  return {
    account: folder,

    async pull(since) {
      const before = appliedIn(since);
      const read = new Map<string, Batch>();
      for (let listing = 0; listing < MOST_LISTINGS; listing++) {
        const listed = new Set(await folder.list());
        // A batch that is gone was compacted or erased, and only reading everything tells which.
        const kept = before.every(({ name }) => listed.has(name)) ? before : [];
        for (const { name } of kept) listed.delete(name);
        if (!(await readInto(read, [...listed]))) continue;

        const fresh = [...read].filter(([name]) => listed.has(name));
        const applied = [
          ...kept,
          ...fresh.map(([name, { length, unreadable }]) => ({ name, length, unreadable })),
        ];
        return {
          records: recordsIn(fresh.map(([, batch]) => batch)),
          everything: kept.length === 0,
          unreadable: applied.reduce((sum, { unreadable }) => sum + unreadable, 0),
          cursor: cursorOf(applied),
        };
      }
      throw new CloudError('busy');
    },

    push: async (records, since) => cursorOf([...appliedIn(since), ...(await upload(records))]),

    async compact(since, when) {
      const applied = appliedIn(since);
      const sound = applied.filter(({ unreadable }) => unreadable === 0);
      const needed = Math.ceil(
        sound.reduce((sum, { length }) => sum + length, 0) / sizes.batchBytes,
      );
      const due = when === 'now' ? sound.length > 1 : sound.length - needed >= sizes.spare;
      const batches = new Map<string, Batch>();
      if (
        !due ||
        !(await readInto(
          batches,
          sound.map(({ name }) => name),
        ))
      )
        return since;

      // Nothing is removed until all that it held is in the cloud under another name.
      const merged = await upload(recordsIn(batches.values()));
      for (const name of batches.keys()) await folder.remove(name);
      return cursorOf([...applied.filter(({ name }) => !batches.has(name)), ...merged]);
    },
  };
}
