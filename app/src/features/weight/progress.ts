import { addDays, daysBetween, type Day } from '@mesura/core/days';
import { scaleNutrients, totalOf } from '@mesura/core/nutrition';
import {
  addIntakeSums,
  computeAverageIntake,
  computeMinFullDayKcal,
  type IntakeSum,
} from '@mesura/core/progress/intake';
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
  fitTrendToRange,
  summarizeTrend,
  smoothWeighIns,
  type TrendPoint,
} from '@mesura/core/progress/trend';
import { and, count, eq, gt, gte, or, sql as raw, type Column } from 'drizzle-orm';
import type { Sql } from '@/db/database';
import { dayConfirmations, dayTotals } from '@/db/schema/diary';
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

/** The SQL equivalent of `isFullyLogged`. */
const isCountedDay = or(
  gte(dayTotals.kcal, raw`segment.value ->> 'minKcal'`),
  and(eq(dayConfirmations.isComplete, true), gt(dayTotals.kcal, 0)),
);

const readSegmentIntakes = (sql: Sql, segments: (Period & { minKcal: number })[]) =>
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
    .leftJoin(dayConfirmations, eq(dayConfirmations.date, dayTotals.date))
    .where(and(isInSegment(dayTotals.date), isCountedDay))
    .groupBy(segmentIndex)
    .orderBy(segmentIndex);

/** Sums the intake and targets of the logged days in `filter`, grouped by the buckets of `period`. */
async function readIntakeBuckets(
  sql: Sql,
  period: Period,
  filter: Period,
  targets: TargetPeriod[],
  computeMinKcal: (targetKcal: number) => number = () => 0,
) {
  const getTargets = (day: Day) => targetsOn(targets, day) ?? totalOf([]);
  // A segment lies within one bucket and has the same targets on all its days.
  const startDays = [...listBucketStarts(period), ...targets.map(({ since }) => since)];
  const segments = splitPeriod(filter, startDays).map((segment) => ({
    ...segment,
    minKcal: computeMinKcal(getTargets(segment.from).kcal),
  }));
  const segmentIntakes = await readSegmentIntakes(sql, segments);

  const bucketDays = bucketDaysOf(period);
  const sumsByBucket = new Map<number, IntakeSum[]>();
  for (const { from, dayCount, eaten } of segmentIntakes) {
    const bucketIndex = Math.floor(daysBetween(period.from, from) / bucketDays);
    const target = scaleNutrients(getTargets(from), dayCount);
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
  const pastIntake = await readIntakeBuckets(
    sql,
    period,
    pastPeriod,
    targets,
    computeMinFullDayKcal,
  );
  const loggedDays = isDaily
    ? await readIntakeBuckets(sql, period, { from: period.from, to: today }, targets)
    : [];
  const fullDayIndexes = new Set(pastIntake.map(({ bucketIndex }) => bucketIndex));

  return {
    period,
    weightPoints: fitTrendToRange(weightPoints),
    trend: summarizeTrend(weightPoints),
    /** The fully logged days before today. */
    pastIntake,
    /** Today and the part-logged days. Empty if a bucket has several days. */
    incompleteIntake: loggedDays.filter(({ bucketIndex }) => !fullDayIndexes.has(bucketIndex)),
    averageIntake: computeAverageIntake(pastIntake),
  };
}
