import type { Day } from '@mesura/core/days';
import { isOverTarget } from '@mesura/core/progress/intake';
import { useDayTotals } from '@/features/diary/hooks';
import { targetsOn } from '@/features/profile';
import { useScreenStore } from '@/hooks/screenVisibility';
import { useRuntime } from '@/runtime/context';

export type DayStatus = 'logged' | 'overTarget';

/** The status of each logged day from `firstDay` to `lastDay`, inclusive. */
export function useDayStatuses(firstDay: Day, lastDay: Day): Record<Day, DayStatus> {
  const periods = useScreenStore(useRuntime().profile.store, (state) => state.periods);
  const { data: dayTotals = [] } = useDayTotals(firstDay, lastDay);
  const statuses: Record<Day, DayStatus> = {};
  for (const totals of dayTotals) {
    const targets = targetsOn(periods, totals.date);
    statuses[totals.date] = targets && isOverTarget(totals, targets) ? 'overTarget' : 'logged';
  }
  return statuses;
}
