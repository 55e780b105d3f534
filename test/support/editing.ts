import { blankDraft } from '@/draft/draft';
import { goNext, keyIn, startEditing } from '@/draft/editing';
import { fieldView, rowView } from '@/draft/rowView';
import { BACKSPACE } from '@/draft/typing';
import { NOW } from './pieces';

export const newEditing = (changes = {}) =>
  startEditing({ ...blankDraft('typed', NOW), ...changes });

/** Presses keypad keys: `>` is Next and `<` is backspace. */
export function press(editing, keys) {
  return [...keys].reduce(
    (now, key) => (key === '>' ? goNext(now) : keyIn(now, key === '<' ? BACKSPACE : key)),
    editing,
  );
}

export const viewOf = (editing, { row, field }) => fieldView(rowView(editing, row), field);
