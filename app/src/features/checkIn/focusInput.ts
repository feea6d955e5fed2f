import type { CheckInReport } from '@mesura/core/checkIn/report';
import type { CheckInFocusInput } from '@mesura/core/contract/checkIn';
import type { DietaryRestrictions } from '@mesura/core/diet/restrictions';
import { roundTo } from '@mesura/core/numbers';
import { isUnderweight, KCAL_TARGET_RANGE } from '@mesura/core/targets';
import { weightIn } from '@mesura/core/units';
import type { Profile } from '@/db/schema/profile';

/** `null` for a week without a full day, or one that gets fixed safety advice instead. */
export function buildFocusInput(
  { averages, fastDayCount, weight }: CheckInReport,
  { goal, heightCm, units, weightKg }: Profile,
  restrictions: DietaryRestrictions,
): CheckInFocusInput | null {
  if (!averages || averages.eaten.kcal < KCAL_TARGET_RANGE.min) return null;
  if (goal === 'fat_loss' && isUnderweight({ heightCm, weightKg: weight?.trendKg ?? weightKg })) {
    return null;
  }
  const changeKg = weight?.weekChangeKg ?? null;
  const weightChange = changeKg === null ? null : roundTo(weightIn(units, changeKg), 1);
  return { goal, units, averages, fastDayCount, weightChange, restrictions };
}
