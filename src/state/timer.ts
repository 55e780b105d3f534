import type { BenchmarkId } from '@/rowing/benchmarks';
import { startRun, type Run } from '@/rowing/timer';
import type { Logbook } from './logbook';

function storeRun(book: Logbook, run: Run | null): void {
  if (run === book.getState().run) return;
  book.setState({ run });
  void book.flush();
}

export function beginRun(book: Logbook, benchmarkId: BenchmarkId): void {
  storeRun(book, startRun(book.services.newId(), benchmarkId, book.services.now()));
}

/** Applies one step of the timer's state machine at this moment. */
export function stepRun(book: Logbook, step: (run: Run, now: number) => Run): void {
  const { run } = book.getState();
  if (run) storeRun(book, step(run, book.services.now()));
}

export const discardRun = (book: Logbook) => storeRun(book, null);
