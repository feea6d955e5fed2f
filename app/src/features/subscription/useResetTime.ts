import { addDays, dayOf, instantOf } from '@mesura/core/days';
import { useTranslation } from 'react-i18next';
import { useScreenStore } from '@/hooks/screenVisibility';
import { useFormat } from '@/hooks/useFormat';
import { useRuntime, useTimeZone, useToday } from '@/runtime/context';

/** When the allowances reset: "at midnight", or a date and time after a change of time zone. */
export function useResetTime() {
  const { t } = useTranslation('subscription');
  const format = useFormat();
  const timeZone = useTimeZone();
  const today = useToday();
  const midnight = instantOf(addDays(today, 1), 0, timeZone);
  const resetsAt = useScreenStore(useRuntime().subscription.usageStore, (state) => state.resetsAt);

  if (resetsAt === null || resetsAt === midnight) return t('resetTime.midnight');
  const day = format.day(dayOf(resetsAt, timeZone));
  return t('resetTime.exact', { day, time: format.time(resetsAt) });
}
