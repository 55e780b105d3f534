import { exportFiles } from '@/csv/export';
import { groupBy } from '@/rowing/groupBy';
import type { LogRecord } from '@/rowing/record';
import { ASIDE_PREFIX } from '@/storage/keys';
import { recordIn, shardOf } from '@/storage/shards';
import { commit } from './commit';
import type { Logbook, LogbookState } from './logbook';

const RECORDS_PER_STEP = 500;
const MOST_STEPS = 8;

/**
 * Stores an import or a restore in steps, each waited for, and says whether all of it was stored.
 * A step takes whole shards, so none is written twice.
 */
export async function addRecords(
  book: Logbook,
  records: readonly LogRecord[],
  origin: 'import' | 'restore',
  onProgress?: (percent: number) => void,
): Promise<boolean> {
  const steps = Math.min(Math.ceil(records.length / RECORDS_PER_STEP), MOST_STEPS);
  let done = 0;
  for (const step of groupBy(records, ({ id }) => shardOf(id) % steps).values()) {
    commit(book, step, origin);
    if (!(await book.flush())) return false;
    done += step.length;
    if (!onProgress) continue;
    onProgress(Math.round((done * 100) / records.length));
    // Lets the bar be drawn.
    await new Promise((resolve) => setTimeout(resolve));
  }
  return book.flush();
}

export function filesToExport({
  pieces,
  shards,
  today,
}: Pick<LogbookState, 'pieces' | 'shards' | 'today'>) {
  const athlete = ['profile', 'weeklyMeters', 'benchmarkTime'].flatMap((id) => {
    const record = recordIn(shards, id);
    return record && record.kind !== 'piece' && record.kind !== 'tombstone' ? record : [];
  });
  return exportFiles(pieces, athlete, today);
}

/** Everything that was ever copied aside as damaged, as one text; null when there is none. */
export async function damagedData({ services: { storage } }: Logbook): Promise<string | null> {
  const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(ASIDE_PREFIX));
  return keys.length > 0 ? (await storage.multiGet(keys)).flat().join('\n') : null;
}
