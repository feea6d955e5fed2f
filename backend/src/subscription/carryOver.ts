import { eq } from 'drizzle-orm';
import type { Transaction } from '../db/database';
import { purchases } from '../db/schema/purchases';

/** Moves the purchases of `guestId` to `accountId`, inside the sign-in transaction. */
export async function carryOverSubscription(sql: Transaction, guestId: string, accountId: string) {
  await sql.update(purchases).set({ accountId }).where(eq(purchases.accountId, guestId));
}
