import { and, eq, getTableColumns, gt, sql as statement } from 'drizzle-orm';
import { definePreparedQuery, type Transaction } from '../db/database';
import { aiCalls, allowanceDays } from '../db/schema/allowance';
import { ledgerHorizon } from './ledger';

const { placeholder } = statement;
const targetAccountId = statement`${placeholder('targetId')}::uuid`.as('account_id');

/** The target keeps its own day if that ends later. */
const copyDay = definePreparedQuery((sql) => {
  const sourceDay = sql
    .select({ ...getTableColumns(allowanceDays), accountId: targetAccountId })
    .from(allowanceDays)
    .where(eq(allowanceDays.accountId, placeholder('sourceId')));
  return sql
    .insert(allowanceDays)
    .select(sourceDay)
    .onConflictDoUpdate({
      target: allowanceDays.accountId,
      set: { day: statement`excluded.day`, endsAt: statement`excluded.ends_at` },
      setWhere: statement`${allowanceDays.endsAt} < excluded.ends_at`,
    })
    .prepare('copy_allowance_day');
});

const copyCalls = definePreparedQuery((sql) => {
  const { purchaseKey, countsUntil } = aiCalls;
  const isCounted = statement`${purchaseKey} IS NULL OR ${placeholder('countsProCalls')}`;
  const endedAt = statement`LEAST(${countsUntil}, ${placeholder('now')})`;
  const sourceCalls = sql
    .select({
      ...getTableColumns(aiCalls),
      accountId: targetAccountId,
      purchaseKey: statement`CASE WHEN ${isCounted} THEN ${purchaseKey} END`.as('purchase_key'),
      countsUntil: statement`CASE WHEN ${isCounted} THEN ${countsUntil} ELSE ${endedAt} END`.as(
        'counts_until',
      ),
    })
    .from(aiCalls)
    .where(
      and(eq(aiCalls.accountId, placeholder('sourceId')), gt(countsUntil, placeholder('horizon'))),
    );
  return sql.insert(aiCalls).select(sourceCalls).onConflictDoNothing().prepare('copy_ai_calls');
});

/**
 * Adds the current usage of `sourceId` to `targetId`. A call that both already have counts once.
 * Without `countsProCalls`, a Pro call uses no allowance there, but keeps its free retries and fixes.
 */
export async function copyUsage(
  sql: Transaction,
  copy: { sourceId: string; targetId: string; countsProCalls: boolean },
  now: Date,
) {
  await copyDay(sql).execute(copy);
  await copyCalls(sql).execute({ ...copy, now, horizon: ledgerHorizon(now) });
}
