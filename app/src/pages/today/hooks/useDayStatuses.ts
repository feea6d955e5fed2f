import type { Day } from '@mesura/core/days';
import { useCallback } from 'react';
import { useLoaded } from '@/hooks/useLoaded';
import { useRuntime } from '@/runtime/context';

export type DayStatus = 'logged' | 'overTarget';

/** Loads the status of each logged day from `firstDay` to `lastDay`, inclusive. */
export function useDayStatuses(firstDay: Day, lastDay: Day): Record<Day, DayStatus> {
  const { diary, profile } = useRuntime();
  const loadStatuses = useCallback(async () => {
    const statuses: Record<Day, DayStatus> = {};
    for (const { date, kcal } of await diary.totalsBetween(firstDay, lastDay)) {
      const targetKcal = profile.targetsOn(date)?.kcal ?? Infinity;
      statuses[date] = kcal > targetKcal ? 'overTarget' : 'logged';
    }
    return statuses;
  }, [diary, firstDay, lastDay, profile]);
  return useLoaded(loadStatuses, ['diaryChanged', 'profileChanged']).data ?? {};
}
