import { kgFrom, weightIn, weightRule } from '@mesura/core/units';
import { useTranslation } from 'react-i18next';
import { RulerField } from '@/components/RulerField';
import type { StepProps } from '../hooks/useOnboarding';
import { MeasurementCards } from './MeasurementCards';

export function WeightStep({ onboarding }: StepProps) {
  const { t } = useTranslation('onboarding');
  const { answers, showErrors, setMeasurement, setUnits } = onboarding;
  const { units, weightKg } = answers;
  return (
    <MeasurementCards
      units={units}
      unitLabels={{ metric: 'kg', imperial: 'lb' }}
      onChangeUnits={setUnits}
      reason={t('weight.reason')}
    >
      <RulerField
        key={units}
        label={t('weight.label')}
        defaultValue={weightIn(units, weightKg)}
        rule={weightRule(units)}
        decimals={1}
        showError={showErrors}
        onChange={(weight) =>
          setMeasurement('weightKg', weight === null ? null : kgFrom(units, weight))
        }
      />
    </MeasurementCards>
  );
}
