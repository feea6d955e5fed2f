import { MINUTE_MS } from '@mesura/core/days';
import { DAY_MINUTES, isQuietTime, countQuietMinutes } from '@mesura/core/reminders/quietHours';
import Moon from 'lucide-react-native/icons/moon';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Hero } from '@/components/Hero';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { useQuietHoursLabel, useRemindersState } from '@/features/reminders/hooks';
import { useFormat } from '@/hooks/useFormat';
import { layout } from '@/styles/layout';
import { makeStyles } from '@/styles/theme';
import { radius, space } from '@/styles/tokens';

const BAR_MINUTES = 30;
const BAR_START_MINUTES = Array.from(
  { length: DAY_MINUTES / BAR_MINUTES },
  (_, index) => index * BAR_MINUTES,
);
/** The outer labels are half as wide, which centres each inner label on its hour. */
const AXIS_LABELS = [
  { hour: 0, align: 'left', flex: 1 },
  { hour: 6, align: 'center', flex: 2 },
  { hour: 12, align: 'center', flex: 2 },
  { hour: 18, align: 'center', flex: 2 },
  { hour: 24, align: 'right', flex: 1 },
] as const;

export function QuietHoursTimeline() {
  const { t } = useTranslation('reminders');
  const styles = useStyles();
  const format = useFormat();
  const label = useQuietHoursLabel();
  const { quietHours } = useRemindersState();
  const durationMs = countQuietMinutes(quietHours) * MINUTE_MS;

  return (
    <Hero>
      <View style={layout.spread}>
        <Text
          variant={format.region.uses24HourClock ? 'display' : 'title'}
          color="white"
          style={layout.shrink}
        >
          {label}
        </Text>
        <Icon icon={Moon} size={28} color="forestAccent" />
      </View>
      <Text variant="secondary" color="onForest">
        {durationMs > 0
          ? t('quietHours.duration', { duration: format.duration(durationMs) })
          : t('quietHours.noWindow')}
      </Text>
      <View aria-hidden style={styles.chart}>
        <View style={styles.bars}>
          {BAR_START_MINUTES.map((minutes) => (
            <View
              key={minutes}
              style={[styles.bar, isQuietTime(minutes, quietHours) && styles.quietBar]}
            />
          ))}
        </View>
        <View style={styles.axis}>
          {AXIS_LABELS.map(({ hour, align, flex }) => (
            <Text key={hour} variant="caption" color="onForest" align={align} style={{ flex }}>
              {format.hour(hour)}
            </Text>
          ))}
        </View>
      </View>
    </Hero>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  chart: { marginTop: space.lg, gap: space.sm },
  axis: { flexDirection: 'row' },
  bars: { flexDirection: 'row', alignItems: 'center', gap: 2, height: 32 },
  bar: { flex: 1, height: '40%', borderRadius: radius.pill, backgroundColor: colors.glassLine },
  quietBar: { height: '100%', backgroundColor: colors.forestAccent },
}));
