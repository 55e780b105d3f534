import { router } from 'expo-router';
import type { BenchmarkId } from '@/rowing/benchmarks';
import type { Piece } from '@/rowing/piece';

// `navigate` ignores a second tap on the way to the same screen, where `push` would open it twice.

export function openPiece({ id }: Piece) {
  router.navigate({ pathname: '/piece/[id]', params: { id } });
}

export function openBenchmark(id: BenchmarkId) {
  router.navigate({ pathname: '/benchmark/[id]', params: { id } });
}
