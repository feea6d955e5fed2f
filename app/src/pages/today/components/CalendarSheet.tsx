import { addDays, daysFrom, getWeekStart, type Day } from '@mesura/core/days';
import { getLastEntryDay } from '@mesura/core/diary/entryDates';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import moment from 'moment';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DayField } from '@/components/DayField';
import { Divider } from '@/components/Divider';
import { IconButton } from '@/components/IconButton';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { useDayTotals, useShownDay } from '@/features/diary/hooks';
import { useFormat } from '@/hooks/useFormat';
import { useToday } from '@/runtime/context';
import { layout } from '@/styles/layout';
import { space } from '@/styles/tokens';
import { useDayStatuses } from '../hooks/useDayStatuses';
import { useSelectDay } from '../hooks/useSelectDay';
import { DAY_CELL_MAX_FONT_SCALE, DayCell } from './DayCell';

/** A fixed row count keeps the month buttons in the same position for every month. */
const WEEK_ROW_COUNT = 6;

function getMonthRange(day: Day) {
  const firstDay = `${day.slice(0, 7)}-01`;
  return { firstDay, lastDay: addDays(firstDay, moment.utc(day).daysInMonth() - 1) };
}

interface MonthGridProps {
  firstDay: Day;
  lastDay: Day;
  onSelect: (day: Day) => void;
}

function MonthGrid({ firstDay, lastDay, onSelect }: MonthGridProps) {
  const format = useFormat();
  const shownDay = useShownDay();
  const statuses = useDayStatuses(firstDay, lastDay);
  const firstWeekStart = getWeekStart(firstDay, format.region.firstWeekday);
  const weekStarts = Array.from({ length: WEEK_ROW_COUNT }, (_, index) =>
    addDays(firstWeekStart, 7 * index),
  );

  return (
    <View role="radiogroup" aria-label={format.day(firstDay, 'monthLong')} style={styles.grid}>
      <View aria-hidden style={styles.weekdayRow}>
        {daysFrom(firstWeekStart, 7).map((day) => (
          <Text
            key={day}
            variant="caption"
            color="secondary"
            align="center"
            maxFontSizeMultiplier={DAY_CELL_MAX_FONT_SCALE}
            style={layout.fill}
          >
            {format.day(day, 'weekday')}
          </Text>
        ))}
      </View>
      {weekStarts.map((weekStart) => (
        <View key={weekStart} style={styles.weekRow}>
          {daysFrom(weekStart, 7).map((day) =>
            day < firstDay || day > lastDay ? (
              <View key={day} style={layout.fill} />
            ) : (
              <DayCell
                key={day}
                day={day}
                status={statuses[day]}
                isSelected={day === shownDay}
                onSelect={onSelect}
              />
            ),
          )}
        </View>
      ))}
    </View>
  );
}

/** Version 1.0.0 accepted any year, so an entry after the usual limit must stay reachable. */
function useLastReachableDay() {
  const lastEntryDay = getLastEntryDay(useToday());
  return useDayTotals(lastEntryDay, '9999-12-31').data?.at(-1)?.date ?? lastEntryDay;
}

export function CalendarSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation('today');
  const format = useFormat();
  const shownDay = useShownDay();
  const selectDay = useSelectDay();
  const lastReachableDay = useLastReachableDay();
  const [month, setMonth] = useState(() => getMonthRange(shownDay));

  function selectAndClose(day: Day) {
    selectDay(day);
    onClose();
  }

  // The platform picker also emits intermediate dates, so this leaves the sheet open.
  function jumpToDay(day: Day) {
    selectDay(day);
    setMonth(getMonthRange(day));
  }

  return (
    <Sheet title={t('calendar.title')} onClose={onClose}>
      <View style={layout.spread}>
        <IconButton
          icon={ChevronLeft}
          label={t('calendar.previousMonth')}
          variant="tint"
          size={36}
          onPress={() => setMonth(getMonthRange(addDays(month.firstDay, -1)))}
        />
        <Text aria-live="polite" variant="heading">
          {format.day(month.firstDay, 'monthLong')}
        </Text>
        <IconButton
          icon={ChevronRight}
          label={t('calendar.nextMonth')}
          variant="tint"
          size={36}
          onPress={() => setMonth(getMonthRange(addDays(month.lastDay, 1)))}
        />
      </View>
      <MonthGrid {...month} onSelect={selectAndClose} />
      <Divider />
      <DayField
        label={t('calendar.goToDate')}
        value={shownDay}
        max={lastReachableDay}
        onChange={jumpToDay}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  grid: { marginHorizontal: -space.md },
  weekdayRow: { flexDirection: 'row', marginBottom: space.xs },
  weekRow: { flexDirection: 'row', minHeight: 44 },
});
