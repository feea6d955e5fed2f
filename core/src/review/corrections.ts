import { getFoodKeys, type NamedFood } from './foodKeys';
import type { ReviewFood, ReviewItem } from './review';
import type { ReviewSummary } from './summary';

/** The key under which the weight of the user's plate is stored among the usual amounts. */
export const TARE_KEY = 'tare:plate';

/** The user's corrections, indexed by `getFoodKeys`. */
export interface Corrections {
  gramsByKey: Map<string, number>;
  /** Maps a recognized food to the food that the user replaced it with. */
  foodsByKey: Map<string, ReviewFood>;
}

export interface Suggestions {
  grams?: number;
  food?: ReviewFood;
}

const findByFood = <Value>(valuesByKey: Map<string, Value>, food: NamedFood) =>
  getFoodKeys(food)
    .map((key) => valuesByKey.get(key))
    .find((value) => value !== undefined);

/** Collects edited or weighed amounts and replaced foods. Accepted estimates are not corrections. */
export function extractCorrections({ foodItems, tareG }: ReviewSummary): Corrections {
  const corrections: Corrections = { gramsByKey: new Map(), foodsByKey: new Map() };
  if (tareG) corrections.gramsByKey.set(TARE_KEY, tareG);
  for (const item of foodItems.filter(({ unweighed }) => !unweighed)) {
    if (item.isWeighed) {
      for (const key of getFoodKeys(item)) corrections.gramsByKey.set(key, item.grams);
    }
    const { recognizedFood } = item;
    if (recognizedFood && (item.isFoodEdited || item.name !== recognizedFood.name)) {
      for (const key of getFoodKeys(recognizedFood)) corrections.foodsByKey.set(key, item);
    }
  }
  return corrections;
}

export const getUsualTareG = ({ gramsByKey }: Corrections) => gramsByKey.get(TARE_KEY);

/** Returns the earlier corrections that differ from `item`, except where the user has edited it. */
export function getSuggestions(item: ReviewItem, corrections: Corrections): Suggestions {
  const grams = findByFood(corrections.gramsByKey, item);
  const food = findByFood(corrections.foodsByKey, item);
  const isSameFood = food?.name === item.name && food.per100g.kcal === item.per100g.kcal;
  return {
    grams:
      item.amountSource !== 'scan' || item.unweighed || grams === item.grams ? undefined : grams,
    food: item.isFoodEdited || isSameFood ? undefined : food,
  };
}
