import type { Day } from '../days';
import { computeMean } from '../numbers';
import { isCompleted } from './fast';
import { listFastDays, selectCountedFasts, type EndedFast, type ZonedFast } from './fastDays';
import { computeBestStreak } from './streak';

export interface FastTotals {
  count: number;
  completedCount: number;
  averageMs: number;
  longestMs: number;
}
export type FastStats = FastTotals & { bestStreak: number };

export interface FastingDay {
  date: Day;
  /** Of the day's longest completed fast, or else its longest broken one. 0 without a fast. */
  durationMs: number;
  isCompleted: boolean;
}

const getDurationMs = ({ startAt, endAt }: EndedFast) => endAt - startAt;
const findLongestMs = (fasts: EndedFast[]) =>
  fasts.reduce((longestMs, fast) => Math.max(longestMs, getDurationMs(fast)), 0);

function summarizeFasts(counted: EndedFast[]): FastTotals | null {
  if (counted.length === 0) return null;
  return {
    count: counted.length,
    completedCount: counted.filter(isCompleted).length,
    averageMs: computeMean(counted.map(getDurationMs)),
    longestMs: findLongestMs(counted),
  };
}

/** Returns `null` if none of `fasts` counts. */
export const computeFastTotals = (fasts: readonly ZonedFast[]) =>
  summarizeFasts(selectCountedFasts(fasts));

export function computeFastStats(newestFirst: readonly ZonedFast[]): FastStats | null {
  const counted = selectCountedFasts(newestFirst);
  const totals = summarizeFasts(counted);
  return totals && { ...totals, bestStreak: computeBestStreak(counted.filter(isCompleted)) };
}

export function buildFastingDays(fasts: readonly ZonedFast[], dates: readonly Day[]): FastingDay[] {
  const datedFasts = selectCountedFasts(fasts).map((fast) => ({ fast, days: listFastDays(fast) }));
  return dates.map((date) => {
    const dayFasts = datedFasts.filter(({ days }) => days.includes(date)).map(({ fast }) => fast);
    const completed = dayFasts.filter(isCompleted);
    const hasCompleted = completed.length > 0;
    const durationMs = findLongestMs(hasCompleted ? completed : dayFasts);
    return { date, durationMs, isCompleted: hasCompleted };
  });
}
