import { getSubscription } from '@mesura/core/contract/subscription';
import { DAY_MS, HOUR_MS } from '@mesura/core/days';
import { getAccessEnd, grantsPro, type Entitlement } from '@mesura/core/subscription/entitlement';
import { createStore } from 'zustand';
import { shallow } from 'zustand/shallow';
import { logError } from '@/errors/logError';
import type { Foundation } from '@/runtime/foundation';
import { defineTrialChargeSetting, resolveTrialCharge } from './trialCharge';

export interface SubscriptionState {
  isPro: boolean;
  /** Pro continues past `entitlement.until`, because the renewal could not be verified yet. */
  isRenewalOverdue: boolean;
  /** As the server last reported it; `null` for someone who has never subscribed. */
  entitlement: Entitlement | null;
}

export type EntitlementCache = ReturnType<typeof createEntitlementCache>;

/** Caches the server's entitlement, which is valid offline until `getAccessEnd`. */
export function createEntitlementCache({
  api,
  clock,
  phoneSettings,
  session,
  settings,
}: Foundation) {
  const saved = settings.define<Entitlement | null>('entitlement', null);
  const trialCharge = defineTrialChargeSetting(phoneSettings);
  const store = createStore<SubscriptionState>(() => ({
    isPro: false,
    isRenewalOverdue: false,
    entitlement: null,
  }));
  const hasToken = () => session.store.getState().credentials !== null;
  let questionsAsked = 0;
  let lastAnswered = 0;

  function publish() {
    const entitlement = hasToken() ? saved.get() : null;
    const isPro = grantsPro(entitlement, clock.now());
    const isRenewalOverdue = isPro && entitlement !== null && entitlement.until <= clock.now();
    store.setState({ entitlement, isPro, isRenewalOverdue });
  }

  async function updateTrialCharge(entitlement: Entitlement | null) {
    const accountId = session.getAccountId() ?? null;
    const charge = resolveTrialCharge(trialCharge.get(), entitlement, accountId);
    if (!shallow(charge, trialCharge.get())) await trialCharge.set(charge);
  }

  /** A slow answer to an earlier question never overwrites a later one. */
  async function save(entitlement: Entitlement | null, question = ++questionsAsked) {
    if (question < lastAnswered) return;
    lastAnswered = question;
    // Pro applies at once; if it cannot be stored, the next launch asks the server again.
    const saving = Promise.all([saved.set(entitlement), updateTrialCharge(entitlement)]).catch(
      (error) => logError('subscription.saveEntitlement', error),
    );
    publish();
    await saving;
  }

  async function refresh() {
    const question = ++questionsAsked;
    const result = hasToken() ? await api.call(getSubscription, {}) : undefined;
    if (result?.ok) await save(result.value.entitlement, question);
    else publish();
  }

  function start() {
    let expiry: ReturnType<typeof setTimeout> | undefined;
    // Asking before giving up keeps Pro unbroken across a renewal.
    function watchExpiry({ isPro, isRenewalOverdue, entitlement }: SubscriptionState) {
      clearTimeout(expiry);
      if (!isPro || !entitlement) return;
      const delayMs = isRenewalOverdue
        ? Math.min(getAccessEnd(entitlement) - clock.now(), HOUR_MS)
        : Math.min(entitlement.until - clock.now(), DAY_MS);
      expiry = setTimeout(() => void refresh(), delayMs);
    }
    const stops = [
      () => clearTimeout(expiry),
      store.subscribe(watchExpiry),
      session.store.subscribe(({ credentials }) => {
        if (!credentials) void save(null);
      }),
    ];
    return () => stops.forEach((stop) => stop());
  }

  return { store, load: publish, save, refresh, start };
}
