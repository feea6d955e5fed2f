import { DAY_MS, type Instant } from '@mesura/core/days';
import type { PlanId } from '@mesura/core/subscription/plans';
import { createStore } from 'zustand';
import { logError } from '@/errors/logError';
import type { Receipt } from '@/ports/billing';
import type { Foundation } from '@/runtime/foundation';
import type { EntitlementCache } from './entitlementCache';
import { createReceiptOutbox } from './receiptOutbox';

/** No store reports a declined pending payment, so an open order expires after this time. */
const ORDER_TTL_MS = 3 * DAY_MS;

export type CheckoutError =
  'failed' | 'rejected' | 'nothingToRestore' | 'storeUnreachable' | 'offline';

export type CheckoutResult =
  CheckoutError | 'subscribed' | 'restored' | 'cancelled' | 'pending' | 'unverified';

export interface CheckoutState {
  operation: 'buying' | 'restoring' | null;
  /** A receipt from this phone's purchase or restore is awaiting server verification. */
  confirming: boolean;
  /** The store is waiting for a parent's approval or a slow payment. */
  pending: boolean;
}

interface Order {
  placedAt: Instant;
  pending: boolean;
}

/** The purchase and restore workflows, from the store's sheet to a verified entitlement. */
export function createCheckout(base: Foundation, cache: EntitlementCache) {
  const { clock, events, network, services, settings } = base;
  const { billing } = services;
  const outbox = createReceiptOutbox(base, cache);
  // Persisted, so a payment that completes after a restart is still attributed to this phone.
  // Without an open order a receipt is a renewal, which must not take Pro from a newer phone.
  const savedOrder = settings.define<Order | null>('openOrder', null);
  const store = createStore<CheckoutState>(() => ({
    operation: null,
    confirming: false,
    pending: false,
  }));

  function getOpenOrder() {
    const order = savedOrder.get();
    return order && clock.now() - order.placedAt < ORDER_TTL_MS ? order : null;
  }

  const publishOrder = () => store.setState({ pending: getOpenOrder()?.pending ?? false });

  async function saveOrder(order: Order | null) {
    // A storage failure must not block the purchase; Restore recovers it.
    await savedOrder.set(order).catch((error) => logError('subscription.saveOrder', error));
    publishOrder();
  }

  outbox.store.subscribe(({ confirming }, previous) => {
    store.setState({ confirming });
    if (previous.confirming && !confirming) void saveOrder(null);
  });

  async function restorePurchases(): Promise<CheckoutResult> {
    const receipts = await billing
      .restore()
      .catch((error) => logError('subscription.restore', error));
    if (!receipts) return 'storeUnreachable';
    const statuses = await outbox.uploadReceipts(async () => receipts, { takeOver: true });
    if (statuses.includes('unverified')) return 'unverified';
    // The account may hold Pro from the other store.
    if (receipts.length === 0) await cache.refresh();
    if (cache.store.getState().isPro) return 'restored';
    return statuses.includes('rejected') ? 'rejected' : 'nothingToRestore';
  }

  async function verifyPayment(receipt: Receipt): Promise<CheckoutResult> {
    const [status] = await outbox.uploadReceipts(async () => [receipt], { takeOver: true });
    if (status !== 'verified') return status ?? 'unverified';
    // A store can return an old, expired transaction instead of a new one.
    return cache.store.getState().isPro ? 'subscribed' : 'failed';
  }

  async function buyPlan(planId: PlanId): Promise<CheckoutResult> {
    const previousOrder = getOpenOrder();
    await saveOrder(previousOrder ?? { placedAt: clock.now(), pending: false });
    const outcome = await billing.purchase(planId);
    if (outcome.kind === 'paid') return verifyPayment(outcome.receipt);

    const isPending = outcome.kind === 'pending';
    await saveOrder(isPending ? { placedAt: clock.now(), pending: true } : previousOrder);
    return outcome.kind === 'alreadyOwned' ? restorePurchases() : outcome.kind;
  }

  /** A call during another operation, such as a double tap, resolves to `cancelled`. */
  async function runOperation(
    operation: CheckoutState['operation'],
    callback: () => Promise<CheckoutResult>,
  ): Promise<CheckoutResult> {
    if (store.getState().operation) return 'cancelled';
    if (!network.isOnline()) return 'offline';
    store.setState({ operation });
    return callback().finally(() => store.setState({ operation: null }));
  }

  function uploadInBackground(getReceipts: () => Promise<Receipt[]>) {
    // If the store is unreachable, receipts that are already queued are still retried.
    void outbox.uploadReceipts(getReceipts, { takeOver: !!getOpenOrder() }).catch((error) => {
      logError('subscription.uploadReceipts', error);
      return outbox.flushQueue();
    });
  }

  function uploadUnfinished() {
    // Closing the store's sheet emits `foreground`; `buyPlan` uploads that receipt itself.
    if (!store.getState().operation) uploadInBackground(() => billing.unfinished());
  }

  function start() {
    const cleanups = [
      outbox.start(),
      billing.onReceipt((receipt) => uploadInBackground(async () => [receipt])),
      events.on(['foreground', 'online'], uploadUnfinished),
      events.on(['timeChanged'], publishOrder),
    ];
    uploadUnfinished();
    return () => cleanups.forEach((cleanup) => cleanup());
  }

  return {
    store,
    load: publishOrder,
    start,
    buyPlan: (planId: PlanId) => runOperation('buying', () => buyPlan(planId)),
    restore: () => runOperation('restoring', restorePurchases),
    retryVerification: outbox.flushQueue,
  };
}
