import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ApiResult } from '@/api/failure';
import type { ChatMessage } from '@/db/schema/chat';
import { requiresUpgrade } from '@/features/coach';
import { useRequireAiConsent } from '@/features/consent/useRequireAiConsent';
import { usePaywall } from '@/features/subscription/hooks';
import { useFailureMessage } from '@/features/subscription/useFailureMessage';
import { useAction } from '@/hooks/useAction';
import type { PaywallReason } from '@/navigation/params';
import { useRuntime } from '@/runtime/context';

export function useCoachChat() {
  const { t } = useTranslation('coach');
  const { calendar, coach, subscription } = useRuntime();
  const requireConsent = useRequireAiConsent();
  const openPaywall = usePaywall();
  const getFailureMessage = useFailureMessage();
  const [draft, setDraft] = useState('');
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  // The tab stays mounted for days, and a limit or an outage describes only the day it occurred.
  useEffect(() => calendar.store.subscribe(() => setErrorMessage(null)), [calendar]);

  /** A user who needs the professional advice sees it instead of the Paywall. */
  const offerUpgrade = async (text: string, reason: PaywallReason) =>
    !(await coach.addAdviceIfNeeded(text)) && openPaywall(reason);

  async function checkCanSend(text: string, isRetry: boolean) {
    const isAtFreeLimit = !subscription.isPro() && subscription.allowance('coach').left === 0;
    // A retry of a charged message is free, which only the server can tell.
    if (isAtFreeLimit && !isRetry && !(await offerUpgrade(text, 'coach'))) return false;
    if (await requireConsent()) return true;
    await coach.addAdviceIfNeeded(text);
    return false;
  }

  /** Repeats `sendRequest` once if the server asks for Pro and the user then subscribes. */
  async function sendWithUpgrade(
    text: string,
    sendRequest: () => Promise<ApiResult<unknown>>,
    { isRetry }: { isRetry: boolean } = { isRetry: false },
  ) {
    if (!(await checkCanSend(text, isRetry))) return;
    setErrorMessage(null);
    let result = await sendRequest();
    if (!result.ok && requiresUpgrade(result.failure)) {
      const reason = result.failure.kind === 'proRequired' ? 'weeklyReview' : 'coach';
      if (!(await offerUpgrade(text, reason))) return;
      result = await sendRequest();
    }
    // The page has its own offline banner.
    if (!result.ok && result.failure.kind !== 'offline')
      setErrorMessage(getFailureMessage(result.failure));
  }

  /** The text returns to the input whenever the thread did not keep it. */
  async function submitDraft(text: string) {
    const restoreDraft = () => setDraft((typedSince) => `${text} ${typedSince}`.trim());
    setDraft('');
    try {
      const result = await coach.sendMessage(text);
      if (!result.ok && requiresUpgrade(result.failure)) restoreDraft();
      return result;
    } catch (error) {
      restoreDraft();
      throw error;
    }
  }

  const sending = useAction(sendWithUpgrade);

  return {
    draft,
    setDraft,
    errorMessage,
    isBusy: sending.busy,
    sendDraft: () => sending.run(draft, () => submitDraft(draft.trim())),
    sendSuggestion: (text: string) => sending.run(text, () => coach.sendMessage(text)),
    retryMessage: (message: ChatMessage) =>
      sending.run(message.text, () => coach.retryMessage(message), { isRetry: true }),
    async requestWeeklyReview() {
      if (!subscription.isPro() && !(await openPaywall('weeklyReview'))) return;
      const text = t('suggestions.weeklyReview');
      await sending.run(text, () => coach.sendMessage(text, 'review'));
    },
  };
}
