import type { PlanId, StoreName } from '@mesura/core/subscription/plans';
import type { Plan } from '@mesura/core/subscription/pricing';

/** A store's proof of payment, which only the server verifies. */
export interface Receipt {
  token: string;
  /** The payment has not cleared. Only Google Play issues a token that early. */
  isPending?: boolean;
  /** Tells the store that Pro was delivered. Until then the store redelivers the receipt. */
  finish(): Promise<void>;
}

export type PurchaseOutcome =
  | { kind: 'paid'; receipt: Receipt }
  | { kind: 'pending'; receipt?: Receipt }
  | { kind: 'cancelled' | 'failed' | 'storeUnreachable' | 'alreadyOwned' };

/** The phone's app store. All but `purchase` reject when it cannot be reached. */
export interface Billing {
  store: StoreName;
  getPlans(): Promise<Plan[]>;
  /**
   * Shows the store's sheet. For a subscriber, it replaces the plan that they have. The store
   * reports `orderId`, a UUID, to the server with the purchase.
   */
  purchase(planId: PlanId, orderId?: string): Promise<PurchaseOutcome>;
  /** The store account's subscriptions, possibly lapsed. The store may ask the user to sign in. */
  restore(): Promise<Receipt[]>;
  /** Whether the store account holds a subscription. A hint only: the server grants Pro. */
  isPro(): Promise<boolean>;
  /** Receipts that are pending, or were paid and never finished. */
  unfinished(): Promise<Receipt[]>;
  /** Reports payments outside `purchase`, such as renewals. Returns an unsubscribe function. */
  onReceipt(listener: (receipt: Receipt) => void): () => void;
  /** Opens the store's own page for cancelling or changing the way of payment. */
  manage(planId: PlanId): Promise<void>;
}
