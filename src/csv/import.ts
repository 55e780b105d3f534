import type { LogRecord } from '@/rowing/record';
import type { PickedFile } from '@/services';
import { findTwins, typedTwinFinder, type Imported } from './duplicates';
import { readLogbookRows } from './logbookRows';
import type { Preview, PreviewRow } from './preview';
import { readFiles, Refusal, type FileKind } from './table';

const OWN_EXPORT = 'This is a Per500 export. Open it with "Restore from export" in Settings.';

const REFUSALS: Record<Exclude<FileKind, 'logbook'>, string> = {
  unknown: 'Not a recognised logbook export. Its header should name the date, distance and time.',
  strokes:
    "This file holds the strokes of one workout. Export a season from the logbook's History page instead.",
  pieces: OWN_EXPORT,
  reps: OWN_EXPORT,
  profile: OWN_EXPORT,
};

const wasImported = (record: LogRecord): record is Imported =>
  'importedRow' in record && record.importedRow !== null;

/** Reads logbook files in order, each against the held records and the files before it. */
export async function previewImport(
  files: readonly PickedFile[],
  held: readonly LogRecord[],
): Promise<Preview> {
  const known = held.filter(wasImported);
  const hasTypedTwin = typedTwinFinder(held.filter((record) => record.kind === 'piece'));

  const { results, refused } = await readFiles(files, (table, name): PreviewRow[] => {
    if (table.kind !== 'logbook') throw new Refusal(REFUSALS[table.kind]);
    const rows = readLogbookRows(table, name);
    const twins = findTwins(
      rows.map(({ record }) => record).filter((record) => record !== null),
      known,
    );
    for (const row of rows) {
      if (!row.record) continue;
      const twin = twins.get(row.record);
      if (twin) {
        row.outcome = 'duplicate';
        row.reason = twin.kind === 'tombstone' ? 'You deleted this piece' : 'Already imported';
        continue;
      }
      known.push(row.record);
      if (hasTypedTwin(row.record)) {
        row.outcome = 'likelyDuplicate';
        row.reason = 'Looks like a piece that you typed';
      }
    }
    return rows;
  });
  return { rows: ([] as PreviewRow[]).concat(...results), refused };
}
