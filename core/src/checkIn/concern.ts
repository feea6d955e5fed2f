import { isUnderweight, KCAL_TARGET_RANGE, type Person } from '../targets';
import type { CheckInReport } from './report';

/** A check-in with a concern shows fixed advice in place of the model's paragraph. */
export function findCheckInConcern(
  { averages, weight }: CheckInReport,
  { goal, heightCm, weightKg }: Pick<Person, 'goal' | 'heightCm' | 'weightKg'>,
) {
  if (goal === 'fat_loss' && isUnderweight({ heightCm, weightKg: weight?.trendKg ?? weightKg })) {
    return 'underweight';
  }
  return averages && averages.eaten.kcal < KCAL_TARGET_RANGE.min ? 'lowIntake' : null;
}
