/** The benchmark timer. Time is always worked out from the stored start, never counted in ticks. */

import { BENCHMARK, type BenchmarkId } from './benchmarks';
import { MS_PER_TENTH, SECOND } from './clock';
import { SPLIT_METERS } from './figures';

export const PHASES = ['countdown', 'rowing', 'finished'] as const;

export interface Run {
  id: string;
  benchmarkId: BenchmarkId;
  phase: (typeof PHASES)[number];
  /** When the countdown ends, in milliseconds. */
  startsAt: number;
  /** A recent reading of the phone's clock, to notice when it is set back. */
  seenAt: number;
  /** Elapsed tenths at each lap, and at the finish. */
  laps: number[];
  finishTenths: number;
}

const COUNTDOWN_MS = 10_000;
const SEEN_EVERY_MS = 5000;
const MOST_TIMED_LAPS = 24;

export function startRun(id: string, benchmarkId: BenchmarkId, now: number): Run {
  return {
    id,
    benchmarkId,
    phase: 'countdown',
    startsAt: now + COUNTDOWN_MS,
    seenAt: now,
    laps: [],
    finishTenths: 0,
  };
}

/** Negative during the countdown. */
export function elapsedAt(run: Run, now: number): number {
  if (run.phase === 'finished') return run.finishTenths;
  return Math.floor((Math.max(now, run.seenAt) - run.startsAt) / MS_PER_TENTH);
}

/**
 * Brings a run up to `now`, and returns the same run when there is nothing new to store. A clock
 * that was set back moves the start with it, so the run goes on from the last reading.
 */
export function advance(run: Run, now: number, lastReading = run.seenAt): Run {
  const setBack = Math.max(lastReading, run.seenAt) - now;
  const seen = { ...run, startsAt: run.startsAt - Math.max(setBack, 0), seenAt: now };
  if (run.phase === 'finished') return setBack > 0 ? seen : run;

  const { kind, value } = BENCHMARK[run.benchmarkId];
  const elapsed = elapsedAt(seen, now);
  if (kind === 'time' && elapsed >= value)
    return { ...seen, phase: 'finished', finishTenths: value };
  if (run.phase === 'countdown' && elapsed >= 0) return { ...seen, phase: 'rowing' };
  return setBack > 0 || now - run.seenAt >= SEEN_EVERY_MS ? seen : run;
}

/** The last 500 m of a distance ends with Finish. */
export function mostLaps(benchmarkId: BenchmarkId): number {
  const { kind, value } = BENCHMARK[benchmarkId];
  return kind === 'distance' ? value / SPLIT_METERS - 1 : MOST_TIMED_LAPS;
}

export function markLap(stored: Run, now: number): Run {
  const run = advance(stored, now);
  const elapsed = elapsedAt(run, now);
  const bounced = elapsed - (run.laps.at(-1) ?? 0) < SECOND;
  if (run.phase !== 'rowing' || bounced || run.laps.length >= mostLaps(run.benchmarkId)) return run;
  return { ...run, laps: [...run.laps, elapsed] };
}

/** Only a distance is finished by hand; a duration runs out. */
export const endsByHand = (run: Pick<Run, 'benchmarkId'>) =>
  BENCHMARK[run.benchmarkId].kind === 'distance';

export function finish(stored: Run, now: number): Run {
  const run = advance(stored, now);
  if (run.phase !== 'rowing' || !endsByHand(run)) return run;
  return { ...run, phase: 'finished', finishTenths: elapsedAt(run, now), seenAt: now };
}

/** Takes a Finish back. The rower kept rowing, so the time since then counts. */
export function unfinish(run: Run, now: number): Run {
  return endsByHand(run) ? advance({ ...run, phase: 'rowing' }, now) : run;
}
