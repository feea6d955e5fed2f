import { eq } from 'drizzle-orm';
import type { Transaction } from '../db/database';
import { purchaseLinks, purchaseOrders, purchases } from '../db/schema/purchases';
import { claimPurchase } from './ownership';

/** Moves the purchases and orders of `guestId` to `accountId`, inside the sign-in transaction. */
export async function carryOverSubscription(
  sql: Transaction,
  guestId: string,
  accountId: string,
  now: Date,
) {
  await sql.update(purchases).set({ accountId }).where(eq(purchases.accountId, guestId));
  const links = await sql.select().from(purchaseLinks).where(eq(purchaseLinks.accountId, guestId));
  for (const { store, purchaseId } of links) {
    await claimPurchase(sql, { store, id: purchaseId }, { accountId, mode: 'restore' }, now);
  }
  await sql.update(purchaseOrders).set({ accountId }).where(eq(purchaseOrders.accountId, guestId));
}
