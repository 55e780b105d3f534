import { dayOf } from '@/rowing/calendar';
import type { Effort } from '@/rowing/figures';
import { groupBy } from '@/rowing/groupBy';
import type { ImportedRow, Log, Piece } from '@/rowing/piece';
import type { Tombstone } from '@/rowing/record';
import type { LogbookPiece } from './logbookRows';

export type Imported = (Piece | Tombstone) & { importedRow: ImportedRow };

const SAME_START_SECONDS = 60;

const effortKey = ({ distanceM, timeTenths }: Effort) => `${distanceM} ${timeTenths}`;
const byStart = (a: Imported, b: Imported) => a.importedRow.wallStart - b.importedRow.wallStart;
const hasNoId = ({ externalId }: Imported) => externalId === null;
const hasTimeOfDay = ({ importedRow }: Imported) => !importedRow.dateOnly;

/** For each row of one file that is there already, the record that it repeats. Matches are one to one. */
export function findTwins(fresh: readonly LogbookPiece[], known: readonly Imported[]) {
  const twins = new Map<Imported, Imported>();
  const byId = new Map<string, Imported>();
  for (const record of known) byId.set(record.id, record);
  for (const piece of fresh) {
    const twin = byId.get(piece.id);
    if (twin) twins.set(piece, twin);
    else byId.set(piece.id, piece);
  }
  // Rows with different ids are never the same, so from here on one side must have none.
  const [freshWithoutId, knownWithoutId] = [fresh.filter(hasNoId), known.filter(hasNoId)];
  if (freshWithoutId.length + knownWithoutId.length === 0) return twins;
  const claimed = new Set(twins.values());

  /** Walks both sides in order of time, which pairs up as many as can be paired. */
  function pairUp(
    rows: readonly Imported[],
    others: readonly Imported[],
    keyOf: (row: ImportedRow) => string | number,
  ) {
    const waiting = others
      .filter((other) => !claimed.has(other))
      .sort(byStart)
      .reverse();
    const groups = groupBy(waiting, ({ importedRow }) => keyOf(importedRow));
    for (const row of rows.filter((each) => !twins.has(each)).sort(byStart)) {
      const group = groups.get(keyOf(row.importedRow)) ?? [];
      for (
        let other = group.at(-1);
        other && byStart(other, row) <= SAME_START_SECONDS;
        other = group.at(-1)
      ) {
        group.pop();
        if (byStart(row, other) > SAME_START_SECONDS) continue;
        twins.set(row, other);
        claimed.add(other);
        break;
      }
    }
  }

  for (const [rows, others] of [
    [fresh, knownWithoutId],
    [freshWithoutId, known],
  ] as const) {
    if (rows.length === 0 || others.length === 0) continue;
    pairUp(rows, others, effortKey);
    pairUp(rows.filter(hasTimeOfDay), others.filter(hasTimeOfDay), ({ distanceM }) => distanceM);
  }
  return twins;
}

/** Says whether a row has the day, distance and time of a typed piece. Each typed piece answers once. */
export function typedTwinFinder(log: Log) {
  const typed = log.filter(({ importedRow }) => importedRow === null);
  const times = new Set(typed.map(({ timeTenths }) => timeTenths));
  const keyOf = (piece: Piece) => `${dayOf(piece.startedAt)} ${effortKey(piece)}`;
  const groups = groupBy(typed, keyOf);
  return (piece: Piece) =>
    times.has(piece.timeTenths) && groups.get(keyOf(piece))?.pop() !== undefined;
}
