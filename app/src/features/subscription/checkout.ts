import { DAY_MS, type Instant } from '@mesura/core/days';
import type { PlanId } from '@mesura/core/subscription/plans';
import { createStore } from 'zustand';
import type { Receipt } from '@/ports/billing';
import type { Foundation } from '@/runtime/foundation';
import type { EntitlementCache } from './entitlementCache';
import { createReceiptOutbox } from './receiptOutbox';

/** No store says when a pending payment is turned down, so it counts as over after this long. */
const PENDING_LIFETIME_MS = 3 * DAY_MS;

export type CheckoutResult =
  | 'subscribed'
  | 'restored'
  | 'cancelled'
  | 'pending'
  | 'unverified'
  | 'failed'
  | 'rejected'
  | 'nothingToRestore'
  | 'storeUnreachable'
  | 'offline';

export interface CheckoutState {
  busy: 'buying' | 'restoring' | null;
  /** Paid, and the server has yet to confirm it. */
  confirming: boolean;
  /** The store is waiting for a parent's approval or a slow payment. */
  pending: boolean;
}

interface Order {
  placedAt: Instant;
  pending: boolean;
}

/** Buying and restoring, and seeing each payment through to Pro. */
export function createCheckout(base: Foundation, cache: EntitlementCache) {
  const { clock, events, network, services, settings } = base;
  const { billing } = services;
  const outbox = createReceiptOutbox(base, cache);
  // It outlives the app, so a payment that lands later is still known to be this phone's. Without
  // one, a receipt is a mere renewal, and must not take Pro back from the user's new phone.
  const openOrder = settings.define<Order | null>('openOrder', null);
  const store = createStore<CheckoutState>(() => ({
    busy: null,
    confirming: false,
    pending: false,
  }));

  function publishOrder() {
    const order = openOrder.get();
    const recent = order !== null && clock.now() - order.placedAt < PENDING_LIFETIME_MS;
    store.setState({ pending: recent && order.pending });
  }

  async function setOrder(order: Order | null) {
    // A full disk must not stop a purchase; Restore covers the rare loss.
    await openOrder.set(order).catch(() => undefined);
    publishOrder();
  }

  outbox.store.subscribe(({ confirming }, before) => {
    store.setState({ confirming });
    if (before.confirming && !confirming) void setOrder(null);
  });

  async function restore(): Promise<CheckoutResult> {
    const receipts = await billing.restore().catch(() => undefined);
    if (!receipts) return 'storeUnreachable';
    const verdicts = await outbox.send(async () => receipts, true);
    if (verdicts.includes('unverified')) return 'unverified';
    // The account may hold Pro from the other store.
    if (receipts.length === 0) await cache.refresh();
    if (cache.store.getState().isPro) return 'restored';
    return verdicts.includes('rejected') ? 'rejected' : 'nothingToRestore';
  }

  async function buy(planId: PlanId): Promise<CheckoutResult> {
    const earlier = openOrder.get();
    await setOrder(earlier ?? { placedAt: clock.now(), pending: false });
    const outcome = await billing.purchase(planId);
    if (outcome.kind === 'paid') {
      const [verdict = 'unverified'] = await outbox.send(async () => [outcome.receipt], true);
      if (verdict !== 'verified') return verdict;
      // A store can answer with an old, lapsed transaction in place of a new one.
      return cache.store.getState().isPro ? 'subscribed' : 'failed';
    }
    await setOrder(outcome.kind === 'pending' ? { placedAt: clock.now(), pending: true } : earlier);
    return outcome.kind === 'alreadyOwned' ? restore() : outcome.kind;
  }

  async function oneAtATime(busy: CheckoutState['busy'], work: () => Promise<CheckoutResult>) {
    if (store.getState().busy) return 'cancelled';
    if (!network.isOnline()) return 'offline';
    store.setState({ busy });
    return work().finally(() => store.setState({ busy: null }));
  }

  const deliver = (collect: () => Promise<Receipt[]>) =>
    void outbox.send(collect, openOrder.get() !== null).catch(outbox.retryNow);

  function start() {
    const collectUnfinished = () => {
      // The store's sheet sends the app to the back and front again; `buy` has that receipt.
      if (!store.getState().busy) deliver(() => billing.unfinished());
    };
    const stops = [
      outbox.start(),
      billing.onReceipt((receipt) => deliver(async () => [receipt])),
      events.on(['foreground', 'online'], collectUnfinished),
      events.on(['timeChanged'], publishOrder),
    ];
    collectUnfinished();
    return () => stops.forEach((stop) => stop());
  }

  return {
    store,
    load: publishOrder,
    start,
    buy: (planId: PlanId) => oneAtATime('buying', () => buy(planId)),
    restore: () => oneAtATime('restoring', restore),
    retryNow: outbox.retryNow,
  };
}
