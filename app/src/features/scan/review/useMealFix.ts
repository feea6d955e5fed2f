import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScanFailure } from '@/db/schema/scan';
import { useRequireAiConsent } from '@/features/consent/useRequireAiConsent';
import { usePaywallRetry } from '@/features/subscription/hooks';
import { useFailureState } from '@/features/subscription/useFailureState';
import { useAction } from '@/hooks/useAction';
import { useRuntime } from '@/runtime/context';
import { countFreeFixes, type ScanDraft } from '../drafts/draft';

export type MealFix = ReturnType<typeof useMealFix>;

/** The state of the fix sheet. Closing it aborts the request and keeps the typed words. */
export function useMealFix(draft: ScanDraft) {
  const { t } = useTranslation('review');
  const { drafts } = useRuntime().scan;
  const { sendWithPaywall } = usePaywallRetry('scan');
  const requireAiConsent = useRequireAiConsent();
  const [isOpen, setOpen] = useState(false);
  const [words, setWords] = useState('');
  const [failure, setFailure] = useFailureState<ScanFailure | { kind: 'unchanged' }>();
  const abortController = useRef<AbortController>(undefined);
  useEffect(() => () => abortController.current?.abort(), []);

  async function requestFix() {
    abortController.current = new AbortController();
    const { signal } = abortController.current;
    return sendWithPaywall(() => drafts.fix(draft.id, words.trim(), signal));
  }

  const submit = useAction(async () => {
    setFailure(null);
    if (!(await requireAiConsent())) return;
    const result = await requestFix();
    if (!result.ok) {
      if (result.failure.kind !== 'cancelled') setFailure(result.failure);
      return;
    }
    if (!result.value.isChanged) return setFailure({ kind: 'unchanged' });
    setWords('');
    setOpen(false);
  }, t('fix.failed'));

  function close() {
    abortController.current?.abort();
    setFailure(null);
    setOpen(false);
  }

  return {
    isOpen,
    open: () => setOpen(true),
    close,
    words,
    setWords,
    failure,
    freeCount: countFreeFixes(draft),
    submit,
  };
}
