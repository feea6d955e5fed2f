import { totalIn } from '../diary/portion';
import type { Range } from '../numbers';
import { computeLikelyRange } from '../recognition/likelyRange';
import { getMealName } from './mealName';
import { deriveOilShare, sumOilGrams } from './oil';
import { getActiveItems, type Review } from './review';
import { applyShare, getMealShare } from './shares';
import { distributeWeight, findScaleQuestionItem, sumGrams } from './weighing';

const RANGE_STEP_KCAL = 10;

export type ReviewSummary = ReturnType<typeof summarizeReview>;

function computeKcalRange(totalKcal: number, weighedKcal: number): Range {
  const weighed = computeLikelyRange(weighedKcal, 'weighed');
  const estimated = computeLikelyRange(totalKcal - weighedKcal, 'photo');
  const roundToStep = (kcal: number) => Math.round(kcal / RANGE_STEP_KCAL) * RANGE_STEP_KCAL;
  return {
    min: Math.min(totalKcal, roundToStep(weighed.min + estimated.min)),
    max: Math.max(totalKcal, roundToStep(weighed.max + estimated.max)),
  };
}

/** Derives the values to display and save. `review` keeps unscaled grams, so rounding never accumulates. */
export function summarizeReview(review: Review) {
  const distribution = distributeWeight(review);
  const weighedGrams = distribution?.ok ? distribution.gramsById : new Map<string, number>();
  const servedItems = getActiveItems({ ...review, items: deriveOilShare(review.items) }).map(
    (item) => ({
      ...item,
      grams: weighedGrams.get(item.id) ?? item.grams,
      /** Its amount comes from the scale or from the user. */
      isWeighed: weighedGrams.has(item.id) || item.amountSource === 'user',
    }),
  );
  const itemsToSave = servedItems.filter((item) => item.share > 0);
  const uneatenItems = servedItems.filter((item) => item.share === 0 && item.keepsLeftovers);
  // A meal of one food is listed under that food's name, so the food takes the name typed for the meal.
  const isSingleFood = itemsToSave.length + uneatenItems.length === 1;
  const entryName = isSingleFood ? review.customName : undefined;
  const eatenItems = itemsToSave.map(applyShare).map((item) => ({
    ...item,
    name: entryName ?? item.name,
    leftoverG: item.keepsLeftovers ? item.leftoverG : 0,
  }));
  const remainders = eatenItems.map((item) => ({ ...item, grams: item.leftoverG }));
  const totals = totalIn(eatenItems);
  const weighedKcal = totalIn(eatenItems.filter((item) => item.isWeighed)).kcal;

  return {
    name: getMealName(review),
    /** The name under which the diary lists it. */
    savedName: (isSingleFood && eatenItems[0]?.name) || getMealName(review),
    servedItems,
    servedG: sumGrams(servedItems),
    foodItems: servedItems.filter((item) => !item.isCookingOil),
    oilItem: servedItems.find((item) => item.isCookingOil),
    oilG: sumOilGrams(servedItems),
    distribution,
    tareG: review.weighing?.tareG,
    scaleQuestionItem: findScaleQuestionItem(review),
    share: getMealShare(servedItems),
    eatenItems,
    /** The items that are kept whole as leftovers. They get no entry. */
    uneatenItems,
    canSave: eatenItems.some((item) => !item.isCookingOil),
    totals,
    /** What Quick add will offer. */
    leftoverKcal: totalIn([...remainders, ...uneatenItems]).kcal,
    kcalRange: computeKcalRange(totals.kcal, weighedKcal),
    isMostlyWeighed: weighedKcal > totals.kcal / 2,
  };
}
