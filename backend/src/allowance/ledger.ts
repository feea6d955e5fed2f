import { randomUUID } from 'node:crypto';
import { PHOTO_LIFETIME_MS } from '@mesura/core/recognition/limits';
import { eq, sql as statement } from 'drizzle-orm';
import { runTransaction, type Database, type Sql } from '../db/database';
import { aiCalls, allowanceDays, type AiCall } from '../db/schema/allowance';
import { admit, type Attempt } from './admission';
import { currentDay } from './day';
import {
  insertOrLockDay,
  insertReservation,
  lockAccountKey,
  selectCalls,
  updateCallState,
} from './queries';

/** Calls outlast their day, so that a draft keeps its free retries and fixes until it expires. */
export const ledgerHorizon = (now: Date) => new Date(now.getTime() - PHOTO_LIFETIME_MS);

/** The calls of `accountId`, and those that other accounts made under `purchaseKey`. */
export const listRecentCalls = (
  sql: Sql,
  user: Pick<AiCall, 'accountId' | 'purchaseKey'>,
  now: Date,
) => selectCalls(sql).execute({ ...user, horizon: ledgerHorizon(now) });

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
  timeZone: string;
  attempt: Attempt;
  holdMs: number;
}

/** Reserves one call of the allowance, or throws a 429. Returns the id for `settleCall`. */
export const reserve = (db: Database, { timeZone, attempt, holdMs }: Reservation, now: Date) =>
  runTransaction(db, async (sql): Promise<string> => {
    const { accountId, purchaseKey } = attempt;
    const today = await lockDay(sql, accountId, timeZone, now);
    if (purchaseKey) {
      // Serializes the reservations of all accounts that share the purchase.
      await sql.execute(
        statement`SELECT pg_advisory_xact_lock(hashtextextended(${purchaseKey}, 0))`,
      );
    }
    const calls = await listRecentCalls(sql, { accountId, purchaseKey }, now);
    const earlier = admit(attempt, calls, now);
    const id = randomUUID();
    await insertReservation(sql).execute({
      ...attempt,
      id,
      chargeId: earlier?.chargeId ?? id,
      countsUntil: earlier?.countsUntil ?? today.endsAt,
      isFreeFix: earlier?.isFreeFix ?? false,
      startedAt: now,
      reservedUntil: new Date(now.getTime() + holdMs),
    } satisfies Omit<AiCall, 'state'>);
    return id;
  });

/** A `refused` call counts towards no limit, not even the limit on failures. */
export type CallOutcome = 'succeeded' | 'failed' | 'refused';

export async function settleCall(db: Database, id: string, outcome: CallOutcome) {
  if (outcome === 'refused') await db.delete(aiCalls).where(eq(aiCalls.id, id));
  else await updateCallState(db).execute({ id, state: outcome });
}
