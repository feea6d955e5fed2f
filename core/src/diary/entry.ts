import type { ClockTime, Day, Instant } from '../days';
import { isWithin } from '../numbers';
import { GRAMS_RANGE, type EntrySource, type LoggedNutrients, type Slot } from '../nutrition';
import type { UnitMeasure } from './amountUnits';
import {
  nutrientsIn,
  per100gColumns,
  per100gOf,
  type Per100gColumns,
  type Portion,
} from './portion';

/** Where in the diary something goes. */
export type Placement = { date: Day; slot: Slot };
/** `time` is when the food was eaten, on `date`. */
export type TimedPlacement = Placement & { time: ClockTime };

interface UnitColumns {
  /** Null if no unit was chosen. The amount is then shown in grams. */
  unit: UnitMeasure | null;
  /** The weight of one `unit`. */
  unitG: number | null;
}

type PortionColumns = UnitColumns & Required<Omit<Portion, 'unit' | 'per100g'>> & Per100gColumns;

export interface FoodEntry extends Placement, PortionColumns, LoggedNutrients {
  id: string;
  source: EntrySource;
  loggedAt: Instant;
  /** Null if no time was given. Read it with `findEatenAt`. */
  eatenAt: Instant | null;
  syncedToHealth: boolean;
  /** Shared by the items of a mixed meal, as is its name. */
  mealId: string | null;
  mealName: string | null;
  /** The order among entries logged at the same instant. */
  position: number;
  /** Grams that were served but not eaten. */
  leftoverG: number | null;
  /** The meal's foods that were kept whole as leftovers. Only its first entry holds them. */
  uneatenFoods?: Portion[] | null;
  /** The diary row whose leftovers this entry ate. */
  leftoversOf: string | null;
}

/** Throws on values that no form lets through, so that they can never be stored. */
export function portionColumns(portion: Portion): PortionColumns & LoggedNutrients {
  const { grams, kind, per100g } = portion;
  const name = portion.name.trim();
  const amounts = Object.values(per100g).filter((amount) => amount !== null);
  if (!name) throw new RangeError('An entry needs a name.');
  if (!isWithin(grams, GRAMS_RANGE)) throw new RangeError('An entry weighs from 1 to 5000 g.');
  if (!amounts.every((amount) => Number.isFinite(amount) && amount >= 0)) {
    throw new RangeError('Nutrients are zero or more.');
  }
  return {
    name,
    kind,
    grams,
    unit: portion.unit?.measure ?? null,
    unitG: portion.unit?.grams ?? null,
    unweighed: portion.unweighed ?? false,
    servingG: portion.servingG ?? null,
    catalogueId: portion.catalogueId ?? null,
    foodId: portion.foodId ?? null,
    barcode: portion.barcode ?? null,
    ...per100gColumns(per100g),
    ...nutrientsIn(portion),
  };
}

export function portionOfEntry(entry: PortionColumns): Portion {
  const { name, kind, grams, unweighed, servingG, catalogueId, foodId, barcode } = entry;
  const per100g = per100gOf(entry);
  const unit = entry.unit && entry.unitG ? { measure: entry.unit, grams: entry.unitG } : undefined;
  return { name, kind, grams, unit, per100g, unweighed, servingG, catalogueId, foodId, barcode };
}

/** True for history from another app or a CSV, which that app may have written to the health store. */
export const isImportedEntry = ({ source }: Pick<FoodEntry, 'source'>) =>
  source === 'imported' || source === 'importedTotal';

/** Copies only the fields that an entry stores, for example from a review item. */
export const extractPortion = (portion: Portion) => portionOfEntry(portionColumns(portion));
