import { addDays, daysBetween, type Day } from '../days';

export const ranges = ['7d', '30d', '90d', 'all'] as const;
export type ProgressRange = (typeof ranges)[number];

/** Both days are inside it. */
export interface Period {
  from: Day;
  to: Day;
}

const RANGE_DAYS: Record<ProgressRange, number> = { '7d': 7, '30d': 30, '90d': 90, all: 7 };
const MAX_BUCKETS = 90;

export const lengthOf = ({ from, to }: Period) => daysBetween(from, to) + 1;
export const lastDays = (count: number, to: Day): Period => ({ from: addDays(to, 1 - count), to });

/** "All" goes back to the first record, and is never shorter than a week. */
export function periodOf(range: ProgressRange, to: Day, firstRecord: Day): Period {
  const period = lastDays(RANGE_DAYS[range], to);
  return range === 'all' && firstRecord < period.from ? { from: firstRecord, to } : period;
}

/** How many days share one dot or bar, so that a chart of ten years draws no more than one of 90 days. */
export const bucketDaysOf = (period: Period) => Math.ceil(lengthOf(period) / MAX_BUCKETS);

export function listBucketStarts(period: Period): Day[] {
  const bucketDays = bucketDaysOf(period);
  const length = Math.ceil(lengthOf(period) / bucketDays);
  return Array.from({ length }, (_, index) => addDays(period.from, index * bucketDays));
}

/** Splits a period into consecutive segments, at each of `startDays` that is inside it. */
export function splitPeriod({ from, to }: Period, startDays: Day[]): Period[] {
  const innerStarts = [...new Set(startDays)].filter((day) => day > from && day <= to).sort();
  return [from, ...innerStarts].map((start, index) => {
    const nextStart = innerStarts[index];
    return { from: start, to: nextStart ? addDays(nextStart, -1) : to };
  });
}
