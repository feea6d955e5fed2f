import { randomUUID } from 'node:crypto';
import { DAY_MS, type Instant } from '@mesura/core/days';
import { deriveEntitlement, grantsPro } from '@mesura/core/subscription/entitlement';
import type { PlanId } from '@mesura/core/subscription/plans';
import type { Period, Purchase, Renewal } from '@mesura/core/subscription/purchase';

const PERIOD_MS = { monthly: 30 * DAY_MS, yearly: 365 * DAY_MS };
const TRIAL_MS = 7 * DAY_MS;
const GRACE_MS = 16 * DAY_MS;

export const storeEvents = [
  'renew',
  'cancel',
  'grace',
  'hold',
  'pause',
  'resume',
  'expire',
  'refund',
] as const;
export type StoreEvent = (typeof storeEvents)[number];

export interface Order {
  plan: PlanId;
  trial: boolean;
}

/** The local store's record: only the latest period, as in an App Store status response. */
export interface LocalSubscription {
  id: string;
  period: Omit<Period, 'asOf'>;
  renewal: Omit<Renewal, 'asOf'>;
}

export const buildPurchase = (
  { id, period, renewal }: LocalSubscription,
  asOf: Instant,
): Purchase => ({
  store: 'app_store',
  id,
  sandbox: false,
  periods: [{ ...period, asOf }],
  renewal: { ...renewal, asOf },
});

export const isActive = (subscription: LocalSubscription, now: Instant) =>
  grantsPro(deriveEntitlement(buildPurchase(subscription, now), now), now);

export function startPeriod(id: string, { plan, trial }: Order, now: Instant): LocalSubscription {
  const endsAt = now + (trial ? TRIAL_MS : PERIOD_MS[plan]);
  return {
    id,
    period: { id: randomUUID(), plan, trial, startsAt: now, endsAt, refunded: false },
    renewal: { intent: 'renew', plan },
  };
}

/** An upgrade to yearly starts at `now`; any other change applies at the next renewal. */
export function changePlan(current: LocalSubscription, plan: PlanId, now: Instant) {
  const isUpgrade = plan === 'yearly' && current.period.plan === 'monthly';
  if (isUpgrade) return startPeriod(current.id, { plan, trial: false }, now);
  return { ...current, renewal: { intent: 'renew', plan } } satisfies LocalSubscription;
}

export function applyEvent(
  current: LocalSubscription,
  event: StoreEvent,
  now: Instant,
): LocalSubscription {
  const { id, period } = current;
  const plan = current.renewal.plan ?? period.plan;
  const endPeriod = (renewal: LocalSubscription['renewal']) => ({
    id,
    period: { ...period, endsAt: Math.min(period.endsAt, now) },
    renewal,
  });

  switch (event) {
    case 'renew':
      return startPeriod(id, { plan, trial: false }, now);
    case 'resume':
      if (period.endsAt <= now || period.refunded) return applyEvent(current, 'renew', now);
      return { id, period, renewal: { intent: 'renew', plan } };
    case 'cancel':
      return { id, period, renewal: { intent: 'cancel' } };
    case 'refund':
      return { id, period: { ...period, refunded: true }, renewal: { intent: 'cancel' } };
    case 'grace':
      return endPeriod({ intent: 'retry_payment', plan, graceEndsAt: now + GRACE_MS });
    case 'hold':
      return endPeriod({ intent: 'retry_payment', plan });
    case 'pause':
      return endPeriod({ intent: 'pause', plan });
    case 'expire':
      return endPeriod({ intent: 'cancel' });
  }
}
