import { BENCHMARK } from './benchmarks';
import { formatTime } from './clock';
import { exactSplit, SPLIT_METERS, type Figures } from './figures';
import type { Run } from './timer';
import { formatGap, formatMeters, signed } from './wording';

export interface Lap {
  name: string;
  time: string;
  /** How it stands against the target's pace. */
  against?: string;
  ahead?: boolean;
}

/** The phone cannot see the meters of a timed piece, so those laps say where the target would be. */
export function lapsOf(
  { benchmarkId, laps }: Pick<Run, 'benchmarkId' | 'laps'>,
  target?: Figures,
): Lap[] {
  return laps.map((elapsed, index) => {
    if (BENCHMARK[benchmarkId].kind === 'time') {
      const meters = target && Math.round((elapsed * SPLIT_METERS) / exactSplit(target));
      return {
        name: `Lap ${index + 1}`,
        time: formatTime(elapsed),
        against: meters ? `On pace: ${formatMeters(meters)}` : undefined,
      };
    }
    const split = elapsed - (laps[index - 1] ?? 0);
    return {
      name: formatMeters((index + 1) * SPLIT_METERS),
      time: formatTime(split),
      against: target && signed(split - target.splitTenths, formatGap),
      ahead: target && split <= target.splitTenths,
    };
  });
}

export function lapNotes(run: Run): string {
  return lapsOf(run)
    .map(({ name, time }) => `${name}: ${time}`)
    .join('\n');
}
