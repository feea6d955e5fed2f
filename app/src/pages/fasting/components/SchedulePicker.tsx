import { customPlan, presetPlan, schedules, type Schedule } from '@mesura/core/fasting/plan';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Card } from '@/components/Card';
import { Chip } from '@/components/Chip';
import { FastingHoursField } from '@/features/fasting/FastingHoursField';
import { useAction } from '@/hooks/useAction';
import { useRuntime } from '@/runtime/context';
import { layout } from '@/styles/layout';
import { space } from '@/styles/tokens';

export function SchedulePicker() {
  const { t } = useTranslation('fasting');
  const { fasting } = useRuntime();
  const plan = useStore(fasting.store, (state) => state.active ?? state.plan);
  const { run: choosePlan } = useAction(fasting.choosePlan);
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
