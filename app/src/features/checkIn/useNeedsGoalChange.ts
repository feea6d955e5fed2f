import { findCheckInConcern } from '@mesura/core/checkIn/concern';
import type { CheckInReport } from '@mesura/core/checkIn/report';
import { useProfile } from '@/features/profile/useProfile';
import { useWeightGoal } from '@/features/profile/useWeightGoal';

/** True if the goal is reached or, by `report`, unsafe. No target may be suggested for it. */
export function useNeedsGoalChange(report?: CheckInReport) {
  const profile = useProfile();
  const weightGoal = useWeightGoal();
  if (weightGoal?.isReached) return true;
  return report !== undefined && findCheckInConcern(report, profile) === 'underweight';
}
