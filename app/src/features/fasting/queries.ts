import type { Instant } from '@mesura/core/days';
import { DEFAULT_PLAN, type FastingPlan } from '@mesura/core/fasting/plan';
import { selectStreakFasts, computeStreak } from '@mesura/core/fasting/streak';
import { and, desc, eq, gt, isNotNull, isNull, lt, max, ne, or, sql as raw } from 'drizzle-orm';
import type { Sql } from '@/db/database';
import { decodeRows } from '@/db/decodeRows';
import { fastingPlans, fastSessions, type FastSession } from '@/db/schema/habits';

export interface FastingState {
  /** The chosen schedule, which the next fast takes. */
  plan: FastingPlan;
  active: FastSession | null;
  /** The running fast, or else the one that ended last. */
  latest: FastSession | null;
}

const INITIAL_STREAK_LIMIT = 64;

const { id, startAt, endAt, state, targetHours, timeZone } = fastSessions;
const TIME_COLUMNS = { startAt, endAt, targetHours, timeZone };

export async function readState(sql: Sql): Promise<FastingState> {
  const plan = { schedule: fastingPlans.schedule, targetHours: fastingPlans.targetHours };
  const [row] = await sql
    .select({ plan, latest: fastSessions })
    .from(raw`(select 1)`)
    .leftJoin(fastingPlans, raw`true`)
    .leftJoin(fastSessions, eq(startAt, sql.select({ last: max(startAt) }).from(fastSessions)))
    .orderBy(raw`${endAt} desc nulls first`)
    .limit(1);
  const latest = row?.latest ?? null;
  return {
    plan: row?.plan ?? DEFAULT_PLAN,
    latest,
    active: latest?.endAt === null ? latest : null,
  };
}

export async function writePlan(sql: Sql, plan: FastingPlan) {
  await sql.delete(fastingPlans);
  await sql
    .insert(fastingPlans)
    .values({ id: 'chosen', schedule: plan.schedule, targetHours: plan.targetHours });
}

export async function overlapsAnother(sql: Sql, fast: FastSession) {
  const others = await sql
    .select({ id })
    .from(fastSessions)
    .where(
      and(
        ne(id, fast.id),
        or(isNull(endAt), gt(endAt, fast.startAt)),
        fast.endAt === null ? undefined : lt(startAt, fast.endAt),
      ),
    )
    .limit(1);
  return others.length > 0;
}

export const readHistory = (sql: Sql, limit: number) =>
  sql.select().from(fastSessions).where(isNotNull(endAt)).orderBy(desc(startAt)).limit(limit);

/** The times of the fasts that ended after `from`, newest first. */
export async function readFastTimes(sql: Sql, from: Instant) {
  const query = sql.select(TIME_COLUMNS).from(fastSessions).where(gt(endAt, from));
  return decodeRows(TIME_COLUMNS, await query.orderBy(desc(startAt)).values());
}

/** Widens the query until it includes the start of the streak, so older fasts are not read. */
export async function readStreak(sql: Sql, now: Instant, currentZone: string) {
  for (let limit = INITIAL_STREAK_LIMIT; ; limit *= 4) {
    const fasts = await sql
      .select(TIME_COLUMNS)
      .from(fastSessions)
      .where(ne(state, 'broken'))
      .orderBy(desc(startAt))
      .limit(limit);
    if (selectStreakFasts(fasts, now, currentZone).length < limit) {
      return computeStreak(fasts, now, currentZone);
    }
  }
}
