import { sum } from '../numbers';
import { scaleNutrients, totalOf, type Nutrients } from '../nutrition';
import { KCAL_TARGET_RANGE } from '../targets';

/** Sums over `dayCount` logged days. Each day contributes the target that applied on it. */
export interface IntakeSum {
  dayCount: number;
  eaten: Nutrients;
  target: Nutrients;
}

export interface DayIntake {
  kcal: number;
  targetKcal: number;
  /** True if the user confirmed that the log holds all that they ate that day. */
  isComplete?: boolean;
}

/** Food logs are imprecise, so an intake up to this fraction below the target is on target. */
const TARGET_TOLERANCE = 0.03;
const MIN_FULL_DAY_RATIO = 0.5;

/** An unconfirmed day with fewer calories is part-logged: averages and estimates exclude it. */
export const computeMinFullDayKcal = (targetKcal: number) => targetKcal * MIN_FULL_DAY_RATIO;

/** True for a logged day that counts only if the user confirms it. */
export const needsConfirmation = ({ kcal, targetKcal }: DayIntake) =>
  kcal > 0 && kcal < computeMinFullDayKcal(targetKcal);

export const isFullyLogged = (day: DayIntake) =>
  day.kcal > 0 && (day.isComplete === true || !needsConfirmation(day));

/** Under half of the target, or well under the lowest allowed target. It is never a success. */
export const isVeryLowIntake = (day: DayIntake) =>
  needsConfirmation(day) || day.kcal < KCAL_TARGET_RANGE.min * (1 - TARGET_TOLERANCE);

export const isSafelyWithinTarget = (day: DayIntake) =>
  !isVeryLowIntake(day) && day.kcal <= day.targetKcal;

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
