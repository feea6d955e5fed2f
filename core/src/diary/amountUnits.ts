import { measures, type HouseholdMeasure } from '../catalogue/measures';
import { GRAMS_PER_OUNCE, type UnitSystem } from '../units';

export const unitMeasures = ['g', 'ml', 'flOz', 'portion', ...measures] as const;
export type UnitMeasure = (typeof unitMeasures)[number];

/** A unit in which an amount is entered and shown, with the weight of one. */
export interface AmountUnit {
  measure: UnitMeasure;
  grams: number;
}

export const GRAM: AmountUnit = { measure: 'g', grams: 1 };
export const OUNCE: AmountUnit = { measure: 'oz', grams: GRAMS_PER_OUNCE };
/** The diary stores 1 ml as 1 g. */
export const MILLILITRE: AmountUnit = { measure: 'ml', grams: 1 };
export const FLUID_OUNCE: AmountUnit = { measure: 'flOz', grams: 29.5735 };
/** The only unit of a food of unknown weight. Its per-100 g values are those of one portion. */
export const UNWEIGHED_PORTION: AmountUnit = { measure: 'portion', grams: 100 };

const WEIGHT_UNITS = { metric: [GRAM, OUNCE], imperial: [OUNCE, GRAM] } as const;
const VOLUME_UNITS = {
  metric: [MILLILITRE, FLUID_OUNCE],
  imperial: [FLUID_OUNCE, MILLILITRE],
} as const;

export const isVolumeUnit = ({ measure }: AmountUnit) => measure === 'ml' || measure === 'flOz';

/** True for g, oz, ml and fl oz, whose size is the same for every food. */
export const isStandardUnit = (unit: AmountUnit) =>
  unit.measure === 'g' || unit.measure === 'oz' || isVolumeUnit(unit);

/** True for a unit such as a cup or a slice, whose weight depends on the food. */
export const isHouseholdUnit = (unit: AmountUnit) =>
  !isStandardUnit(unit) && unit.measure !== 'portion';

/** The unit of `unitSystem` is first. */
export const listStandardUnits = (isLiquid: boolean, unitSystem: UnitSystem) =>
  (isLiquid ? VOLUME_UNITS : WEIGHT_UNITS)[unitSystem];

/** What is known about measuring a food. */
export interface FoodMeasures {
  portions: HouseholdMeasure[];
  isLiquid: boolean;
}

/** Lists a food's household units, then the standard ones. Its current `unit` is always included. */
export function listUnits(
  { unit, unweighed }: { unit?: AmountUnit; unweighed?: boolean },
  { portions, isLiquid }: FoodMeasures,
  unitSystem: UnitSystem,
): AmountUnit[] {
  if (unweighed) return [UNWEIGHED_PORTION];
  const unitsByMeasure = new Map<UnitMeasure, AmountUnit>();
  for (const option of [...listStandardUnits(isLiquid, unitSystem), ...portions]) {
    if (!unitsByMeasure.has(option.measure)) unitsByMeasure.set(option.measure, option);
  }
  if (unit) unitsByMeasure.set(unit.measure, unit);
  const units = [...unitsByMeasure.values()];
  return [...units.filter(isHouseholdUnit), ...units.filter(isStandardUnit)];
}
