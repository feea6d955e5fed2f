import { ErrorCode, getAvailablePurchases, restorePurchases, type Purchase } from 'expo-iap';
import { createReceipts } from './receipts';

/** StoreKit lists every renewal as a transaction of its own. */
function selectLatestPerSubscription(purchases: Purchase[]) {
  const latestById = new Map<string, Purchase>();
  for (const purchase of [...purchases].sort((a, b) => a.transactionDate - b.transactionDate)) {
    const originalId =
      'originalTransactionIdentifierIOS' in purchase && purchase.originalTransactionIdentifierIOS;
    latestById.set(originalId || purchase.id, purchase);
  }
  return [...latestById.values()];
}

/** Reads the purchases on the phone even if the App Store sync fails or its prompt is cancelled. */
export async function listRestorableReceipts() {
  const syncError = await restorePurchases().catch((error: Error & { code?: ErrorCode }) => error);
  // The default drops a transaction past its expiry date, which includes one in billing grace.
  const purchases = await getAvailablePurchases({ onlyIncludeActiveItemsIOS: false });
  const paidPurchases = purchases.filter(({ purchaseState }) => purchaseState === 'purchased');
  const receipts = createReceipts(selectLatestPerSubscription(paidPurchases));
  if (receipts.length === 0 && syncError && syncError.code !== ErrorCode.UserCancelled)
    throw syncError;
  return receipts;
}
