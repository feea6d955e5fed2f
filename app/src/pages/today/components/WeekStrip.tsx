import { addDays, daysFrom, getWeekStart } from '@mesura/core/days';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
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
  const { pan, offsetStyle } = useHorizontalSwipe((direction) =>
    selectDay(addDays(shownDay, 7 * direction)),
  );

  return (
    <GestureDetector gesture={pan} touchAction="pan-y">
      <Animated.View role="radiogroup" aria-label={t('week')} style={[styles.strip, offsetStyle]}>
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
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  // Extends into the gutter, so that each day is 44 pt wide on a 320 pt screen.
  strip: { flexDirection: 'row', marginHorizontal: 6 - space.gutter },
});
