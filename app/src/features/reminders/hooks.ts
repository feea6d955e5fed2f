import { daysFrom, getWeekStart, weekdayOf } from '@mesura/core/days';
import { countQuietMinutes } from '@mesura/core/reminders/quietHours';
import type { Reminder } from '@mesura/core/reminders/reminder';
import { useTranslation } from 'react-i18next';
import { useScreenStore } from '@/hooks/screenVisibility';
import { useFormat } from '@/hooks/useFormat';
import { useRuntime, useToday } from '@/runtime/context';
import { formatWeekdays } from './formatWeekdays';

export const useRemindersState = () => useScreenStore(useRuntime().reminders.store);

/** The localised names of the ISO weekdays, starting at the region's first weekday. */
export function useWeekdays() {
  const format = useFormat();
  const weekStart = getWeekStart(useToday(), format.region.firstWeekday);
  return daysFrom(weekStart, 7).map((day) => ({
    weekday: weekdayOf(day),
    shortName: format.day(day, 'weekday'),
    fullName: format.day(day, 'weekdayLong'),
  }));
}

/** For example "13:00 · Every day". */
export function useScheduleLabel({ time, days }: Reminder) {
  const { t } = useTranslation('reminders');
  const format = useFormat();
  const selected = useWeekdays().filter(({ weekday }) => days.includes(weekday));
  if (selected.length === 0) return t('schedule.goalOnly');
  const presetLabels: Record<string, string> = {
    '1,2,3,4,5,6,7': t('schedule.everyDay'),
    '1,2,3,4,5': t('schedule.weekdays'),
    '6,7': t('schedule.weekends'),
  };
  const presetLabel = presetLabels[[...days].sort().join()];
  return `${format.clockTime(time)} · ${presetLabel ?? formatWeekdays(selected)}`;
}

/** For example "22:00–07:00", or "Off" when there is no window. */
export function useQuietHoursLabel() {
  const { t } = useTranslation('reminders');
  const format = useFormat();
  const { quietHours } = useRemindersState();
  return countQuietMinutes(quietHours) > 0
    ? `${format.clockTime(quietHours.startTime)}–${format.clockTime(quietHours.endTime)}`
    : t('quietHours.off');
}
