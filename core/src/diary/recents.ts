import { clamp, roundTo } from '../numbers';
import { GRAMS_RANGE, type LoggedNutrients } from '../nutrition';
import { foldText } from '../text';
import { portionOfEntry, type FoodEntry } from './entry';
import { servingOfFood, type Food } from './food';
import type { Portion } from './portion';
import type { DiaryRow } from './rows';

export interface FoodHistory {
  /** Recent diary rows, oldest first. */
  rows: DiaryRow[];
  ownFoods: Food[];
}

/** Identifies a food regardless of its amount. */
export const getFoodKey = ({ foodId, barcode, name }: Portion) =>
  foodId ?? barcode ?? foldText(name);

export const getNutrientsKey = ({ kcal, proteinG, carbsG, fatG }: LoggedNutrients) =>
  [kcal, proteinG, carbsG, fatG].map((value) => value && roundTo(value, 1)).join('/');

/** Like `getFoodKey`, but an edited copy of a food has a key of its own. Favourites store it. */
export const getVariantKey = (portion: Portion) =>
  portion.foodId ?? `${getFoodKey(portion)}/${getNutrientsKey(portion.per100g)}`;

/** Lists each food once, with the sum of its amounts. */
export function mergeIdenticalFoods(portions: Portion[]): Portion[] {
  const portionsByKey = new Map<string, Portion>();
  for (const portion of portions) {
    const key = getVariantKey(portion);
    const earlier = portionsByKey.get(key);
    const grams = clamp((earlier?.grams ?? 0) + portion.grams, GRAMS_RANGE);
    portionsByKey.set(key, { ...(earlier ?? portion), grams });
  }
  return [...portionsByKey.values()];
}

const isCaloriesOnly = ({ unweighed, source, foodId }: FoodEntry) =>
  source === 'importedTotal' || (unweighed && source === 'manual' && !foodId);

/** Gives `portion` the current values of its own Food, if it has one. Null if that was deleted. */
export function applyOwnFood(portion: Portion, ownFoods: Food[]): Portion | null {
  const food = ownFoods.find(
    ({ id, barcode }) => id === portion.foodId || (barcode !== null && barcode === portion.barcode),
  );
  if (!food) return portion.foodId ? null : portion;
  const serving = servingOfFood(food);
  const { grams, unit } = portion;
  if (food.unweighed !== !!portion.unweighed) return serving;
  if (unit?.measure !== 'serving') return { ...serving, grams, unit };
  if (!food.servingG) return { ...serving, grams };
  // Two servings stay two servings after the serving size is corrected.
  const servingsGrams = clamp((grams / unit.grams) * serving.grams, GRAMS_RANGE);
  return { ...serving, grams: servingsGrams, unit: { ...unit, grams: serving.grams } };
}

/** Builds the portion that repeats `entry`. Null for a calories-only entry or a deleted Food. */
export function buildRepeatPortion(entry: FoodEntry, ownFoods: Food[]): Portion | null {
  if (isCaloriesOnly(entry)) return null;
  const portion = portionOfEntry(entry);
  return entry.foodId || entry.barcode ? applyOwnFood(portion, ownFoods) : portion;
}

/** Lists each food once, newest first, with its most recent amount. */
export function listRecentFoods({ rows, ownFoods }: FoodHistory): Portion[] {
  const portionsByKey = new Map<string, Portion>();
  for (const entry of [...rows].reverse().flatMap(({ entries }) => entries)) {
    const portion = buildRepeatPortion(entry, ownFoods);
    if (!portion) continue;
    const key = getFoodKey(portion);
    if (!portionsByKey.has(key)) portionsByKey.set(key, portion);
  }
  return [...portionsByKey.values()];
}
