import { and, eq, getTableColumns, gt, isNull, or, sql as statement } from 'drizzle-orm';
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
  const isRecent = gt(aiCalls.countsUntil, placeholder('horizon'));
  const isIncluded = or(isNull(aiCalls.purchaseKey), statement`${placeholder('includePro')}`);
  const sourceCalls = sql
    .select({ ...getTableColumns(aiCalls), accountId: targetAccountId })
    .from(aiCalls)
    .where(and(eq(aiCalls.accountId, placeholder('sourceId')), isRecent, isIncluded));
  return sql.insert(aiCalls).select(sourceCalls).onConflictDoNothing().prepare('copy_ai_calls');
});

/** Adds the current usage of `sourceId` to `targetId`. A call that both already have counts once. */
export async function copyUsage(
  sql: Transaction,
  copy: { sourceId: string; targetId: string; includePro: boolean },
  now: Date,
) {
  await copyDay(sql).execute(copy);
  await copyCalls(sql).execute({ ...copy, horizon: ledgerHorizon(now) });
}
