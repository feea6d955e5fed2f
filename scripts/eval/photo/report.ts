import { quantile } from '@mesura/core/numbers';
import { formatPercent, formatTable } from '../table';
import { computeBias, computeError, computeRangeCoverage, type Prediction } from './metrics';
import { computeHeldOutCoverage, fitRatioRange } from './rangeFit';

type Columns = Record<string, (predictions: Prediction[]) => string>;

const MEAL_GROUPS: Record<string, (prediction: Prediction) => boolean> = {
  'All meals': () => true,
  'Single foods': ({ meal }) => meal.ingredients.length === 1,
  'Mixed plates': ({ meal }) => meal.ingredients.length > 1,
};

function formatLatency(predictions: Prediction[], fraction: number) {
  const latenciesMs = predictions.flatMap(({ latencyMs }) => latencyMs ?? []);
  return latenciesMs.length > 0 ? `${(quantile(latenciesMs, fraction) / 1000).toFixed(1)} s` : '–';
}

function formatMedianLength(predictions: Prediction[]) {
  const lengths = predictions.flatMap(({ replyLength }) => replyLength ?? []);
  return lengths.length > 0 ? String(quantile(lengths, 0.5)) : '–';
}

function formatRatioRange(predictions: Prediction[]) {
  const { min, max } = fitRatioRange(predictions);
  return `${min.toFixed(2)}–${max.toFixed(2)}`;
}

export const ERROR_COLUMNS: Columns = {
  kcal: (predictions) => formatPercent(computeError(predictions, 'kcal')),
  Bias: (predictions) => formatPercent(computeBias(predictions)),
  Protein: (predictions) => formatPercent(computeError(predictions, 'proteinG')),
  Carbs: (predictions) => formatPercent(computeError(predictions, 'carbsG')),
  Fat: (predictions) => formatPercent(computeError(predictions, 'fatG')),
};

export const PHOTO_COLUMNS: Columns = {
  ...ERROR_COLUMNS,
  Mass: (predictions) => formatPercent(computeError(predictions, 'grams')),
  Failures: (predictions) => String(predictions.filter(({ hasFailed }) => hasFailed).length),
  Length: formatMedianLength,
  p50: (predictions) => formatLatency(predictions, 0.5),
  p95: (predictions) => formatLatency(predictions, 0.95),
};

/** For the methods that produce a review. */
export const REVIEW_COLUMNS: Columns = {
  'In range': (predictions) => formatPercent(computeRangeCoverage(predictions)),
  'Fitted range': formatRatioRange,
  'In fitted range, held out': (predictions) => formatPercent(computeHeldOutCoverage(predictions)),
  Flagged: (predictions) => String(predictions.filter(({ isFlagged }) => isFlagged).length),
};

function formatGroupTable(title: string, predictions: Prediction[], columns: Columns) {
  const methods = [...new Set(predictions.map(({ method }) => method))];
  const mealCount = predictions.length / methods.length;
  const rows = methods.map((method) => {
    const methodPredictions = predictions.filter((prediction) => prediction.method === method);
    return [method, ...Object.values(columns).map((formatCell) => formatCell(methodPredictions))];
  });
  return formatTable([`${title} (${mealCount})`, ...Object.keys(columns)], rows);
}

/** Formats one table per non-empty meal group, with one row per method. */
export const formatPredictions = (predictions: Prediction[], columns: Columns) =>
  Object.entries(MEAL_GROUPS)
    .filter(([, isInGroup]) => predictions.some(isInGroup))
    .map(([title, isInGroup]) => formatGroupTable(title, predictions.filter(isInGroup), columns))
    .join('\n\n');
