import { usePieces } from '@/hooks/useLogbook';
import type { BenchmarkId } from '@/rowing/benchmarks';
import type { Figures } from '@/rowing/figures';
import { boardOf } from '@/rowing/prs';

/** What a test is paced against. */
export function useTargetPace(id: BenchmarkId): { name: string; figures: Figures } | undefined {
  const best = boardOf(usePieces())[id];
  return best && { name: 'PR', figures: best };
}
