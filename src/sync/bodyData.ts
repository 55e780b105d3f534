/** For a cloud that may not hold heart rates and the profile, they stay on the phone that has them. */

import type { LogRecord } from '@/rowing/record';

export function withoutBodyData(record: LogRecord): LogRecord | null {
  if (record.kind === 'profile') return null;
  return record.kind === 'piece' ? { ...record, avgHr: null } : record;
}

export function withOwnBodyData(pulled: LogRecord, held: LogRecord | undefined): LogRecord {
  return pulled.kind === 'piece' && held?.kind === 'piece'
    ? { ...pulled, avgHr: held.avgHr }
    : pulled;
}
