import { totalIn } from '../diary/portion';
import { roundTo, type Range } from '../numbers';
import { GRAMS_RANGE } from '../nutrition';
import { likelyRange } from '../recognition/likelyRange';
import { getMealName } from './mealName';
import { getActiveItems, type Review, type ReviewItem } from './review';
import { distributeWeight, sumGrams } from './weighing';

const RANGE_STEP_KCAL = 10;

export type ReviewSummary = ReturnType<typeof summarizeReview>;

/** Splits `item` into eaten and leftover grams. Neither part may be under the minimum entry weight. */
function applyShare(item: ReviewItem, share: number) {
  const grams = Math.max(GRAMS_RANGE.min, roundTo(item.grams * share, 1));
  const leftoverG = roundTo(item.grams - grams, 1);
  return leftoverG < GRAMS_RANGE.min ? { ...item, leftoverG: 0 } : { ...item, grams, leftoverG };
}

function computeKcalRange(totalKcal: number, weighedKcal: number): Range {
  const weighed = likelyRange(weighedKcal, 'weighed');
  const estimated = likelyRange(totalKcal - weighedKcal, 'photo');
  return {
    min: Math.floor((weighed.min + estimated.min) / RANGE_STEP_KCAL) * RANGE_STEP_KCAL,
    max: Math.ceil((weighed.max + estimated.max) / RANGE_STEP_KCAL) * RANGE_STEP_KCAL,
  };
}

/** Derives the values to display and save. `review` keeps unscaled grams, so rounding never accumulates. */
export function summarizeReview(review: Review) {
  const { weighedTotalG, share } = review;
  const activeItems = getActiveItems(review);
  const distribution = weighedTotalG ? distributeWeight(activeItems, weighedTotalG) : undefined;
  const weighedGrams = distribution?.ok ? distribution.gramsById : new Map<string, number>();
  const servedItems = activeItems.map((item) => ({
    ...item,
    grams: weighedGrams.get(item.id) ?? item.grams,
    isWeighed: weighedGrams.has(item.id),
  }));
  const foodItems = servedItems.filter((item) => !item.isCookingOil);
  const isOilOnlyMeal = review.items.every((item) => item.isCookingOil);
  // A single item is saved as an entry without a meal, so it takes the name typed for the meal.
  const entryName = servedItems.length === 1 ? review.customName : undefined;
  const eatenItems = servedItems.map((item) =>
    applyShare({ ...item, name: entryName ?? item.name }, share),
  );
  const totals = totalIn(eatenItems);
  const weighedKcal = totalIn(eatenItems.filter((item) => weighedGrams.has(item.id))).kcal;

  return {
    name: getMealName(review),
    servedItems,
    servedG: sumGrams(servedItems),
    foodItems,
    canSave: (isOilOnlyMeal ? servedItems : foodItems).length > 0,
    oilItem: servedItems.find((item) => item.isCookingOil),
    distribution,
    eatenItems,
    totals,
    kcalRange: computeKcalRange(totals.kcal, weighedKcal),
  };
}
