/** What the editor shows for a row and for each of its fields. */

import { figureOf } from '@/rowing/figures';
import { cached, remember } from '@/rowing/remember';
import { repIndex, rowOf } from './draft';
import { lockedIn, type Editing } from './editing';
import { FIELDS, type FieldName } from './fields';
import { problemsIn, repProblems } from './problems';
import {
  emptyRow,
  enteredIn,
  isFigureField,
  soundFigures,
  textIn,
  valueIn,
  type Problem,
  type Row,
} from './row';

interface RowView {
  row: Row;
  problems: Problem[];
  focus?: FieldName;
  selected?: boolean;
  stopwatch: boolean;
}

/** The same object for as long as the rep is the same, so that typing elsewhere never redraws it. */
const restingRep = remember((row: Row): RowView => ({
  row,
  problems: repProblems(row),
  stopwatch: false,
}));

function viewOfRow({ draft, focus, selected, refused }: Editing, key: string): RowView {
  // A removed rep is asked once more before it leaves the screen.
  const row = rowOf(draft, key) ?? emptyRow(key);
  if (focus?.row !== key && repIndex(draft, key) >= 0) return restingRep(row);

  // A half-typed figure is not wrong yet, so its problems wait until the rower leaves it.
  const field = focus?.row === key ? focus.field : undefined;
  const problems = problemsIn(draft, row, refused).filter(
    (problem) =>
      !field ||
      selected ||
      (problem.cause === 'typed' ? problem.field !== field : !isFigureField(field)),
  );
  return { row, problems, focus: field, selected, stopwatch: draft.stopwatch };
}

const viewsOf = remember((editing: Editing) => cached((key: string) => viewOfRow(editing, key)));

export const rowView = (editing: Editing, key: string) => viewsOf(editing)(key);

/** Last time's figures say nothing once the rower has changed the plan. */
function hintFor(row: Row, field: FieldName) {
  return enteredIn(row).every((entered) => valueIn(row, entered) === row.hints[entered])
    ? row.hints[field]
    : null;
}

export function fieldView(view: RowView, field: FieldName) {
  const { row, stopwatch } = view;
  const { write } = FIELDS[field].notation;
  const text = textIn(row, field);
  const focused = view.focus === field;
  const invalid = view.problems.some((problem) => problem.field === field);
  const common = { text, focused, invalid, selected: focused && view.selected === true };

  const locked = lockedIn(view, row);
  if (locked === field) {
    const figures = soundFigures(row);
    return {
      ...common,
      status: 'calculated',
      calculated: figures ? write(figureOf(figures, locked)) : '',
    };
  }
  const hint =
    stopwatch && field === 'split' ? soundFigures(row)?.splitTenths : hintFor(row, field);
  const origin = stopwatch && field === 'time' ? 'stopwatch' : 'entered';
  return {
    ...common,
    status: text !== '' && isFigureField(field) ? origin : undefined,
    hint: hint ? write(hint) : undefined,
  };
}
