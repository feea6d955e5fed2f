import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PromptCard } from '@/components/PromptCard';
import { showToast } from '@/components/Toast';
import { useAction } from '@/hooks/useAction';
import { useFormat } from '@/hooks/useFormat';
import { useRuntime } from '@/runtime/context';
import { getTargetSnapshot } from '..';
import { useCurrentWeightKg, useProfile } from '../useProfile';
import { useWeightGoal } from '../useWeightGoal';
import { GoalWeightSheet } from './GoalWeightSheet';

export function GoalReachedCard() {
  const { t } = useTranslation('progress');
  const format = useFormat();
  const { maintainWeight, setGoalWeight, update } = useRuntime().profile;
  const profile = useProfile();
  const weightKg = useCurrentWeightKg();
  const weightGoal = useWeightGoal();
  const [isEditing, setIsEditing] = useState(false);

  const startMaintaining = useAction(async () => {
    const { goal, goalWeightKg, goalStartKg } = profile;
    const previousValues = { ...getTargetSnapshot(profile), goal, goalWeightKg, goalStartKg };
    await maintainWeight(weightKg);
    showToast({ message: t('goal.maintaining'), undo: () => update(previousValues) });
  });
  if (!weightGoal?.isReached) return null;

  return (
    <>
      <PromptCard
        picture="partyPopper"
        title={t('goal.reachedTitle', { weight: format.weight(weightGoal.kg) })}
        message={t('goal.reachedMessage')}
        primaryAction={{ label: t('goal.maintain'), onPress: startMaintaining.run }}
        secondaryAction={{ label: t('goal.setNew'), onPress: () => setIsEditing(true) }}
      />
      {isEditing && (
        <GoalWeightSheet
          person={{ ...profile, weightKg }}
          units={profile.units}
          goalKg={weightGoal.kg}
          onChange={(goalKg) => setGoalWeight(goalKg, weightKg)}
          onClose={() => setIsEditing(false)}
        />
      )}
    </>
  );
}
