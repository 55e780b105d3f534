import { EMPTY_PROFILE, type Profile } from '@/rowing/athlete';
import { BENCHMARK } from '@/rowing/benchmarks';
import type { Day } from '@/rowing/calendar';
import { formatSeconds } from '@/rowing/clock';
import type { Figures } from '@/rowing/figures';
import type { BenchmarkGoal, WeeklyGoal } from '@/rowing/goals';
import type { Log, Piece, Rep } from '@/rowing/piece';
import { writeCsv, type Cell } from './write';

export type AthleteRecord = Profile | WeeklyGoal | BenchmarkGoal;

type Columns<Item> = Record<string, (item: Item) => Cell>;

const isoMoment = (moment: number) => new Date(moment).toISOString();

const FIGURE_COLUMNS = {
  distanceM: (figures) => figures.distanceM,
  timeSec: (figures) => formatSeconds(figures.timeTenths),
  splitSec: (figures) => formatSeconds(figures.splitTenths),
  watts: (figures) => figures.watts,
  enteredFields: (figures) => figures.enteredFields.join(' '),
} satisfies Columns<Figures>;

const PIECE_COLUMNS = {
  id: (piece) => piece.id,
  startedAt: (piece) => piece.startedAt,
  type: (piece) => piece.type,
  benchmarkId: (piece) => piece.benchmarkId,
  ...FIGURE_COLUMNS,
  strokeRate: (piece) => piece.strokeRate,
  avgHr: (piece) => piece.avgHr,
  dragFactor: (piece) => piece.dragFactor,
  notes: (piece) => piece.notes,
  repCount: (piece) => piece.reps.length,
  source: (piece) => piece.source,
  externalId: (piece) => piece.externalId,
  setName: ({ importedSet }) => importedSet?.name,
  setRestSec: ({ importedSet }) => importedSet && formatSeconds(importedSet.restTenths),
  setRestM: ({ importedSet }) => importedSet?.restDistanceM,
  rowStart: ({ importedRow }) => importedRow?.wallStart,
  rowDateOnly: ({ importedRow }) => importedRow && Number(importedRow.dateOnly),
  rowDistanceM: ({ importedRow }) => importedRow?.distanceM,
  rowTimeSec: ({ importedRow }) => importedRow && formatSeconds(importedRow.timeTenths),
  createdAt: (piece) => isoMoment(piece.createdAt),
  updatedAt: (piece) => isoMoment(piece.updatedAt),
} satisfies Columns<Piece>;

const REP_COLUMNS = {
  id: (rep) => `${rep.pieceId}/${rep.order}`,
  pieceId: (rep) => rep.pieceId,
  order: (rep) => rep.order,
  ...FIGURE_COLUMNS,
  restSec: (rep) => rep.restSec,
  strokeRate: (rep) => rep.strokeRate,
} satisfies Columns<Rep & { pieceId: string; order: number }>;

const ofProfile = (field: keyof Profile) => (record: AthleteRecord) =>
  record.kind === 'profile' ? record[field] : null;

const ATHLETE_COLUMNS = {
  record: (record) => record.kind,
  sex: ofProfile('sex'),
  birthYear: ofProfile('birthYear'),
  weightKg: ofProfile('weightKg'),
  maxHrEntered: ofProfile('maxHrEntered'),
  benchmarkId: (record) => (record.kind === 'benchmarkTime' ? record.benchmarkId : null),
  target(record) {
    if (record.kind === 'profile') return null;
    return record.kind === 'benchmarkTime' && BENCHMARK[record.benchmarkId].kind === 'distance'
      ? formatSeconds(record.target)
      : record.target;
  },
  updatedAt: (record) => isoMoment(record.updatedAt),
} satisfies Columns<AthleteRecord>;

export type ColumnName = keyof (typeof PIECE_COLUMNS & typeof REP_COLUMNS & typeof ATHLETE_COLUMNS);

export interface ExportFile {
  part: 'pieces' | 'reps' | 'profile';
  name: string;
  rows: number;
  /** Built only when the file is shared. */
  text(): string;
}

/** Keeps each file of a very long log within what Restore will read. */
const ROWS_PER_FILE = 10_000;

function isSet(record: AthleteRecord): boolean {
  return (
    record.kind !== 'profile' ||
    record.sex !== EMPTY_PROFILE.sex ||
    (record.birthYear ?? record.weightKg ?? record.maxHrEntered) !== null
  );
}

export function exportFiles(log: Log, athlete: readonly AthleteRecord[], today: Day): ExportFile[] {
  function filesOf<Item>(
    part: ExportFile['part'],
    columns: Columns<NoInfer<Item>>,
    items: readonly Item[],
  ) {
    const count = Math.max(Math.ceil(items.length / ROWS_PER_FILE), 1);
    const cells = Object.values(columns);
    return Array.from({ length: count }, (_, index): ExportFile => {
      const share = items.slice(index * ROWS_PER_FILE, (index + 1) * ROWS_PER_FILE);
      return {
        part,
        name: `per500-${part}-${today}${count > 1 ? `-part${index + 1}` : ''}.csv`,
        rows: share.length,
        text: () =>
          writeCsv([Object.keys(columns), ...share.map((item) => cells.map((cell) => cell(item)))]),
      };
    });
  }

  const reps = log.flatMap(({ id, reps: rowed }) =>
    rowed.map((rep, index) => ({ ...rep, pieceId: id, order: index + 1 })),
  );
  const set = athlete.filter(isSet);
  return [
    ...filesOf('pieces', PIECE_COLUMNS, log),
    ...filesOf('reps', REP_COLUMNS, reps),
    ...(set.length > 0 ? filesOf('profile', ATHLETE_COLUMNS, set) : []),
  ];
}
