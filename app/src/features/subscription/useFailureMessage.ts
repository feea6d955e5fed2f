import type { TFunction } from 'i18next';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import type { ApiFailure } from '@/api/failure';
import { useResetTime, useResetTimeFormat } from './useResetTime';

function failureMessage(t: TFunction, failure: ApiFailure, resetTime: string): string {
  if (failure.kind !== 'limit') return t(`failures.${failure.kind}`, { resetTime });
  if (failure.reason !== 'rate' || !failure.retryAfterSeconds)
    return t(`failures.${failure.reason}`, { resetTime });
  const minutes = Math.ceil(failure.retryAfterSeconds / 60);
  return minutes > 90
    ? t('failures.waitHours', { hours: Math.ceil(minutes / 60) })
    : t('failures.waitMinutes', { count: minutes });
}

export function useFailureMessage() {
  const { t } = useTranslation();
  const resetTime = useResetTime();
  const formatResetTime = useResetTimeFormat();
  return useCallback(
    (failure: ApiFailure) =>
      failureMessage(
        t,
        failure,
        failure.kind === 'budgetSpent' ? formatResetTime(failure.resetsAt) : resetTime,
      ),
    [formatResetTime, resetTime, t],
  );
}
