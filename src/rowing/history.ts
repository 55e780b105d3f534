import { exactSplit } from './figures';
import { groupBy } from './groupBy';
import { LIMITS, within } from './limits';
import { newestFirst, type Log, type Piece } from './piece';
import { isRound, planOf, withPlan } from './plan';
import { bestOf } from './prs';
import { cached, remember } from './remember';
import { formatResultGap } from './stretch';
import { formatGap, signed } from './wording';

const workoutsOf = remember((log: Log) => cached((planKey: string) => withPlan(log, planKey)));

/** Every attempt at a workout, newest first. */
export function attemptsAt(log: Log, planKey: string): Log {
  return workoutsOf(log)(planKey);
}

export function bestAttempt(attempts: Log): Piece | undefined {
  return bestOf(attempts.filter((piece) => within(piece.splitTenths, LIMITS.split)));
}

/** The other attempts at a piece's workout: all of them, the one before it and the best. */
export function rivalsOf(piece: Piece, log: Log) {
  const others = attemptsAt(log, planOf(piece).key).filter(({ id }) => id !== piece.id);
  return {
    others,
    last: others.find((other) => newestFirst(piece, other) < 0),
    best: bestAttempt(others),
  };
}

/** Single pieces are compared by their result, sets by their average split. */
export function gapBetween(piece: Piece, other: Piece) {
  const plan = planOf(piece);
  const faster = exactSplit(piece) < exactSplit(other);
  return plan.shape === 'single'
    ? { faster, text: formatResultGap(piece, other, plan.stretch.kind), unit: '' }
    : { faster, text: signed(piece.splitTenths - other.splitTenths, formatGap), unit: ' /500 m' };
}

export function gapLine(piece: Piece, other: Piece): string {
  const { text, unit } = gapBetween(piece, other);
  return text + unit;
}

const HABIT_WINDOW = 60;
const LATEST_OFFERED = 3;
const FREQUENT_OFFERED = 4;

/** The last attempt at each recent or frequent workout, newest first. */
export function usualWorkouts(log: Log): Piece[] {
  const recent = groupBy(
    log.slice(0, HABIT_WINDOW),
    (piece) => `${piece.type} ${planOf(piece).key}`,
  );
  const workouts = [...recent.values()].flatMap(([last, ...earlier]) => {
    const plan = last && planOf(last);
    const repeatable =
      plan?.shape === 'single'
        ? earlier.length > 0 || isRound(plan.stretch)
        : plan?.shape === 'set';
    return last && repeatable ? [{ last, repeats: earlier.length }] : [];
  });
  const frequent = workouts.slice(LATEST_OFFERED).sort((a, b) => b.repeats - a.repeats);
  return [...workouts.slice(0, LATEST_OFFERED), ...frequent.slice(0, FREQUENT_OFFERED)]
    .map(({ last }) => last)
    .sort(newestFirst);
}
