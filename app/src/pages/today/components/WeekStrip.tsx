import { addDays, daysFrom, getWeekStart } from '@mesura/core/days';
import { useTranslation } from 'react-i18next';
import { Animated, StyleSheet } from 'react-native';
import { useShownDay } from '@/features/diary/hooks';
import { useFormat } from '@/hooks/useFormat';
import { space } from '@/styles/tokens';
import { useDayStatuses } from '../hooks/useDayStatuses';
import { useHorizontalSwipe } from '../hooks/useHorizontalSwipe';
import { useSelectDay } from '../hooks/useSelectDay';
import { DayCell } from './DayCell';

/** The week of the shown day. A horizontal swipe moves by one week. */
export function WeekStrip() {
  const { t } = useTranslation('today');
  const shownDay = useShownDay();
  const selectDay = useSelectDay();
  const weekStart = getWeekStart(shownDay, useFormat().region.firstWeekday);
  const statuses = useDayStatuses(weekStart, addDays(weekStart, 6));
  const { panHandlers, translateX } = useHorizontalSwipe((direction) =>
    selectDay(addDays(shownDay, 7 * direction)),
  );

  return (
    <Animated.View
      role="radiogroup"
      aria-label={t('week')}
      {...panHandlers}
      style={[styles.strip, { transform: [{ translateX }] }]}
    >
      {daysFrom(weekStart, 7).map((day) => (
        <DayCell
          key={day}
          day={day}
          status={statuses[day]}
          isSelected={day === shownDay}
          showWeekday
          onSelect={selectDay}
        />
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  // Extends into the gutter, so that each day is 44 pt wide on a 320 pt screen.
  strip: { flexDirection: 'row', marginHorizontal: 6 - space.gutter, userSelect: 'none' },
});
