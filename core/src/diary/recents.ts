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

const isCaloriesOnly = ({ unweighed, source, foodId }: FoodEntry) =>
  unweighed && source === 'manual' && !foodId;

/**
 * Builds the portion that repeats `entry`, with the current values of its own Food if it has one.
 * Returns null for a calories-only entry and for a deleted Food.
 */
export function buildRepeatPortion(entry: FoodEntry, ownFoods: Food[]): Portion | null {
  if (isCaloriesOnly(entry)) return null;
  if (!entry.foodId && !entry.barcode) return portionOfEntry(entry);
  const food = ownFoods.find(
    ({ id, barcode }) => id === entry.foodId || (barcode !== null && barcode === entry.barcode),
  );
  if (!food) return entry.foodId ? null : portionOfEntry(entry);
  const serving = servingOfFood(food);
  return food.unweighed || entry.unweighed ? serving : { ...serving, grams: entry.grams };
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
