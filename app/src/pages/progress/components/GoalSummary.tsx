import { computeGoalProgress, projectGoalDate } from '@mesura/core/progress/weightGoal';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/Text';
import { useWeightGoal } from '@/features/profile/useWeightGoal';
import { useRecentWeighIns } from '@/features/weight/hooks';
import { useFormatGoal } from '@/features/weight/useFormatGoal';
import { useFormat } from '@/hooks/useFormat';
import { useToday } from '@/runtime/context';
import { layout } from '@/styles/layout';
import { useTheme } from '@/styles/theme';
import { radius, space } from '@/styles/tokens';

/** Counts what is left from `displayedKg`, until a weigh-in reaches the goal. */
export function GoalSummary({ displayedKg }: { displayedKg: number }) {
  const { t } = useTranslation('progress');
  const { colors } = useTheme();
  const format = useFormat();
  const formatGoal = useFormatGoal();
  const today = useToday();
  const goal = useWeightGoal();
  const { data: weighIns = [] } = useRecentWeighIns();
  if (!goal) return null;

  const progress = goal.isReached ? goal : computeGoalProgress(goal, displayedKg);
  const projectedDate = progress.isReached ? null : projectGoalDate(weighIns, goal, today);
  return (
    <View accessible style={styles.summary}>
      <View style={[layout.wrap, styles.labels]}>
        <Text variant="secondary" weight="semibold" color="gold">
          {formatGoal({ kg: goal.kg, projectedDate })}
        </Text>
        <Text variant="secondary" color="onForest">
          {progress.isReached
            ? t('goal.reached')
            : t('goal.remaining', { weight: format.weight(progress.remainingKg) })}
        </Text>
      </View>
      <View style={[styles.bar, { backgroundColor: colors.glassLight }]}>
        <View
          style={[
            styles.bar,
            { width: `${progress.fraction * 100}%`, backgroundColor: colors.gold },
          ]}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { marginTop: space.md, gap: 6 },
  labels: { justifyContent: 'space-between' },
  bar: { height: 4, borderRadius: radius.pill },
});
