import { router } from 'expo-router';
import type { BenchmarkId } from '@/rowing/benchmarks';
import type { Piece } from '@/rowing/piece';
import { planOf } from '@/rowing/plan';
import { NEW_DRAFT } from '@/state/drafts';

// `navigate` ignores a second tap on the way to the same screen, where `push` would open it twice.

export function openPiece({ id }: Piece) {
  router.navigate({ pathname: '/piece/[id]', params: { id } });
}

export function openBenchmark(id: BenchmarkId) {
  router.navigate({ pathname: '/benchmark/[id]', params: { id } });
}

export function openEditor(draft = NEW_DRAFT) {
  router.navigate(draft === NEW_DRAFT ? '/editor' : { pathname: '/editor', params: { draft } });
}

/** From the editor the attempts are only looked at, so that no second editor opens over it. */
export function openWorkout(piece: Piece, from?: 'editor') {
  router.navigate({
    pathname: '/workout',
    params: { plan: planOf(piece).key, ...(from && { from }) },
  });
}
