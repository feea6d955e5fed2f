import type { StoreName } from '@mesura/core/subscription/plans';
import { mergePurchase, type Purchase } from '@mesura/core/subscription/purchase';
import { and, eq, getTableColumns, lte, sql as statement } from 'drizzle-orm';
import { definePreparedQuery, runTransaction, type Database } from '../db/database';
import { purchaseLinks, purchases } from '../db/schema/purchases';
import type { Refund } from './storeVerifier';

export const matchPurchase = ({ store, id }: Pick<Purchase, 'store' | 'id'>) =>
  and(eq(purchases.store, store), eq(purchases.id, id));

/** Leaves the check schedule as it is: a refund says nothing about later periods. */
export function saveRefund(db: Database, store: StoreName, { purchaseId, periodId }: Refund) {
  const condition = matchPurchase({ store, id: purchaseId });
  return runTransaction(db, async (sql) => {
    const [row] = await sql.select().from(purchases).where(condition).for('update');
    if (!row) return;
    const purchase = mergePurchase(row.purchase, { ...row.purchase, voidedPeriodIds: [periodId] });
    await sql.update(purchases).set({ purchase }).where(condition);
  });
}

export async function rescheduleCheck(
  db: Database,
  purchase: Purchase,
  now: Date,
  delayMs: number,
) {
  await db
    .update(purchases)
    .set({ checkedAt: now, nextCheckAt: new Date(now.getTime() + delayMs) })
    .where(matchPurchase(purchase));
}

const selectAccountPurchases = definePreparedQuery((sql) => {
  const accountId = statement.placeholder('accountId');
  const columns = getTableColumns(purchases);
  const owned = sql
    .select({ ...columns, transferredAt: statement<Date | null>`NULL` })
    .from(purchases)
    .where(eq(purchases.accountId, accountId));
  const isLinked = and(
    eq(purchaseLinks.store, purchases.store),
    eq(purchaseLinks.purchaseId, purchases.id),
  );
  return sql
    .select({ ...columns, transferredAt: purchaseLinks.transferredAt })
    .from(purchases)
    .innerJoin(purchaseLinks, isLinked)
    .where(eq(purchaseLinks.accountId, accountId))
    .unionAll(owned)
    .prepare('select_account_purchases');
});

/** The purchases that `accountId` owns, shares or, if `transferredAt` is set, has lost. */
export const listAccountPurchases = (db: Database, accountId: string) =>
  selectAccountPurchases(db).execute({ accountId });

export const listDuePurchases = (db: Database, now: Date, limit: number) =>
  db
    .select()
    .from(purchases)
    .where(lte(purchases.nextCheckAt, now))
    .orderBy(purchases.nextCheckAt)
    .limit(limit);
