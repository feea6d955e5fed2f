import { roundTo, type Range } from '../numbers';

export const volumeUnits = ['ml', 'flOz'] as const;
export type VolumeUnit = (typeof volumeUnits)[number];

/** `flOz` is the US fluid ounce. */
export const VOLUME_UNITS = {
  ml: { symbol: 'ml', ml: 1, decimals: 0 },
  flOz: { symbol: 'fl oz', ml: 29.5735295625, decimals: 1 },
} as const;

/** For one entry, and therefore for the glass size. */
export const WATER_AMOUNT_ML_RANGE: Range = { min: 10, max: 3000 };
export const WATER_GOAL_ML_RANGE: Range = { min: 500, max: 6000 };

/** Unrounded, so that the amount reads back as it was typed. */
export const convertToMl = (unit: VolumeUnit, amount: number) => amount * VOLUME_UNITS[unit].ml;

/** Rounded to the precision that is displayed for `unit`. */
export const convertFromMl = (unit: VolumeUnit, ml: number) =>
  roundTo(ml / VOLUME_UNITS[unit].ml, VOLUME_UNITS[unit].decimals);

/** The limits are rounded inwards, so that the displayed ones are accepted. */
export function getVolumeRule(unit: VolumeUnit, mlRange: Range) {
  const { symbol, ml, decimals } = VOLUME_UNITS[unit];
  const scale = 10 ** decimals;
  return {
    unit: symbol,
    decimals,
    range: {
      min: Math.ceil((mlRange.min / ml) * scale) / scale,
      max: Math.floor((mlRange.max / ml) * scale) / scale,
    },
  };
}

/** Compares displayed values, so that a total that reads as the goal leaves exactly 0. */
export function computeRemainingMl(unit: VolumeUnit, totalMl: number, goalMl: number) {
  const remaining = convertFromMl(unit, goalMl) - convertFromMl(unit, totalMl);
  return convertToMl(unit, Math.max(0, remaining));
}
