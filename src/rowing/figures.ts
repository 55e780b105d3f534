export const FIGURE_FIELDS = ['distance', 'time', 'split'] as const;
export type FigureField = (typeof FIGURE_FIELDS)[number];

export interface Figures {
  distanceM: number;
  timeTenths: number;
  /** Tenths of a second per 500 m. */
  splitTenths: number;
  watts: number;
  enteredFields: readonly [FigureField, FigureField];
}

export type Effort = Pick<Figures, 'distanceM' | 'timeTenths'>;

export const SPLIT_METERS = 500;
const WATTS_AT_ONE_METER_A_SECOND = 2.8;
const SPLIT_AT_ONE_METER_A_SECOND = 5000;

const DISTANCE_AND_TIME = ['distance', 'time'] as const;

function divideHalfUp(dividend: number, divisor: number): number {
  return Math.floor((dividend * 2 + divisor) / (divisor * 2));
}

/** The split with its fraction, for comparing efforts. */
export function exactSplit({ distanceM, timeTenths }: Effort): number {
  return (timeTenths * SPLIT_METERS) / distanceM;
}

export function wattsAt(splitTenths: number): number {
  return Math.round(WATTS_AT_ONE_METER_A_SECOND * (SPLIT_AT_ONE_METER_A_SECOND / splitTenths) ** 3);
}

export function splitAtWatts(watts: number): number {
  const split = SPLIT_AT_ONE_METER_A_SECOND / Math.cbrt(watts / WATTS_AT_ONE_METER_A_SECOND);
  // The cube root can land a hair under an exact tenth, as it may for 350 W.
  return Math.floor(split + 1e-9);
}

/** The split is cut down to the tenth, as on the monitor; watts come from the uncut one. */
export function fromDistanceAndTime(distanceM: number, timeTenths: number): Figures {
  const split = exactSplit({ distanceM, timeTenths });
  return {
    distanceM,
    timeTenths,
    splitTenths: Math.floor(split),
    watts: wattsAt(split),
    enteredFields: DISTANCE_AND_TIME,
  };
}

export function fromDistanceAndSplit(distanceM: number, splitTenths: number): Figures {
  return {
    distanceM,
    timeTenths: divideHalfUp(splitTenths * distanceM, SPLIT_METERS),
    splitTenths,
    watts: wattsAt(splitTenths),
    enteredFields: ['distance', 'split'],
  };
}

export function fromTimeAndSplit(timeTenths: number, splitTenths: number): Figures {
  return {
    distanceM: divideHalfUp(timeTenths * SPLIT_METERS, splitTenths),
    timeTenths,
    splitTenths,
    watts: wattsAt(splitTenths),
    enteredFields: ['time', 'split'],
  };
}

/** Works out the third figure. Null unless exactly two are above zero. */
export function solve({
  distance,
  time,
  split,
}: Record<FigureField, number | null>): Figures | null {
  if (distance && time && !split) return fromDistanceAndTime(distance, time);
  if (distance && split && !time) return fromDistanceAndSplit(distance, split);
  if (time && split && !distance) return fromTimeAndSplit(time, split);
  return null;
}

const PROPERTY = { distance: 'distanceM', time: 'timeTenths', split: 'splitTenths' } as const;

export function figureOf(figures: Figures, field: FigureField): number {
  return figures[PROPERTY[field]];
}

export function totalMeters(efforts: readonly Effort[]): number {
  let meters = 0;
  for (const effort of efforts) meters += effort.distanceM;
  return meters;
}

/** A set's figures: work only, so rests are left out. */
export function totalsOf(reps: readonly Effort[]): Figures {
  const timeTenths = reps.reduce((sum, rep) => sum + rep.timeTenths, 0);
  return fromDistanceAndTime(totalMeters(reps), timeTenths);
}
