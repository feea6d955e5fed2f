import { findPlanId } from '@mesura/core/subscription/plans';
import { finishTransaction, type Purchase } from 'expo-iap';
import type { Receipt } from '@/ports/billing';

/** Undefined unless `purchase` is a completed payment for Pro. On iOS the token is the JWS. */
export function createReceipt(purchase: Purchase): Receipt | undefined {
  const { productId, purchaseState, purchaseToken } = purchase;
  if (!findPlanId(productId) || purchaseState !== 'purchased' || !purchaseToken) return undefined;
  return {
    token: purchaseToken,
    finish: () => finishTransaction({ purchase, isConsumable: false }),
  };
}

export const createReceipts = (purchases: Purchase[]) =>
  purchases.flatMap((purchase) => createReceipt(purchase) ?? []);
