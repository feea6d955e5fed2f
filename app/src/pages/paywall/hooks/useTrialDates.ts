import { dayOf, MINUTE_MS, type Instant } from '@mesura/core/days';
import { computeTrialReminderAt } from '@mesura/core/reminders/plan';
import { useRemindersState } from '@/features/reminders/hooks';
import { useFormat } from '@/hooks/useFormat';
import { useNow, useRuntime, useTimeZone } from '@/runtime/context';

/** `reminderDate` is undefined if the trial ends too soon for a reminder. */
export function useTrialDates(firstChargeAt: Instant) {
  const { slackMs } = useRuntime().services.push;
  const { permission, quietHours } = useRemindersState();
  const format = useFormat();
  const timeZone = useTimeZone();
  const now = useNow(MINUTE_MS);
  const reminderAt = computeTrialReminderAt(firstChargeAt, { quietHours, slackMs, timeZone });
  const formatDate = (instant: Instant) => format.day(dayOf(instant, timeZone), 'long');
  return {
    chargeDate: formatDate(firstChargeAt),
    reminderDate: reminderAt > now ? formatDate(reminderAt) : undefined,
    permission,
  };
}
