import type { Instant } from '../days';
import type { FoodKind } from '../foodKinds';
import { per100gColumns, per100gOf, type Per100gColumns, type Portion } from './portion';

export const DEFAULT_GRAMS = 100;

/** At least one of `servingCount` and `cookedG` is set. */
export interface Recipe {
  ingredients: Portion[];
  servingCount: number | null;
  cookedG: number | null;
}

/** A food that the user has described themselves. */
export interface Food extends Per100gColumns {
  id: string;
  name: string;
  kind: FoodKind;
  barcode: string | null;
  servingG: number | null;
  unweighed: boolean;
  lastUsedAt: Instant;
  /** If set, the Food's values are computed from it. */
  recipe: Recipe | null;
}

export type FoodValues = Omit<Food, 'id' | 'lastUsedAt' | 'recipe'>;

export function servingOfFood(food: Food): Portion {
  const { id: foodId, name, kind, barcode, servingG, unweighed } = food;
  const grams = servingG ?? DEFAULT_GRAMS;
  return { name, kind, grams, per100g: per100gOf(food), unweighed, servingG, foodId, barcode };
}

export const foodValuesOf = (portion: Portion): FoodValues => ({
  name: portion.name,
  kind: portion.kind,
  barcode: portion.barcode ?? null,
  servingG: portion.servingG ?? null,
  unweighed: portion.unweighed ?? false,
  ...per100gColumns(portion.per100g),
});
