import { formatDuration, formatTime } from './clock';
import { fromDistanceAndSplit, fromTimeAndSplit, type Effort } from './figures';
import { LIMITS, type Limit } from './limits';
import { formatGap, formatMeters, signed } from './wording';

export const MEASURES = ['distance', 'time'] as const;
export type Measure = (typeof MEASURES)[number];

/** What a rower sets on the monitor: meters or tenths. The other measure is the result. */
export interface Stretch {
  kind: Measure;
  value: number;
}

export const RESULT_MEASURE = { distance: 'time', time: 'distance' } as const;

export function stretchOf(effort: Effort, kind: Measure): Stretch {
  return { kind, value: kind === 'distance' ? effort.distanceM : effort.timeTenths };
}

export function formatStretch({ kind, value }: Stretch): string {
  return kind === 'distance' ? formatMeters(value) : formatDuration(value);
}

/** Tenths over a set distance, meters over a set time. */
export function resultOf(effort: Effort, kind: Measure): number {
  return kind === 'distance' ? effort.timeTenths : effort.distanceM;
}

export function formatResult(effort: Effort, kind: Measure): string {
  return kind === 'distance' ? formatTime(effort.timeTenths) : formatMeters(effort.distanceM);
}

export function formatMargin(size: number, kind: Measure): string {
  return kind === 'distance' ? formatGap(size) : formatMeters(size);
}

/** How one result differs from another: `+3.2 s` or `−41 m`. */
export function formatResultGap(effort: Effort, other: Effort, kind: Measure): string {
  return signed(resultOf(effort, kind) - resultOf(other, kind), (size) => formatMargin(size, kind));
}

/** The results over a stretch whose split is within the limits. */
export function resultLimit({ kind, value }: Stretch): Limit {
  const { min, max } = LIMITS.split;
  return kind === 'distance'
    ? {
        min: fromDistanceAndSplit(value, min).timeTenths,
        max: fromDistanceAndSplit(value, max).timeTenths,
      }
    : { min: fromTimeAndSplit(value, max).distanceM, max: fromTimeAndSplit(value, min).distanceM };
}
