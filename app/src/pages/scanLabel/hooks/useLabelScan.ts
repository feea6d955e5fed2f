import { LABEL_ERROR_CODES } from '@mesura/core/contract/label';
import { useEffect, useState } from 'react';
import { useDoubleTapGuard } from '@/components/DoubleTapGuard';
import type { ScanFailure } from '@/db/schema/scan';
import { usePaywallRetry } from '@/features/subscription/hooks';
import { useScreenStore } from '@/hooks/screenVisibility';
import type { PageProps } from '@/navigation/params';
import { returnResult } from '@/navigation/routeResults';
import { useNavigator } from '@/navigation/useNavigator';
import { useRuntime } from '@/runtime/context';

/** Returns the label error code of `failure`, or `no_label` for any other failure. */
export function getLabelErrorCode(failure: ScanFailure) {
  const responseCode = failure.kind === 'rejected' ? failure.code : undefined;
  const labelCode = Object.values(LABEL_ERROR_CODES).find((code) => code === responseCode);
  return labelCode ?? LABEL_ERROR_CODES.noLabel;
}

/** A scan flow that, on success, returns the label to the form that opened `route`. */
export function useLabelScan(route: PageProps<'ScanLabel'>['route']) {
  const { createLabelSession } = useRuntime().barcodes;
  const navigation = useNavigator();
  const { retryAfterPaywall } = usePaywallRetry('label');
  const [session] = useState(createLabelSession);
  const state = useScreenStore(session.store);
  const label = state.stage === 'review' ? state.reply : null;
  useDoubleTapGuard(state.stage);
  useEffect(() => session.reset, [session]);

  useEffect(() => {
    if (!label) return;
    returnResult(route, label);
    navigation.pop();
  }, [label, navigation, route]);

  async function offerUpgrade() {
    const latestState = session.store.getState();
    if (latestState.stage === 'failed') await retryAfterPaywall(latestState.failure, session.retry);
  }

  return {
    state,
    submitPhoto: (sourceUri: string) => session.scanPhoto(sourceUri).then(offerUpgrade),
    retry: () => session.retry().then(offerUpgrade),
    retake: session.reset,
    offerUpgrade,
  };
}
