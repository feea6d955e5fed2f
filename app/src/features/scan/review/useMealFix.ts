import type { ScanFix } from '@mesura/core/contract/scan';
import { hasChanges } from '@mesura/core/recognition/buildFixReply';
import { applyFix, buildFixRequest } from '@mesura/core/review/fix';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ApiFailure } from '@/api/failure';
import { usePaywallRetry } from '@/features/subscription/hooks';
import { useAction } from '@/hooks/useAction';
import { useRuntime } from '@/runtime/context';
import type { MealRequest } from '../recognizer';
import type { ReviewEditor } from './useMealReview';

export type MealFix = ReturnType<typeof useMealFix>;

/** The state of the fix sheet. Closing it aborts the request and keeps the typed words. */
export function useMealFix(request: MealRequest, { review, applyEdit }: ReviewEditor) {
  const { t } = useTranslation('review');
  const { newId, scan } = useRuntime();
  const { sendWithPaywall } = usePaywallRetry('scan');
  const [isOpen, setOpen] = useState(false);
  const [words, setWords] = useState('');
  const [failure, setFailure] = useState<ApiFailure | { kind: 'unchanged' }>();
  const [appliedCount, setAppliedCount] = useState(0);
  const abortController = useRef<AbortController>(undefined);
  useEffect(() => () => abortController.current?.abort(), []);

  async function requestFix(fix: ScanFix) {
    abortController.current = new AbortController();
    const { signal } = abortController.current;
    const fixRequest = { ...request, fix };
    return sendWithPaywall(() => scan.recognizeMeal(fixRequest, signal));
  }

  const submit = useAction(async () => {
    setFailure(undefined);
    const fix = buildFixRequest(review, words.trim());
    const result = await requestFix(fix);
    if (!result.ok) {
      if (result.failure.kind !== 'cancelled') setFailure(result.failure);
      return;
    }
    if (!hasChanges(result.value, fix)) return setFailure({ kind: 'unchanged' });
    applyEdit(applyFix(result.value, newId));
    setAppliedCount(appliedCount + 1);
    setWords('');
    setOpen(false);
  }, t('fix.failed'));

  function close() {
    abortController.current?.abort();
    setFailure(undefined);
    setOpen(false);
  }

  return {
    isOpen,
    open: () => setOpen(true),
    close,
    words,
    setWords,
    failure,
    appliedCount,
    submit,
  };
}
