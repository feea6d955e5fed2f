import { isWithin, sum, type Range } from '@mesura/core/numbers';
import { scaleNutrients, totalOf } from '@mesura/core/nutrition';
import type { LabelledMeal, MealTotals } from './labels';

export interface MealEstimate {
  estimate: MealTotals;
  kcalRange?: Range;
  /** The review asks the user to check at least one item. */
  isFlagged?: boolean;
}

/** One method's estimate of one meal. */
export interface Prediction extends MealEstimate {
  method: string;
  meal: LabelledMeal;
  hasFailed?: boolean;
  latencyMs?: number;
  replyLength?: number;
}

export const sumTotals = (parts: MealTotals[]): MealTotals => ({
  ...totalOf(parts),
  grams: sum(parts.map(({ grams }) => grams)),
});

export const scaleTotals = (totals: MealTotals, factor: number): MealTotals => ({
  ...scaleNutrients(totals, factor),
  grams: totals.grams * factor,
});

const listErrors = (predictions: Prediction[], field: keyof MealTotals) =>
  predictions.map(({ estimate, meal }) => estimate[field] - meal[field]);

const sumTruth = (predictions: Prediction[], field: keyof MealTotals) =>
  sum(predictions.map(({ meal }) => meal[field]));

/** Mean absolute error divided by the mean true value, as in the Nutrition5k paper. */
export const computeError = (predictions: Prediction[], field: keyof MealTotals) =>
  sum(listErrors(predictions, field).map(Math.abs)) / sumTruth(predictions, field);

/** Mean signed calorie error divided by the mean true calories. Positive is an overestimate. */
export const computeBias = (predictions: Prediction[]) =>
  sum(listErrors(predictions, 'kcal')) / sumTruth(predictions, 'kcal');

/** The fraction of calorie ranges that contain the true calories. NaN without ranges. */
export function computeRangeCoverage(predictions: Prediction[]) {
  const hits = predictions.flatMap(({ meal, kcalRange }) =>
    kcalRange ? Number(isWithin(meal.kcal, kcalRange)) : [],
  );
  return sum(hits) / hits.length;
}
