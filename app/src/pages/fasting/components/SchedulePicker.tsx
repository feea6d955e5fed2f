import {
  customPlan,
  presetPlan,
  schedules,
  type FastingPlan,
  type Schedule,
} from '@mesura/core/fasting/plan';
import { startTransition, useOptimistic, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/Card';
import { Chip } from '@/components/Chip';
import { Text } from '@/components/Text';
import { showToast } from '@/components/Toast';
import { logError } from '@/errors/logError';
import { FastingHoursField } from '@/features/fasting/components/FastingHoursField';
import { SourcesLink } from '@/features/sources/components/SourcesLink';
import { useScreenStore } from '@/hooks/screenVisibility';
import { useIsLargeText, useIsNarrowWindow } from '@/hooks/useDisplaySize';
import { useRuntime } from '@/runtime/context';
import { layout } from '@/styles/layout';
import { space } from '@/styles/tokens';
import { PlanChangeSheet } from './PlanChangeSheet';

export function SchedulePicker() {
  const { t } = useTranslation(['fasting', 'common']);
  const { fasting } = useRuntime();
  const { active, plan: storedPlan } = useScreenStore(fasting.store);
  const isNarrowWindow = useIsNarrowWindow();
  const isCompact = useIsLargeText() || isNarrowWindow;
  const [proposedPlan, setProposedPlan] = useState<FastingPlan | null>(null);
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

  function selectSchedule(schedule: Schedule) {
    const nextPlan = schedule === 'custom' ? customPlan(plan.targetHours) : presetPlan(schedule);
    const mayChangeActiveGoal =
      active !== null && (schedule === 'custom' || nextPlan.targetHours !== active.targetHours);
    if (mayChangeActiveGoal) setProposedPlan(nextPlan);
    else choosePlan(nextPlan);
  }

  return (
    <>
      <View style={[layout.spread, styles.header]}>
        {!isCompact && (
          <Text role="heading" weight="semibold">
            {t('schedule')}
          </Text>
        )}
        <SourcesLink topic="fasting" style={isCompact ? layout.fill : layout.shrink} />
      </View>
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
      {active && active.targetHours !== plan.targetHours && (
        <Text variant="caption" color="secondary" align="center">
          {t('planChange.pending', { hours: active.targetHours })}
        </Text>
      )}
      {active && proposedPlan && (
        <PlanChangeSheet
          activeFast={active}
          initialPlan={proposedPlan}
          onClose={() => setProposedPlan(null)}
        />
      )}
      {!active && plan.schedule === 'custom' && (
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
  header: { marginVertical: -space.sm, paddingLeft: space.xs },
  chips: { rowGap: space.sm },
  chip: { flexGrow: 1 },
  hours: { paddingLeft: space.lg, paddingRight: space.sm },
});
