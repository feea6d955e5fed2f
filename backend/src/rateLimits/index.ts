import { and, eq, inArray, sql as statement } from 'drizzle-orm';
import { hashToken } from '../auth/sessions';
import { definePreparedQuery, type Database, type Sql } from '../db/database';
import { rateCounters } from '../db/schema/rateLimits';
import { tooSoon } from '../http/HttpError';

export interface RateRule {
  name: string;
  limit: number;
  /** Runs from the subject's first request. */
  windowMs: number;
}

export type RateLimits = ReturnType<typeof createRateLimits>;

const incrementCounter = definePreparedQuery((sql) => {
  const resetsAt = statement.placeholder('resetsAt');
  const hasExpired = statement`${rateCounters.resetsAt} <= ${statement.placeholder('now')}`;
  return sql
    .insert(rateCounters)
    .values({
      subjectHash: statement.placeholder('subjectHash'),
      rule: statement.placeholder('rule'),
      count: 1,
      resetsAt,
    })
    .onConflictDoUpdate({
      target: [rateCounters.subjectHash, rateCounters.rule],
      set: {
        count: statement`CASE WHEN ${hasExpired} THEN 1 ELSE ${rateCounters.count} + 1 END`,
        resetsAt: statement`CASE WHEN ${hasExpired} THEN ${resetsAt} ELSE ${rateCounters.resetsAt} END`,
      },
      setWhere: statement`${hasExpired} OR ${rateCounters.count} < ${statement.placeholder('limit')}`,
    })
    .prepare('increment_counter');
});

/** Counters that every process shares. A subject is an account id, an address or a recipient. */
export function createRateLimits(db: Database, now: () => Date) {
  /** Counts one use and returns 0, or returns the seconds until the window resets if at `limit`. */
  async function takeOrGetRetryDelay({ name, limit, windowMs }: RateRule, subject: string) {
    const time = now();
    const { rowCount } = await incrementCounter(db).execute({
      subjectHash: hashToken(subject),
      rule: name,
      limit,
      now: time,
      resetsAt: new Date(time.getTime() + windowMs),
    });
    if (rowCount) return 0;
    const [full] = await db.select().from(rateCounters).where(matchCounter(name, subject));
    return Math.max(1, ((full?.resetsAt ?? time).getTime() - time.getTime()) / 1000);
  }

  return {
    takeOrGetRetryDelay,
    /** Counts one use, or refuses with a 429 that says how long to wait. */
    async take(rule: RateRule, subject: string) {
      const seconds = await takeOrGetRetryDelay(rule, subject);
      if (seconds > 0) throw tooSoon(seconds);
    },
  };
}

const matchCounter = (rule: string, subject: string) =>
  and(eq(rateCounters.subjectHash, hashToken(subject)), eq(rateCounters.rule, rule));

export async function resetCounters(sql: Sql, rules: RateRule[], subject: string) {
  const ruleNames = rules.map(({ name }) => name);
  await sql
    .delete(rateCounters)
    .where(
      and(eq(rateCounters.subjectHash, hashToken(subject)), inArray(rateCounters.rule, ruleNames)),
    );
}
