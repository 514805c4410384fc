export const LENGTH_UNITS = ['mm', 'cm', 'in'] as const;
export const WEIGHT_UNITS = ['kg', 'lb'] as const;

export type LengthUnit = (typeof LENGTH_UNITS)[number];
export type WeightUnit = (typeof WEIGHT_UNITS)[number];

export const MM_PER_UNIT = { mm: 1, cm: 10, m: 1000, in: 25.4, ft: 304.8 } as const;
export const KG_PER_UNIT = {
  g: 0.001,
  kg: 1,
  t: 1000,
  oz: 0.028349523125,
  lb: 0.45359237,
} as const;

/** Lengths are stored in whole millimeters. */
export function convertToMm(length: number, unit: keyof typeof MM_PER_UNIT): number {
  return Math.round(length * MM_PER_UNIT[unit]);
}

/** Weights are stored in kilograms, rounded to whole grams. */
export function convertToKg(weight: number, unit: keyof typeof KG_PER_UNIT): number {
  return Math.round(weight * KG_PER_UNIT[unit] * 1000) / 1000;
}

export type NumberRange = { readonly min: number; readonly max: number };

/** Valid for an item's bulge tolerance and for its default in the settings. */
export const BULGE_RANGE_MM: NumberRange = { min: 0, max: 100 };
