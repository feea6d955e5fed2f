import { isProStatus } from '@mesura/core/subscription/entitlement';
import { useCallback } from 'react';
import { useSetting } from '@/db/settings';
import { useScreenStore } from '@/hooks/screenVisibility';
import type { PaywallReason } from '@/navigation/params';
import { useVisit } from '@/navigation/useNavigator';
import { useRuntime } from '@/runtime/context';
import { readMeter } from '.';
import { getPaywallReason, PAYWALL_REASONS } from './paywallReasons';

export const useIsPro = () =>
  useScreenStore(useRuntime().subscription.store, (state) => state.isPro);

export const useEntitlement = () =>
  useScreenStore(useRuntime().subscription.store, (state) => state.entitlement);

export function useAllowance() {
  const { usageStore, refreshAllowance } = useRuntime().subscription;
  const used = useScreenStore(usageStore);
  const isPro = useIsPro();
  return {
    scans: readMeter('scans', used.scans, isPro),
    coach: readMeter('coach', used.coach, isPro),
    refresh: refreshAllowance,
  };
}

/** Whether early features show: the user is Pro and has left the switch on. */
export function useEarlyAccess() {
  const isEnabled = useSetting(useRuntime().subscription.earlyAccess);
  return useIsPro() && isEnabled;
}

/**
 * Opens the Paywall and resolves, once the user is back, to whether they are Pro. A subscriber
 * never sees it: if the server confirms their Pro, it resolves to true with no page shown.
 */
export function usePaywall() {
  const { subscription } = useRuntime();
  const visit = useVisit();
  return useCallback(
    async (reason: PaywallReason) => {
      const { entitlement } = subscription.store.getState();
      // The cached entitlement may predate a refund or a renewal.
      if (entitlement && isProStatus(entitlement.status)) await subscription.refresh();
      if (!subscription.isPro()) await visit('Paywall', { reason });
      return subscription.isPro();
    },
    [subscription, visit],
  );
}

/** Opens the Paywall when Pro would resolve a failed request, and retries once after a purchase. */
export function usePaywallRetry(feature: keyof typeof PAYWALL_REASONS) {
  const openPaywall = usePaywall();

  /** Resolves to undefined if `retry` did not run. */
  async function retryAfterPaywall<Result>(
    failure: { kind: string },
    retry: () => Promise<Result>,
  ) {
    const reason = getPaywallReason(PAYWALL_REASONS[feature], failure);
    return reason && (await openPaywall(reason)) ? retry() : undefined;
  }

  async function sendWithPaywall<
    Result extends { ok: true } | { ok: false; failure: { kind: string } },
  >(sendRequest: () => Promise<Result>) {
    const result = await sendRequest();
    if (result.ok) return result;
    return (await retryAfterPaywall(result.failure, sendRequest)) ?? result;
  }

  return { sendWithPaywall, retryAfterPaywall };
}
