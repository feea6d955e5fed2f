import { findCheckInConcern } from '@mesura/core/checkIn/concern';
import type { CheckInReport } from '@mesura/core/checkIn/report';
import type { CheckInFocusInput } from '@mesura/core/contract/checkIn';
import type { DietaryRestrictions } from '@mesura/core/diet/restrictions';
import { roundTo } from '@mesura/core/numbers';
import { weightIn } from '@mesura/core/units';
import type { Profile } from '@/db/schema/profile';

/** `null` for a week without a full day, or one that gets fixed safety advice instead. */
export function buildFocusInput(
  report: CheckInReport,
  profile: Profile,
  restrictions: DietaryRestrictions,
): CheckInFocusInput | null {
  const { averages, fastDayCount, weight } = report;
  const { goal, units } = profile;
  if (!averages || findCheckInConcern(report, profile)) return null;
  const changeKg = weight?.weekChangeKg ?? null;
  const weightChange = changeKg === null ? null : roundTo(weightIn(units, changeKg), 1);
  return { goal, units, averages, fastDayCount, weightChange, restrictions };
}
