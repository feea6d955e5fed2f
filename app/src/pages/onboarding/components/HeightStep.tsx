import { useTranslation } from 'react-i18next';
import { HeightField } from '@/features/profile/components/HeightField';
import type { StepProps } from '../hooks/useOnboarding';
import { MeasurementCards } from './MeasurementCards';

export function HeightStep({ onboarding }: StepProps) {
  const { t } = useTranslation('onboarding');
  const { answers, showErrors, setMeasurement, setUnits } = onboarding;
  return (
    <MeasurementCards
      units={answers.units}
      unitLabels={{ metric: 'cm', imperial: 'ft, in' }}
      onChangeUnits={setUnits}
      reason={t('height.reason')}
    >
      <HeightField
        units={answers.units}
        defaultValue={answers.heightCm}
        showError={showErrors}
        onChange={(heightCm) => setMeasurement('heightCm', heightCm)}
      />
    </MeasurementCards>
  );
}
