/** Turns the rows of a Concept2 logbook export, under any of its headers, into pieces. */

import { HOUR, SECOND } from '@/rowing/clock';
import { exactSplit, fromDistanceAndSplit, fromDistanceAndTime } from '@/rowing/figures';
import type { ImportedRow, Piece } from '@/rowing/piece';
import { cached } from '@/rowing/remember';
import { dateReader, DAY_SECONDS, stampWriter } from './dates';
import { readClock, readSeconds, readWhole } from './numbers';
import { cannotRead, LONGEST_TEXT, TEXT_TOO_LONG, type Outcome, type PreviewRow } from './preview';
import { folded, type Table } from './table';

export type LogbookPiece = Piece & { importedRow: ImportedRow };

const ROWING_MACHINE = /^(?:row ?erg|(?:indoor )?rower|standard|)\.?$|slides|dynamic/;
const OTHER_MACHINE = /(?:bike|ski|multi)erg/i;
const INTERVAL_NAME = /^\s*(?:v|\d+x)\d/i;
const NO_HEART_RATE = 255;
const NO_REPS: Piece['reps'] = [];
const LONGEST_ID = 64;

/** An id that a spreadsheet has rounded to 3.0006E+07 no longer tells rows apart. */
function readId(cell: string | undefined): string | null {
  const number = readWhole(cell);
  if (`${number}` === cell) return number === 0 ? null : cell;
  if (!cell || number === 0 || cell.length > LONGEST_ID || /^\s*#|\de\+?\d+\s*$/i.test(cell))
    return null;
  return Number.isNaN(number) ? cell.trim() : `${number}`;
}

/** A spreadsheet saves 1:08:47.5 as 08:47.5. The pace shows how many hours it dropped. */
function withLostHours(tenths: number, distanceM: number, pace: number): number {
  const hours = Math.round((fromDistanceAndSplit(distanceM, pace).timeTenths - tenths) / HOUR);
  const timeTenths = tenths + hours * HOUR;
  return hours > 0 && Math.abs(exactSplit({ distanceM, timeTenths }) - pace) <= 2
    ? timeTenths
    : tenths;
}

/** Totals, units and a repeated header are what a spreadsheet's owner adds, not workouts. */
function isDecoration(cells: readonly string[]): boolean {
  const text = cells.join(' ');
  return !/\d/.test(text) || /^\s*(?:grand )?(?:totals?|sum|average)\b/i.test(text);
}

export function readLogbookRows({ header, map }: Table, file: string): PreviewRow<LogbookPiece>[] {
  // A column that the header lacks is given a place past its end, where no row has a cell.
  const width = header.length;
  const column = (...names: string[]) =>
    names.map((name) => header.indexOf(name)).find((index) => index >= 0) ?? width;
  const at = {
    id: column('log id', 'id'),
    date: column('date'),
    name: column('description'),
    distance: column('work distance', 'distance', 'meters'),
    seconds: column('work time (seconds)', 'time (seconds)'),
    clock: column('work time (formatted)', 'time (formatted)', 'total time'),
    restSeconds: column('rest time (seconds)'),
    restClock: column('rest time (formatted)'),
    restDistance: column('rest distance'),
    pace: column('pace'),
    rate: column('stroke rate/cadence', 'stroke rate'),
    heartRate: column('avg heart rate'),
    drag: column('drag factor'),
    machine: column('type'),
    comments: column('comments'),
  };
  const lastNeeded = Math.max(
    ...[at.date, at.distance, at.seconds, at.machine].filter((index) => index < width),
  );

  const readDate = dateReader(() => map((cells) => cells[at.date] ?? ''));
  const stampOf = stampWriter();
  const isRowing = cached((machine: string) => ROWING_MACHINE.test(folded(machine)));
  const occurrences = new Map<string, number>();
  const skip = (line: number, outcome: Outcome, reason: string) => ({
    file,
    line,
    outcome,
    reason,
    record: null,
  });

  function idOfRow(end: number, distanceM: number, timeTenths: number) {
    const key = `${Math.floor(end / 60)}-${distanceM}-${timeTenths}`;
    const occurrence = (occurrences.get(key) ?? 0) + 1;
    occurrences.set(key, occurrence);
    return `row-${key}-${occurrence}`;
  }

  function readRow(cells: string[], line: number): PreviewRow<LogbookPiece> {
    if (cells.length > width && cells.slice(width).join('').trim())
      return skip(line, 'unreadable', 'It has more cells than the header');
    const name = cells[at.name] ?? '';
    const machine = (at.machine < width ? cells[at.machine] : OTHER_MACHINE.exec(name)?.[0]) ?? '';
    if (!isRowing(machine))
      return skip(line, 'otherMachine', `Not rowing: ${machine.trim().slice(0, LONGEST_ID)}`);

    const distanceM = readWhole(cells[at.distance]);
    const timeTenths =
      at.seconds < width
        ? readSeconds(cells[at.seconds], cells[at.clock])
        : withLostHours(readClock(cells[at.clock]), distanceM, readClock(cells[at.pace]));
    if (distanceM === 0) return skip(line, 'missing', 'No distance');
    if (timeTenths === 0) return skip(line, 'missing', 'No time');

    const end = readDate(cells[at.date] ?? '');
    const restTenths = readSeconds(cells[at.restSeconds], cells[at.restClock]);
    const restDistanceM = readWhole(cells[at.restDistance]);
    const dateOnly = end % DAY_SECONDS === 0;
    const wallStart = dateOnly ? end : end - Math.round((timeTenths + restTenths) / SECOND);
    const notes = cells[at.comments] ?? '';
    const fault =
      (cells.length <= lastNeeded && 'The row is cut short') ||
      (!end && cannotRead('date', cells[at.date])) ||
      (!distanceM && cannotRead('distance', cells[at.distance])) ||
      ((!timeTenths || wallStart < 0) &&
        cannotRead('time', cells[at.seconds] ?? cells[at.clock])) ||
      (!(restTenths >= 0) && cannotRead('rest time', cells[at.restSeconds])) ||
      (!(restDistanceM >= 0) && cannotRead('rest distance', cells[at.restDistance])) ||
      (notes.length + name.length > LONGEST_TEXT && TEXT_TOO_LONG);
    if (fault) return skip(line, 'unreadable', fault);

    const { splitTenths, watts, enteredFields } = fromDistanceAndTime(distanceM, timeTenths);
    if (splitTenths === 0)
      return skip(line, 'unreadable', cannotRead('distance', cells[at.distance]));
    const externalId = readId(cells[at.id]);
    const isSet =
      restTenths > 0 || restDistanceM > 0 || (name.includes('/') && INTERVAL_NAME.test(name));
    // Built apart, because an interpreter copies a literal far faster when none is nested in it.
    const importedRow = { wallStart, dateOnly, distanceM, timeTenths };
    const record: LogbookPiece = {
      kind: 'piece',
      id: externalId ? `log-${externalId}` : idOfRow(end, distanceM, timeTenths),
      startedAt: stampOf(wallStart),
      type: isSet ? 'intervals' : 'steady',
      benchmarkId: null,
      distanceM,
      timeTenths,
      splitTenths,
      watts,
      enteredFields,
      strokeRate: readWhole(cells[at.rate]) || null,
      avgHr: readWhole(cells[at.heartRate]) % NO_HEART_RATE || null,
      dragFactor: readWhole(cells[at.drag]) || null,
      notes,
      reps: NO_REPS,
      source: 'import',
      externalId,
      importedRow,
      importedSet: isSet ? { name: name.trim(), restTenths, restDistanceM } : null,
      // Its own date, the same in every zone, so that an import never beats an edit or a delete.
      createdAt: wallStart * 1000,
      updatedAt: wallStart * 1000,
    };
    return { file, line, outcome: 'new', reason: '', record };
  }

  return map((cells, line) => {
    const row = readRow(cells, line);
    return row.record || !isDecoration(cells) ? row : undefined;
  });
}
