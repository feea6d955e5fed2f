import type { PlanId } from '@mesura/core/subscription/plans';
import type { Plan } from '@mesura/core/subscription/pricing';
import { getLocales } from 'expo-localization';
import type { Billing, PurchaseOutcome, Receipt } from '@/ports/billing';
import { askInSheet } from './sheet';
import { readStoreAccount, storeOnPhone, tellStore } from './storeAccount';

const listeners = new Set<(receipt: Receipt) => void>();

async function reachStore() {
  if (!storeOnPhone.getState().reachable) throw new Error('The local store is switched off.');
  return readStoreAccount();
}

const receiptOf = (token: string): Receipt => ({
  token,
  finish: async () => void storeOnPhone.setState({ unfinishedToken: null }),
});

async function charge(plan: PlanId) {
  const { token } = await tellStore('buy', { plan, trial: storeOnPhone.getState().offersTrial });
  if (!token) throw new Error('The local store sold nothing.');
  storeOnPhone.setState({ unfinishedToken: token, pendingPlan: null });
  return receiptOf(token);
}

export async function payOutsideApp(plan: PlanId) {
  const receipt = await charge(plan);
  listeners.forEach((listener) => listener(receipt));
}

async function getPlans(): Promise<Plan[]> {
  const { entitlement } = await reachStore();
  const inSpain = getLocales()[0].regionCode === 'ES';
  const plan = (id: PlanId, price: number): Plan => ({
    id,
    price,
    currency: inSpain ? 'EUR' : 'USD',
    displayPrice: inSpain ? `${String(price).replace('.', ',')}\u00a0€` : `$${price}`,
    trial:
      storeOnPhone.getState().offersTrial && !entitlement ? { count: 7, unit: 'day' } : undefined,
  });
  return [plan('yearly', 39.99), plan('monthly', 6.99)];
}

async function purchase(plan: PlanId): Promise<PurchaseOutcome> {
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
    storeOnPhone.setState({ pendingPlan: plan });
    return { kind: 'pending' };
  }
  const receipt = await charge(plan);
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
  purchase: (plan) => purchase(plan).catch(() => ({ kind: 'storeUnreachable' })),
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
