import type { Day } from '@mesura/core/days';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '@/components/Toast';
import { logError } from '@/errors/logError';
import { useRuntime } from '@/runtime/context';

/** Returns a stable callback that shows `day` on Today and reports a failed read. */
export function useSelectDay() {
  const { t } = useTranslation();
  const { diary } = useRuntime();
  return useCallback(
    (day: Day) =>
      void diary.show(day).catch((error) => {
        logError('diary.show', error);
        showToast(t('loadFailed'));
      }),
    [diary, t],
  );
}
