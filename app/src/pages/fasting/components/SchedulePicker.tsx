import {
  customPlan,
  presetPlan,
  schedules,
  type FastingPlan,
  type Schedule,
} from '@mesura/core/fasting/plan';
import { startTransition, useOptimistic } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/Card';
import { Chip } from '@/components/Chip';
import { showToast } from '@/components/Toast';
import { logError } from '@/errors/logError';
import { FastingHoursField } from '@/features/fasting/components/FastingHoursField';
import { useScreenStore } from '@/hooks/screenVisibility';
import { useRuntime } from '@/runtime/context';
import { layout } from '@/styles/layout';
import { space } from '@/styles/tokens';

export function SchedulePicker() {
  const { t } = useTranslation(['fasting', 'common']);
  const { fasting } = useRuntime();
  const storedPlan = useScreenStore(fasting.store, (state) => state.active ?? state.plan);
  // A stepper tap made while the previous one is being saved must count from that one's value.
  const [plan, setOptimisticPlan] = useOptimistic<FastingPlan>(storedPlan);

  const choosePlan = (nextPlan: FastingPlan) =>
    startTransition(async () => {
      setOptimisticPlan(nextPlan);
      await fasting.choosePlan(nextPlan).catch((error) => {
        logError('fasting.choosePlan', error);
        showToast(t('common:saveFailed'));
      });
    });
  const selectSchedule = (schedule: Schedule) =>
    choosePlan(schedule === 'custom' ? customPlan(plan.targetHours) : presetPlan(schedule));

  return (
    <>
      <View role="radiogroup" aria-label={t('schedule')} style={[layout.wrap, styles.chips]}>
        {schedules.map((schedule) => (
          <Chip
            key={schedule}
            large
            label={t(`schedules.${schedule}`)}
            aria-label={schedule === 'omad' ? t('omadSpoken') : undefined}
            selected={schedule === plan.schedule}
            onPress={() => selectSchedule(schedule)}
            style={styles.chip}
          />
        ))}
      </View>
      {plan.schedule === 'custom' && (
        <Card padding={space.xs} style={styles.hours}>
          <FastingHoursField
            hours={plan.targetHours}
            onChange={(hours) => choosePlan(customPlan(hours))}
          />
        </Card>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  chips: { rowGap: space.sm },
  chip: { flexGrow: 1 },
  hours: { paddingLeft: space.lg, paddingRight: space.sm },
});
