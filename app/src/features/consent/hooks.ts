import { useSyncExternalStore } from 'react';
import { useRuntime } from '@/runtime/context';

export function useHasAiConsent() {
  const { subscribe, isGranted } = useRuntime().consent;
  return useSyncExternalStore(subscribe, isGranted);
}

export function useIsAiConsentOutdated() {
  const { subscribe, isOutdated } = useRuntime().consent;
  return useSyncExternalStore(subscribe, isOutdated);
}
