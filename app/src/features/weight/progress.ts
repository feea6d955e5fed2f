import { addDays, daysBetween, type Day } from '@mesura/core/days';
import { scaleNutrients, totalOf } from '@mesura/core/nutrition';
import { addIntakeSums, computeAverageIntake, type IntakeSum } from '@mesura/core/progress/intake';
import {
  bucketDaysOf,
  listBucketStarts,
  periodOf,
  splitPeriod,
  type Period,
  type ProgressRange,
} from '@mesura/core/progress/period';
import {
  TREND_REACH_DAYS,
  trendOver,
  smoothWeighIns,
  type TrendPoint,
} from '@mesura/core/progress/trend';
import { count, sql as raw, type Column } from 'drizzle-orm';
import type { Sql } from '@/db/database';
import { dayTotals } from '@/db/schema/diary';
import { weightEntries } from '@/db/schema/habits';
import type { TargetPeriod } from '@/db/schema/profile';
import { targetsOn } from '@/features/profile';
import { readDailyTrend } from './queries';

export type Progress = Awaited<ReturnType<typeof readProgress>>;

const TREND_BANDWIDTH_BUCKETS = 3;

// Joining from a list of segments lets SQLite sum each one from the date index, without sorting.
const buildSegmentTable = (segments: Period[]) =>
  raw`json_each(${JSON.stringify(segments)}) as segment`;
const isInSegment = (date: Column) =>
  raw`${date} between segment.value ->> 'from' and segment.value ->> 'to'`;
const segmentIndex = raw`segment.rowid`;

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
  const innerPeriod = { from: addDays(firstDay, 1), to: addDays(lastDay, -1) };
  const bucketMeans = await sql
    .select({ date: raw<Day>`date(avg(julianday(${date})))`, kg: raw<number>`avg(${kg})` })
    .from(buildSegmentTable(splitPeriod(innerPeriod, listBucketStarts(period))))
    .crossJoin(weightEntries)
    .where(isInSegment(date))
    .groupBy(segmentIndex)
    .orderBy(segmentIndex);
  const bandwidthDays = Math.max(TREND_REACH_DAYS, TREND_BANDWIDTH_BUCKETS * bucketDaysOf(period));
  return [
    ...(await readDailyTrend(sql, { from: firstDay, to: firstDay })),
    ...smoothWeighIns(bucketMeans, bandwidthDays).map((point) => ({ ...point, isAverage: true })),
    ...(await readDailyTrend(sql, { from: lastDay, to: lastDay })),
  ];
}

const readSegmentIntakes = (sql: Sql, segments: Period[]) =>
  sql
    .select({
      from: raw<Day>`segment.value ->> 'from'`,
      dayCount: count(),
      eaten: {
        kcal: raw<number>`total(${dayTotals.kcal})`,
        proteinG: raw<number>`total(${dayTotals.proteinG})`,
        carbsG: raw<number>`total(${dayTotals.carbsG})`,
        fatG: raw<number>`total(${dayTotals.fatG})`,
      },
    })
    .from(buildSegmentTable(segments))
    .crossJoin(dayTotals)
    .where(isInSegment(dayTotals.date))
    .groupBy(segmentIndex)
    .orderBy(segmentIndex);

/** Sums the intake and targets of the logged days in `filter`, grouped by the buckets of `period`. */
async function readIntakeBuckets(
  sql: Sql,
  period: Period,
  filter: Period,
  targets: TargetPeriod[],
) {
  // A segment lies within one bucket and has the same targets on all its days.
  const startDays = [...listBucketStarts(period), ...targets.map(({ since }) => since)];
  const segmentIntakes = await readSegmentIntakes(sql, splitPeriod(filter, startDays));

  const bucketDays = bucketDaysOf(period);
  const sumsByBucket = new Map<number, IntakeSum[]>();
  for (const { from, dayCount, eaten } of segmentIntakes) {
    const bucketIndex = Math.floor(daysBetween(period.from, from) / bucketDays);
    const target = scaleNutrients(targetsOn(targets, from) ?? totalOf([]), dayCount);
    const earlierSums = sumsByBucket.get(bucketIndex) ?? [];
    sumsByBucket.set(bucketIndex, [...earlierSums, { dayCount, eaten, target }]);
  }
  return [...sumsByBucket].map(([bucketIndex, sums]) => ({ bucketIndex, ...addIntakeSums(sums) }));
}

/** SQLite aggregates long periods, so the result size does not grow with the history. */
export async function readProgress(
  sql: Sql,
  range: ProgressRange,
  today: Day,
  targets: TargetPeriod[],
) {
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
  const pastPeriod = { from: period.from, to: addDays(today, -1) };
  const pastIntake = await readIntakeBuckets(sql, period, pastPeriod, targets);
  const [todayIntake] = isDaily
    ? await readIntakeBuckets(sql, period, { from: today, to: today }, targets)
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
