import { computeGoalProgress, getWeightGoal } from '@mesura/core/progress/weightGoal';
import { useCurrentWeightKg, useProfile } from './useProfile';

/** The goal weight and the latest weigh-in's progress towards it, or `null` without a goal weight. */
export function useWeightGoal() {
  const goal = getWeightGoal(useProfile());
  const currentKg = useCurrentWeightKg();
  return goal && { ...goal, ...computeGoalProgress(goal, currentKg) };
}
