import { MINUTE_MS, wallClock } from '@mesura/core/days';
import { dayPartAt } from '@mesura/core/diary/mealTimes';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useShownDay } from '@/features/diary/hooks';
import { useFormat } from '@/hooks/useFormat';
import { useNow, useTimeZone, useToday } from '@/runtime/context';
import { layout } from '@/styles/layout';
import { size } from '@/styles/tokens';
import { useSelectDay } from '../hooks/useSelectDay';
import { CalendarSheet } from './CalendarSheet';
import { PantryButton } from './PantryButton';
import { SettingsButton } from './SettingsButton';

export function TodayHeader() {
  const { t } = useTranslation('today');
  const format = useFormat();
  const day = useShownDay();
  const today = useToday();
  const selectDay = useSelectDay();
  const { minutes } = wallClock(useNow(MINUTE_MS), useTimeZone());
  const [isCalendarOpen, setCalendarOpen] = useState(false);

  const isToday = day === today;
  const dayPart = dayPartAt(minutes, format.language);
  const title = isToday ? t(`greetings.${dayPart}`) : format.relativeDay(day, 'weekdayLong');
  const dateText = format.day(day, isToday ? 'full' : 'long');

  return (
    <View style={layout.row}>
      <Touchable
        aria-label={`${title}, ${dateText}. ${t('calendar.title')}`}
        onPress={() => setCalendarOpen(true)}
        style={styles.dateButton}
      >
        <Text role="heading" variant="title">
          {title}
        </Text>
        <View style={styles.dateRow}>
          <Text variant="secondary" color="secondary" style={layout.shrink}>
            {dateText}
          </Text>
          <Icon icon={ChevronDown} size={16} color="secondary" />
        </View>
      </Touchable>
      {!isToday && (
        <IconButton
          icon={CalendarCheck}
          label={t('calendar.backToToday')}
          variant="primary"
          onPress={() => selectDay(today)}
        />
      )}
      <PantryButton />
      <SettingsButton />
      {isCalendarOpen && <CalendarSheet onClose={() => setCalendarOpen(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  dateButton: { flex: 1, minHeight: size.touch },
  dateRow: { flexDirection: 'row', alignItems: 'center', gap: 2 },
});
