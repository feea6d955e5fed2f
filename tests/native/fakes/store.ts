// expo-iap's native module. A payment is also recorded in the backend's fake of that store's API.
import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@mesura/core/days';
import { APP_ID } from '@mesura/core/subscription/plans';
import { Platform } from 'react-native';
import {
  appStoreProduct,
  buildFreePhase,
  buildPlayProduct,
  buildPurchase,
} from '../../../phone/src/billing/billing.fixtures';
import { createEventSource } from './eventSource';

const YEAR_MS = 365 * DAY_MS;
const TRIAL_MS = 7 * DAY_MS;
const isIos = Platform.OS === 'ios';

const { emit, addListener, removeAllListeners } = createEventSource();
let purchases;
let unfinishedTokens: Set<string>;
let paymentSheet;
let hasTrial: boolean;

beforeEach(() => {
  purchases = [];
  unfinishedTokens = new Set();
  paymentSheet = undefined;
  hasTrial = false;
});

export function offerTrial() {
  hasTrial = true;
}

const computeExpiry = () => Date.now() + (hasTrial ? TRIAL_MS : YEAR_MS);

function buildProduct() {
  if (isIos) return appStoreProduct;
  return hasTrial ? buildPlayProduct(buildFreePhase('P1W')) : buildPlayProduct();
}

async function chargeAppStore({ appStore }, { request: { apple } }) {
  const signedFields = { environment: 'Production', signedDate: Date.now() };
  const transaction = {
    ...signedFields,
    originalTransactionId: '1',
    transactionId: '1',
    bundleId: APP_ID,
    productId: apple.sku,
    appAccountToken: apple.appAccountToken,
    purchaseDate: Date.now(),
    expiresDate: computeExpiry(),
    ...(hasTrial && { offerDiscountType: 'FREE_TRIAL' }),
  };
  const signedTransactionInfo = await appStore.signPayload(transaction);
  const signedRenewalInfo = await appStore.signPayload({ ...signedFields, autoRenewStatus: 1 });
  appStore.setStatus(transaction, { signedTransactionInfo, signedRenewalInfo });
  return {
    store: 'apple',
    transactionId: transaction.transactionId,
    purchaseToken: signedTransactionInfo,
  };
}

function chargeGooglePlay({ googlePlay }, { skus: [productId], obfuscatedAccountId }) {
  const purchaseToken = randomUUID();
  googlePlay.state.subscriptions.set(purchaseToken, {
    subscriptionState: 'SUBSCRIPTION_STATE_ACTIVE',
    acknowledgementState: 'ACKNOWLEDGEMENT_STATE_PENDING',
    startTime: new Date().toISOString(),
    externalAccountIdentifiers: { obfuscatedExternalAccountId: obfuscatedAccountId },
    lineItems: [
      {
        productId,
        expiryTime: new Date(computeExpiry()).toISOString(),
        ...(hasTrial && { offerPhase: { freeTrial: {} } }),
        latestSuccessfulOrderId: 'GPA.1',
      },
    ],
  });
  return { store: 'google', purchaseToken };
}

/** A purchase in flight outlives the components that started it, but not the process. */
export function disconnectFromStore() {
  removeAllListeners();
  delete paymentSheet?.resolve;
}

export const isPaymentSheetOpen = () => paymentSheet !== undefined;

export const listUnfinishedPurchases = () =>
  purchases.filter(({ purchaseToken }) => unfinishedTokens.has(purchaseToken));

export async function confirmPayment(backend) {
  const charge = isIos ? chargeAppStore : chargeGooglePlay;
  const purchase = buildPurchase('yearly', {
    id: randomUUID(),
    ...(await charge(backend, paymentSheet.request)),
  });
  purchases.push(purchase);
  unfinishedTokens.add(purchase.purchaseToken);
  emit('purchase-updated', purchase);
  paymentSheet.resolve?.(isIos ? purchase : [purchase]);
  paymentSheet = undefined;
}

expo.modules.ExpoIap = {
  addListener,
  initConnection: async () => true,
  fetchProducts: async () => [buildProduct()],
  isEligibleForIntroOfferIOS: async () => hasTrial,
  requestPurchase: (request) => new Promise((resolve) => (paymentSheet = { request, resolve })),
  hasActiveSubscriptions: async () => purchases.length > 0,
  getAvailableItems: async () =>
    purchases.map((purchase) => ({
      ...purchase,
      ...(!isIos && { isAcknowledgedAndroid: !unfinishedTokens.has(purchase.purchaseToken) }),
    })),
  getPendingTransactionsIOS: async () => listUnfinishedPurchases(),
  finishTransaction: async ({ purchaseToken }) => unfinishedTokens.delete(purchaseToken),
  acknowledgePurchaseAndroid: async (purchaseToken) => unfinishedTokens.delete(purchaseToken),
};
