import { lapNotes } from '@/rowing/laps';
import { endsByHand, type Run } from '@/rowing/timer';
import { blankDraft, pickBenchmark, type Draft } from './draft';
import { withText, withValue } from './row';

export function draftOfRun(run: Run): Draft {
  const draft: Draft = {
    ...pickBenchmark(blankDraft(run.id, run.startsAt), run.benchmarkId),
    source: 'timer',
    notes: lapNotes(run),
  };
  return endsByHand(run) ? { ...confirmStopwatch(draft, run), stopwatch: true } : draft;
}

export function confirmStopwatch(draft: Draft, run: Run): Draft {
  const piece = withValue(withText(draft.piece, 'split', ''), 'time', run.finishTenths);
  return { ...draft, piece, stopwatch: false };
}
