import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@mesura/core/days';
import { eq } from 'drizzle-orm';
import type { Sql } from '../db/database';
import { purchaseOrders } from '../db/schema/purchases';

/** Long enough for a pending cash payment to clear. */
const ORDER_TTL_MS = 30 * DAY_MS;

export async function insertOrder(sql: Sql, accountId: string, now: Date) {
  // StoreKit accepts only a UUID as `appAccountToken`.
  const id = randomUUID();
  const expiresAt = new Date(now.getTime() + ORDER_TTL_MS);
  await sql.insert(purchaseOrders).values({ id, accountId, expiresAt });
  return id;
}

/** Returns the buyer's account id once, because every renewal repeats `orderId`. */
export async function consumeOrder(sql: Sql, orderId: string) {
  const [order] = await sql
    .delete(purchaseOrders)
    .where(eq(purchaseOrders.id, orderId.toLowerCase()))
    .returning();
  return order?.accountId;
}
