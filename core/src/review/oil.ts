import { nutrientsIn } from '../diary/portion';
import { roundTo, sum } from '../numbers';
import { OIL_PER_100G } from '../recognition/cookingOil';
import type { ReviewEdit } from './edits';
import { createItemFromPortion, type ReviewFood, type ReviewItem } from './review';

export const oilLevels = ['none', 'light', 'regular', 'heavy'] as const;
export type OilLevel = (typeof oilLevels)[number];

/** Approximately one teaspoon, one tablespoon and two tablespoons. */
export const OIL_GRAMS: Record<OilLevel, number> = { none: 0, light: 5, regular: 14, heavy: 28 };

/** Returns the level nearest to `grams`. Only 0 g maps to `none`. */
export function getOilLevel(grams: number): OilLevel {
  if (grams === 0) return 'none';
  if (grams < (OIL_GRAMS.light + OIL_GRAMS.regular) / 2) return 'light';
  return grams < (OIL_GRAMS.regular + OIL_GRAMS.heavy) / 2 ? 'regular' : 'heavy';
}

/** Nutrients that the user gave are final, so no part of them counts as adjustable oil. */
export const getAddedFatRatio = ({ nutrientSource, addedFatRatio = 0 }: ReviewFood) =>
  nutrientSource === 'user' ? 0 : addedFatRatio;

/** The cooking oil in `items`, whether inside the foods or as an item of its own. */
export const sumOilGrams = (items: ReviewItem[]) =>
  Math.round(
    sum(items.map((item) => item.grams * (item.isCookingOil ? 1 : getAddedFatRatio(item)))),
  );

function removeAddedFat<Food extends ReviewFood>(food: Food): Food {
  const ratio = getAddedFatRatio(food);
  if (ratio === 0) return food;
  const per100g = {
    ...food.per100g,
    kcal: Math.max(0, food.per100g.kcal - ratio * OIL_PER_100G.kcal),
    fatG: Math.max(0, (food.per100g.fatG ?? 0) - ratio * OIL_PER_100G.fatG),
  };
  return { ...food, per100g, addedFatRatio: 0 };
}

/** Covers the swap options too, so that a later swap does not count the oil twice. */
const removeItemFat = (item: ReviewItem): ReviewItem => ({
  ...removeAddedFat(item),
  alternatives: item.alternatives.map(removeAddedFat),
  recognizedFood: item.recognizedFood && removeAddedFat(item.recognizedFood),
});

/** In order of preference: the foods' added fat, the weights of an earlier level, their calories. */
const OIL_WEIGHT_RULES: ((food: ReviewItem) => number)[] = [
  (food) => food.grams * getAddedFatRatio(food),
  (food) => food.oilWeight ?? 0,
  (food) => nutrientsIn(food).kcal,
];

/** Spreads the cooking oil over the foods among `items`, by the first rule that gives one a weight. */
export function assignOilWeights(items: ReviewItem[]): ReviewItem[] {
  const foods = items.filter((item) => !item.isCookingOil && !item.isDrink && !item.isRemoved);
  const getWeight = OIL_WEIGHT_RULES.find((rule) => foods.some((food) => rule(food) > 0));
  return items.map((item) => ({
    ...item,
    oilWeight: foods.includes(item) ? getWeight?.(item) : undefined,
  }));
}

/**
 * Replaces the foods' estimated added fat with one cooking oil item. The foods keep their grams,
 * so a weighed total still holds.
 */
export const setOilLevel =
  (level: OilLevel, newOil: Pick<ReviewItem, 'id' | 'name'>): ReviewEdit =>
  (review) => {
    const foods = assignOilWeights(review.items.filter((item) => !item.isCookingOil)).map(
      removeItemFat,
    );
    if (level === 'none') return { ...review, items: foods };
    const { id } = review.items.find((item) => item.isCookingOil) ?? newOil;
    const oil = createItemFromPortion(
      { name: newOil.name, kind: 'fat', grams: OIL_GRAMS[level], per100g: OIL_PER_100G },
      id,
    );
    return { ...review, items: [...foods, { ...oil, isCookingOil: true }] };
  };

/** Gives the cooking oil the share of the foods that it is on, and keeps it with their leftovers. */
export function deriveOilShare(items: ReviewItem[]): ReviewItem[] {
  const oil = items.find((item) => item.isCookingOil && !item.hasOwnShare);
  const totalWeight = sum(items.map(({ oilWeight = 0 }) => oilWeight));
  if (!oil || totalWeight === 0) return items;
  const sumUneatenWeight = (foods: ReviewItem[]) =>
    sum(foods.map(({ oilWeight = 0, share }) => oilWeight * (1 - share)));
  const uneatenWeight = sumUneatenWeight(items);
  const keptWeight = sumUneatenWeight(items.filter((item) => item.keepsLeftovers));
  const share = roundTo(1 - uneatenWeight / totalWeight, 3);
  const keepsLeftovers = keptWeight > uneatenWeight / 2;
  return items.map((item) => (item === oil ? { ...item, share, keepsLeftovers } : item));
}
