import { useEffect, useRef } from 'react';
import { usePaywallRetry } from '@/features/subscription/hooks';
import { useLatest } from '@/hooks/useLatest';
import { useNavigator } from '@/navigation/useNavigator';
import { useRuntime } from '@/runtime/context';

/**
 * Returns a function that opens the Paywall if Pro would resolve the draft's failure. It also runs
 * whenever the draft's scan ends while the page is in front.
 */
export function useUpgradeOffer(id: string) {
  const { drafts } = useRuntime().scan;
  const navigation = useNavigator();
  const { retryAfterPaywall } = usePaywallRetry('scan');
  const isOffering = useRef(false);

  async function offerUpgrade() {
    const failure = drafts.findDraft(id)?.failure;
    // A retry that the server refuses again must not start another.
    if (!failure || isOffering.current) return;
    isOffering.current = true;
    await retryAfterPaywall(failure, () => drafts.runScan(id));
    isOffering.current = false;
  }

  const getOfferUpgrade = useLatest(offerUpgrade);
  useEffect(
    () =>
      drafts.store.subscribe((_, previous) => {
        const wasScanning = previous.drafts.some(
          (draft) => draft.id === id && draft.status === 'scanning',
        );
        if (wasScanning && navigation.isFocused()) void getOfferUpgrade()();
      }),
    [drafts, getOfferUpgrade, id, navigation],
  );

  return offerUpgrade;
}
