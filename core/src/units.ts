import { roundTo, type Range } from './numbers';

export const unitSystems = ['metric', 'imperial'] as const;
export type UnitSystem = (typeof unitSystems)[number];

export const KG_PER_LB = 0.45359237;
export const GRAMS_PER_OUNCE = (KG_PER_LB * 1000) / 16;
export const CM_PER_INCH = 2.54;
export const INCHES_PER_FOOT = 12;
export const KJ_PER_KCAL = 4.184;

export const WEIGHT_KG_RANGE: Range = { min: 25, max: 350 };
export const HEIGHT_CM_RANGE: Range = { min: 100, max: 250 };

export const weightUnit = (units: UnitSystem) => (units === 'metric' ? 'kg' : 'lb');
/** A stored weight in the user's units. */
export const weightIn = (units: UnitSystem, kg: number) =>
  units === 'metric' ? kg : kg / KG_PER_LB;
/** A typed weight as it is stored: metric and unrounded, so that it reads back as it was typed. */
export const kgFrom = (units: UnitSystem, weight: number) =>
  units === 'metric' ? weight : weight * KG_PER_LB;

/** The change in kg between two weights as they are displayed: in `units`, with one decimal. */
export function computeDisplayedChangeKg(units: UnitSystem, fromKg: number, toKg: number) {
  const roundWeight = (kg: number) => roundTo(weightIn(units, kg), 1);
  return kgFrom(units, roundWeight(toKg) - roundWeight(fromKg));
}

export const FOOD_WEIGHT_UNITS = {
  metric: { symbol: 'g', grams: 1 },
  imperial: { symbol: 'oz', grams: GRAMS_PER_OUNCE },
} as const;

/** A stored height in centimetres or inches. */
export const heightIn = (units: UnitSystem, cm: number) =>
  units === 'metric' ? cm : cm / CM_PER_INCH;
export const cmFrom = (units: UnitSystem, height: number) =>
  units === 'metric' ? height : height * CM_PER_INCH;

export function feetAndInches(cm: number) {
  const inches = Math.round(cm / CM_PER_INCH);
  return { feet: Math.floor(inches / INCHES_PER_FOOT), inches: inches % INCHES_PER_FOOT };
}

/** The limits are rounded inwards, so that the ones shown are themselves accepted. */
export const weightRule = (units: UnitSystem) =>
  ({
    unit: weightUnit(units),
    range: {
      min: Math.ceil(weightIn(units, WEIGHT_KG_RANGE.min) * 10) / 10,
      max: Math.floor(weightIn(units, WEIGHT_KG_RANGE.max) * 10) / 10,
    },
  }) as const;

export const heightRule = (units: UnitSystem) =>
  ({
    unit: units === 'metric' ? 'cm' : 'in',
    range: {
      min: Math.ceil(heightIn(units, HEIGHT_CM_RANGE.min)),
      max: Math.floor(heightIn(units, HEIGHT_CM_RANGE.max)),
    },
  }) as const;
