import { HOUR_MS } from '@mesura/core/days';
import type { FastingDay } from '@mesura/core/fasting/stats';
import { clamp } from '@mesura/core/numbers';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { PreviewCard } from '@/components/PreviewCard';
import { Text } from '@/components/Text';
import { useScreenStore } from '@/hooks/screenVisibility';
import { useFormat } from '@/hooks/useFormat';
import { useNavigator } from '@/navigation/useNavigator';
import { useRuntime } from '@/runtime/context';
import { layout } from '@/styles/layout';
import { useTheme } from '@/styles/theme';
import { space } from '@/styles/tokens';

const BAR_HEIGHT_RANGE = { min: 5, max: 96 };
/** The scale is fixed to the goal, so that one extended fast does not flatten the other bars. */
const GOAL_HEIGHT = 76;

export function RecentDaysCard({ days }: { days: FastingDay[] }) {
  const { t } = useTranslation('fasting');
  const { colors } = useTheme();
  const navigation = useNavigator();
  const format = useFormat();
  const hours = useScreenStore(useRuntime().fasting.store, ({ plan }) => plan.targetHours);
  const goalY = BAR_HEIGHT_RANGE.max - GOAL_HEIGHT;
  const spokenDays = days
    .filter(({ durationMs }) => durationMs > 0)
    .map(({ date, durationMs }) => `${format.day(date, 'long')}: ${format.duration(durationMs)}`);

  const getBarStyle = ({ durationMs, isCompleted }: FastingDay) => ({
    height: clamp((durationMs / (hours * HOUR_MS)) * GOAL_HEIGHT, BAR_HEIGHT_RANGE),
    backgroundColor: isCompleted ? colors.mint : colors.switchOff,
  });

  return (
    <PreviewCard
      title={t('chart.title', { count: days.length })}
      action={{ label: t('history.title'), onPress: () => navigation.navigate('FastHistory') }}
    >
      <View
        accessible
        role="img"
        aria-label={t('chart.label', { hours, days: spokenDays.join('; ') || t('chart.empty') })}
        style={styles.chart}
      >
        <View style={layout.cover}>
          <Svg width="100%" height={BAR_HEIGHT_RANGE.max}>
            <Line x2="100%" y1={goalY} y2={goalY} stroke={colors.secondary} strokeDasharray="3 3" />
          </Svg>
        </View>
        {spokenDays.length === 0 && (
          <View style={[layout.cover, layout.centre]}>
            <Text variant="secondary" color="secondary">
              {t('chart.empty')}
            </Text>
          </View>
        )}
        {days.map((day) => (
          <View key={day.date} style={[styles.bar, getBarStyle(day)]} />
        ))}
      </View>
    </PreviewCard>
  );
}

const styles = StyleSheet.create({
  chart: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    height: BAR_HEIGHT_RANGE.max,
    marginBottom: space.sm,
  },
  bar: { width: '4.6%', borderRadius: 7 },
});
