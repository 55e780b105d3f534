import { addDays } from 'date-fns/addDays';
import { BENCHMARK, type BenchmarkId } from '@/rowing/benchmarks';
import { stampAt, wallDate } from '@/rowing/calendar';
import type { FigureField, Figures } from '@/rowing/figures';
import type { PieceType, Source } from '@/rowing/piece';
import { remember } from '@/rowing/remember';
import { RESULT_MEASURE, type Measure, type Stretch } from '@/rowing/stretch';
import {
  emptyRow,
  enteredIn,
  PIECE_ROW,
  SET_ROW,
  textIn,
  valueIn,
  valuesOf,
  withText,
  withValue,
  type Row,
} from './row';

/** A piece as typed so far. It is plain data, so it can be stored and opened again. */
export interface Draft {
  /** Fixed when the editor opens, so saving twice makes one piece. */
  pieceId: string;
  /** The `updatedAt` of the piece that it edits. */
  basedOn: number | null;
  source: Source;
  type: PieceType;
  benchmarkId: BenchmarkId | null;
  startedAt: string;
  /** What "Now" means in this editor. */
  openedAt: string;
  notes: string;
  piece: Row;
  /** The figure that a chip filled in, and the text that the next chip puts back in its place. */
  prefill: (Stretch & { displaced: string }) | null;
  /** True while the time is the timer's own and the rower has not confirmed it. */
  stopwatch: boolean;
  set: Row;
  /** Whether the set builder's work is meters or time. */
  work: Measure;
  /** The rower types splits as results, in place of times or meters. */
  bySplit: boolean;
  reps: Row[];
  /** An interval workout from a file can have totals alone, until the rower adds its reps. */
  totalsSuffice: boolean;
}

export function blankDraft(pieceId: string, now: number): Draft {
  const openedAt = stampAt(now);
  return {
    pieceId,
    basedOn: null,
    source: 'manual',
    type: 'steady',
    benchmarkId: null,
    startedAt: openedAt,
    openedAt,
    notes: '',
    piece: emptyRow(PIECE_ROW),
    prefill: null,
    stopwatch: false,
    set: emptyRow(SET_ROW),
    work: 'distance',
    bySplit: false,
    reps: [],
    totalsSuffice: false,
  };
}

const indexesOf = remember((reps: Row[]) => new Map(reps.map(({ key }, index) => [key, index])));

export function repIndex(draft: Draft, key: string): number {
  return indexesOf(draft.reps).get(key) ?? -1;
}

export function rowOf(draft: Draft, key: string): Row | undefined {
  if (key === PIECE_ROW) return draft.piece;
  return key === SET_ROW ? draft.set : draft.reps[repIndex(draft, key)];
}

export function withRow(draft: Draft, row: Row): Draft {
  if (rowOf(draft, row.key) === row) return draft;
  if (row.key === PIECE_ROW) return { ...draft, piece: row };
  if (row.key === SET_ROW) return { ...draft, set: row };
  return { ...draft, reps: draft.reps.map((rep) => (rep.key === row.key ? row : rep)) };
}

export function hasReps(draft: Draft): boolean {
  return draft.type === 'intervals' && (!draft.totalsSuffice || draft.reps.length > 0);
}

export function resultColumn({ bySplit }: Draft, work: Measure): FigureField {
  return bySplit ? 'split' : RESULT_MEASURE[work];
}

export function hasText(draft: Draft): boolean {
  const rows = [draft.piece, draft.set, ...draft.reps];
  return draft.notes !== '' || rows.some((row) => Object.values(row.texts).some(Boolean));
}

/** Fills in a distance or duration and keeps the result that the rower has typed. */
export function prefill(draft: Draft, stretch: Stretch, last?: Figures): Draft {
  const earlier = draft.prefill;
  let { piece } = draft;
  if (earlier && valueIn(piece, earlier.kind) === earlier.value) {
    piece = withText(piece, earlier.kind, earlier.displaced);
  }
  const displaced = textIn(piece, stretch.kind);
  piece = withValue({ ...piece, hints: last ? valuesOf(last) : {} }, stretch.kind, stretch.value);
  if (enteredIn(piece).length > 2) piece = withText(piece, 'split', '');
  return { ...draft, piece, prefill: { ...stretch, displaced } };
}

export function pickBenchmark(draft: Draft, benchmarkId: BenchmarkId, last?: Figures): Draft {
  const { kind, value } = BENCHMARK[benchmarkId];
  return { ...prefill(draft, { kind, value }, last), type: 'test', benchmarkId };
}

/** The same time on the next day, or "now" if that is still to come. */
export function dayLater(draft: Draft): Draft {
  const next = addDays(wallDate(draft.startedAt), 1);
  return {
    ...draft,
    startedAt: next.getTime() < Date.parse(draft.openedAt) ? stampAt(next) : draft.openedAt,
  };
}
