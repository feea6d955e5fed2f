import type { CheckInReport } from '@mesura/core/checkIn/report';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Hero } from '@/components/Hero';
import { Text } from '@/components/Text';
import { TrendGoalChart } from '@/features/checkIn/components/TrendGoalChart';
import { useFormatGoal } from '@/features/weight/useFormatGoal';
import { useIsLargeText, useIsNarrowWindow } from '@/hooks/useDisplaySize';
import { useFormat } from '@/hooks/useFormat';
import { layout } from '@/styles/layout';
import { space } from '@/styles/tokens';

export function TrendHero({ report: { weight, goalWeight } }: { report: CheckInReport }) {
  const { t } = useTranslation(['checkIn', 'progress']);
  const format = useFormat();
  const formatGoal = useFormatGoal();
  const isNarrowWindow = useIsNarrowWindow();
  const isStacked = useIsLargeText() || isNarrowWindow;
  const align = isStacked ? 'left' : 'right';
  const title = (
    <Text variant="secondary" color="onForest">
      {t('progress:trend.title')}
    </Text>
  );
  if (!weight) {
    return (
      <Hero>
        {title}
        <Text weight="semibold" color="white">
          {t('trend.noWeighIns')}
        </Text>
      </Hero>
    );
  }

  const changeKg = weight.weekChangeKg ?? weight.kgPerWeek;
  const changeKey = weight.weekChangeKg === null ? 'progress:trend.perWeek' : 'trend.weekChange';
  return (
    <Hero style={styles.hero}>
      <View style={[layout.wrap, styles.header]}>
        <View accessible>
          {title}
          <Text variant="ring" color="white">
            {format.weightValue(weight.trendKg)}
            <Text variant="body" color="onForest">{` ${format.weightUnit}`}</Text>
          </Text>
        </View>
        <View accessible style={isStacked ? layout.fullRow : styles.outlook}>
          {changeKg !== null && (
            <Text weight="semibold" color="white" align={align}>
              {t(changeKey, { change: format.weightChange(changeKg) })}
            </Text>
          )}
          {goalWeight && (
            <Text variant="secondary" color="onForest" align={align}>
              {formatGoal(goalWeight)}
            </Text>
          )}
        </View>
      </View>
      {weight.points.length > 1 && (
        <TrendGoalChart points={weight.points} goalWeight={goalWeight} />
      )}
    </Hero>
  );
}

const styles = StyleSheet.create({
  hero: { paddingVertical: space.md },
  header: { justifyContent: 'space-between' },
  outlook: { flexGrow: 1, flexShrink: 1 },
});
