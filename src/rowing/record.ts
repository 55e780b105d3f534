import type { Profile } from './athlete';
import type { BenchmarkGoal, WeeklyGoal } from './goals';
import type { Piece } from './piece';

/** What is left of a deleted record: enough for sync and for finding duplicates, and no more. */
export interface Tombstone extends Pick<Piece, 'id' | 'updatedAt' | 'externalId' | 'importedRow'> {
  kind: 'tombstone';
}

/** Everything that belongs to the rower and not to one phone. */
export type LogRecord = Piece | Profile | WeeklyGoal | BenchmarkGoal | Tombstone;

export function tombstoneOf(record: LogRecord): Tombstone {
  const imported = 'importedRow' in record;
  return {
    kind: 'tombstone',
    id: record.id,
    updatedAt: record.updatedAt,
    externalId: imported ? record.externalId : null,
    importedRow: imported ? record.importedRow : null,
  };
}
