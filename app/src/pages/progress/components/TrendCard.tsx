import { roundTo } from '@mesura/core/numbers';
import { getWeightGoal } from '@mesura/core/progress/weightGoal';
import { weightIn } from '@mesura/core/units';
import MoveRight from 'lucide-react-native/icons/move-right';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Hero } from '@/components/Hero';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { useProfile } from '@/features/profile/useProfile';
import type { Progress } from '@/features/weight/progress';
import { useScreenStore } from '@/hooks/screenVisibility';
import { useIsLargeText } from '@/hooks/useDisplaySize';
import { useFormat } from '@/hooks/useFormat';
import { useRuntime } from '@/runtime/context';
import { layout } from '@/styles/layout';
import { makeStyles } from '@/styles/theme';
import { radius, space } from '@/styles/tokens';
import { GoalSummary } from './GoalSummary';
import { WeightChart } from './WeightChart';

function TrendChange({ changeKg, kgPerWeek }: { changeKg: number; kgPerWeek: number | null }) {
  const { t } = useTranslation('progress');
  const styles = useStyles();
  const format = useFormat();
  const isLargeText = useIsLargeText();
  const displayedChange = roundTo(weightIn(format.units, changeKg), 1);
  const slopeIcon = displayedChange < 0 ? TrendingDown : TrendingUp;
  // Over several years, a real change can be under 0.1 a week.
  const formatRate = (rate: number) =>
    `${format.signed(rate, Math.abs(rate) < 0.1 ? 2 : 1)} ${format.weightUnit}`;
  return (
    <View accessible style={[styles.change, isLargeText && styles.stackedChange]}>
      <View style={[layout.row, styles.pill]}>
        <Icon icon={displayedChange === 0 ? MoveRight : slopeIcon} size={16} color="forestAccent" />
        <Text variant="secondary" weight="semibold" color="white">
          {format.weightChange(changeKg)}
        </Text>
      </View>
      {kgPerWeek !== null && displayedChange !== 0 && (
        <Text variant="caption" color="onForest">
          {t('trend.perWeek', { change: formatRate(weightIn(format.units, kgPerWeek)) })}
        </Text>
      )}
    </View>
  );
}

export const TrendCard = memo(function TrendCard({ progress }: { progress: Progress }) {
  const { t } = useTranslation('progress');
  const styles = useStyles();
  const format = useFormat();
  const profile = useProfile();
  const latestEntry = useScreenStore(useRuntime().weight.store, (state) => state.latest);
  const { period, weightPoints, trend } = progress;
  const displayedKg = trend?.kg ?? latestEntry?.kg ?? profile.weightKg;
  const fallbackTitle = t(latestEntry ? 'trend.lastWeight' : 'trend.startingWeight');

  return (
    <Hero>
      <View style={[layout.wrap, styles.header]}>
        <View accessible>
          <Text variant="secondary" color="onForest">
            {trend ? t('trend.title') : fallbackTitle}
          </Text>
          <Text variant="hero" color="white">
            {format.weightValue(displayedKg)}
            <Text
              variant="heading"
              weight="regular"
              color="onForest"
            >{` ${format.weightUnit}`}</Text>
          </Text>
        </View>
        {trend && trend.changeKg !== null && (
          <TrendChange changeKg={trend.changeKg} kgPerWeek={trend.kgPerWeek} />
        )}
      </View>
      {weightPoints.length > 0 && (
        <WeightChart period={period} points={weightPoints} goalKg={getWeightGoal(profile)?.kg} />
      )}
      {weightPoints.length < 2 && (
        <Text variant="secondary" color="onForest" style={styles.hint}>
          {t(weightPoints.length === 0 ? 'trend.noWeighIns' : 'trend.oneWeighIn')}
        </Text>
      )}
      <GoalSummary displayedKg={displayedKg} />
    </Hero>
  );
});

const useStyles = makeStyles(({ colors }) => ({
  header: { justifyContent: 'space-between' },
  change: { flexGrow: 1, alignItems: 'flex-end', gap: 6 },
  stackedChange: { width: '100%', alignItems: 'flex-start' },
  pill: {
    gap: 6,
    paddingHorizontal: space.md,
    paddingVertical: 6,
    borderRadius: radius.pill,
    backgroundColor: colors.glass,
  },
  hint: { marginTop: space.md },
}));
