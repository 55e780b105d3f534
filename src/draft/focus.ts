import { FIGURE_FIELDS } from '@/rowing/figures';
import type { Draft } from './draft';
import type { FieldName } from './fields';
import { needsValue, PIECE_ROW, textIn, type Place, type Row } from './row';

export function samePlace(a: Place | null, b: Place | null): boolean {
  return a?.row === b?.row && a?.field === b?.field;
}

/** The next empty figure of a row, going round, while the row still needs one. */
export function nextFigure(row: Row, after?: FieldName): Place | null {
  if (!needsValue(row)) return null;
  const start = FIGURE_FIELDS.findIndex((field) => field === after) + 1;
  const order = [...FIGURE_FIELDS.slice(start), ...FIGURE_FIELDS.slice(0, start)];
  const field = order.find((each) => textIn(row, each) === '');
  return field ? { row: row.key, field } : null;
}

/** The next field that needs a value; from nowhere, the first. */
export function nextPlace(draft: Draft, from: Place | null): Place | null {
  if (draft.stopwatch && !from) return { row: PIECE_ROW, field: 'time' };
  return nextFigure(draft.piece, from?.field);
}
