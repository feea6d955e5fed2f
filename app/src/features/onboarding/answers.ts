import { yearOf, type Day } from '@mesura/core/days';
import { computeGoalProgress, getWeightGoal } from '@mesura/core/progress/weightGoal';
import { applyTargetEdits, NO_TARGET_EDITS } from '@mesura/core/targetEditing';
import type { UnitSystem } from '@mesura/core/units';
import type { Answers } from '@/db/schema/onboarding';
import { computeTargets, type PersonalDetails } from '@/features/profile/personalDetails';

const DEFAULT_AGE_YEARS = 30;

export function requireDetails({
  goal,
  sex,
  birthYear,
  heightCm,
  weightKg,
  activity,
}: Answers): PersonalDetails {
  if (goal === null || sex === null || activity === null) {
    throw new Error('Expected goal, sex and activity to be non-null after the activity step.');
  }
  return { goal, sex, birthYear, heightCm, weightKg, activity };
}

export function resolveTargets(answers: Answers, today: Day) {
  const { customTargets, targetEdits } = answers;
  const computedTargets = computeTargets(requireDetails(answers), today);
  return customTargets
    ? applyTargetEdits(computedTargets, customTargets, targetEdits)
    : computedTargets;
}

/** `null` also if a later change of the goal or the weight has left the goal weight behind. */
export function resolveWeightGoal(answers: Answers) {
  const { goalWeightKg, weightKg } = answers;
  const goal = getWeightGoal({ ...requireDetails(answers), goalWeightKg, goalStartKg: weightKg });
  return goal && !computeGoalProgress(goal, weightKg).isReached ? goal : null;
}

export const createDefaultAnswers = (today: Day, units: UnitSystem): Answers => ({
  units,
  goal: null,
  sex: null,
  birthYear: yearOf(today) - DEFAULT_AGE_YEARS,
  heightCm: 170,
  weightKg: 70,
  activity: null,
  customTargets: null,
  targetEdits: NO_TARGET_EDITS,
  goalWeightKg: null,
  healthSync: false,
  remindersEnabled: false,
});
