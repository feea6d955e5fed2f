import { dayOf, DAYS_PER_WEEK, daysBetween, type Instant } from '@mesura/core/days';
import { eatingHours, type FastingPlan } from '@mesura/core/fasting/plan';
import { capitalise } from '@mesura/core/text';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/hooks/useFormat';
import { useTimeZone, useToday } from '@/runtime/context';

export function useFastText() {
  const { t } = useTranslation('fasting');
  const format = useFormat();
  const timeZone = useTimeZone();
  const today = useToday();

  /** "Wed 19:51" within the last week, and otherwise "6 Jan 19:51". */
  function formatInstant(instant: Instant) {
    const day = dayOf(instant, timeZone);
    const style = daysBetween(day, today) < DAYS_PER_WEEK ? 'weekday' : 'short';
    return `${format.day(day, style)}\u00a0${format.time(instant)}`;
  }

  return {
    formatInstant,
    formatRange: (from: Instant, to: Instant) =>
      capitalise(t('timeRange', { from: formatInstant(from), to: formatInstant(to) })),
    /** "16:8" or "OMAD". A custom plan is also named by its hours. */
    formatSchedule: (plan: FastingPlan) =>
      plan.schedule === 'omad' ? t('schedules.omad') : `${plan.targetHours}:${eatingHours(plan)}`,
  };
}
