import { HOUR, MINUTE, SECOND } from './clock';

export interface Limit {
  min: number;
  max: number;
}

/** Meters, tenths, strokes or beats a minute; a rest is in seconds. */
export const LIMITS = {
  distance: { min: 100, max: 100_000 },
  time: { min: 10 * SECOND, max: 24 * HOUR },
  split: { min: MINUTE, max: 5 * MINUTE },
  rate: { min: 10, max: 60 },
  heartRate: { min: 40, max: 230 },
  drag: { min: 50, max: 250 },
  rest: { min: 0, max: 3600 },
  count: { min: 2, max: 100 },
};

/** One rep may be far shorter than a piece: 20 × 10 s is a real workout. */
export const REP_LIMITS: typeof LIMITS = {
  ...LIMITS,
  distance: { ...LIMITS.distance, min: 1 },
  time: { ...LIMITS.time, min: SECOND },
};

export const ATHLETE_LIMITS = {
  weightKg: { min: 20, max: 250 },
  maxHeartRate: { min: 100, max: LIMITS.heartRate.max },
  age: { min: 5, max: 110 },
  weeklyMeters: { min: 100, max: 1_000_000 },
};

export const MAX_NOTES = 500;

export function within(value: number, { min, max }: Limit): boolean {
  return value >= min && value <= max;
}
