import * as iap from 'expo-iap';
import { Platform } from 'react-native';
import { createStoreBilling } from '.';
import { appStoreProduct, buildPlayProduct, buildPurchase } from './billing.fixtures';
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
  store.fetchProducts.mockResolvedValue([buildPlayProduct('P1W')]);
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
    store.fetchProducts.mockResolvedValue([buildPlayProduct(period)]);
    const [plan] = await createBilling('android').getPlans();
    expect(plan.trial).toEqual(expectedTrial);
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

  test('a pending Google Play payment yields no receipt', async () => {
    store.requestPurchase.mockResolvedValue([
      buildPurchase('yearly', { purchaseState: 'pending' }),
    ]);
    expect(await createBilling('android').purchase('yearly')).toEqual({ kind: 'pending' });
  });

  test('a new Google Play subscriber gets the trial offer', async () => {
    await createBilling('android').purchase('yearly');
    expect(store.requestPurchase.mock.lastCall[0].request.google).toEqual({
      skus: ['app.mesura.pro.yearly'],
      subscriptionOffers: [{ sku: 'app.mesura.pro.yearly', offerToken: 'trial-offer' }],
    });
  });

  test('buying yearly replaces a monthly Google Play subscription', async () => {
    store.getAvailablePurchases.mockResolvedValue([buildPurchase('monthly')]);
    await createBilling('android').purchase('yearly');
    expect(store.requestPurchase.mock.lastCall[0].request.google).toMatchObject({
      purchaseToken: 'monthly-token',
      subscriptionOffers: [{ offerToken: 'base-offer' }],
      subscriptionProductReplacementParams: { oldProductId: 'app.mesura.pro.monthly' },
    });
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
