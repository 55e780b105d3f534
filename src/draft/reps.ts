/** The set builder and the list of reps, which each keep the other in step. */

import { LIMITS } from '@/rowing/limits';
import { MEASURES, RESULT_MEASURE } from '@/rowing/stretch';
import { repIndex, rowOf, type Draft } from './draft';
import type { FieldName } from './fields';
import { repProblems } from './problems';
import {
  calculatedIn,
  emptyRow,
  needsValue,
  soundValue,
  textIn,
  valueIn,
  withText,
  withValue,
  type Place,
  type Row,
} from './row';

function sharedValue(reps: readonly Row[], field: FieldName): number | null {
  const [value = null, ...others] = new Set(reps.map((rep) => valueIn(rep, field)));
  return others.length === 0 ? value : null;
}

/** Sets the reps, and has the builder say what they have in common. */
export function withReps(draft: Draft, reps: Row[]): Draft {
  const counted = withValue(
    draft.set,
    'count',
    reps.length >= LIMITS.count.min ? reps.length : null,
  );
  const fields: FieldName[] = reps.length > 0 ? [draft.work, 'rest'] : [];
  const set = fields.reduce(
    (row, field) => withValue(row, field, sharedValue(reps, field)),
    counted,
  );
  return { ...draft, reps, set };
}

/** New reps copy the last one's work and rest. */
export function addReps(draft: Draft, count: number): Draft {
  const { reps } = draft;
  const model = reps.at(-1) ?? draft.set;
  const work = textIn(model, draft.work) === '' ? RESULT_MEASURE[draft.work] : draft.work;
  // A last rep often has no rest, and needs one once another follows it.
  const rest = textIn(model, 'rest') || textIn(reps.at(-2) ?? model, 'rest');
  const texts = { [work]: textIn(model, work), rest };
  const firstKey = Math.max(0, ...reps.map(({ key }) => Number(key))) + 1;
  const length = Math.min(count, LIMITS.count.max - reps.length);
  const added = Array.from({ length }, (_, index) => ({
    ...emptyRow(`${firstKey + index}`),
    texts,
  }));
  return withReps(draft, [
    ...reps.map((rep) => (rep === model ? withText(rep, 'rest', rest) : rep)),
    ...added,
  ]);
}

/** A rep that has its result is never dropped; the count then stays as typed, with a problem. */
function resizeSet(draft: Draft, count: number): Draft {
  const { reps } = draft;
  if (count === reps.length) return draft;
  if (count > reps.length) return addReps(draft, count - reps.length);
  return { ...draft, reps: reps.filter((rep, index) => index < count || !needsValue(rep)) };
}

/**
 * Gives the reps what was typed in the builder. It waits until the rower leaves the field, because
 * on the way to 20 the 2 would drop every rep after the second.
 */
export function applySet(draft: Draft, field: FieldName): Draft {
  const value = soundValue(draft.set, field);
  if (field === 'count') return value === null ? draft : resizeSet(draft, value);
  const shared = sharedValue(draft.reps, field);
  const unreadable = value === null && textIn(draft.set, field) !== '';
  if (unreadable || value === shared || draft.reps.length === 0) return draft;

  // A rowed rep gives up only work that it shared with all the others, and never a result.
  const takes = (rep: Row) =>
    field === 'rest' || needsValue(rep) || (shared !== null && value !== null);
  return withReps(
    draft,
    draft.reps.map((rep) => (takes(rep) ? withValue(rep, field, value) : rep)),
  );
}

export function switchWork(draft: Draft): Draft {
  const cleared = (row: Row) =>
    needsValue(row) ? withText({ ...row, hints: {} }, draft.work, '') : row;
  const switched = {
    ...draft,
    set: cleared(draft.set),
    work: RESULT_MEASURE[draft.work],
  };
  return withReps(switched, draft.reps.map(cleared));
}

export function removeRep(draft: Draft, key: string): Draft {
  return withReps(
    draft,
    draft.reps.filter((rep) => rep.key !== key),
  );
}

export function moveRep(draft: Draft, from: number, to: number): Draft {
  if (from === to) return draft;
  const reps = [...draft.reps];
  reps.splice(to, 0, ...reps.splice(from, 1));
  return { ...draft, reps };
}

/** The later reps that still lack the figure typed at this place. */
export function fillTargets(draft: Draft, { row, field }: Place): Row[] {
  const { reps } = draft;
  const index = repIndex(draft, row);
  const source = reps[index];
  if (!source || soundValue(source, field) === null || repProblems(source).length > 0) return [];
  // A time for 500 m is no time for 750 m.
  const other = MEASURES.find((measure) => RESULT_MEASURE[measure] === field);
  const sameWork = (rep: Row) =>
    !other || textIn(rep, other) === '' || valueIn(rep, other) === valueIn(source, other);
  return reps
    .slice(index + 1)
    .filter((rep) => textIn(rep, field) === '' && calculatedIn(rep) !== field && sameWork(rep));
}

export function fill(draft: Draft, place: Place): Draft {
  const source = rowOf(draft, place.row);
  const value = source && valueIn(source, place.field);
  const targets = new Set(fillTargets(draft, place));
  return withReps(
    draft,
    draft.reps.map((rep) => (targets.has(rep) ? withValue(rep, place.field, value) : rep)),
  );
}
