import { dailyLimit, remaining, type Meter } from '@mesura/core/limits';
import { logError } from '@/errors/logError';
import type { ProfileFeature } from '@/features/profile';
import type { Foundation } from '@/runtime/foundation';
import { createCheckout } from './checkout';
import { createEntitlementCache } from './entitlementCache';
import { createUsageCache } from './usageCache';

export type SubscriptionFeature = ReturnType<typeof createSubscription>;

export interface MeterReading {
  used: number;
  /** `null` is no cap, and `left` is then Infinity. */
  limit: number | null;
  left: number;
}

export function readMeter(meter: Meter, used: number, isPro: boolean): MeterReading {
  const limit = dailyLimit(meter, isPro);
  return { used, limit, left: remaining({ used, limit }) };
}

export function createSubscription(deps: Foundation & { profile: ProfileFeature }) {
  const { events, profile, settings } = deps;
  const cache = createEntitlementCache(deps);
  const checkout = createCheckout(deps, cache);
  const usage = createUsageCache(deps);
  const isPro = () => cache.store.getState().isPro;
  const refresh = async () => void (await Promise.all([cache.refresh(), usage.refresh()]));

  /** `profile.isPro` only mirrors the entitlement. Nothing reads it to unlock anything. */
  function mirrorInProfile() {
    const current = profile.current();
    if (!current || current.isPro === isPro()) return;
    profile
      .update({ isPro: isPro() })
      .catch((error) => logError('subscription.updateProfile', error));
  }

  function start() {
    let soon: ReturnType<typeof setTimeout> | undefined;
    const stops = [
      () => clearTimeout(soon),
      cache.start(),
      checkout.start(),
      usage.start(),
      cache.store.subscribe(mirrorInProfile),
      events.on(['profileChanged', 'reloaded'], mirrorInProfile),
      // Coming to the front raises several of these at once.
      events.on(['foreground', 'online', 'timeChanged', 'accountChanged', 'reloaded'], () => {
        clearTimeout(soon);
        soon = setTimeout(() => void refresh());
      }),
    ];
    void refresh();
    return () => stops.forEach((stop) => stop());
  }

  return {
    /** Watch `isPro` here to hear of Pro beginning and ending. */
    store: cache.store,
    usageStore: usage.store,
    checkout,
    earlyAccess: settings.define('earlyAccess', true),
    isPro,
    allowance: (meter: Meter) => readMeter(meter, usage.store.getState()[meter], isPro()),
    /** Call it after a scan or a coach message. It never rejects. */
    refreshAllowance: usage.refresh,
    /** Asks the server about Pro and the allowance. It never rejects. */
    refresh,
    /** Runs `action`, which may discard the token, without resetting today's free allowance. */
    async preserveFreeUsage<Result>(action: () => Promise<Result>) {
      // Stored first, because `action` may close the runtime or be interrupted.
      if (!isPro()) await usage.carryUsage();
      const result = await action();
      usage.publish();
      return result;
    },
    async load() {
      cache.load();
      checkout.load();
      await usage.load();
    },
    start,
    async runInBackground() {
      await Promise.all([cache.refresh(), checkout.uploadUnfinished()]);
    },
  };
}
