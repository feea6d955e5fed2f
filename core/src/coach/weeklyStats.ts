import { sum } from '../numbers';
import type { DaySummary } from './summary';

const DAYS_PER_WEEK = 7;

export type WeeklyStats = ReturnType<typeof computeWeekStats>;

const computeMean = (values: number[]) =>
  values.length > 0 ? Math.round(sum(values) / values.length) : null;

/** Averages cover logged days only: a day without entries is unknown, not 0 kcal. */
function computeWeekStats(days: DaySummary[]) {
  const loggedDays = days.flatMap(({ eaten, targetKcal }) =>
    eaten ? [{ ...eaten, targetKcal }] : [],
  );
  return {
    loggedDayCount: loggedDays.length,
    averageKcal: computeMean(loggedDays.map(({ kcal }) => kcal)),
    averageTargetKcal: computeMean(loggedDays.map(({ targetKcal }) => targetKcal)),
    averageProteinG: computeMean(loggedDays.map(({ proteinG }) => proteinG)),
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
