import { rowOf, withRow, type Draft } from './draft';
import { nextPlace, samePlace } from './focus';
import { applySet, fill, withReps } from './reps';
import { calculatedIn, isFigureField, textIn, tidied, withText, type Place, type Row } from './row';
import { pressKey } from './typing';

/** A draft and where the rower is in it. */
export interface Editing {
  draft: Draft;
  focus: Place | null;
  /** The focused field has not been typed in yet, so the next key replaces its text. */
  selected: boolean;
  /** Save was refused and nothing has changed since, so what is missing shows too. */
  refused: boolean;
}

export function startEditing(draft: Draft): Editing {
  return { draft, focus: nextPlace(draft, null), selected: true, refused: false };
}

/** A stopwatch time locks nothing: the monitor's split may take its place. */
export function lockedIn({ stopwatch }: Pick<Draft, 'stopwatch'>, row: Row) {
  return stopwatch ? undefined : calculatedIn(row);
}

function leaveField({ draft, focus }: Editing): Draft {
  const row = focus && rowOf(draft, focus.row);
  if (!row) return draft;
  const left = withRow(draft, tidied(row, focus.field));
  return row === draft.set ? applySet(left, focus.field) : left;
}

export function focusOn(editing: Editing, focus: Place | null): Editing {
  if (samePlace(editing.focus, focus)) return editing;
  return { ...editing, draft: leaveField(editing), focus, selected: true };
}

export function goNext(editing: Editing): Editing {
  const left = focusOn(editing, null);
  return focusOn(left, nextPlace(left.draft, editing.focus));
}

/** Changes the shape of the draft and moves to the first field that then needs a value. */
export function reshape(editing: Editing, change: (draft: Draft) => Draft): Editing {
  return startEditing(change(leaveField(editing)));
}

function withTyped(draft: Draft, row: Row, { field }: Place, text: string): Draft {
  const typed = withRow(draft, withText(row, field, text));
  if (draft.stopwatch && field === 'time') return { ...typed, stopwatch: false };
  if (draft.stopwatch && field === 'split')
    return { ...typed, stopwatch: false, piece: withText(typed.piece, 'time', '') };
  if (row === draft.piece || row === draft.set) return typed;
  if (field === draft.work || field === 'rest') return withReps(typed, typed.reps);
  return isFigureField(field) ? { ...typed, bySplit: field === 'split' } : typed;
}

export function typeIn(editing: Editing, place: Place, text: string): Editing {
  const { draft } = focusOn(editing, place);
  const row = rowOf(draft, place.row);
  if (!row || lockedIn(draft, row) === place.field) return editing;
  return {
    draft: withTyped(draft, row, place, text),
    focus: place,
    selected: false,
    refused: false,
  };
}

export function keyIn(editing: Editing, key: string): Editing {
  const { draft, focus, selected } = editing;
  const row = focus && rowOf(draft, focus.row);
  return row ? typeIn(editing, focus, pressKey(textIn(row, focus.field), key, selected)) : editing;
}

export function fillDown(editing: Editing): Editing {
  const { draft, focus } = editing;
  return focus ? goNext({ ...editing, draft: fill(draft, focus) }) : editing;
}
