import type { StoreName } from '@mesura/core/subscription/plans';
import { mergePurchase, type Purchase } from '@mesura/core/subscription/purchase';
import { and, eq, lte, sql as statement } from 'drizzle-orm';
import {
  definePreparedQuery,
  runTransaction,
  type Database,
  type Transaction,
} from '../db/database';
import { purchases } from '../db/schema/purchases';
import { computeNextCheck } from './checkSchedule';
import type { Refund, StoreReport } from './storeVerifier';

/** An account's request to own a purchase. Without `takeOver`, an existing owner keeps it. */
export interface Claim {
  accountId: string;
  takeOver: boolean;
}

const matchPurchase = ({ store, id }: Pick<Purchase, 'store' | 'id'>) =>
  and(eq(purchases.store, store), eq(purchases.id, id));

async function upsertPurchase(sql: Transaction, reported: Purchase, now: Date, claim?: Claim) {
  // The no-op update locks and returns an existing row, so concurrent reports merge in turn.
  const [row] = await sql
    .insert(purchases)
    .values({ store: reported.store, id: reported.id, purchase: reported, checkedAt: now })
    .onConflictDoUpdate({ target: [purchases.store, purchases.id], set: { id: reported.id } })
    .returning();

  const purchase = mergePurchase(row?.purchase ?? reported, reported);
  const accountId = claim?.takeOver ? claim.accountId : (row?.accountId ?? claim?.accountId);
  await sql
    .update(purchases)
    .set({ purchase, accountId, checkedAt: now, nextCheckAt: computeNextCheck(purchase, now) })
    .where(matchPurchase(purchase));
}

export function saveReport(db: Database, report: StoreReport, now: Date, claim?: Claim) {
  const { purchase, replacedId } = report;
  return runTransaction(db, async (sql) => {
    await upsertPurchase(sql, purchase, now, claim);
    // A sandbox purchase never replaces a paid one, and expires within a day anyway.
    if (!replacedId || purchase.sandbox) return;
    const { store } = purchase;
    const tombstone = { store, id: replacedId, sandbox: false, periods: [], replaced: true };
    await upsertPurchase(sql, tombstone, now);
  });
}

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

const selectAccountPurchases = definePreparedQuery((sql) =>
  sql
    .select()
    .from(purchases)
    .where(eq(purchases.accountId, statement.placeholder('accountId')))
    .prepare('select_account_purchases'),
);

export const listAccountPurchases = (db: Database, accountId: string) =>
  selectAccountPurchases(db).execute({ accountId });

export const listDuePurchases = (db: Database, now: Date, limit: number) =>
  db
    .select()
    .from(purchases)
    .where(lte(purchases.nextCheckAt, now))
    .orderBy(purchases.nextCheckAt)
    .limit(limit);
