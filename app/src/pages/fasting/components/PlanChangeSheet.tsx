import { goalAt } from '@mesura/core/fasting/fast';
import { customPlan, type FastingPlan } from '@mesura/core/fasting/plan';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { Sheet } from '@/components/Sheet';
import type { FastSession } from '@/db/schema/habits';
import { FastingHoursField } from '@/features/fasting/components/FastingHoursField';
import { useFastText } from '@/features/fasting/useFastText';
import { useAction } from '@/hooks/useAction';
import { useFormat } from '@/hooks/useFormat';
import { useRuntime } from '@/runtime/context';

interface PlanChangeSheetProps {
  activeFast: FastSession;
  initialPlan: FastingPlan;
  onClose: () => void;
}

/** Asks whether a new plan also applies to the active fast. */
export function PlanChangeSheet({ activeFast, initialPlan, onClose }: PlanChangeSheetProps) {
  const { t } = useTranslation('fasting');
  const { clock, fasting } = useRuntime();
  const format = useFormat();
  const { formatSchedule } = useFastText();
  const [plan, setPlan] = useState(initialPlan);
  const newGoalAt = goalAt({ ...activeFast, ...plan });
  const revokesReachedGoal = goalAt(activeFast) <= clock.now() && clock.now() < newGoalAt;

  const { run: savePlan } = useAction(async (includeActive: boolean) => {
    await fasting.choosePlan(plan, { includeActive });
    onClose();
  });

  return (
    <Sheet
      title={t('planChange.title', { schedule: formatSchedule(plan) })}
      isDirty={plan.targetHours !== initialPlan.targetHours}
      onClose={onClose}
    >
      {plan.schedule === 'custom' && (
        <FastingHoursField
          hours={plan.targetHours}
          onChange={(hours) => setPlan(customPlan(hours))}
        />
      )}
      <ListGroup plain>
        <ListRow
          title={t('planChange.next')}
          subtitle={t('planChange.nextDetail', { hours: activeFast.targetHours })}
          onPress={() => savePlan(false)}
        />
        <ListRow
          title={t('planChange.active')}
          subtitle={t(revokesReachedGoal ? 'planChange.reachedDetail' : 'planChange.activeDetail', {
            time: format.time(newGoalAt),
          })}
          onPress={() => savePlan(true)}
        />
      </ListGroup>
    </Sheet>
  );
}
