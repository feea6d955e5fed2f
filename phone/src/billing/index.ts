import { APP_ID, getProductId, planIds } from '@mesura/core/subscription/plans';
import {
  deepLinkToSubscriptions,
  getAvailablePurchases,
  getPendingTransactionsIOS,
  hasActiveSubscriptions,
  initConnection,
  purchaseUpdatedListener,
} from 'expo-iap';
import { Platform } from 'react-native';
import { logError } from '@/errors/logError';
import type { Billing } from '@/ports/billing';
import { openOnce } from '@/runtime/openOnce';
import { fetchStoreProducts } from './products';
import { runPurchaseFlow } from './purchaseFlow';
import { createReceipt, createReceipts } from './receipts';
import { listRestorableReceipts } from './restore';

async function listUnfinishedPurchases() {
  if (Platform.OS === 'ios') return getPendingTransactionsIOS();
  const purchases = await getAvailablePurchases();
  return purchases.filter(
    (purchase) => !('isAcknowledgedAndroid' in purchase && purchase.isAcknowledgedAndroid),
  );
}

/** StoreKit 2 and Google Play Billing, through expo-iap. */
export function createStoreBilling(): Billing {
  let productIdInFlight: string | undefined;
  const connectToStore = openOnce(async () => {
    if (!(await initConnection())) throw new Error('initConnection returned false');
  });

  return {
    store: Platform.OS === 'ios' ? 'app_store' : 'google_play',

    async getPlans() {
      await connectToStore();
      return (await fetchStoreProducts()).map(({ plan }) => plan);
    },

    async purchase(planId, orderId) {
      try {
        await connectToStore();
        productIdInFlight = getProductId(planId);
        return await runPurchaseFlow(planId, orderId);
      } catch (error) {
        logError('billing.purchase', error);
        return { kind: 'storeUnreachable' };
      } finally {
        productIdInFlight = undefined;
      }
    },

    async restore() {
      await connectToStore();
      return listRestorableReceipts();
    },

    async isPro() {
      await connectToStore();
      return hasActiveSubscriptions(planIds.map(getProductId));
    },

    async unfinished() {
      await connectToStore();
      return createReceipts(await listUnfinishedPurchases());
    },

    onReceipt(listener) {
      const subscription = purchaseUpdatedListener((purchase) => {
        const receipt = createReceipt(purchase);
        // `purchase` returns the receipt of `productIdInFlight` itself.
        if (receipt && purchase.productId !== productIdInFlight) listener(receipt);
      });
      return () => subscription.remove();
    },

    async manage(planId) {
      await connectToStore();
      await deepLinkToSubscriptions({
        skuAndroid: getProductId(planId),
        packageNameAndroid: APP_ID,
      });
    },
  };
}
