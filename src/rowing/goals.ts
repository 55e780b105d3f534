import { BENCHMARK, type BenchmarkId } from './benchmarks';
import { exactSplit, fromDistanceAndTime, type Effort, type Figures } from './figures';
import { formatMargin, formatResult, resultOf } from './stretch';
import { formatMeters } from './wording';

/** There is one goal of each kind, so its kind is its id on every phone. */
export interface WeeklyGoal {
  kind: 'weeklyMeters';
  id: 'weeklyMeters';
  target: number;
  updatedAt: number;
}

export interface BenchmarkGoal {
  kind: 'benchmarkTime';
  id: 'benchmarkTime';
  benchmarkId: BenchmarkId;
  /** Tenths, or meters for a timed benchmark. */
  target: number;
  updatedAt: number;
}

export const weeklyGoal = (target: number): WeeklyGoal => ({
  kind: 'weeklyMeters',
  id: 'weeklyMeters',
  target,
  updatedAt: 0,
});

export function benchmarkGoal(benchmarkId: BenchmarkId, target: number): BenchmarkGoal {
  return { kind: 'benchmarkTime', id: 'benchmarkTime', benchmarkId, target, updatedAt: 0 };
}

/** The percentage is cut down, so 100% means that the goal is met. */
export function weekProgress(meters: number, target: number) {
  const percent = Math.floor((meters * 100) / target);
  const line = meters >= target ? 'Goal reached' : `${formatMeters(target - meters)} to your goal`;
  return { percent, filled: Math.min(percent, 100), line };
}

export function goalFigures({ benchmarkId, target }: BenchmarkGoal): Figures {
  const { kind, value } = BENCHMARK[benchmarkId];
  return kind === 'distance'
    ? fromDistanceAndTime(value, target)
    : fromDistanceAndTime(target, value);
}

export function goalGap(goal: BenchmarkGoal, best: Effort | undefined): string {
  const { kind, label } = BENCHMARK[goal.benchmarkId];
  if (!best) return `Row a ${label} to see how far there is to go.`;
  const pr = formatResult(best, kind);
  if (exactSplit(best) <= exactSplit(goalFigures(goal))) return `Reached: your PR is ${pr}.`;
  return `${formatMargin(Math.abs(resultOf(best, kind) - goal.target), kind)} to go from your PR of ${pr}.`;
}
