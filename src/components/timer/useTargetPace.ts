import { useLogState, usePieces } from '@/hooks/useLogbook';
import type { BenchmarkId } from '@/rowing/benchmarks';
import type { Figures } from '@/rowing/figures';
import { goalFigures } from '@/rowing/goals';
import { boardOf } from '@/rowing/prs';
import { benchmarkGoalIn } from '@/state/athlete';

/** What a test is paced against. */
export function useTargetPace(id: BenchmarkId): { name: string; figures: Figures } | undefined {
  const best = boardOf(usePieces())[id];
  const goal = useLogState(benchmarkGoalIn);
  if (goal?.benchmarkId === id) return { name: 'Goal', figures: goalFigures(goal) };
  return best && { name: 'PR', figures: best };
}
