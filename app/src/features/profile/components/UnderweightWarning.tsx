import { isUnderweight, UNDERWEIGHT_BMI, type Goal, type Person } from '@mesura/core/targets';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';
import { useFormat } from '@/hooks/useFormat';

interface UnderweightWarningProps {
  person: Pick<Person, 'goal' | 'heightCm' | 'weightKg'>;
  onChangeGoal: (goal: Goal) => unknown;
}

export function UnderweightWarning({ person, onChangeGoal }: UnderweightWarningProps) {
  const { t } = useTranslation('onboarding');
  const format = useFormat();
  if (person.goal !== 'fat_loss' || !isUnderweight(person)) return null;
  return (
    <Banner
      title={t('underweight.title')}
      message={t('underweight.message', { bmi: format.number(UNDERWEIGHT_BMI, 1) })}
      action={{ label: t('underweight.switchGoal'), onPress: () => onChangeGoal('habits') }}
    />
  );
}
