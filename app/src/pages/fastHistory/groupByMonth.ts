import type { Day } from '@mesura/core/days';
import { getFastDay } from '@mesura/core/fasting/fastDays';
import { computeFastTotals, type FastTotals } from '@mesura/core/fasting/stats';
import type { FastSession } from '@/db/schema/habits';

export interface FastMonth {
  key: string;
  firstDay: Day;
  /** `null` while only a part of the month is loaded. */
  totals: FastTotals | null;
  data: FastSession[];
}

/** `hasMore` means that older fasts exist, so the last month may be incomplete. */
export function groupByMonth(newestFirst: FastSession[], hasMore: boolean): FastMonth[] {
  const fastsByMonth = new Map<Day, FastSession[]>();
  for (const fast of newestFirst) {
    const firstDay = `${getFastDay(fast).slice(0, -2)}01`;
    fastsByMonth.set(firstDay, [...(fastsByMonth.get(firstDay) ?? []), fast]);
  }
  return [...fastsByMonth].map(([firstDay, data], index) => {
    const isPartial = hasMore && index === fastsByMonth.size - 1;
    return { key: firstDay, firstDay, data, totals: isPartial ? null : computeFastTotals(data) };
  });
}
