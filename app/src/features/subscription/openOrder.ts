import { DAY_MS, type Instant } from '@mesura/core/days';
import { createStore } from 'zustand';
import { logError } from '@/errors/logError';
import type { Receipt } from '@/ports/billing';
import type { Foundation } from '@/runtime/foundation';

/** The App Store never reports a declined Ask to Buy request. It discards one after 24 hours. */
const ORDER_TTL_MS = DAY_MS;

interface Order {
  placedAt: Instant;
  /** The signed-in buyer. Undefined for a guest. */
  accountId?: string;
  pending: boolean;
  /** The store lists the pending payment until it ends, so the order does not expire. */
  isListedByStore?: boolean;
}

export interface OrderState {
  /** Whose payment is waiting for a parent's approval or a slow payment method. */
  pendingFor: 'currentUser' | 'otherAccount' | null;
}

/** The purchase that this phone started and the server has not verified. It survives a restart. */
export function createOpenOrder({ clock, phoneSettings, session }: Foundation) {
  const savedOrder = phoneSettings.define<Order | null>('openOrder', null);
  const store = createStore<OrderState>(() => ({ pendingFor: null }));

  function getOrder() {
    const order = savedOrder.get();
    const isOpen = order && (order.isListedByStore || clock.now() - order.placedAt < ORDER_TTL_MS);
    return isOpen ? order : null;
  }

  function isByCurrentUser() {
    const order = getOrder();
    return order !== null && session.isCurrentUser(order.accountId);
  }

  function publishState() {
    const buyer = isByCurrentUser() ? 'currentUser' : 'otherAccount';
    store.setState({ pendingFor: getOrder()?.pending ? buyer : null });
  }

  async function saveOrder(order: Order | null) {
    // A storage failure must not block the purchase.
    const saving = savedOrder
      .set(order)
      .catch((error) => logError('subscription.saveOrder', error));
    publishState();
    await saving;
  }

  const buildOrder = () => ({
    placedAt: clock.now(),
    accountId: session.getAccountId(),
    pending: false,
  });

  const markPending = (options: Pick<Order, 'isListedByStore'>) =>
    saveOrder({ ...(getOrder() ?? buildOrder()), ...options, pending: true });

  return {
    store,
    publishState,
    isByCurrentUser,
    markPending,
    open: () => saveOrder(buildOrder()),
    close: () => saveOrder(null),
    /** A listed payment that leaves `unfinished` was declined, or acknowledged by the server. */
    async syncWithStore(unfinished: Receipt[]) {
      if (unfinished.some(({ isPending }) => isPending))
        await markPending({ isListedByStore: true });
      else if (unfinished.length === 0 && getOrder()?.isListedByStore) await saveOrder(null);
    },
  };
}
