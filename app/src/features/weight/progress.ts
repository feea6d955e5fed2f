import { addDays, type Day } from '@mesura/core/days';
import { computeAverageIntake } from '@mesura/core/progress/intake';
import {
  bucketDaysOf,
  periodOf,
  type Period,
  type ProgressRange,
} from '@mesura/core/progress/period';
import {
  TREND_REACH_DAYS,
  trendOver,
  smoothWeighIns,
  type TrendPoint,
} from '@mesura/core/progress/trend';
import { between, count, eq, sql as raw, type Column } from 'drizzle-orm';
import type { Sql } from '@/db/database';
import { dayTotals } from '@/db/schema/diary';
import { weightEntries } from '@/db/schema/habits';
import { targetPeriods } from '@/db/schema/profile';
import { readDailyTrend } from './queries';

export type Progress = Awaited<ReturnType<typeof readProgress>>;

const TREND_BANDWIDTH_BUCKETS = 3;

const selectBucketIndex = (date: Column, period: Period) =>
  raw<number>`cast((julianday(${date}) - julianday(${period.from})) / ${bucketDaysOf(period)} as integer)`;

const selectNutrientSums = (table: typeof dayTotals | typeof targetPeriods) => ({
  kcal: raw<number>`total(${table.kcal})`,
  proteinG: raw<number>`total(${table.proteinG})`,
  carbsG: raw<number>`total(${table.carbsG})`,
  fatG: raw<number>`total(${table.fatG})`,
});

async function readDateBounds(sql: Sql) {
  const [firstWeighIn, lastWeighIn, firstLogged] = await sql.get<
    [Day | null, Day | null, Day | null]
  >(raw`select
    (select min(date) from ${weightEntries}),
    (select max(date) from ${weightEntries}),
    (select min(date) from ${dayTotals})`);
  return { firstWeighIn, lastWeighIn, firstLogged };
}

/** Returns one mean per bucket. The first and last weigh-in stay exact, as in the daily ranges. */
async function readBucketedTrend(
  sql: Sql,
  period: Period,
  firstDay: Day,
  lastDay: Day,
): Promise<TrendPoint[]> {
  const { date, kg } = weightEntries;
  const bucketIndex = selectBucketIndex(date, period);
  const bucketMeans = await sql
    .select({ date: raw<Day>`date(avg(julianday(${date})))`, kg: raw<number>`avg(${kg})` })
    .from(weightEntries)
    .where(between(date, addDays(firstDay, 1), addDays(lastDay, -1)))
    .groupBy(bucketIndex)
    .orderBy(bucketIndex);
  const bandwidthDays = Math.max(TREND_REACH_DAYS, TREND_BANDWIDTH_BUCKETS * bucketDaysOf(period));
  return [
    ...(await readDailyTrend(sql, { from: firstDay, to: firstDay })),
    ...smoothWeighIns(bucketMeans, bandwidthDays).map((point) => ({ ...point, isAverage: true })),
    ...(await readDailyTrend(sql, { from: lastDay, to: lastDay })),
  ];
}

/** Sums the intake and targets of the logged days in `filter`, grouped by the buckets of `period`. */
function readIntakeBuckets(sql: Sql, period: Period, filter: Period) {
  // Days before the first target period use its targets.
  const applicableSince = raw`coalesce(
    (select max(since) from ${targetPeriods} where since <= ${dayTotals.date}),
    (select min(since) from ${targetPeriods}))`;
  const bucketIndex = selectBucketIndex(dayTotals.date, period);
  return sql
    .select({
      bucketIndex,
      dayCount: count(),
      eaten: selectNutrientSums(dayTotals),
      target: selectNutrientSums(targetPeriods),
    })
    .from(dayTotals)
    .leftJoin(targetPeriods, eq(targetPeriods.since, applicableSince))
    .where(between(dayTotals.date, filter.from, filter.to))
    .groupBy(bucketIndex)
    .orderBy(bucketIndex);
}

/** SQLite aggregates long periods, so the result size does not grow with the history. */
export async function readProgress(sql: Sql, range: ProgressRange, today: Day) {
  const { firstWeighIn, lastWeighIn, firstLogged } = await readDateBounds(sql);
  const [firstDay = today] = [firstWeighIn ?? today, firstLogged ?? today].sort();
  // After westward travel, lastWeighIn can be later than today.
  const lastDay = lastWeighIn && lastWeighIn > today ? lastWeighIn : today;
  const period = periodOf(range, lastDay, firstDay);
  const isDaily = bucketDaysOf(period) === 1;

  const weightPoints =
    !isDaily && firstWeighIn && lastWeighIn && firstWeighIn < lastWeighIn
      ? await readBucketedTrend(sql, period, firstWeighIn, lastWeighIn)
      : await readDailyTrend(sql, period);
  const pastIntake = await readIntakeBuckets(sql, period, {
    from: period.from,
    to: addDays(today, -1),
  });
  const [todayIntake] = isDaily
    ? await readIntakeBuckets(sql, period, { from: today, to: today })
    : [];

  return {
    period,
    weightPoints,
    trend: trendOver(weightPoints),
    pastIntake,
    todayIntake,
    averageIntake: computeAverageIntake(pastIntake),
  };
}
