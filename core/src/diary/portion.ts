import type { FoodKind } from '../foodKinds';
import { portionOf, totalOf, type LoggedNutrients } from '../nutrition';
import { UNWEIGHED_PORTION, type AmountUnit } from './amountUnits';

export const NAME_MAX_LENGTH = 80;
/** What a portion of unknown weight is stored as, so that its per-100 g values are its own. */
export const UNWEIGHED_GRAMS = UNWEIGHED_PORTION.grams;

/** An amount of one food: what every way of logging hands to the diary. */
export interface Portion {
  name: string;
  kind: FoodKind;
  grams: number;
  /** The unit that the amount was entered in. The quantity is `grams / unit.grams`. */
  unit?: AmountUnit;
  per100g: LoggedNutrients;
  /** Its weight was never given, so its grams are not shown. */
  unweighed?: boolean;
  servingG?: number | null;
  catalogueId?: string | null;
  /** The user's own Food that it came from. */
  foodId?: string | null;
  barcode?: string | null;
}

export interface Per100gColumns {
  kcalPer100g: number;
  proteinPer100g: number | null;
  carbsPer100g: number | null;
  fatPer100g: number | null;
}

export const per100gOf = (row: Per100gColumns): LoggedNutrients => ({
  kcal: row.kcalPer100g,
  proteinG: row.proteinPer100g,
  carbsG: row.carbsPer100g,
  fatG: row.fatPer100g,
});

export const per100gColumns = (per100g: LoggedNutrients): Per100gColumns => ({
  kcalPer100g: per100g.kcal,
  proteinPer100g: per100g.proteinG,
  carbsPer100g: per100g.carbsG,
  fatPer100g: per100g.fatG,
});

export const nutrientsIn = ({ per100g, grams }: Portion) => portionOf(per100g, grams);
export const totalIn = (portions: readonly Portion[]) => totalOf(portions.map(nutrientsIn));
