import { lapNotes } from '@/rowing/laps';
import { endsByHand, type Run } from '@/rowing/timer';
import { blankDraft, pickBenchmark, type Draft } from './draft';
import { withValue } from './row';

export function draftOfRun(run: Run): Draft {
  const draft: Draft = {
    ...pickBenchmark(blankDraft(run.id, run.startsAt), run.benchmarkId),
    source: 'timer',
    notes: lapNotes(run),
  };
  return endsByHand(run)
    ? { ...draft, stopwatch: true, piece: withValue(draft.piece, 'time', run.finishTenths) }
    : draft;
}
