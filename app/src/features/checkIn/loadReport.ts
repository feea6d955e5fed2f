import { buildCheckInReport, getLastFullWeek } from '@mesura/core/checkIn/buildReport';
import { addDays } from '@mesura/core/days';
import { lastDays } from '@mesura/core/progress/period';
import { ESTIMATE_WINDOW_DAYS } from '@mesura/core/progress/weighIns';
import { getWeightGoal } from '@mesura/core/progress/weightGoal';
import type { CoachDeps } from '@/features/coach/deps';
import { requireProfile } from '@/features/coach/summary';
import { targetsOf } from '@/features/profile';
import { toPerson } from '@/features/profile/personalDetails';

/** Computes the report of the last full week from the diary. */
export async function loadReport(deps: CoachDeps) {
  const { calendar, diary, fasting, regionStore, weight } = deps;
  const profile = requireProfile(deps);
  const today = calendar.today();
  const week = getLastFullWeek(today, regionStore.getState().firstWeekday);
  const [weighIns, dayTotals, weekEntries, fastingDays] = await Promise.all([
    weight.loadRecentWeighIns(),
    diary.totalsBetween(lastDays(ESTIMATE_WINDOW_DAYS, today).from, addDays(today, -1)),
    diary.entriesBetween(week.from, week.to),
    fasting.readDays(week),
  ]);

  return buildCheckInReport({
    today,
    week,
    person: toPerson(profile, today),
    weightGoal: getWeightGoal(profile),
    getTargets: (date) => deps.profile.targetsOn(date) ?? targetsOf(profile),
    weighIns,
    dayTotals,
    weekEntries,
    fastDays: fastingDays.filter(({ isCompleted }) => isCompleted).map(({ date }) => date),
  });
}
