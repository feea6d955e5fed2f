import { randomUUID } from 'node:crypto';
import { HOUR_MS } from '@mesura/core/days';
import { and, eq, gt } from 'drizzle-orm';
import { runTransaction, type Database, type Sql } from '../db/database';
import { accounts } from '../db/schema/accounts';
import { aiCalls, allowanceDays } from '../db/schema/allowance';
import { admit, type Attempt } from './admission';
import { currentDay } from './day';

/** Calls of a day that ended before this no longer matter, even to hourly caps and retries. */
export const ledgerHorizon = (now: Date) => new Date(now.getTime() - HOUR_MS);

export const recentCalls = (sql: Sql, accountId: string, now: Date) =>
  sql
    .select()
    .from(aiCalls)
    .where(and(eq(aiCalls.accountId, accountId), gt(aiCalls.countsUntil, ledgerHorizon(now))))
    .orderBy(aiCalls.startedAt);

async function lockDay(sql: Sql, accountId: string, timeZone: string, now: Date) {
  // Deleting an account locks it and then its day. The same order here prevents a deadlock.
  await sql.select().from(accounts).where(eq(accounts.id, accountId)).for('key share');
  const [last] = await sql
    .insert(allowanceDays)
    .values({ accountId, ...currentDay(undefined, now, timeZone) })
    .onConflictDoUpdate({ target: allowanceDays.accountId, set: { accountId } })
    .returning();
  const today = currentDay(last, now, timeZone);
  if (today !== last) {
    await sql.update(allowanceDays).set(today).where(eq(allowanceDays.accountId, accountId));
  }
  return today;
}

interface Reservation {
  accountId: string;
  timeZone: string;
  attempt: Attempt;
  holdMs: number;
}

/** Holds a place in the allowance, or throws a 429. Returns the id to settle. */
export const reserve = (
  db: Database,
  { accountId, timeZone, attempt, holdMs }: Reservation,
  now: Date,
) =>
  runTransaction(db, async (sql): Promise<string> => {
    const today = await lockDay(sql, accountId, timeZone, now);
    const earlier = admit(attempt, await recentCalls(sql, accountId, now), now);
    const { feature, requestKey, photoKey } = attempt;
    const id = randomUUID();
    await sql.insert(aiCalls).values({
      id,
      accountId,
      feature,
      requestKey,
      photoKey,
      chargeId: earlier?.chargeId ?? id,
      countsUntil: earlier?.countsUntil ?? today.endsAt,
      isFreeFix: earlier?.isFreeFix ?? false,
      state: 'reserved',
      startedAt: now,
      reservedUntil: new Date(now.getTime() + holdMs),
    });
    return id;
  });

export async function settle(db: Database, id: string, succeeded: boolean) {
  await db
    .update(aiCalls)
    .set({ state: succeeded ? 'succeeded' : 'failed' })
    .where(eq(aiCalls.id, id));
}
