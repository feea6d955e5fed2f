import { targetsFor } from '@mesura/core/targets';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { requireDetails } from '@/features/onboarding/answers';
import { TargetBreakdown } from '@/features/profile/components/TargetBreakdown';
import { TargetsCard } from '@/features/profile/components/TargetsCard';
import { UnderweightWarning } from '@/features/profile/components/UnderweightWarning';
import { toPerson } from '@/features/profile/personalDetails';
import { useFormat } from '@/hooks/useFormat';
import { useToday } from '@/runtime/context';
import type { StepProps } from '../hooks/useOnboarding';

export function TargetsStep({ onboarding: { answers, updateAnswers } }: StepProps) {
  const { t } = useTranslation('settings');
  const format = useFormat();
  const person = toPerson(requireDetails(answers), useToday());
  const computedTargets = targetsFor(person);
  const targets = answers.customTargets ?? computedTargets;
  return (
    <>
      <UnderweightWarning
        person={person}
        onChangeGoal={(goal) => updateAnswers({ goal, customTargets: null })}
      />
      <TargetsCard
        targets={targets}
        onChange={(customTargets) => updateAnswers({ customTargets })}
      />
      {answers.customTargets && (
        <Button
          label={t('goals.reset', { kcal: format.kcal(computedTargets.kcal) })}
          icon={RotateCcw}
          variant="text"
          onPress={() => updateAnswers({ customTargets: null })}
        />
      )}
      <TargetBreakdown person={person} units={answers.units} currentKcal={targets.kcal} />
    </>
  );
}
