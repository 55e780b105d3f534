import type { Figures } from './figures';

export const SEXES = ['f', 'm', 'unset'] as const;
export const WEIGHT_UNITS = ['kg', 'lb'] as const;
export type WeightUnit = (typeof WEIGHT_UNITS)[number];

export interface Profile {
  kind: 'profile';
  id: 'profile';
  sex: (typeof SEXES)[number];
  birthYear: number | null;
  /** Unrounded, so that a weight typed in pounds reads back the same. */
  weightKg: number | null;
  maxHrEntered: number | null;
  updatedAt: number;
}

export const EMPTY_PROFILE: Profile = {
  kind: 'profile',
  id: 'profile',
  sex: 'unset',
  birthYear: null,
  weightKg: null,
  maxHrEntered: null,
  updatedAt: 0,
};

const KG_IN: Record<WeightUnit, number> = { kg: 1, lb: 0.45359237 };
const REFERENCE_POUNDS = 270;
export const LIGHTWEIGHT_KG = { m: 75, f: 61.5 };

export const toKg = (weight: number, unit: WeightUnit) => weight * KG_IN[unit];

/** To the tenth, as on a scale. */
export const weightIn = (kg: number, unit: WeightUnit) => Math.round((kg / KG_IN[unit]) * 10) / 10;

export const formatWeight = (kg: number, unit: WeightUnit) =>
  `${weightIn(kg, unit).toFixed(1)} ${unit}`;

export function weightClass({ sex, weightKg }: Profile): 'Lightweight' | 'Openweight' | null {
  if (sex === 'unset' || weightKg === null) return null;
  return weightIn(weightKg, 'kg') <= LIGHTWEIGHT_KG[sex] ? 'Lightweight' : 'Openweight';
}

export function weightAdjusted({ distanceM, timeTenths, splitTenths }: Figures, weightKg: number) {
  const factor = (weightKg / KG_IN.lb / REFERENCE_POUNDS) ** 0.222;
  return {
    distanceM: Math.round(distanceM / factor),
    timeTenths: Math.round(timeTenths * factor),
    splitTenths: Math.floor(splitTenths * factor),
  };
}

/** A profile with whatever it lacks taken from another. */
export function filledIn(profile: Profile, other: Profile): Profile {
  return {
    ...profile,
    sex: profile.sex === 'unset' ? other.sex : profile.sex,
    birthYear: profile.birthYear ?? other.birthYear,
    weightKg: profile.weightKg ?? other.weightKg,
    maxHrEntered: profile.maxHrEntered ?? other.maxHrEntered,
  };
}
