import { isWithin, quantile, type Range } from '@mesura/core/numbers';
import type { Prediction } from './metrics';

const TARGET_COVERAGE = 0.8;
const FOLD_COUNT = 5;

const computeRatio = ({ meal, estimate }: Prediction) => meal.kcal / estimate.kcal;

/** The central range of true ÷ estimated calories that holds `TARGET_COVERAGE` of the meals. */
export function fitRatioRange(predictions: Prediction[]): Range {
  const ratios = predictions.map(computeRatio);
  const tail = (1 - TARGET_COVERAGE) / 2;
  return { min: quantile(ratios, tail), max: quantile(ratios, 1 - tail) };
}

/**
 * The coverage when each meal is scored with a range fitted on the other folds. Folds are
 * contiguous, because neighbouring meals of a data set often share their foods.
 */
export function computeHeldOutCoverage(predictions: Prediction[]) {
  const getFold = (index: number) => Math.floor((index * FOLD_COUNT) / predictions.length);
  const coveredPredictions = predictions.filter((prediction, index) => {
    const trainingSet = predictions.filter((_, other) => getFold(other) !== getFold(index));
    return isWithin(computeRatio(prediction), fitRatioRange(trainingSet));
  });
  return coveredPredictions.length / predictions.length;
}
