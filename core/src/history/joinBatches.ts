import type { Day } from '../days';
import type { History } from './history';

/** Keeps each day's latest reading, or its last row if there are no times. */
function keepLatestWeights(history: History) {
  const weightsByDate = new Map<Day, History['weights'][number]>();
  history.weights.sort((first, second) => (first.measuredAt ?? 0) - (second.measuredAt ?? 0));
  for (const weight of history.weights) {
    const earlier = weightsByDate.get(weight.date);
    if (earlier) history.skipped.push({ row: earlier.row, cause: 'earlierWeighIn' });
    weightsByDate.set(weight.date, weight);
  }
  history.weights = [...weightsByDate.values()];
}

/** Keeps the earlier of two overlapping fasts. */
function removeOverlappingFasts(history: History) {
  const sortedFasts = history.fasts.sort((first, second) => first.startAt - second.startAt);
  history.fasts = [];
  for (const fast of sortedFasts) {
    if (fast.startAt >= (history.fasts.at(-1)?.endAt ?? 0)) history.fasts.push(fast);
    else history.skipped.push({ row: fast.row, cause: 'overlap' });
  }
}

/** Joins batches that hold every row of their days, and skips the records that others supersede. */
export function joinBatches(batches: Partial<History>[]): History {
  const history: History = {
    foods: batches.flatMap(({ foods = [] }) => foods),
    weights: batches.flatMap(({ weights = [] }) => weights),
    water: batches.flatMap(({ water = [] }) => water),
    fasts: batches.flatMap(({ fasts = [] }) => fasts),
    skipped: batches.flatMap(({ skipped = [] }) => skipped),
  };
  keepLatestWeights(history);
  removeOverlappingFasts(history);
  history.skipped.sort((first, second) => first.row - second.row);
  return history;
}
