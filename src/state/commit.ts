import { newestFirst, type Log } from '@/rowing/piece';
import type { LogRecord } from '@/rowing/record';
import { reviseEntries, type Entry } from '@/storage/shards';
import { supersedes } from '@/sync/merge';
import type { Logbook } from './logbook';

export type Origin = 'rower' | 'import' | 'restore' | 'sync';

/** An edit always beats what it edits, even on a phone whose clock is behind. */
function asEdit(record: LogRecord, held: LogRecord | undefined, now: number): LogRecord {
  return { ...record, updatedAt: Math.max(now, (held?.updatedAt ?? 0) + 1) };
}

/** What each origin may put in place of the record that is held; null leaves it alone. */
const ADMIT: Record<
  Origin,
  (record: LogRecord, held: LogRecord | undefined, now: number) => LogRecord | null
> = {
  rower: asEdit,
  import: (record, held) => (held ? null : record),
  sync: (record, held) => (supersedes(record, held) ? record : null),
  restore: (record, held, now) => {
    if (!held) return record;
    return held.kind === 'tombstone' ? asEdit(record, held, now) : null;
  },
};

function withChanges(log: Log, changes: ReadonlyMap<string, LogRecord>): Log {
  const kept = log.filter((piece) => !changes.has(piece.id));
  const added = [...changes.values()].filter((record) => record.kind === 'piece');
  if (added.length === 0) return kept.length === log.length ? log : kept;

  // Merged by hand because Hermes sorts an almost sorted array no faster than any other.
  const merged = [];
  let taken = 0;
  for (const piece of added.sort(newestFirst)) {
    for (let next = kept[taken]; next && newestFirst(next, piece) < 0; next = kept[++taken]) {
      merged.push(next);
    }
    merged.push(piece);
  }
  return merged.concat(kept.slice(taken));
}

/** The one way in which a record changes. */
export function commit(book: Logbook, records: readonly LogRecord[], origin: Origin): void {
  const state = book.getState();
  const now = book.services.now();
  const writesNewPieces = origin === 'rower' && state.settings.healthEnabled;
  const changes = new Map<string, LogRecord>();

  const shards = reviseEntries(state.shards, records, (offered, held): Entry | undefined => {
    const record = ADMIT[origin](offered, held?.record, now);
    if (!record) return undefined;
    changes.set(record.id, record);
    return {
      record,
      syncWaiting: origin !== 'sync',
      // A workout that this phone wrote follows its piece, wherever the change came from.
      healthWaiting: held
        ? held.healthWritten || held.healthWaiting
        : writesNewPieces && record.kind === 'piece',
      healthWritten: held?.healthWritten ?? false,
      healthFailures: 0,
    };
  });

  if (changes.size > 0) book.setState({ shards, pieces: withChanges(state.pieces, changes) });
}
