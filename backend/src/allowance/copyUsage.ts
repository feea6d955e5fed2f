import { eq, lt } from 'drizzle-orm';
import type { Transaction } from '../db/database';
import { aiCalls, allowanceDays } from '../db/schema/allowance';
import { listRecentCalls } from './ledger';

/** Adds the current usage of `sourceId` to `targetId`. A call that both already have counts once. */
export async function copyUsage(sql: Transaction, sourceId: string, targetId: string, now: Date) {
  const [sourceDay] = await sql
    .select({ day: allowanceDays.day, endsAt: allowanceDays.endsAt })
    .from(allowanceDays)
    .where(eq(allowanceDays.accountId, sourceId));
  if (!sourceDay) return;

  await sql
    .insert(allowanceDays)
    .values({ accountId: targetId, ...sourceDay })
    .onConflictDoUpdate({
      target: allowanceDays.accountId,
      set: sourceDay,
      setWhere: lt(allowanceDays.endsAt, sourceDay.endsAt),
    });

  const calls = await listRecentCalls(sql, sourceId, now);
  if (calls.length === 0) return;
  await sql
    .insert(aiCalls)
    .values(calls.map((call) => ({ ...call, accountId: targetId })))
    .onConflictDoNothing();
}
