import { heightRule, type UnitSystem } from '@mesura/core/units';
import { useTranslation } from 'react-i18next';
import { RulerField, type MeasurementFieldProps } from '@/components/RulerField';
import { ImperialHeightField } from './ImperialHeightField';

/** `defaultValue` and `onChange` use centimetres in both unit systems. */
export function HeightField({ units, ...props }: MeasurementFieldProps & { units: UnitSystem }) {
  const { t } = useTranslation('onboarding');
  if (units === 'imperial') return <ImperialHeightField {...props} />;
  return <RulerField {...props} label={t('height.label')} rule={heightRule(units)} decimals={0} />;
}
