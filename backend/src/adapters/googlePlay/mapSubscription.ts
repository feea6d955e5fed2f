import type { Instant } from '@mesura/core/days';
import { findPlanId } from '@mesura/core/subscription/plans';
import type { Purchase, Renewal } from '@mesura/core/subscription/purchase';
import { z } from 'zod';
import { InvalidReceiptError } from '../../subscription/storeVerifier';

const instant = z.iso.datetime({ offset: true }).transform((text) => Date.parse(text));

/** The fields of `SubscriptionPurchaseV2` that the entitlement depends on. */
const subscriptionResponse = z.object({
  subscriptionState: z.string(),
  acknowledgementState: z.string().optional(),
  startTime: instant.optional(),
  linkedPurchaseToken: z.string().optional(),
  externalAccountIdentifiers: z
    .object({ obfuscatedExternalAccountId: z.string().optional() })
    .optional(),
  testPurchase: z.object({}).optional(),
  lineItems: z.array(
    z.object({
      productId: z.string(),
      expiryTime: instant.optional(),
      latestSuccessfulOrderId: z.string().optional(),
      offerPhase: z.object({ freeTrial: z.object({}).optional() }).optional(),
      deferredItemReplacement: z.object({ productId: z.string() }).optional(),
    }),
  ),
});

interface StateMapping {
  intent: Renewal['intent'];
  /** Whether access lasts until `expiryTime`. */
  hasAccess: boolean;
  /** Whether the first payment was completed. */
  wasPaid: boolean;
}

const UNKNOWN_STATE: StateMapping = { intent: 'cancel', hasAccess: false, wasPaid: false };
const STATES: Record<string, StateMapping> = {
  SUBSCRIPTION_STATE_ACTIVE: { intent: 'renew', hasAccess: true, wasPaid: true },
  SUBSCRIPTION_STATE_CANCELED: { intent: 'cancel', hasAccess: true, wasPaid: true },
  SUBSCRIPTION_STATE_IN_GRACE_PERIOD: { intent: 'retry_payment', hasAccess: true, wasPaid: true },
  SUBSCRIPTION_STATE_ON_HOLD: { intent: 'retry_payment', hasAccess: false, wasPaid: true },
  SUBSCRIPTION_STATE_PAUSED: { intent: 'pause', hasAccess: false, wasPaid: true },
  SUBSCRIPTION_STATE_EXPIRED: { intent: 'cancel', hasAccess: false, wasPaid: true },
  SUBSCRIPTION_STATE_PENDING: { intent: 'await_first_payment', hasAccess: false, wasPaid: false },
  SUBSCRIPTION_STATE_PENDING_PURCHASE_CANCELED: UNKNOWN_STATE,
};

/** Maps a `subscriptionsv2.get` response body that was requested at `asOf`. */
export function mapSubscription(token: string, body: unknown, asOf: Instant) {
  const subscription = subscriptionResponse.parse(body);
  // A deferred plan change lists both plans; the one that has not started has no `expiryTime`.
  const [item] = subscription.lineItems.sort((a, b) => (b.expiryTime ?? 0) - (a.expiryTime ?? 0));
  const plan = findPlanId(item?.productId);
  if (!item || !plan) throw new InvalidReceiptError('productId is not a Pro subscription');

  const { intent, hasAccess, wasPaid } = STATES[subscription.subscriptionState] ?? UNKNOWN_STATE;
  const expiryTime = item.expiryTime ?? asOf;
  const purchase: Purchase = {
    store: 'google_play',
    id: token,
    sandbox: subscription.testPurchase !== undefined,
    periods: [
      {
        id: item.latestSuccessfulOrderId ?? 'no-order',
        asOf,
        plan,
        trial: item.offerPhase?.freeTrial !== undefined,
        // A pending purchase has no `startTime`; 0 sorts it before the period that is paid later.
        startsAt: subscription.startTime ?? 0,
        endsAt: hasAccess ? expiryTime : Math.min(expiryTime, asOf),
        refunded: false,
      },
    ],
    renewal: { asOf, intent, plan: findPlanId(item.deferredItemReplacement?.productId) },
  };

  return {
    purchase,
    productId: item.productId,
    orderId: subscription.externalAccountIdentifiers?.obfuscatedExternalAccountId,
    replacedId: wasPaid ? subscription.linkedPurchaseToken : undefined,
    needsAcknowledgement:
      hasAccess && subscription.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_PENDING',
  };
}
