import { addDays, type Day } from '@mesura/core/days';
import { sum } from '@mesura/core/numbers';
import {
  bucketDaysOf,
  lengthOf,
  periodOf,
  type Period,
  type ProgressRange,
} from '@mesura/core/progress/period';
import { between, count, desc, eq, min, sql as raw } from 'drizzle-orm';
import type { Sql } from '@/db/database';
import { waterEntries } from '@/db/schema/water';

const { date, ml, loggedAt } = waterEntries;

/** Newest first. */
export const readDayEntries = (sql: Sql, day: Day) =>
  sql.select().from(waterEntries).where(eq(date, day)).orderBy(desc(loggedAt));

export async function readTotalMl(sql: Sql, { from, to }: Period) {
  const [row] = await sql
    .select({ totalMl: raw<number>`total(${ml})` })
    .from(waterEntries)
    .where(between(date, from, to));
  return row?.totalMl ?? 0;
}

/** One row for each bucket of `period` that has water up to `lastDay`. */
function readBuckets(sql: Sql, period: Period, lastDay: Day) {
  const dailyTotals = sql
    .select({ date, totalMl: raw<number>`total(${ml})`.as('total_ml') })
    .from(waterEntries)
    .where(between(date, period.from, lastDay))
    .groupBy(date)
    .as('daily_totals');
  const dayIndex = raw`julianday(${dailyTotals.date}) - julianday(${period.from})`;
  const bucketIndex = raw<number>`cast((${dayIndex}) / ${bucketDaysOf(period)} as integer)`;
  return sql
    .select({
      bucketIndex: bucketIndex.as('bucket_index'),
      dayCount: count(),
      averageMl: raw<number>`avg(${dailyTotals.totalMl})`,
    })
    .from(dailyTotals)
    .groupBy((columns) => columns.bucketIndex)
    .orderBy((columns) => columns.bucketIndex);
}

/** Averages leave out today, which is incomplete, and days without an entry. */
export async function readWaterProgress(sql: Sql, range: ProgressRange, today: Day) {
  const [bounds] = await sql.select({ firstDay: min(date) }).from(waterEntries);
  const period = periodOf(range, today, bounds?.firstDay ?? today);
  const pastBuckets = await readBuckets(sql, period, addDays(today, -1));
  const todayMl = await readTotalMl(sql, { from: today, to: today });
  const dayCount = sum(pastBuckets.map((bucket) => bucket.dayCount));
  const pastMl = sum(pastBuckets.map((bucket) => bucket.averageMl * bucket.dayCount));
  const hasTodayBucket = todayMl > 0 && bucketDaysOf(period) === 1;

  return {
    period,
    pastBuckets,
    /** Null if today has no water, or if a bucket has several days. */
    todayBucket: hasTodayBucket ? { bucketIndex: lengthOf(period) - 1, averageMl: todayMl } : null,
    todayMl,
    dayCount,
    averageMl: dayCount > 0 ? pastMl / dayCount : null,
  };
}
