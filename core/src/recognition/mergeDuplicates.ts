import type { ScanFood } from '../contract/scan';
import { scaleNutrients, totalOf } from '../nutrition';
import { buildNameKey, type MealItem } from './mealItem';

function mergeFoods(first: MealItem, second: MealItem): ScanFood {
  const totalGrams = first.grams + second.grams;
  const per100g = totalOf(
    [first, second].map(({ food, grams }) => scaleNutrients(food.per100g, grams / totalGrams)),
  );
  const values = first.food.values === second.food.values ? first.food.values : 'estimate';
  return { ...first.food, per100g, values };
}

/** The prompt asks for each food once, so a repeat in another photo is a second view of it. */
const isSecondView = ({ point: first }: MealItem, { point: second }: MealItem) =>
  first && second && first.photo !== second.photo;

function mergeItems(first: MealItem, second: MealItem): MealItem {
  if (isSecondView(first, second)) return first;
  const sumField = (field: 'count' | 'inedibleG' | 'addedFatG') =>
    (first[field] ?? 0) + (second[field] ?? 0) || undefined;
  const hasSameUnit = first.unit === second.unit;
  return {
    ...first,
    food: mergeFoods(first, second),
    grams: first.grams + second.grams,
    count: hasSameUnit ? sumField('count') : undefined,
    unit: hasSameUnit ? first.unit : undefined,
    inedibleG: sumField('inedibleG'),
    addedFatG: sumField('addedFatG'),
    confidence: Math.min(first.confidence, second.confidence),
  };
}

/** Items about which the user said different things stay separate. */
const buildMergeKey = ({ food, drink, share = 1, stated, nutrientsStated }: MealItem) =>
  [buildNameKey(food.name), share, ...[drink, stated, nutrientsStated].map(Boolean)].join();

/** Sums the items that have the same name, keeping the order of first appearance. */
export function mergeDuplicates(items: MealItem[]): MealItem[] {
  const itemsByKey = new Map<string, MealItem>();
  for (const item of items) {
    const key = buildMergeKey(item);
    const duplicate = itemsByKey.get(key);
    itemsByKey.set(key, duplicate ? mergeItems(duplicate, item) : item);
  }
  return [...itemsByKey.values()];
}
