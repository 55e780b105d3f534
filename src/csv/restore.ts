import * as v from 'valibot';
import { MAX_NOTES } from '@/rowing/limits';
import type { LogRecord } from '@/rowing/record';
import type { PickedFile } from '@/services';
import { recordSchema, repSchema } from '@/storage/recordSchema';
import { athleteIn, cellReader, idIn, pieceIn, repIn, type Cells } from './exportRows';
import { readWhole } from './numbers';
import { LONGEST_TEXT, TEXT_TOO_LONG, type Preview, type PreviewRow } from './preview';
import { readFiles, Refusal, type FileKind, type Table } from './table';

const LOGBOOK =
  'This file is from the Concept2 logbook. Season files open with "Import logbook" in Settings.';

const REFUSALS: Partial<Record<FileKind, string>> = {
  unknown: 'Not a recognised Per500 export. Pick the files whose names begin with "per500".',
  logbook: LOGBOOK,
  strokes: LOGBOOK,
};

/** Each piece's readable reps, by their order. */
function repsByPiece(tables: readonly Table[]) {
  const pieces = new Map<string, Map<number, unknown>>();
  for (const table of tables) {
    for (const cell of table.map(cellReader(table))) {
      const id = idIn(cell('pieceId'));
      const rep = repIn(cell);
      if (v.is(repSchema, rep))
        pieces.set(id, (pieces.get(id) ?? new Map()).set(readWhole(cell('order')), rep));
    }
  }
  /** Null when any of them is missing. */
  return (cell: Cells) => {
    const found = pieces.get(idIn(cell('id')));
    const length = readWhole(cell('repCount'));
    if (!(length <= (found?.size ?? 0))) return null;
    const reps = Array.from({ length }, (_, index) => found?.get(index + 1));
    return reps.includes(undefined) ? null : reps;
  };
}

export async function previewRestore(
  files: readonly PickedFile[],
  held: readonly LogRecord[],
): Promise<Preview> {
  const { results: tables, refused } = await readFiles(files, (table, file) => {
    const refusal = REFUSALS[table.kind];
    if (refusal) throw new Refusal(refusal);
    return { ...table, file };
  });
  const repsOf = repsByPiece(tables.filter(({ kind }) => kind === 'reps'));
  const present = new Set(held.filter(({ kind }) => kind !== 'tombstone').map(({ id }) => id));

  function judge(unchecked: unknown, whole: boolean): Omit<PreviewRow, 'file' | 'line'> {
    const parsed = v.safeParse(recordSchema, unchecked);
    if (!parsed.success) {
      const field = v.getDotPath(parsed.issues[0])?.replace('distanceM', 'distance, time or split');
      return { outcome: 'unreadable', reason: `Cannot read its ${field}`, record: null };
    }
    const record = parsed.output;
    if (present.has(record.id))
      return { outcome: 'duplicate', reason: 'Already on this phone', record };
    present.add(record.id);
    if (whole) return { outcome: 'new', reason: '', record };
    return {
      outcome: 'withoutReps',
      reason: 'Add the reps file, or include it with its totals only',
      record,
    };
  }

  const rows = tables
    .filter(({ kind }) => kind !== 'reps')
    .flatMap((table) => {
      const read = cellReader(table);
      const { file } = table;
      return table.map((cells, line): PreviewRow => {
        // The longest imported comment may have had a note added since.
        if (cells.some(({ length }) => length > LONGEST_TEXT + MAX_NOTES * 2))
          return { file, line, outcome: 'unreadable', reason: TEXT_TOO_LONG, record: null };
        const cell = read(cells);
        if (table.kind === 'profile') return { file, line, ...judge(athleteIn(cell), true) };
        const reps = repsOf(cell);
        return { file, line, ...judge(pieceIn(cell, reps ?? []), reps !== null) };
      });
    });
  return { rows, refused };
}
