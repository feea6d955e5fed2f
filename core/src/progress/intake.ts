import { sum } from '../numbers';
import { scaleNutrients, totalOf, type Nutrients } from '../nutrition';
import { KCAL_TARGET_RANGE } from '../targets';

/** Sums over `dayCount` logged days. Each day contributes the target that applied on it. */
export interface IntakeSum {
  dayCount: number;
  eaten: Nutrients;
  target: Nutrients;
}

/** Food logs are imprecise, so an intake up to this fraction below the target is on target. */
const TARGET_TOLERANCE = 0.03;
const MIN_FULL_DAY_RATIO = 0.5;

/** A day with fewer calories is part-logged, and every average and estimate excludes it. */
export const computeMinFullDayKcal = (targetKcal: number) => targetKcal * MIN_FULL_DAY_RATIO;

export const isFullyLogged = (day: { kcal: number; targetKcal: number }) =>
  day.kcal >= computeMinFullDayKcal(day.targetKcal);

/** A day well under the lowest allowed target must not count as a success. */
export const isSafelyWithinTarget = (day: { kcal: number; targetKcal: number }) =>
  isFullyLogged(day) &&
  day.kcal >= KCAL_TARGET_RANGE.min * (1 - TARGET_TOLERANCE) &&
  day.kcal <= day.targetKcal;

export const addIntakeSums = (sums: readonly IntakeSum[]): IntakeSum => ({
  dayCount: sum(sums.map(({ dayCount }) => dayCount)),
  eaten: totalOf(sums.map(({ eaten }) => eaten)),
  target: totalOf(sums.map(({ target }) => target)),
});

/** Returns the mean per logged day, or `null` if `sums` has no logged day. */
export function computeAverageIntake(sums: readonly IntakeSum[]): IntakeSum | null {
  const { dayCount, eaten, target } = addIntakeSums(sums);
  if (dayCount === 0) return null;
  return {
    dayCount,
    eaten: scaleNutrients(eaten, 1 / dayCount),
    target: scaleNutrients(target, 1 / dayCount),
  };
}

/**
 * Compares whole units, as screens show them, so a verdict never contradicts the figures beside it.
 * The protein target is a minimum and cannot be exceeded.
 */
export function isOverTarget(
  eaten: Nutrients,
  target: Nutrients,
  nutrient: keyof Nutrients = 'kcal',
) {
  return nutrient !== 'proteinG' && Math.round(eaten[nutrient]) > Math.round(target[nutrient]);
}

/** `eaten` and `target` are per day. */
export function compareWithTarget(eaten: Nutrients, target: Nutrients) {
  if (isOverTarget(eaten, target)) return 'over';
  return eaten.kcal >= target.kcal * (1 - TARGET_TOLERANCE) ? 'onTarget' : 'under';
}
