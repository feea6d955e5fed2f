import { buildCheckInReport, getLastFullWeek } from '@mesura/core/checkIn/buildReport';
import { addDays, dayOf } from '@mesura/core/days';
import { lastDays } from '@mesura/core/progress/period';
import { ESTIMATE_WINDOW_DAYS } from '@mesura/core/progress/weighIns';
import { getWeightGoal } from '@mesura/core/progress/weightGoal';
import type { CoachDeps } from '@/features/coach/deps';
import { requireProfile } from '@/features/coach/summary';
import { targetsOf } from '@/features/profile';
import { toPerson } from '@/features/profile/personalDetails';

/** Covers two weeks, with several broken fasts a day. */
const RECENT_FAST_LIMIT = 60;

/** Computes the report of the last full week from the diary. */
export async function loadReport(deps: CoachDeps) {
  const { calendar, diary, fasting, regionStore, weight } = deps;
  const profile = requireProfile(deps);
  const today = calendar.today();
  const week = getLastFullWeek(today, regionStore.getState().firstWeekday);
  const [weighIns, dayTotals, weekEntries, fasts] = await Promise.all([
    weight.loadRecentWeighIns(),
    diary.totalsBetween(lastDays(ESTIMATE_WINDOW_DAYS, today).from, addDays(today, -1)),
    diary.entriesBetween(week.from, week.to),
    fasting.history(RECENT_FAST_LIMIT),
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
    fastDays: fasts.flatMap(({ state, endAt, timeZone }) =>
      state === 'completed' && endAt !== null ? [dayOf(endAt, timeZone)] : [],
    ),
  });
}
