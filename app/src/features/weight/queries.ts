import { addDays, type Day } from '@mesura/core/days';
import type { Period } from '@mesura/core/progress/period';
import { TREND_REACH_DAYS, smoothWeighIns } from '@mesura/core/progress/trend';
import { between, desc, eq, gt, lte } from 'drizzle-orm';
import type { Sql } from '@/db/database';
import { weightEntries } from '@/db/schema/habits';

const { date, kg } = weightEntries;

export const readNewest = (sql: Sql, limit: number) =>
  sql.select().from(weightEntries).orderBy(desc(date)).limit(limit);

export async function readEntryByDate(sql: Sql, day: Day) {
  const [entry = null] = await sql.select().from(weightEntries).where(eq(date, day));
  return entry;
}

export const readWeighIns = (sql: Sql, { from, to }: Period) =>
  sql
    .select({ date, kg })
    .from(weightEntries)
    .where(between(date, from, to))
    .orderBy(date);

/** Up to `limit` weigh-ins on each side of `day`. */
export async function readWeighInsAround(sql: Sql, day: Day, limit: number) {
  const selectWeighIns = () => sql.select({ date, kg }).from(weightEntries);
  return [
    ...(await selectWeighIns().where(lte(date, day)).orderBy(desc(date)).limit(limit)),
    ...(await selectWeighIns().where(gt(date, day)).orderBy(date).limit(limit)),
  ];
}

/** Pads the period by TREND_REACH_DAYS, so that a day's trend value is the same in every range. */
export async function readDailyTrend(sql: Sql, { from, to }: Period) {
  const weighIns = await readWeighIns(sql, {
    from: addDays(from, -TREND_REACH_DAYS),
    to: addDays(to, TREND_REACH_DAYS),
  });
  return smoothWeighIns(weighIns).filter((point) => point.date >= from && point.date <= to);
}
