/** Drafts that start from a stored piece: to edit it, or to row it again. */

import type { Piece } from '@/rowing/piece';
import { planOf, type Step } from '@/rowing/plan';
import { blankDraft, prefill, type Draft } from './draft';
import { addReps, withReps } from './reps';
import { emptyRow, PIECE_ROW, savedRow, SET_ROW, valuesOf, withValue, type Row } from './row';

/** A rower who typed splits last time types splits again. */
const typedBySplit = (piece: Piece) => (piece.reps.at(-1) ?? piece).enteredFields.includes('split');

function withSet(draft: Draft, piece: Piece, steps: readonly Step[], reps: Row[]): Draft {
  const work = steps[0]?.kind ?? 'distance';
  return withReps({ ...draft, set: emptyRow(SET_ROW), work, bySplit: typedBySplit(piece) }, reps);
}

export function draftOfPiece(piece: Piece, now: number): Draft {
  const { source, type, benchmarkId, startedAt, notes } = piece;
  const extras = { rate: piece.strokeRate, heartRate: piece.avgHr, drag: piece.dragFactor };
  const row = savedRow(PIECE_ROW, piece, extras);
  const draft = {
    ...blankDraft(piece.id, now),
    basedOn: piece.updatedAt,
    source,
    type,
    benchmarkId,
    startedAt,
    notes,
    piece: row,
    totalsSuffice: piece.reps.length === 0 && (source === 'import' || type === 'intervals'),
  };
  const plan = planOf(piece);
  const reps = piece.reps.map((rep, index) =>
    savedRow(`${index + 1}`, rep, { rest: rep.restSec, rate: rep.strokeRate }),
  );
  return plan.shape === 'set' ? withSet(draft, piece, plan.steps, reps) : draft;
}

/** Brings a piece's plan into a draft, with its results as hints. */
export function repeat(draft: Draft, last: Piece): Draft {
  const plan = planOf(last);
  const typed = { ...draft, type: last.type, benchmarkId: last.benchmarkId };
  if (plan.shape === 'named') return addReps(withReps(typed, []), plan.count ?? 0);
  if (plan.shape === 'single') {
    return { ...prefill(typed, plan.stretch, last), bySplit: typedBySplit(last) };
  }
  // A logbook has sets of one rep, which are rowed again as a single piece.
  const [only, second] = plan.steps;
  if (only && !second)
    return prefill({ ...typed, type: 'steady' }, { kind: only.kind, value: only.value }, last);

  const reps = plan.steps.map(({ kind, value, restSec }, index) => {
    const rowed = last.reps[index];
    const row = { ...emptyRow(`${index + 1}`), hints: rowed ? valuesOf(rowed) : {} };
    return withValue(withValue(row, kind, value), 'rest', restSec || null);
  });
  return withSet(typed, last, plan.steps, reps);
}

/** Empty reps for an imported set, laid out by its name where that says what they were. */
export function layOutReps(draft: Draft, imported: Piece | undefined): Draft {
  const planned = imported && repeat(draft, imported);
  return planned?.reps.length ? planned : addReps(draft, 2);
}
