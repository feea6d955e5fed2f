import { grantsPro, selectPurchase, type Entitlement } from '@mesura/core/subscription/entitlement';
import type { Purchase } from '@mesura/core/subscription/purchase';
import type { PurchaseRow } from '../db/schema/purchases';
import { listAccountPurchases } from './queries';
import { recheckPurchase, type SubscriptionContext } from './reconcile';

function isStale({ checkedAt, nextCheckAt }: PurchaseRow, now: Date, maxAgeMs: number) {
  if (nextCheckAt === null) return false;
  return nextCheckAt <= now || now.getTime() - checkedAt.getTime() > maxAgeMs;
}

/** First rechecks each purchase that is due, or was last checked more than `maxAgeMs` ago. */
async function loadPurchases(context: SubscriptionContext, accountId: string, maxAgeMs = Infinity) {
  let rows = await listAccountPurchases(context.db, accountId);
  const staleRows = rows.filter((row) => isStale(row, context.now(), maxAgeMs));
  if (staleRows.length > 0) {
    await Promise.all(staleRows.map(({ purchase }) => recheckPurchase(context, purchase)));
    rows = await listAccountPurchases(context.db, accountId);
  }
  const purchases = rows.filter((row) => !row.transferredAt).map((row) => row.purchase);
  const now = context.now().getTime();
  const { purchase, entitlement = null } = selectPurchase(purchases, now) ?? {};
  return { rows, entitlement, proPurchase: grantsPro(entitlement, now) ? purchase : undefined };
}

/** Uses status `expired`, because installed apps reject a status that they do not know. */
function describeTransfer({ store, sandbox, periods }: Purchase, transferredAt: Date): Entitlement {
  const { plan } = periods.reduce((a, b) => (b.startsAt > a.startsAt ? b : a));
  const until = transferredAt.getTime();
  return { status: 'expired', transferred: true, store, sandbox, plan, nextPlan: null, until };
}

/** The account's Pro entitlement or, without one, whichever ended or was transferred last. */
export async function loadEntitlement(
  context: SubscriptionContext,
  accountId: string,
  maxAgeMs?: number,
) {
  const { rows, entitlement, proPurchase } = await loadPurchases(context, accountId, maxAgeMs);
  if (proPurchase) return entitlement;
  return rows
    .flatMap((row) => (row.transferredAt ? describeTransfer(row.purchase, row.transferredAt) : []))
    .reduce((latest, next) => (latest && latest.until > next.until ? latest : next), entitlement);
}

/** Identifies the verified purchase that makes `accountId` Pro. Null for a free account. */
export async function findProPurchaseKey(context: SubscriptionContext, accountId: string) {
  const { proPurchase } = await loadPurchases(context, accountId);
  return proPurchase ? `${proPurchase.store}:${proPurchase.id}` : null;
}
