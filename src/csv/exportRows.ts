/** Reads the rows of our own export back into unchecked records; the record schema then judges them. */

import { findBenchmark } from '@/rowing/benchmarks';
import { solve } from '@/rowing/figures';
import { cached } from '@/rowing/remember';
import type { ColumnName } from './export';
import { readSeconds, readWhole } from './numbers';
import type { Table } from './table';
import { unmarked } from './write';

export type Cells = (column: ColumnName) => string;

export function cellReader({ header }: Table) {
  const indexOf = cached((column: ColumnName) => header.indexOf(column.toLowerCase()));
  return (cells: readonly string[]): Cells =>
    (column) =>
      cells[indexOf(column)] ?? '';
}

export const idIn = (cell: string) => unmarked(cell.trim());
const word = (cell: string) => cell.trim().toLowerCase() || null;
const optional = (cell: string) => (cell.trim() === '' ? null : readWhole(cell));
const moment = (cell: string) =>
  /^\s*\d{4}-\d\d-\d\d[T ]/.test(cell) ? Date.parse(stamp(cell)) : Number.NaN;
const stamp = (cell: string) => cell.trim().replace(' ', 'T');

/** The third figure and the watts are worked out again, so an edited file cannot make them disagree. */
function figuresIn(cell: Cells) {
  const enteredFields = word(cell('enteredFields'))?.split(' ') ?? [];
  const figures = solve({
    distance: enteredFields.includes('distance') ? readWhole(cell('distanceM')) : null,
    time: enteredFields.includes('time') ? readSeconds(cell('timeSec')) : null,
    split: enteredFields.includes('split') ? readSeconds(cell('splitSec')) : null,
  });
  return { ...figures, enteredFields };
}

export function repIn(cell: Cells) {
  return {
    ...figuresIn(cell),
    restSec: optional(cell('restSec')),
    strokeRate: optional(cell('strokeRate')),
  };
}

export function pieceIn(cell: Cells, reps: unknown[]) {
  return {
    kind: 'piece',
    id: idIn(cell('id')),
    startedAt: stamp(cell('startedAt')),
    type: word(cell('type')),
    benchmarkId: word(cell('benchmarkId')),
    ...figuresIn(cell),
    strokeRate: optional(cell('strokeRate')),
    avgHr: optional(cell('avgHr')),
    dragFactor: optional(cell('dragFactor')),
    notes: unmarked(cell('notes')),
    reps,
    source: word(cell('source')),
    externalId: idIn(cell('externalId')) || null,
    importedRow: word(cell('rowStart')) && {
      wallStart: readWhole(cell('rowStart')),
      dateOnly: readWhole(cell('rowDateOnly')) === 1,
      distanceM: readWhole(cell('rowDistanceM')),
      timeTenths: readSeconds(cell('rowTimeSec')),
    },
    importedSet: word(cell('setRestSec')) && {
      name: unmarked(cell('setName')),
      restTenths: readSeconds(cell('setRestSec')),
      restDistanceM: readWhole(cell('setRestM')),
    },
    createdAt: moment(cell('createdAt')),
    updatedAt: moment(cell('updatedAt')),
  };
}

export function athleteIn(cell: Cells) {
  const kind = cell('record').trim();
  const benchmark = findBenchmark(cell('benchmarkId').trim());
  const weight = word(cell('weightKg'));
  return {
    kind,
    id: kind,
    sex: word(cell('sex')),
    birthYear: optional(cell('birthYear')),
    weightKg: weight && Number(weight.replace(',', '.')),
    maxHrEntered: optional(cell('maxHrEntered')),
    benchmarkId: benchmark?.id,
    target:
      benchmark?.kind === 'distance' ? readSeconds(cell('target')) : readWhole(cell('target')),
    updatedAt: moment(cell('updatedAt')),
  };
}
