import type { PlanId } from '@mesura/core/subscription/plans';
import type { IntroductoryPrice, Plan } from '@mesura/core/subscription/pricing';
import { getLocales } from 'expo-localization';
import type { Billing, PurchaseOutcome, Receipt } from '@/ports/billing';
import { askInSheet } from './sheet';
import { readStoreAccount, storeOnPhone, tellStore, type StoreOrder } from './storeAccount';

const listeners = new Set<(receipt: Receipt) => void>();

async function reachStore() {
  if (!storeOnPhone.getState().reachable) throw new Error('The local store is switched off.');
  return readStoreAccount();
}

const receiptOf = (token: string): Receipt => ({
  token,
  finish: async () => void storeOnPhone.setState({ unfinishedToken: null }),
});

async function chargeOrder(order: StoreOrder) {
  const { token } = await tellStore('buy', {
    ...order,
    trial: storeOnPhone.getState().offersTrial,
  });
  if (!token) throw new Error('The local store sold nothing.');
  storeOnPhone.setState({ unfinishedToken: token, pendingOrder: null });
  return receiptOf(token);
}

export async function payOutsideApp(order: StoreOrder) {
  const receipt = await chargeOrder(order);
  listeners.forEach((listener) => listener(receipt));
}

async function getPlans(): Promise<Plan[]> {
  const { entitlement } = await reachStore();
  const inSpain = getLocales()[0].regionCode === 'ES';
  const { offersTrial, offersIntroductoryPrice } = storeOnPhone.getState();
  const formatPrice = (price: number) =>
    inSpain ? `${String(price).replace('.', ',')}\u00a0€` : `$${price}`;
  const introductoryPrices: Record<PlanId, IntroductoryPrice> = {
    yearly: {
      displayPrice: formatPrice(24.99),
      period: { count: 1, unit: 'year' },
      periodCount: 1,
    },
    monthly: {
      displayPrice: formatPrice(2.99),
      period: { count: 1, unit: 'month' },
      periodCount: 3,
    },
  };
  const buildPlan = (id: PlanId, price: number): Plan => ({
    id,
    price,
    currency: inSpain ? 'EUR' : 'USD',
    displayPrice: formatPrice(price),
    trial: offersTrial && !entitlement ? { count: 7, unit: 'day' } : undefined,
    introductoryPrice: offersIntroductoryPrice && !entitlement ? introductoryPrices[id] : undefined,
  });
  return [buildPlan('yearly', 39.99), buildPlan('monthly', 6.99)];
}

async function purchase(plan: PlanId, orderId?: string): Promise<PurchaseOutcome> {
  const { token, entitlement } = await reachStore();
  if (token && (entitlement?.nextPlan ?? entitlement?.plan) === plan)
    return { kind: 'alreadyOwned' };

  const choice = await askInSheet(`Mesura Pro, ${plan}`, 'No money changes hands.', [
    'Pay',
    'Decline the card',
    'Wait for approval',
    'Pay, and never tell the app',
    'Cancel',
  ]);
  if (choice === 'Cancel') return { kind: 'cancelled' };
  if (choice === 'Decline the card') return { kind: 'failed' };
  if (choice === 'Wait for approval') {
    storeOnPhone.setState({ pendingOrder: { plan, orderId } });
    return { kind: 'pending' };
  }
  const receipt = await chargeOrder({ plan, orderId });
  // As if the app were killed here: only its next launch finds the receipt.
  if (choice === 'Pay, and never tell the app') return new Promise(() => undefined);
  return { kind: 'paid', receipt };
}

async function manage() {
  await reachStore();
  const choice = await askInSheet('Your subscriptions', 'Mesura Pro', [
    'Pay and keep renewing',
    'Stop renewing',
    'Done',
  ]);
  if (choice !== 'Done') await tellStore(choice === 'Stop renewing' ? 'cancel' : 'resume');
}

/** Plays the App Store, whose place the dev backend gives to the local store's verifier. */
export const createLocalBilling = (): Billing => ({
  store: 'app_store',
  getPlans,
  purchase: (plan, orderId) => purchase(plan, orderId).catch(() => ({ kind: 'storeUnreachable' })),
  async restore() {
    const { token } = await reachStore();
    return token ? [receiptOf(token)] : [];
  },
  isPro: async () => (await reachStore()).token !== null,
  async unfinished() {
    await storeOnPhone.persist.rehydrate();
    const { unfinishedToken } = storeOnPhone.getState();
    return unfinishedToken ? [receiptOf(unfinishedToken)] : [];
  },
  onReceipt(listener) {
    listeners.add(listener);
    return () => void listeners.delete(listener);
  },
  manage,
});
