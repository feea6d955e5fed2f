import { createOrder } from '@mesura/core/contract/subscription';
import type { PlanId } from '@mesura/core/subscription/plans';
import { createStore } from 'zustand';
import { logError } from '@/errors/logError';
import type { Receipt } from '@/ports/billing';
import type { Foundation } from '@/runtime/foundation';
import type { EntitlementCache } from './entitlementCache';
import { createOpenOrder, type OrderState } from './openOrder';
import { createReceiptOutbox, type OutboxState, type Upload } from './receiptOutbox';

/** The results that leave the plan unchanged. Each has a notice. */
const CHECKOUT_ERRORS = [
  'cancelled',
  'failed',
  'rejected',
  'nothingToRestore',
  'needsTakeOver',
  'storeUnreachable',
  'serverUnreachable',
  'offline',
] as const;
type CheckoutError = (typeof CHECKOUT_ERRORS)[number];

export type CheckoutResult =
  CheckoutError | 'subscribed' | 'restored' | 'pending' | 'unverified' | 'ignored';

export const findCheckoutError = (result?: CheckoutResult) =>
  CHECKOUT_ERRORS.find((error) => error === result);

export interface CheckoutState extends OutboxState, OrderState {
  operation: 'buying' | 'restoring' | null;
}

/** The purchase and restore workflows, from the store's sheet to a verified entitlement. */
export function createCheckout(base: Foundation, cache: EntitlementCache) {
  const { api, events, network, services } = base;
  const { billing } = services;
  const outbox = createReceiptOutbox(base, cache);
  const order = createOpenOrder(base);
  const store = createStore<CheckoutState>(() => ({
    operation: null,
    verifying: null,
    pendingFor: null,
  }));
  let restoreUploads: Upload[] = [];

  order.store.subscribe((state) => store.setState(state));
  outbox.store.subscribe((state, previous) => {
    store.setState(state);
    if (previous.verifying === 'payment' && state.verifying !== 'payment') void order.close();
  });

  function getRestoreResult(): CheckoutResult {
    const statuses = restoreUploads.map(({ status }) => status);
    if (statuses.includes('unverified')) return 'unverified';
    if (cache.store.getState().isPro) return 'restored';
    if (statuses.includes('needsTakeOver')) return 'needsTakeOver';
    return statuses.includes('rejected') ? 'rejected' : 'nothingToRestore';
  }

  async function uploadRestored(receipts: Receipt[], reason: 'restore' | 'transfer') {
    restoreUploads = await outbox.uploadReceipts(async () => receipts, reason);
    // The account may hold Pro from the other store.
    if (receipts.length === 0) await cache.refresh();
    return getRestoreResult();
  }

  async function restorePurchases(): Promise<CheckoutResult> {
    const receipts = await billing
      .restore()
      .catch((error) => logError('subscription.restore', error));
    return receipts ? uploadRestored(receipts, 'restore') : 'storeUnreachable';
  }

  function transferPurchases() {
    const uploads = restoreUploads.filter(({ status }) => status === 'needsTakeOver');
    return uploadRestored(
      uploads.map(({ receipt }) => receipt),
      'transfer',
    );
  }

  async function verifyPayment(receipt: Receipt): Promise<CheckoutResult> {
    const [upload] = await outbox.uploadReceipts(async () => [receipt], 'payment');
    // The App Store answers a purchase of the current plan with its existing transaction.
    if (upload?.status === 'needsTakeOver') return uploadRestored([receipt], 'restore');
    if (upload?.status !== 'verified') return upload?.status ?? 'unverified';
    // A store can return an old, expired transaction instead of a new one.
    return cache.store.getState().isPro ? 'subscribed' : 'failed';
  }

  async function buyPlan(planId: PlanId): Promise<CheckoutResult> {
    order.publishState();
    if (store.getState().pendingFor) return 'pending';
    const reply = await api.call(createOrder, {});
    if (!reply.ok) return 'serverUnreachable';

    await order.open();
    const outcome = await billing.purchase(planId, reply.value.orderId);
    if (outcome.kind === 'paid') return verifyPayment(outcome.receipt);
    if (outcome.kind === 'pending') {
      const { receipt } = outcome;
      await order.markPending({ isListedByStore: receipt !== undefined });
      // With the token, the server can acknowledge the payment while the app is closed.
      if (receipt) await uploadInBackground(async () => [receipt]);
      return 'pending';
    }
    await order.close();
    return outcome.kind === 'alreadyOwned' ? restorePurchases() : outcome.kind;
  }

  /** A call during another operation, such as a double tap, resolves to `ignored`. */
  async function runOperation(
    operation: CheckoutState['operation'],
    callback: () => Promise<CheckoutResult>,
  ): Promise<CheckoutResult> {
    if (store.getState().operation) return 'ignored';
    if (!network.isOnline()) return 'offline';
    store.setState({ operation });
    return callback().finally(() => store.setState({ operation: null }));
  }

  async function uploadInBackground(getReceipts: () => Promise<Receipt[]>) {
    const reason = order.isByCurrentUser() ? 'payment' : 'background';
    try {
      const uploads = await outbox.uploadReceipts(getReceipts, reason);
      const hasCleared = uploads.some(({ receipt }) => !receipt.isPending);
      if (hasCleared && store.getState().pendingFor === 'otherAccount') await order.close();
    } catch (error) {
      logError('subscription.listReceipts', error);
      // Receipts that are already queued do not need the store.
      await outbox.flushQueue();
    }
  }

  async function listUnfinished() {
    const receipts = await billing.unfinished();
    await order.syncWithStore(receipts);
    return receipts;
  }

  async function uploadUnfinished() {
    // Closing the store's sheet emits `foreground`; `buyPlan` uploads that receipt itself.
    if (!store.getState().operation) await uploadInBackground(listUnfinished);
  }

  function start() {
    const cleanups = [
      outbox.start(),
      billing.onReceipt((receipt) => void uploadInBackground(async () => [receipt])),
      events.on(['foreground', 'online'], () => void uploadUnfinished()),
      events.on(['foreground', 'timeChanged', 'accountChanged'], order.publishState),
    ];
    void uploadUnfinished();
    return () => cleanups.forEach((cleanup) => cleanup());
  }

  return {
    store,
    load: order.publishState,
    start,
    uploadUnfinished,
    buyPlan: (planId: PlanId) => runOperation('buying', () => buyPlan(planId)),
    restore: () => runOperation('restoring', restorePurchases),
    /** After `needsTakeOver`: moves the purchase from the other account to this one. */
    transferPurchases: () => runOperation('restoring', transferPurchases),
    /** After a restore ended as `unverified`: resolves to the result of its retries. */
    waitForRestore: () => outbox.waitForVerification().then(getRestoreResult),
    retryVerification: outbox.flushQueue,
  };
}
