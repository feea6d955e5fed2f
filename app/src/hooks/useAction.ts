import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '@/components/Toast';
import { logError } from '@/errors/logError';
import { useLatest } from './useLatest';

/** Runs `work` once however often it is tapped meanwhile, and tells the user if it throws. */
export function useAction<Args extends unknown[]>(
  work: (...args: Args) => unknown,
  failureMessage?: string,
) {
  const { t } = useTranslation();
  const latest = useLatest({ work, message: failureMessage ?? t('saveFailed') });
  const running = useRef(false);
  const [busy, setBusy] = useState(false);

  const run = useCallback(
    async (...args: Args) => {
      if (running.current) return;
      running.current = true;
      setBusy(true);
      try {
        await latest().work(...args);
      } catch (error) {
        logError('action', error);
        showToast(latest().message);
      }
      running.current = false;
      setBusy(false);
    },
    [latest],
  );
  return { run, busy };
}
