import { MESSAGE_MAX_LENGTH } from '@mesura/core/coach/limits';
import { detectConcern } from '@mesura/core/coach/safety';
import { useEffect, useState } from 'react';
import type { ApiFailure, ApiResult } from '@/api/failure';
import type { ChatMessage } from '@/db/schema/chat';
import { requiresUpgrade } from '@/features/coach';
import { useRequireAiConsent } from '@/features/consent/useRequireAiConsent';
import { usePaywall, usePaywallRetry } from '@/features/subscription/hooks';
import { useFailureMessage } from '@/features/subscription/useFailureMessage';
import { useFailureState } from '@/features/subscription/useFailureState';
import { useAction } from '@/hooks/useAction';
import { useRuntime } from '@/runtime/context';
import { useIsShowingAdvice } from './useIsShowingAdvice';

const FREE_LIMIT_FAILURE: ApiFailure = { kind: 'limit', reason: 'free_limit' };

export function useCoachChat() {
  const { calendar, coach, subscription } = useRuntime();
  const requireConsent = useRequireAiConsent();
  const openPaywall = usePaywall();
  const { sendWithPaywall } = usePaywallRetry('coach');
  const getFailureMessage = useFailureMessage();
  const isShowingAdvice = useIsShowingAdvice();
  const [draft, setDraft] = useState('');
  const [submittedText, setSubmittedText] = useState<string | null>(null);
  const [errorMessage, setErrorMessage] = useFailureState<string>();

  // The tab stays mounted for days, and a limit or an outage describes only the day it occurred.
  useEffect(
    () => calendar.store.subscribe(() => setErrorMessage(null)),
    [calendar, setErrorMessage],
  );

  /** The Paywall never opens for a message that needs safety advice, or one that follows it. */
  const canOfferPro = (text: string) => !isShowingAdvice && !detectConcern(text);

  /** Explains a blocked message that gets neither advice nor the Paywall. */
  function showLimitNotice(text: string) {
    if (isShowingAdvice && !detectConcern(text)) {
      setErrorMessage(getFailureMessage(FREE_LIMIT_FAILURE));
    }
  }

  async function checkCanSend(text: string, isRetry: boolean) {
    const isAtFreeLimit = !subscription.isPro() && subscription.allowance('coach').left === 0;
    // A retry of a charged message is free, which only the server can tell.
    if (isAtFreeLimit && !isRetry) {
      showLimitNotice(text);
      const hasUpgraded = canOfferPro(text) && (await openPaywall('coach'));
      if (!hasUpgraded) return false;
    }
    return requireConsent();
  }

  /** The thread shows the safety advice below the unsent message. */
  async function moveDraftToThread(text: string) {
    await coach.thread.addUnsentMessage(text);
    setDraft('');
  }

  async function sendText(
    text: string,
    sendRequest: () => Promise<ApiResult<unknown>>,
    { isRetry }: { isRetry: boolean } = { isRetry: false },
  ) {
    setSubmittedText(text);
    if (!(await checkCanSend(text, isRetry))) {
      if (!isRetry && detectConcern(text)) await moveDraftToThread(text);
      return;
    }
    setErrorMessage(null);
    const result = await (canOfferPro(text) ? sendWithPaywall(sendRequest) : sendRequest());
    if (result.ok) return;
    if (requiresUpgrade(result.failure)) return showLimitNotice(text);
    // The page has its own offline banner.
    if (result.failure.kind !== 'offline') setErrorMessage(getFailureMessage(result.failure));
  }

  /** The text returns to the input whenever the thread did not keep it. */
  async function submitDraft(text: string) {
    const restoreDraft = () => setDraft((typedSince) => `${text} ${typedSince}`.trim());
    setDraft('');
    try {
      const result = await coach.sendMessage(text);
      if (!result.ok && requiresUpgrade(result.failure) && !detectConcern(text)) restoreDraft();
      return result;
    } catch (error) {
      restoreDraft();
      throw error;
    }
  }

  const sending = useAction(sendText);
  const draftText = draft.trim();

  return {
    draft,
    setDraft,
    errorMessage,
    isShowingAdvice,
    isBusy: sending.busy,
    /** True if the input holds a message that the limit, missing consent or its length blocked. */
    isDraftBlocked:
      (draftText === submittedText && !sending.busy) || draftText.length > MESSAGE_MAX_LENGTH,
    sendDraft: () => sending.run(draftText, () => submitDraft(draftText)),
    sendSuggestion: (text: string) => sending.run(text, () => coach.sendMessage(text)),
    retryMessage: (message: ChatMessage) =>
      sending.run(message.text, () => coach.retryMessage(message), { isRetry: true }),
  };
}
