import { DAYS_PER_WEEK } from '../days';
import { computeMean } from '../numbers';
import { isFullyLogged } from '../progress/intake';
import type { DaySummary } from './summary';

export type WeeklyStats = ReturnType<typeof computeWeekStats>;

const computeRoundedMean = (values: number[]) =>
  values.length > 0 ? Math.round(computeMean(values)) : null;

export const listLoggedDays = (days: DaySummary[]) =>
  days.flatMap(({ eaten, targetKcal, isComplete }) =>
    eaten ? [{ ...eaten, targetKcal, isComplete }] : [],
  );

/** Averages cover fully logged days only: a day without entries is unknown, not 0 kcal. */
function computeWeekStats(days: DaySummary[]) {
  const loggedDays = listLoggedDays(days).filter(isFullyLogged);
  return {
    loggedDayCount: loggedDays.length,
    averageKcal: computeRoundedMean(loggedDays.map(({ kcal }) => kcal)),
    averageTargetKcal: computeRoundedMean(loggedDays.map(({ targetKcal }) => targetKcal)),
    averageProteinG: computeRoundedMean(loggedDays.map(({ proteinG }) => proteinG)),
    fastCount: days.filter(({ fastedHours }) => fastedHours !== null).length,
  };
}

/** `days` is oldest first. Code does the arithmetic because models get averages wrong. */
export function compareWeeks(days: DaySummary[]) {
  return {
    lastWeek: computeWeekStats(days.slice(-DAYS_PER_WEEK)),
    previousWeek: computeWeekStats(days.slice(0, -DAYS_PER_WEEK)),
  };
}
