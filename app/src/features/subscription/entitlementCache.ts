import { getSubscription } from '@mesura/core/contract/subscription';
import { DAY_MS } from '@mesura/core/days';
import { grantsPro, type Entitlement } from '@mesura/core/subscription/entitlement';
import { createStore } from 'zustand';
import { logError } from '@/errors/logError';
import type { Foundation } from '@/runtime/foundation';

export interface SubscriptionState {
  isPro: boolean;
  /** As the server last reported it; `null` for someone who has never subscribed. */
  entitlement: Entitlement | null;
}

export type EntitlementCache = ReturnType<typeof createEntitlementCache>;

/** The server's last word on Pro, good offline until the expiry that it verified. */
export function createEntitlementCache({ api, clock, session, settings }: Foundation) {
  const saved = settings.define<Entitlement | null>('entitlement', null);
  const store = createStore<SubscriptionState>(() => ({ isPro: false, entitlement: null }));
  const hasToken = () => session.store.getState().credentials !== null;
  let questionsAsked = 0;
  let lastAnswered = 0;

  function publish() {
    const entitlement = hasToken() ? saved.get() : null;
    store.setState({ entitlement, isPro: grantsPro(entitlement, clock.now()) });
  }

  /** A slow answer to an earlier question never overwrites a later one. */
  async function save(entitlement: Entitlement | null, question = ++questionsAsked) {
    if (question < lastAnswered) return;
    lastAnswered = question;
    // Pro applies at once; if it cannot be stored, the next launch asks the server again.
    const saving = saved
      .set(entitlement)
      .catch((error) => logError('subscription.saveEntitlement', error));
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
    function watchExpiry({ isPro, entitlement }: SubscriptionState) {
      clearTimeout(expiry);
      if (!isPro || !entitlement) return;
      expiry = setTimeout(() => void refresh(), Math.min(entitlement.until - clock.now(), DAY_MS));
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
