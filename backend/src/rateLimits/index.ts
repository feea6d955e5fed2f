import { and, eq, inArray, sql as statement } from 'drizzle-orm';
import { definePreparedQuery, type Sql } from '../db/database';
import { rateCounters } from '../db/schema/rateLimits';
import type { StorageContext } from '../db/StorageContext';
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
export function createRateLimits({ db, now, hashIdentifier }: StorageContext) {
  function matchCounters(rules: RateRule[], subject: string) {
    const ruleNames = rules.map(({ name }) => name);
    return and(
      eq(rateCounters.subjectHash, hashIdentifier(subject)),
      inArray(rateCounters.rule, ruleNames),
    );
  }

  /** Returns the seconds until all of `rules` allow `subject`, or 0. Counts nothing. */
  async function getRetryDelay(rules: RateRule[], subject: string) {
    const counters = await db.select().from(rateCounters).where(matchCounters(rules, subject));
    const delaysMs = counters
      .filter(({ rule, count }) => rules.some(({ name, limit }) => name === rule && count >= limit))
      .map(({ resetsAt }) => resetsAt.getTime() - now().getTime());
    return Math.ceil(Math.max(0, ...delaysMs) / 1000);
  }

  /** Counts one use and returns 0, or returns the seconds until the window resets if at `limit`. */
  async function takeOrGetRetryDelay(rule: RateRule, subject: string) {
    const time = now();
    const { rowCount } = await incrementCounter(db).execute({
      subjectHash: hashIdentifier(subject),
      rule: rule.name,
      limit: rule.limit,
      now: time,
      resetsAt: new Date(time.getTime() + rule.windowMs),
    });
    return rowCount ? 0 : Math.max(1, await getRetryDelay([rule], subject));
  }

  return {
    getRetryDelay,
    takeOrGetRetryDelay,
    /** Counts one use, or refuses with a 429 that says how long to wait. */
    async take(rule: RateRule, subject: string) {
      const seconds = await takeOrGetRetryDelay(rule, subject);
      if (seconds > 0) throw tooSoon(seconds);
    },
    async resetCounters(sql: Sql, rules: RateRule[], subject: string) {
      await sql.delete(rateCounters).where(matchCounters(rules, subject));
    },
  };
}
