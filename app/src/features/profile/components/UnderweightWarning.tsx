import { isUnderweight, type Goal, type Person } from '@mesura/core/targets';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';

interface UnderweightWarningProps {
  person: Pick<Person, 'goal' | 'heightCm' | 'weightKg'>;
  onChangeGoal: (goal: Goal) => unknown;
}

export function UnderweightWarning({ person, onChangeGoal }: UnderweightWarningProps) {
  const { t } = useTranslation('onboarding');
  if (person.goal !== 'fat_loss' || !isUnderweight(person)) return null;
  return (
    <Banner
      title={t('underweight.title')}
      message={t('underweight.message')}
      action={{ label: t('underweight.switchGoal'), onPress: () => onChangeGoal('habits') }}
    />
  );
}
