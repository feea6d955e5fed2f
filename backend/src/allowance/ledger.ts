import { randomUUID } from 'node:crypto';
import { HOUR_MS } from '@mesura/core/days';
import { eq } from 'drizzle-orm';
import { runTransaction, type Database, type Sql } from '../db/database';
import { aiCalls, allowanceDays, type AiCall } from '../db/schema/allowance';
import { admit, type Attempt } from './admission';
import { currentDay } from './day';
import { insertOrLockDay, insertReservation, lockAccountKey, selectCalls } from './queries';

/** Calls of a day that ended before this no longer matter, even to hourly caps and retries. */
export const ledgerHorizon = (now: Date) => new Date(now.getTime() - HOUR_MS);

export const listRecentCalls = (sql: Sql, accountId: string, now: Date) =>
  selectCalls(sql).execute({ accountId, horizon: ledgerHorizon(now) });

async function lockDay(sql: Sql, accountId: string, timeZone: string, now: Date) {
  // Deleting an account locks it and then its day. The same order here prevents a deadlock.
  await lockAccountKey(sql).execute({ accountId });
  const firstDay = currentDay(undefined, now, timeZone);
  const [last] = await insertOrLockDay(sql).execute({ accountId, ...firstDay });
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
    const earlier = admit(attempt, await listRecentCalls(sql, accountId, now), now);
    const { feature, requestKey, photoKey } = attempt;
    const id = randomUUID();
    await insertReservation(sql).execute({
      id,
      accountId,
      feature,
      requestKey,
      photoKey,
      chargeId: earlier?.chargeId ?? id,
      countsUntil: earlier?.countsUntil ?? today.endsAt,
      isFreeFix: earlier?.isFreeFix ?? false,
      startedAt: now,
      reservedUntil: new Date(now.getTime() + holdMs),
    } satisfies Omit<AiCall, 'state'>);
    return id;
  });

export async function settle(db: Database, id: string, succeeded: boolean) {
  await db
    .update(aiCalls)
    .set({ state: succeeded ? 'succeeded' : 'failed' })
    .where(eq(aiCalls.id, id));
}
