import { sexes } from '@mesura/core/targets';
import Mars from 'lucide-react-native/icons/mars';
import MoveHorizontal from 'lucide-react-native/icons/move-horizontal';
import Venus from 'lucide-react-native/icons/venus';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/Card';
import { OptionCard } from '@/components/OptionCard';
import { Text } from '@/components/Text';
import { BirthYearField } from '@/features/profile/components/BirthYearField';
import { space } from '@/styles/tokens';
import type { StepProps } from '../hooks/useOnboarding';
import { Hint } from './Hint';
import { OptionGroup } from './OptionGroup';

const SEX_ICONS = { female: Venus, male: Mars };

export function DemographicsStep({ onboarding }: StepProps) {
  const { t } = useTranslation('onboarding');
  const { answers, showErrors, updateAnswers, setMeasurement } = onboarding;
  return (
    <>
      <OptionGroup label={t('sex.label')} showLabel>
        {sexes.map((sex) => (
          <OptionCard
            key={sex}
            title={t(`sex.${sex}`)}
            icon={SEX_ICONS[sex]}
            selected={sex === answers.sex}
            onPress={() => updateAnswers({ sex })}
          />
        ))}
      </OptionGroup>
      <Text variant="secondary" weight="semibold" color="secondary">
        {t('birthYear.label')}
      </Text>
      <Card gap={space.md}>
        <BirthYearField
          defaultValue={answers.birthYear}
          showError={showErrors}
          onChange={(birthYear) => setMeasurement('birthYear', birthYear)}
        />
        <Hint icon={MoveHorizontal} text={t('rulerHint')} />
      </Card>
    </>
  );
}
