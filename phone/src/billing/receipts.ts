import { findPlanId } from '@mesura/core/subscription/plans';
import { finishTransaction, type Purchase } from 'expo-iap';
import type { Receipt } from '@/ports/billing';

/** Undefined unless `purchase` is a paid or pending one for Pro. On iOS the token is the JWS. */
export function createReceipt(purchase: Purchase): Receipt | undefined {
  const { productId, purchaseState, purchaseToken } = purchase;
  if (!findPlanId(productId) || purchaseState === 'unknown' || !purchaseToken) return undefined;
  // Google Play rejects the acknowledgement of a pending purchase.
  if (purchaseState === 'pending')
    return { token: purchaseToken, isPending: true, finish: async () => undefined };
  return {
    token: purchaseToken,
    finish: () => finishTransaction({ purchase, isConsumable: false }),
  };
}

export const createReceipts = (purchases: Purchase[]) =>
  purchases.flatMap((purchase) => createReceipt(purchase) ?? []);
