import { MIN_REMAINING_KCAL } from '@mesura/core/ideas/limits';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ApiFailure } from '@/api/failure';
import { showToast } from '@/components/Toast';
import { useCoachSummary } from '@/features/coach/hooks';
import { useRequireAiConsent } from '@/features/consent/useRequireAiConsent';
import { useCurrentIdeas } from '@/features/pantry/hooks';
import { usePaywall, usePaywallRetry } from '@/features/subscription/hooks';
import { useFailureMessage } from '@/features/subscription/useFailureMessage';
import { useFailureState } from '@/features/subscription/useFailureState';
import { useAction } from '@/hooks/useAction';
import { useRuntime } from '@/runtime/context';

export function useMealIdeas() {
  const { t } = useTranslation('pantry');
  const { pantry, subscription } = useRuntime();
  const openPaywall = usePaywall();
  const { sendWithPaywall } = usePaywallRetry('ideas');
  const requireConsent = useRequireAiConsent();
  const getFailureMessage = useFailureMessage();
  const { data: summary } = useCoachSummary();
  const { data: batch } = useCurrentIdeas();
  const [isLoading, setIsLoading] = useState(false);
  const [errorMessage, setErrorMessage] = useFailureState<string>();

  function describeFailure(failure: ApiFailure) {
    const isAllExcluded = failure.kind === 'rejected' && failure.code === 'empty_pantry';
    return isAllExcluded ? t('ideas.allExcluded') : getFailureMessage(failure);
  }

  async function fetchIdeas() {
    setErrorMessage(null);
    setIsLoading(true);
    const result = await pantry.requestIdeas().finally(() => setIsLoading(false));
    if (!result.ok) setErrorMessage(describeFailure(result.failure));
    return result;
  }

  const requesting = useAction(async () => {
    if ((await pantry.readItems()).length === 0) return showToast(t('ideas.emptyPantry'));
    if (!subscription.isPro() && !(await openPaywall('ideas'))) return;
    if (!(await requireConsent())) return;

    await sendWithPaywall(fetchIdeas);
  });

  return {
    summary,
    batch,
    isLoading,
    isTargetReached: summary !== undefined && summary.remaining.kcal < MIN_REMAINING_KCAL,
    errorMessage,
    requestIdeas: requesting.run,
  };
}
