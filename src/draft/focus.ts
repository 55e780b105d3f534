import { FIGURE_FIELDS, type FigureField } from '@/rowing/figures';
import { hasReps, repIndex, resultColumn, type Draft } from './draft';
import type { FieldName } from './fields';
import { enteredIn, needsValue, PIECE_ROW, SET_ROW, textIn, type Place, type Row } from './row';

export function samePlace(a: Place | null, b: Place | null): boolean {
  return a?.row === b?.row && a?.field === b?.field;
}

/** The next empty figure of a row, going round, while the row still needs one. */
function nextFigure(row: Row, after?: FieldName): Place | null {
  if (!needsValue(row)) return null;
  const start = FIGURE_FIELDS.findIndex((field) => field === after) + 1;
  const order = [...FIGURE_FIELDS.slice(start), ...FIGURE_FIELDS.slice(0, start)];
  const field = order.find((each) => textIn(row, each) === '');
  return field ? { row: row.key, field } : null;
}

/** A row takes its work first, then its result in the column that the rower types in. */
function neededIn(rep: Row, work: FigureField, column: FigureField): Place | null {
  if (!needsValue(rep)) return null;
  const order = enteredIn(rep).length === 0 ? [work, column] : [column, work];
  const field = order.find((each) => textIn(rep, each) === '');
  return field ? { row: rep.key, field } : null;
}

function nextInSet(draft: Draft, from: Place | null): Place | null {
  const { reps, work } = draft;
  const column = resultColumn(draft, work);
  if (from?.row === SET_ROW && from.field !== 'rest') {
    return { row: SET_ROW, field: from.field === 'count' ? work : 'rest' };
  }
  if (reps.length === 0) return { row: SET_ROW, field: 'count' };

  const index = from ? repIndex(draft, from.row) : -1;
  const current = reps[index];
  // Skipping the work of an empty rep makes it one of the other measure.
  if (current && from?.field === work && enteredIn(current).length === 0) {
    return { row: current.key, field: column };
  }
  const start = Math.max(index, 0);
  for (const rep of [...reps.slice(start), ...reps.slice(0, start)]) {
    const place = neededIn(rep, work, column);
    if (place && !samePlace(place, from)) return place;
  }
  return null;
}

/** The next field that needs a value; from nowhere, the first. */
export function nextPlace(draft: Draft, from: Place | null): Place | null {
  if (hasReps(draft)) return nextInSet(draft, from);
  const { piece, prefill } = draft;
  if (from) return nextFigure(piece, from.field);
  if (draft.stopwatch) return { row: PIECE_ROW, field: 'time' };
  return prefill
    ? neededIn(piece, prefill.kind, resultColumn(draft, prefill.kind))
    : nextFigure(piece);
}
