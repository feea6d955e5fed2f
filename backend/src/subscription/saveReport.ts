import { deriveEntitlement, grantsPro } from '@mesura/core/subscription/entitlement';
import { mergePurchase, type Purchase } from '@mesura/core/subscription/purchase';
import type { Transaction } from '../db/database';
import { purchases } from '../db/schema/purchases';
import { computeNextCheck } from './checkSchedule';
import { consumeOrder } from './orders';
import { claimPurchase, listServedAccountIds, type Claim, type ClaimResult } from './ownership';
import { matchPurchase } from './queries';
import type { StoreReport } from './storeVerifier';

const isActive = (purchase: Purchase, now: Date) =>
  grantsPro(deriveEntitlement(purchase, now.getTime()), now.getTime());

async function upsertPurchase(sql: Transaction, reported: Purchase, now: Date) {
  // The no-op update locks and returns an existing row, so concurrent reports merge serially.
  const [row] = await sql
    .insert(purchases)
    .values({ store: reported.store, id: reported.id, purchase: reported, checkedAt: now })
    .onConflictDoUpdate({ target: [purchases.store, purchases.id], set: { id: reported.id } })
    .returning();

  const previous = row?.purchase ?? reported;
  const merged = mergePurchase(previous, reported);
  await sql
    .update(purchases)
    .set({ purchase: merged, checkedAt: now, nextCheckAt: computeNextCheck(merged, now) })
    .where(matchPurchase(merged));
  return { previous, merged };
}

/** Retires the purchase `replacedId`, and passes the accounts that it served to `successor`. */
async function retirePurchase(
  sql: Transaction,
  replacedId: string,
  successor: Purchase,
  now: Date,
) {
  const { store } = successor;
  const tombstone = { store, id: replacedId, sandbox: false, periods: [], replaced: true };
  const { previous } = await upsertPurchase(sql, tombstone, now);
  if (previous.replaced) return;
  for (const accountId of await listServedAccountIds(sql, tombstone)) {
    await claimPurchase(sql, successor, { accountId, mode: 'restore' }, now);
  }
}

/** Merges `report` into the stored purchase, then applies its buyer's claim and `uploaderClaim`. */
export async function saveReport(
  sql: Transaction,
  { purchase, replacedId, orderId }: StoreReport,
  now: Date,
  uploaderClaim?: Claim,
): Promise<ClaimResult> {
  const { previous, merged } = await upsertPurchase(sql, purchase, now);
  // A sandbox purchase never replaces a paid one, and expires within a day anyway.
  if (replacedId && !purchase.sandbox) await retirePurchase(sql, replacedId, purchase, now);

  const buyerId = orderId && (await consumeOrder(sql, orderId));
  const buyer = buyerId
    ? await claimPurchase(sql, purchase, { accountId: buyerId, mode: 'takeOver' }, now)
    : {};
  const uploader = uploaderClaim ? await claimPurchase(sql, purchase, uploaderClaim, now) : {};
  // A lapsed purchase is worth neither a question nor a notice.
  return {
    needsTakeOver: uploader.needsTakeOver && isActive(merged, now),
    formerOwner: isActive(previous, now) ? (uploader.formerOwner ?? buyer.formerOwner) : undefined,
  };
}
