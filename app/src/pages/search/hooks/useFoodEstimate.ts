import type { Portion } from '@mesura/core/diary/portion';
import { mergeIdenticalFoods } from '@mesura/core/diary/recents';
import { useEffect, useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import type { ApiFailure } from '@/api/failure';
import { useRequireAiConsent } from '@/features/consent/useRequireAiConsent';
import { usePaywall, usePaywallRetry } from '@/features/subscription/hooks';
import { useFailureMessage } from '@/features/subscription/useFailureMessage';
import { useFailureState } from '@/features/subscription/useFailureState';
import { useAction } from '@/hooks/useAction';
import { useRuntime } from '@/runtime/context';

export type FoodEstimate = ReturnType<typeof useFoodEstimate>;

/** Requests the model's estimate of `query`. A new query aborts the request and hides its outcome. */
export function useFoodEstimate(query: string, onEstimate: (portions: Portion[]) => void) {
  const { scan, subscription } = useRuntime();
  const openPaywall = usePaywall();
  const { sendWithPaywall } = usePaywallRetry('scan');
  const requireAiConsent = useRequireAiConsent();
  const formatFailure = useFailureMessage();
  const [estimate, setEstimate] = useState<{ query: string; portions: Portion[] }>();
  const [error, setError] = useFailureState<{ query: string; failure: ApiFailure }>();
  const abortController = useRef<AbortController>(undefined);
  useEffect(() => () => abortController.current?.abort(), [query]);

  const request = useAction(async () => {
    Keyboard.dismiss();
    setError(null);
    const hasAccess = subscription.isPro() || (await openPaywall('earlyAccess'));
    if (!hasAccess || !(await requireAiConsent())) return;

    abortController.current = new AbortController();
    const { signal } = abortController.current;
    const result = await sendWithPaywall(() => scan.estimateFoods(query, signal));
    if (signal.aborted) return;
    if (!result.ok) return setError({ query, failure: result.failure });
    const portions = mergeIdenticalFoods(result.value);
    setEstimate({ query, portions });
    onEstimate(portions);
  });

  return {
    portions: estimate?.query === query ? estimate.portions : undefined,
    failureMessage: error?.query === query ? formatFailure(error.failure) : undefined,
    isPending: request.busy,
    request: request.run,
  };
}
