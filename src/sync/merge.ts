import type { LogRecord } from '@/rowing/record';

const byKey = ([a]: [string, unknown], [b]: [string, unknown]) => (a < b ? -1 : 1);

/** The same text on every phone, in whatever order a record's fields were made. */
function contentOf(record: LogRecord): string {
  return JSON.stringify(record, (_, value: unknown) =>
    typeof value === 'object' && value !== null && !Array.isArray(value)
      ? Object.fromEntries(Object.entries(value).sort(byKey))
      : value,
  );
}

/** The last writer wins. On a tie a tombstone does, then the greater content. */
export function supersedes(record: LogRecord, other: LogRecord | undefined): boolean {
  if (!other) return true;
  if (record.updatedAt !== other.updatedAt) return record.updatedAt > other.updatedAt;
  if ((record.kind === 'tombstone') !== (other.kind === 'tombstone'))
    return record.kind === 'tombstone';
  // Nearly every tie is a record with its own copy, which is quick to see.
  if (record === other || JSON.stringify(record) === JSON.stringify(other)) return false;
  return contentOf(record) > contentOf(other);
}

/** The winner for each id. */
export function newestOf(records: readonly LogRecord[]): Map<string, LogRecord> {
  const newest = new Map<string, LogRecord>();
  for (const record of records)
    if (supersedes(record, newest.get(record.id))) newest.set(record.id, record);
  return newest;
}
