import type { ScanFood } from '../contract/scan';
import { scaleNutrients, totalOf } from '../nutrition';
import { buildNameKey, type MealItem } from './mealItem';

function mergeFoods(first: MealItem, second: MealItem): ScanFood {
  const { name, kind, catalogueId } = first.food;
  if (catalogueId && catalogueId === second.food.catalogueId) return first.food;
  const totalGrams = first.grams + second.grams;
  const per100g = totalOf(
    [first, second].map(({ food, grams }) => scaleNutrients(food.per100g, grams / totalGrams)),
  );
  return { name, kind, per100g, values: 'estimate' };
}

const mergeItems = (first: MealItem, second: MealItem): MealItem => ({
  ...first,
  food: mergeFoods(first, second),
  grams: first.grams + second.grams,
  confidence: Math.min(first.confidence, second.confidence),
  stated: first.stated && second.stated,
  ref: first.ref ?? second.ref,
});

/** Sums the items that have the same name, keeping the order of first appearance. */
export function mergeDuplicates(items: MealItem[]): MealItem[] {
  const itemsByName = new Map<string, MealItem>();
  for (const item of items) {
    const key = buildNameKey(item.food.name);
    const duplicate = itemsByName.get(key);
    itemsByName.set(key, duplicate ? mergeItems(duplicate, item) : item);
  }
  return [...itemsByName.values()];
}
