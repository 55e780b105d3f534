/** What the editor shows for one field. */

import { figureOf } from '@/rowing/figures';
import { rowOf } from './draft';
import { lockedIn, type Editing } from './editing';
import { FIELDS } from './fields';
import { samePlace } from './focus';
import { problemsIn } from './problems';
import {
  emptyRow,
  isFigureField,
  SET_ROW,
  soundFigures,
  textIn,
  type Place,
  type Problem,
} from './row';

/** A half-typed figure is not wrong yet, so its problems wait until the rower leaves it. */
export function shownProblems(
  { draft, focus, selected, refused }: Editing,
  key: string,
): Problem[] {
  const row = rowOf(draft, key);
  const typing = selected ? null : focus;
  if (!row) return [];
  return problemsIn(draft, row, refused).filter((problem) => {
    // The builder writes to every rep as it is typed in.
    if (typing?.row !== key) return typing?.row !== SET_ROW;
    return problem.cause === 'typed'
      ? problem.field !== typing.field
      : !isFigureField(typing.field);
  });
}

export function viewOf(editing: Editing, place: Place) {
  const { draft } = editing;
  const { field } = place;
  const { write } = FIELDS[field].notation;
  // A removed rep is asked once more before it leaves the screen.
  const row = rowOf(draft, place.row) ?? emptyRow(place.row);
  const text = textIn(row, field);
  const focused = samePlace(editing.focus, place);
  const view = {
    text,
    focused,
    selected: focused && editing.selected,
    invalid: shownProblems(editing, row.key).some((problem) => problem.field === field),
  };

  const locked = lockedIn(draft, row);
  if (locked === field) {
    const figures = soundFigures(row);
    return {
      ...view,
      status: 'calculated',
      calculated: figures ? write(figureOf(figures, locked)) : '',
    };
  }
  const hint =
    draft.stopwatch && field === 'split' ? soundFigures(row)?.splitTenths : row.hints[field];
  const origin = draft.stopwatch && field === 'time' ? 'stopwatch' : 'entered';
  const status = text !== '' && isFigureField(field) ? origin : undefined;
  return { ...view, status, hint: hint ? write(hint) : undefined };
}
