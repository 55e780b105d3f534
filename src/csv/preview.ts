/** What importing or restoring some files would do, row by row. */

import type { LogRecord } from '@/rowing/record';
import type { RefusedFile } from './table';

export type Outcome =
  | 'new'
  | 'duplicate'
  | 'missing'
  | 'otherMachine'
  | 'unreadable'
  // These two are left out unless the rower includes them.
  | 'likelyDuplicate'
  | 'withoutReps';

export interface PreviewRow<Found extends LogRecord = LogRecord> {
  file: string;
  line: number;
  outcome: Outcome;
  /** Why the row is not new. */
  reason: string;
  record: Found | null;
}

export interface Preview {
  rows: PreviewRow[];
  refused: RefusedFile[];
}

export const isOptional = ({ outcome }: Pick<PreviewRow, 'outcome'>) =>
  outcome === 'likelyDuplicate' || outcome === 'withoutReps';

/** The rower's choices are record ids, because adding a file makes every row anew. */
export const isIncluded = (row: PreviewRow, included: ReadonlySet<string>) =>
  isOptional(row) && row.record !== null && included.has(row.record.id);

export function tally(rows: readonly PreviewRow[], included: ReadonlySet<string> = new Set()) {
  const counts: Record<Outcome, number> = {
    new: 0,
    duplicate: 0,
    missing: 0,
    otherMachine: 0,
    unreadable: 0,
    likelyDuplicate: 0,
    withoutReps: 0,
  };
  const records: LogRecord[] = [];
  for (const row of rows) {
    const outcome = isIncluded(row, included) ? 'new' : row.outcome;
    counts[outcome]++;
    if (outcome === 'new' && row.record) records.push(row.record);
  }
  return { counts, records, pieces: records.filter((record) => record.kind === 'piece') };
}

export type Tally = ReturnType<typeof tally>;

const LONGEST_QUOTE = 40;

export function cannotRead(name: string, cell: string | undefined): string {
  return cell?.trim()
    ? `Cannot read the ${name} "${cell.slice(0, LONGEST_QUOTE)}"`
    : `The ${name} is empty`;
}

/** Far beyond any real comment, and low enough that no stored value outgrows Android's limit. */
export const LONGEST_TEXT = 20_000;
export const TEXT_TOO_LONG = 'A cell is over 20,000 characters';
