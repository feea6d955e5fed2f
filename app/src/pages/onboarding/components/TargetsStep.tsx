import { NO_TARGET_EDITS } from '@mesura/core/targetEditing';
import { targetsFor } from '@mesura/core/targets';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { requireDetails, resolveTargets, resolveWeightGoal } from '@/features/onboarding/answers';
import { GoalWeightRow } from '@/features/profile/components/GoalWeightRow';
import { TargetBreakdown } from '@/features/profile/components/TargetBreakdown';
import { TargetsCard } from '@/features/profile/components/TargetsCard';
import { UnderweightWarning } from '@/features/profile/components/UnderweightWarning';
import { toPerson } from '@/features/profile/personalDetails';
import { SourcesLink } from '@/features/sources/components/SourcesLink';
import { useFormat } from '@/hooks/useFormat';
import { useToday } from '@/runtime/context';
import type { StepProps } from '../hooks/useOnboarding';

const UNEDITED_TARGETS = { customTargets: null, targetEdits: NO_TARGET_EDITS };

export function TargetsStep({ onboarding: { answers, editTargets, updateAnswers } }: StepProps) {
  const { t } = useTranslation('settings');
  const format = useFormat();
  const today = useToday();
  const person = toPerson(requireDetails(answers), today);
  const computedTargets = targetsFor(person);
  const targets = resolveTargets(answers, today);
  return (
    <>
      <UnderweightWarning
        person={person}
        onChangeGoal={(goal) => updateAnswers({ goal, ...UNEDITED_TARGETS })}
      />
      <TargetsCard targets={targets} onChange={editTargets} />
      {answers.customTargets && (
        <Button
          label={t('goals.reset', { kcal: format.kcal(computedTargets.kcal) })}
          icon={RotateCcw}
          variant="text"
          onPress={() => updateAnswers(UNEDITED_TARGETS)}
        />
      )}
      <SourcesLink topic="targets" />
      <GoalWeightRow
        person={person}
        units={answers.units}
        goalKg={resolveWeightGoal(answers)?.kg}
        onChange={(goalWeightKg) => updateAnswers({ goalWeightKg })}
      />
      <TargetBreakdown person={person} units={answers.units} currentKcal={targets.kcal} />
    </>
  );
}
