import { randomUUID } from 'node:crypto';
import { allowances, type Allowance } from '@mesura/core/limits';
import { lte } from 'drizzle-orm';
import type { Transaction } from '../db/database';
import { aiCalls, allowanceDays } from '../db/schema/allowance';
import { usedToday } from './admission';
import type { AllowanceDay } from './day';
import { listRecentCalls } from './ledger';
import { selectDay } from './queries';

/** How much of one day's free allowance is used. */
type FreeUsage = AllowanceDay & Record<Allowance, number>;

const FEATURE_BY_ALLOWANCE = { scans: 'scan', coach: 'coach', labels: 'label' } as const;

/** Undefined if `accountId` has used none of today's free allowance. */
export async function readFreeUsage(
  sql: Transaction,
  accountId: string,
  now: Date,
): Promise<FreeUsage | undefined> {
  const calls = await listRecentCalls(sql, { accountId, purchaseKey: null }, now);
  const freeCalls = calls.filter(({ purchaseKey }) => purchaseKey === null);
  const scans = usedToday('scans', freeCalls, now);
  const coach = usedToday('coach', freeCalls, now);
  const labels = usedToday('labels', freeCalls, now);
  if (scans + coach + labels === 0) return undefined;
  const [today] = await selectDay(sql).execute({ accountId });
  return today && { day: today.day, endsAt: today.endsAt, scans, coach, labels };
}

/** Charges `accountId` until it has used at least `usage`, so one usage is never counted twice. */
export async function raiseFreeUsage(
  sql: Transaction,
  accountId: string,
  usage: FreeUsage,
  now: Date,
) {
  const { day, endsAt } = usage;
  await sql
    .insert(allowanceDays)
    .values({ accountId, day, endsAt })
    .onConflictDoUpdate({
      target: allowanceDays.accountId,
      set: { day, endsAt },
      setWhere: lte(allowanceDays.endsAt, now),
    });

  const current = await readFreeUsage(sql, accountId, now);
  for (const allowance of allowances) {
    for (let count = current?.[allowance] ?? 0; count < usage[allowance]; count += 1) {
      const id = randomUUID();
      await sql.insert(aiCalls).values({
        id,
        accountId,
        feature: FEATURE_BY_ALLOWANCE[allowance],
        chargeId: id,
        requestKey: id,
        isFreeFix: false,
        state: 'succeeded',
        startedAt: now,
        reservedUntil: now,
        countsUntil: endsAt,
      });
    }
  }
}
