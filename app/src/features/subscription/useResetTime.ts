import { addDays, dayOf, instantOf, type Instant } from '@mesura/core/days';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useScreenStore } from '@/hooks/screenVisibility';
import { useFormat } from '@/hooks/useFormat';
import { useRuntime, useTimeZone, useToday } from '@/runtime/context';

/** Returns a function that gives "at midnight", or the date and time of any other instant. */
export function useResetTimeFormat() {
  const { t } = useTranslation('subscription');
  const format = useFormat();
  const timeZone = useTimeZone();
  const today = useToday();
  const midnight = instantOf(addDays(today, 1), 0, timeZone);

  return useCallback(
    (resetsAt: Instant | null) => {
      if (resetsAt === null || resetsAt === midnight) return t('resetTime.midnight');
      const day = format.day(dayOf(resetsAt, timeZone));
      return t('resetTime.exact', { day, time: format.time(resetsAt) });
    },
    [format, midnight, t, timeZone],
  );
}

/** When the allowances reset. After a change of time zone, that is not local midnight. */
export function useResetTime() {
  const formatResetTime = useResetTimeFormat();
  return formatResetTime(
    useScreenStore(useRuntime().subscription.usageStore, (state) => state.resetsAt),
  );
}
