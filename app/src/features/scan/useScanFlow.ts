import { useEffect, useState } from 'react';
import { useDoubleTapGuard } from '@/components/DoubleTapGuard';
import { useRequireAiConsent } from '@/features/consent/useRequireAiConsent';
import { usePaywallRetry } from '@/features/subscription/hooks';
import { useScreenStore } from '@/hooks/screenVisibility';
import { useNavigator } from '@/navigation/useNavigator';
import { useRuntime } from '@/runtime/context';
import { deletePhoto } from './photos';
import type { DescriptionSource, ScanSession } from './session';

export type ScanFlow = ReturnType<typeof useMealScanFlow>;

/** Binds a scan session to the page's lifetime, and adds the consent and Paywall steps. */
export function useScanFlow<Reply, Description extends DescriptionSource>(
  createSession: () => ScanSession<Reply, Description>,
) {
  const { services } = useRuntime();
  const navigation = useNavigator();
  const requireAiConsent = useRequireAiConsent();
  const { retryAfterPaywall } = usePaywallRetry('scan');
  const [session] = useState(createSession);
  useEffect(() => session.reset, [session]);

  async function offerUpgrade() {
    const state = session.store.getState();
    if (state.stage === 'failed') await retryAfterPaywall(state.failure, session.retry);
  }

  async function submitPhoto(sourceUri: string, note = '') {
    // The page can close while the camera is still writing the file.
    const canSend = navigation.isFocused() && (await requireAiConsent());
    if (!canSend) return deletePhoto(services.files, sourceUri);
    await session.scanPhoto(sourceUri, note.trim() || undefined);
    await offerUpgrade();
  }

  async function submitDescription(description: Description) {
    if (!(await requireAiConsent())) return;
    await session.scanDescription(description);
    await offerUpgrade();
  }

  async function retry() {
    await session.retry();
    await offerUpgrade();
  }

  const state = useScreenStore(session.store);
  useDoubleTapGuard(state.stage);
  return { state, submitPhoto, submitDescription, retry, offerUpgrade, reset: session.reset };
}

export const useMealScanFlow = () => useScanFlow(useRuntime().scan.createSession);
