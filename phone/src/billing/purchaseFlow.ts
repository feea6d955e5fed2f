import { findPlanId, getProductId, type PlanId } from '@mesura/core/subscription/plans';
import {
  ErrorCode,
  getAvailablePurchases,
  purchaseErrorListener,
  purchaseUpdatedListener,
  requestPurchase,
  type Purchase,
  type RequestSubscriptionAndroidProps,
} from 'expo-iap';
import { Platform } from 'react-native';
import { logError } from '@/errors/logError';
import type { PurchaseOutcome } from '@/ports/billing';
import { fetchStoreProducts } from './products';
import { createReceipt } from './receipts';

/** How long to wait for an event after `requestPurchase` resolves without a purchase. */
export const EVENT_TIMEOUT_MS = 2_000;

const OUTCOMES_BY_ERROR_CODE: Partial<Record<ErrorCode, PurchaseOutcome>> = {
  [ErrorCode.UserCancelled]: { kind: 'cancelled' },
  [ErrorCode.DeferredPayment]: { kind: 'pending' },
  [ErrorCode.Pending]: { kind: 'pending' },
  [ErrorCode.AlreadyOwned]: { kind: 'alreadyOwned' },
  [ErrorCode.DuplicatePurchase]: { kind: 'alreadyOwned' },
  [ErrorCode.NetworkError]: { kind: 'storeUnreachable' },
  [ErrorCode.NotPrepared]: { kind: 'storeUnreachable' },
  [ErrorCode.ServiceDisconnected]: { kind: 'storeUnreachable' },
  [ErrorCode.ServiceError]: { kind: 'storeUnreachable' },
  [ErrorCode.ServiceTimeout]: { kind: 'storeUnreachable' },
};

function handlePurchaseError(error: { code?: ErrorCode }): PurchaseOutcome {
  if (error.code !== ErrorCode.UserCancelled) logError('billing.purchase', error);
  return OUTCOMES_BY_ERROR_CODE[error.code ?? ErrorCode.Unknown] ?? { kind: 'failed' };
}

function mapPurchase(purchase: Purchase): PurchaseOutcome {
  const receipt = createReceipt(purchase);
  if (purchase.purchaseState === 'pending') return { kind: 'pending', receipt };
  return receipt ? { kind: 'paid', receipt } : { kind: 'failed' };
}

/** Google Play sells a second subscription unless the request names the one to replace. */
async function buildPlayRequest(planId: PlanId): Promise<RequestSubscriptionAndroidProps> {
  const sku = getProductId(planId);
  const [products, purchases] = await Promise.all([fetchStoreProducts(), getAvailablePurchases()]);
  const offerTokens = products.find(({ plan }) => plan.id === planId)?.offerTokens;
  if (!offerTokens) throw new Error(`Google Play returned no offer for productId ${sku}`);

  const current = purchases.find(({ productId }) => productId !== sku && findPlanId(productId));
  if (!current) {
    const offerToken = offerTokens.introductory ?? offerTokens.base;
    return { skus: [sku], subscriptionOffers: [{ sku, offerToken }] };
  }
  return {
    skus: [sku],
    subscriptionOffers: [{ sku, offerToken: offerTokens.base }],
    purchaseToken: current.purchaseToken,
    subscriptionProductReplacementParams: {
      oldProductId: current.productId,
      // Charges nothing until the paid period ends, so a change can be undone for free. Never use
      // `deferred`: Play reports it under the old product id, and expo-iap 5.8.1 does not resolve.
      replacementMode: 'without-proration',
    },
  };
}

/** expo-iap reports an outcome through an event, its promise or both. The first report wins. */
export async function runPurchaseFlow(planId: PlanId, orderId?: string): Promise<PurchaseOutcome> {
  const sku = getProductId(planId);
  const request =
    Platform.OS === 'ios'
      ? { apple: { sku, appAccountToken: orderId } }
      : { google: { ...(await buildPlayRequest(planId)), obfuscatedAccountId: orderId } };

  return new Promise((resolve) => {
    const listeners = [
      purchaseErrorListener((error) => settleFlow(handlePurchaseError(error))),
      purchaseUpdatedListener((purchase) => {
        if (purchase.productId === sku) settleFlow(mapPurchase(purchase));
      }),
    ];
    function settleFlow(outcome: PurchaseOutcome) {
      listeners.splice(0).forEach((listener) => listener.remove());
      resolve(outcome);
    }

    requestPurchase({ type: 'subs', request }).then(
      (result) => {
        const purchase = Array.isArray(result) ? result[0] : result;
        if (purchase) settleFlow(mapPurchase(purchase));
        // On Android a failure resolves with no purchase and emits its code separately.
        else setTimeout(() => settleFlow({ kind: 'cancelled' }), EVENT_TIMEOUT_MS);
      },
      (error: { code?: ErrorCode }) => settleFlow(handlePurchaseError(error)),
    );
  });
}
