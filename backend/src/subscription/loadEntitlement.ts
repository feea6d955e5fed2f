import { selectEntitlement } from '@mesura/core/subscription/entitlement';
import type { PurchaseRow } from '../db/schema/purchases';
import { listAccountPurchases } from './queries';
import { recheckPurchase, type SubscriptionContext } from './reconcile';

function isStale({ checkedAt, nextCheckAt }: PurchaseRow, now: Date, maxAgeMs: number) {
  if (nextCheckAt === null) return false;
  return nextCheckAt <= now || now.getTime() - checkedAt.getTime() > maxAgeMs;
}

/** First rechecks each purchase that is due, or was last checked more than `maxAgeMs` ago. */
export async function loadEntitlement(
  context: SubscriptionContext,
  accountId: string,
  maxAgeMs = Infinity,
) {
  let rows = await listAccountPurchases(context.db, accountId);
  const staleRows = rows.filter((row) => isStale(row, context.now(), maxAgeMs));
  if (staleRows.length > 0) {
    await Promise.all(staleRows.map(({ purchase }) => recheckPurchase(context, purchase)));
    rows = await listAccountPurchases(context.db, accountId);
  }
  const purchases = rows.map(({ purchase }) => purchase);
  return selectEntitlement(purchases, context.now().getTime());
}
