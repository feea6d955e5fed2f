import { useCallback, useEffect, useId, useRef } from 'react';
import { Keyboard } from 'react-native';
import { useLayers } from '@/components/Layer';
import { useRuntime } from '@/runtime/context';
import { ConsentSheet } from './components/ConsentSheet';

/**
 * Returns a function to await before an AI request. It resolves to whether consent is granted,
 * and first shows the consent sheet if it is not. Dismissing or unmounting resolves to false.
 */
export function useRequireAiConsent() {
  const { consent } = useRuntime();
  const layers = useLayers();
  const layerId = useId();
  const dismissPending = useRef<() => void>(undefined);
  useEffect(() => () => dismissPending.current?.(), []);

  return useCallback(async () => {
    if (consent.isGranted()) return true;

    dismissPending.current?.();
    Keyboard.dismiss();
    const isAccepted = await new Promise<boolean>((resolve) => {
      function handleDecision(decision: boolean) {
        layers.remove(layerId);
        resolve(decision);
      }
      dismissPending.current = () => handleDecision(false);
      layers.show(layerId, { modal: true, children: <ConsentSheet onDecision={handleDecision} /> });
    });
    if (isAccepted) await consent.grant();
    return isAccepted;
  }, [consent, layerId, layers]);
}
