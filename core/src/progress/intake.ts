import { sum } from '../numbers';
import { scaleNutrients, totalOf, type Nutrients } from '../nutrition';

/** Sums over `dayCount` logged days. Each day contributes the target that applied on it. */
export interface IntakeSum {
  dayCount: number;
  eaten: Nutrients;
  target: Nutrients;
}

/** Food logs are imprecise, so an intake within this fraction of the target counts as on target. */
const TARGET_TOLERANCE = 0.03;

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

export function compareWithTarget({ eaten, target }: IntakeSum): 'under' | 'onTarget' | 'over' {
  if (Math.abs(eaten.kcal - target.kcal) <= target.kcal * TARGET_TOLERANCE) return 'onTarget';
  return eaten.kcal < target.kcal ? 'under' : 'over';
}
