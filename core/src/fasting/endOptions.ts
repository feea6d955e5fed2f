import { HOUR_MS, type Instant } from '../days';
import { goalAt, isLikelyForgotten, isTooLong, type TimedFast } from './fast';

export interface EndOption {
  kind: 'meal' | 'goal' | 'now';
  endAt: Instant;
}

/** A meal is often logged after the tap that starts or before the tap that ends a fast. */
const LOGGING_TOLERANCE_MS = HOUR_MS;

/**
 * Whether the active `fast` probably ended before `endAt`: the timer is long past its goal, or a
 * meal was eaten well before `endAt` once the goal was reached.
 */
export const needsEndConfirmation = (fast: TimedFast, mealTimes: Instant[], endAt: Instant) =>
  isLikelyForgotten(fast, endAt) ||
  mealTimes.some((mealAt) => mealAt >= goalAt(fast) && mealAt < endAt - LOGGING_TOLERANCE_MS);

/** Lists the times at which the active `fast` may have ended, most likely first. */
export function listEndOptions(
  fast: TimedFast,
  ascendingMealTimes: Instant[],
  now: Instant,
): EndOption[] {
  const findMeal = (from: Instant) => ascendingMealTimes.find((mealAt) => mealAt >= from) ?? [];
  // The user may have kept fasting after a snack, so the first meal past the goal is listed too.
  const mealTimes = [fast.startAt + LOGGING_TOLERANCE_MS, goalAt(fast)].flatMap(findMeal);
  const meals = mealTimes.map((endAt): EndOption => ({ kind: 'meal', endAt }));
  const options: EndOption[] = [
    ...meals.filter(({ endAt }) => !isLikelyForgotten(fast, endAt)),
    { kind: 'goal', endAt: goalAt(fast) },
    ...meals.filter(({ endAt }) => isLikelyForgotten(fast, endAt)),
  ];
  if (options.every(({ endAt }) => endAt < now - LOGGING_TOLERANCE_MS)) {
    options.push({ kind: 'now', endAt: now });
  }
  return options.filter(
    ({ endAt }, index) =>
      !isTooLong(fast, endAt) && options.findIndex((other) => other.endAt === endAt) === index,
  );
}
