import * as iap from 'expo-iap';
import { Platform } from 'react-native';
import { createStoreBilling } from '.';
import {
  appStoreProduct,
  buildFreePhase,
  buildPlayProduct,
  buildPurchase,
  discountedPhase,
} from './billing.fixtures';
import { EVENT_TIMEOUT_MS } from './purchaseFlow';

// An automock keeps the real exports, so calling a function that expo-iap lacks fails.
jest.mock('expo-iap');

const store = jest.mocked(iap);
let emitPurchase;
let emitError;

function mockEventSource(addListener) {
  const listeners = new Set<(event: unknown) => void>();
  addListener.mockImplementation((listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  return (event) => listeners.forEach((listener) => listener(event));
}

function createBilling(platform) {
  jest.replaceProperty(Platform, 'OS', platform);
  return createStoreBilling();
}

const getTokens = (receipts) => receipts.map(({ token }) => token);

beforeEach(() => {
  jest.resetAllMocks();
  jest.useFakeTimers();
  emitPurchase = mockEventSource(store.purchaseUpdatedListener);
  emitError = mockEventSource(store.purchaseErrorListener);
  store.initConnection.mockResolvedValue(true);
  store.getAvailablePurchases.mockResolvedValue([]);
  store.fetchProducts.mockResolvedValue([buildPlayProduct(buildFreePhase('P1W'))]);
  store.restorePurchases.mockResolvedValue();
  store.requestPurchase.mockResolvedValue([buildPurchase('yearly')]);
});

describe('getPlans', () => {
  test.each([
    [true, { count: 1, unit: 'week' }],
    [false, undefined],
  ])('App Store eligibility %s gives trial %j', async (isEligible, trial) => {
    store.fetchProducts.mockResolvedValue([appStoreProduct]);
    store.isEligibleForIntroOfferIOS.mockResolvedValue(isEligible);
    expect(await createBilling('ios').getPlans()).toEqual([
      { id: 'yearly', displayPrice: '39,99 €', price: 39.99, currency: 'EUR', trial },
    ]);
  });

  test('a Google Play plan has the recurring price, not the price of its trial', async () => {
    const [plan] = await createBilling('android').getPlans();
    expect(plan).toMatchObject({ displayPrice: '39,99 €', price: 39.99 });
  });

  test.each([
    ['P1W', { count: 1, unit: 'week' }],
    ['P4W2D', { count: 30, unit: 'day' }],
    ['P1M', { count: 1, unit: 'month' }],
    [undefined, undefined],
  ])('the Google Play trial period %s gives %j', async (period, expectedTrial) => {
    store.fetchProducts.mockResolvedValue([
      period ? buildPlayProduct(buildFreePhase(period)) : buildPlayProduct(),
    ]);
    const [plan] = await createBilling('android').getPlans();
    expect(plan.trial).toEqual(expectedTrial);
  });

  const INTRODUCTORY_PRICE = {
    displayPrice: '0,99 €',
    period: { count: 1, unit: 'month' },
    periodCount: 3,
  };

  test.each([
    [true, INTRODUCTORY_PRICE],
    [false, undefined],
  ])('App Store eligibility %s gives introductoryPrice %j', async (isEligible, expected) => {
    const offer = {
      type: 'introductory',
      paymentMode: 'pay-as-you-go',
      displayPrice: '0,99 €',
      period: { unit: 'month', value: 1 },
      periodCount: 3,
    };
    store.fetchProducts.mockResolvedValue([{ ...appStoreProduct, subscriptionOffers: [offer] }]);
    store.isEligibleForIntroOfferIOS.mockResolvedValue(isEligible);
    const [plan] = await createBilling('ios').getPlans();
    expect([plan.trial, plan.introductoryPrice]).toEqual([undefined, expected]);
  });

  test.each([
    ['a discount', [discountedPhase], INTRODUCTORY_PRICE],
    ['a trial and a discount', [buildFreePhase('P1W'), discountedPhase], INTRODUCTORY_PRICE],
    ['two discounts', [discountedPhase, discountedPhase], undefined],
  ])('reads the introductoryPrice of a Google Play offer with %s', async (_, phases, expected) => {
    store.fetchProducts.mockResolvedValue([buildPlayProduct(...phases)]);
    const [plan] = await createBilling('android').getPlans();
    expect(plan.introductoryPrice).toEqual(expected);
  });

  test('a failed connection is retried on the next call', async () => {
    const billing = createBilling('android');
    store.initConnection.mockResolvedValueOnce(false);
    await expect(billing.getPlans()).rejects.toThrow('initConnection');
    expect(await billing.getPlans()).toHaveLength(1);
  });
});

describe('purchase', () => {
  test('the transaction is finished only when the receipt is', async () => {
    const outcome = await createBilling('ios').purchase('yearly');
    expect(store.finishTransaction).not.toHaveBeenCalled();
    await outcome.receipt.finish();
    expect(store.finishTransaction).toHaveBeenCalledWith({
      purchase: buildPurchase('yearly'),
      isConsumable: false,
    });
  });

  test.each([
    ['user-cancelled', 'cancelled'],
    ['deferred-payment', 'pending'],
    ['already-owned', 'alreadyOwned'],
    ['network-error', 'storeUnreachable'],
    ['purchase-error', 'failed'],
  ])('a rejection with code %s gives %s', async (code, kind) => {
    store.requestPurchase.mockRejectedValue({ code });
    expect(await createBilling('ios').purchase('yearly')).toEqual({ kind });
  });

  test('an error event after an empty result decides the outcome', async () => {
    store.requestPurchase.mockResolvedValue([]);
    const outcome = createBilling('android').purchase('yearly');
    await jest.advanceTimersByTimeAsync(0);
    emitError({ code: 'already-owned' });
    expect(await outcome).toEqual({ kind: 'alreadyOwned' });
  });

  test('an empty result without an event times out as cancelled', async () => {
    store.requestPurchase.mockResolvedValue([]);
    const outcome = createBilling('android').purchase('yearly');
    await jest.advanceTimersByTimeAsync(EVENT_TIMEOUT_MS);
    expect(await outcome).toEqual({ kind: 'cancelled' });
  });

  test('a pending Google Play payment yields a token and is never acknowledged', async () => {
    store.requestPurchase.mockResolvedValue([
      buildPurchase('yearly', { purchaseState: 'pending' }),
    ]);
    const outcome = await createBilling('android').purchase('yearly');
    await outcome.receipt.finish();
    expect(outcome).toMatchObject({
      kind: 'pending',
      receipt: { token: 'yearly-token', isPending: true },
    });
    expect(store.finishTransaction).not.toHaveBeenCalled();
  });

  test.each([
    ['ios', { apple: { appAccountToken: 'order-1' } }],
    ['android', { google: { obfuscatedAccountId: 'order-1' } }],
  ])('on %s, orderId is sent as %j', async (platform, expectedRequest) => {
    await createBilling(platform).purchase('yearly', 'order-1');
    expect(store.requestPurchase.mock.lastCall[0].request).toMatchObject(expectedRequest);
  });

  test('a new Google Play subscriber gets the trial offer', async () => {
    await createBilling('android').purchase('yearly');
    expect(store.requestPurchase.mock.lastCall[0].request.google).toEqual({
      skus: ['app.mesura.pro.yearly'],
      subscriptionOffers: [{ sku: 'app.mesura.pro.yearly', offerToken: 'introductory-offer' }],
    });
  });

  test.each([
    ['monthly', 'yearly'],
    ['yearly', 'monthly'],
  ])('a Google Play change from %s to %s is immediate and uncharged', async (oldPlan, newPlan) => {
    store.fetchProducts.mockResolvedValue([
      { ...buildPlayProduct(buildFreePhase('P1W')), id: `app.mesura.pro.${newPlan}` },
    ]);
    store.getAvailablePurchases.mockResolvedValue([buildPurchase(oldPlan)]);
    await createBilling('android').purchase(newPlan);
    expect(store.requestPurchase.mock.lastCall[0].request.google).toMatchObject({
      purchaseToken: `${oldPlan}-token`,
      subscriptionOffers: [{ offerToken: 'base-offer' }],
      subscriptionProductReplacementParams: {
        oldProductId: `app.mesura.pro.${oldPlan}`,
        replacementMode: 'without-proration',
      },
    });
  });
});

describe('restore on iOS', () => {
  const buildTransaction = (purchaseToken, transactionDate) =>
    buildPurchase('monthly', {
      id: purchaseToken,
      purchaseToken,
      transactionDate,
      originalTransactionIdentifierIOS: 'original',
    });

  test('returns the latest transaction of a subscription in billing grace', async () => {
    // OpenIAP omits transactions past their expiry date unless the option is false.
    store.getAvailablePurchases.mockImplementation(async (options) =>
      options?.onlyIncludeActiveItemsIOS === false
        ? [buildTransaction('latest', 2), buildTransaction('first', 1)]
        : [],
    );
    expect(getTokens(await createBilling('ios').restore())).toEqual(['latest']);
  });

  test.each(['user-cancelled', 'sync-error'])('reads the purchases after %s', async (code) => {
    store.restorePurchases.mockRejectedValue({ code });
    store.getAvailablePurchases.mockResolvedValue([buildTransaction('latest', 1)]);
    expect(getTokens(await createBilling('ios').restore())).toEqual(['latest']);
  });

  test('rejects if the sync fails and the phone has no purchase', async () => {
    store.restorePurchases.mockRejectedValue({ code: 'network-error' });
    await expect(createBilling('ios').restore()).rejects.toEqual({ code: 'network-error' });
  });
});

describe('receipts', () => {
  test('onReceipt reports a renewal', () => {
    const listener = jest.fn();
    createBilling('ios').onReceipt(listener);
    emitPurchase(buildPurchase('monthly'));
    expect(listener).toHaveBeenCalledWith(expect.objectContaining({ token: 'monthly-token' }));
  });

  test('onReceipt does not repeat the receipt that purchase returns', async () => {
    const listener = jest.fn();
    const billing = createBilling('ios');
    billing.onReceipt(listener);
    store.requestPurchase.mockImplementation(async () => {
      emitPurchase(buildPurchase('yearly'));
      return null;
    });
    expect(await billing.purchase('yearly')).toMatchObject({ kind: 'paid' });
    expect(listener).not.toHaveBeenCalled();
  });

  test('restore returns only completed Pro purchases', async () => {
    store.getAvailablePurchases.mockResolvedValue([
      buildPurchase('yearly'),
      buildPurchase('monthly', { purchaseState: 'pending' }),
      buildPurchase('monthly', { productId: 'other.product' }),
    ]);
    expect(getTokens(await createBilling('android').restore())).toEqual(['yearly-token']);
  });

  test('unfinished returns unacknowledged Google Play purchases', async () => {
    store.getAvailablePurchases.mockResolvedValue([
      buildPurchase('yearly', { isAcknowledgedAndroid: false }),
      buildPurchase('monthly', { isAcknowledgedAndroid: true }),
    ]);
    expect(getTokens(await createBilling('android').unfinished())).toEqual(['yearly-token']);
  });

  test('unfinished returns pending App Store transactions', async () => {
    store.getPendingTransactionsIOS.mockResolvedValue([buildPurchase('monthly')]);
    expect(getTokens(await createBilling('ios').unfinished())).toEqual(['monthly-token']);
  });
});
