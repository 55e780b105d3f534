import type { Piece } from '@/rowing/piece';
import { hasReps, rowOf, type Draft } from './draft';
import { focusOn, type Editing } from './editing';
import { nextPlace } from './focus';
import { notesFault, problemsOf } from './problems';
import { enteredIn, needsValue, type Place, type Problem } from './row';
import { pieceOf } from './toPiece';

interface SavePlan {
  /** The piece to store, when nothing stands in the way. */
  piece: Piece | null;
  /** Otherwise the editor, taken to the first problem. */
  editing: Editing;
}

/** A calculated field is read-only, so its problem is mended in a field that was typed. */
function placeToMend({ draft }: Editing, { row: key, field, cause }: Problem): Place {
  const needed = cause === 'missing' && nextPlace(draft, null);
  if (needed) return needed;
  const row = rowOf(draft, key);
  const typed = cause === 'calculated' && row ? enteredIn(row).at(-1) : undefined;
  return { row: key, field: typed ?? field };
}

export function planSave(typing: Editing, original: Piece | undefined, now: number): SavePlan {
  const editing = { ...focusOn(typing, null), refused: true };
  const { draft } = editing;
  const [problem] = problemsOf(draft);
  if (problem) return { piece: null, editing: focusOn(editing, placeToMend(editing, problem)) };
  return {
    piece: notesFault(draft.notes, original) ? null : pieceOf(draft, original, now),
    editing,
  };
}

/** The reps that were laid out and not rowed. The piece leaves them out, so Save asks first. */
export function unrowedCount(draft: Draft): number {
  return hasReps(draft) ? draft.reps.filter(needsValue).length : 0;
}
