import { daysBetween, yearOf, type Day } from '@mesura/core/days';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/hooks/useFormat';
import { useToday } from '@/runtime/context';

/** A more distant projection is too uncertain for a part of the month. */
const MAX_PRECISE_DAYS = 180;

function getMonthPart(date: Day) {
  const dayOfMonth = Number(date.slice(8));
  if (dayOfMonth <= 10) return 'early';
  return dayOfMonth <= 20 ? 'mid' : 'late';
}

/** "175.0 lb around early April", or "Goal: 175.0 lb" without a projection. */
export function useFormatGoal() {
  const { t } = useTranslation('progress');
  const format = useFormat();
  const today = useToday();

  return function formatGoal({ kg, projectedDate }: { kg: number; projectedDate: Day | null }) {
    const weight = format.weight(kg);
    if (!projectedDate) return t('goal.value', { weight });
    const isDistant = daysBetween(today, projectedDate) > MAX_PRECISE_DAYS;
    return t(`goal.projection.${isDistant ? 'distant' : getMonthPart(projectedDate)}`, {
      weight,
      month: format.day(projectedDate, 'monthName'),
      year: yearOf(projectedDate),
    });
  };
}
