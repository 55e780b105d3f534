import { formatDuration, SECOND } from './clock';
import { testedBenchmark, type Piece } from './piece';
import { planOf, restsBetween, type Plan, type Step } from './plan';
import { formatStretch } from './stretch';
import { plural } from './wording';

const MOST_REPS_LISTED = 7;

const variedLabel = (count: number) => plural(count, 'varied rep');

function workLabel(steps: readonly Step[]): string {
  const labels = steps.map(formatStretch);
  if (new Set(labels).size === 1) return `${steps.length} × ${labels[0]}`;
  if (steps.length > MOST_REPS_LISTED) return variedLabel(steps.length);
  const listed = labels.join(' + ');
  return steps.every(({ kind }) => kind === 'distance') ? listed.replaceAll(' m +', ' +') : listed;
}

/** `10,000 m`, `45:00` or `8 × 500 m / 2:00`. */
export function planLabel(plan: Plan): string {
  if (plan.shape === 'single') return formatStretch(plan.stretch);
  if (plan.shape === 'named' && plan.count) return variedLabel(plan.count);
  if (plan.shape === 'named') return plan.name.replace(/ row$/i, '') || 'Intervals';
  const [rest, ...others] = new Set(restsBetween(plan.steps));
  const work = workLabel(plan.steps);
  return rest && others.length === 0 ? `${work} / ${formatDuration(rest * SECOND)}` : work;
}

/** The plan's label, or `2k test`. */
export function workoutName(piece: Piece): string {
  const label = planLabel(planOf(piece));
  return piece.type === 'test' ? `${testedBenchmark(piece)?.nickname ?? label} test` : label;
}
