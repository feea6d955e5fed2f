import type { CheckInReport } from '@mesura/core/checkIn/report';
import { computeMean } from '@mesura/core/numbers';
import { isFullyLogged, isVeryLowIntake } from '@mesura/core/progress/intake';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { Text } from '@/components/Text';
import { useFormat } from '@/hooks/useFormat';
import { layout } from '@/styles/layout';
import { OVER_TARGET_TONE, useTheme } from '@/styles/theme';

const HEIGHT = 64;
const BAR_WIDTH = 26;
const MIN_BAR_HEIGHT = 6;

type ReportDay = CheckInReport['days'][number];

export function WeekBars({ days }: { days: ReportDay[] }) {
  const { t } = useTranslation('checkIn');
  const { colors, tones } = useTheme();
  const format = useFormat();
  const maxKcal = Math.max(...days.flatMap(({ kcal, targetKcal }) => [kcal, targetKcal]));
  const scaleKcal = (kcal: number) => Math.max(MIN_BAR_HEIGHT, (kcal / maxKcal) * (HEIGHT - 1));
  const targetY = HEIGHT - scaleKcal(computeMean(days.map(({ targetKcal }) => targetKcal)));
  const spokenDays = days.map(
    ({ date, kcal }) => `${format.day(date, 'weekdayLong')}: ${format.kcal(kcal)}`,
  );

  function getBarColor(day: ReportDay) {
    if (!isFullyLogged(day)) return colors.line;
    if (isVeryLowIntake(day)) return colors.secondary;
    return day.kcal > day.targetKcal ? tones[OVER_TARGET_TONE].fill : colors.mint;
  }

  return (
    <View
      accessible
      role="img"
      aria-label={t('intake.chartLabel', { days: spokenDays.join('; ') })}
    >
      <View style={layout.cover}>
        <Svg width="100%" height={HEIGHT}>
          <Line
            x2="100%"
            y1={targetY}
            y2={targetY}
            stroke={colors.secondary}
            strokeDasharray="3 3"
          />
        </Svg>
      </View>
      <View style={layout.spread}>
        {days.map((day) => (
          <View key={day.date} style={styles.column}>
            <View style={styles.track}>
              <View
                style={[
                  styles.bar,
                  { height: scaleKcal(day.kcal), backgroundColor: getBarColor(day) },
                ]}
              />
            </View>
            <Text variant="caption" color="secondary">
              {format.day(day.date, 'weekday').charAt(0).toUpperCase()}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { alignItems: 'center', gap: 2 },
  track: { height: HEIGHT, justifyContent: 'flex-end' },
  bar: { width: BAR_WIDTH, borderRadius: 9 },
});
