import type { ScanFood } from '../contract/scan';
import { scaleNutrients, totalOf } from '../nutrition';
import { buildNameKey, type MealItem } from './mealItem';

/** Two views of one dish may differ by this fraction of the larger estimate. */
const SECOND_VIEW_TOLERANCE = 0.2;

function mergeFoods(first: MealItem, second: MealItem): ScanFood {
  const totalGrams = first.grams + second.grams;
  const per100g = totalOf(
    [first, second].map(({ food, grams }) => scaleNutrients(food.per100g, grams / totalGrams)),
  );
  const values = first.food.values === second.food.values ? first.food.values : 'estimate';
  return { ...first.food, per100g, values };
}

function mergeItems(first: MealItem, second: MealItem): MealItem {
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

/** True for the same food in another photo, unless its count or weight shows a second dish. */
function isSecondView(first: MealItem, second: MealItem) {
  if (!first.point || !second.point || first.point.photo === second.point.photo) return false;
  if (buildMergeKey(first) !== buildMergeKey(second)) return false;
  const hasOtherCount = first.unit === second.unit && first.count !== second.count;
  const maxDifferenceG = SECOND_VIEW_TOLERANCE * Math.max(first.grams, second.grams);
  return !hasOtherCount && Math.abs(first.grams - second.grams) <= maxDifferenceG;
}

/** Sums each photo's items that have the same name, in order of first appearance, and drops second views. */
export function mergeDuplicates(items: MealItem[]): MealItem[] {
  const itemsByKey = new Map<string, MealItem>();
  for (const item of items) {
    const key = [buildMergeKey(item), item.point?.photo ?? 0].join();
    const duplicate = itemsByKey.get(key);
    itemsByKey.set(key, duplicate ? mergeItems(duplicate, item) : item);
  }
  return [...itemsByKey.values()].filter(
    (item, index, mergedItems) =>
      !mergedItems.slice(0, index).some((earlier) => isSecondView(earlier, item)),
  );
}
