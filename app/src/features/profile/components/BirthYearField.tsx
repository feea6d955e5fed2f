import { yearOf } from '@mesura/core/days';
import { AGE_YEARS_RANGE } from '@mesura/core/targets';
import { useTranslation } from 'react-i18next';
import { RulerField, type MeasurementFieldProps } from '@/components/RulerField';
import { useToday } from '@/runtime/context';

export function BirthYearField(props: MeasurementFieldProps) {
  const { t } = useTranslation('onboarding');
  const currentYear = yearOf(useToday());
  return (
    <RulerField
      {...props}
      label={t('birthYear.label')}
      rule={{ integer: true, range: { min: currentYear - AGE_YEARS_RANGE.max, max: currentYear } }}
      decimals={0}
      validate={(birthYear) =>
        currentYear - birthYear < AGE_YEARS_RANGE.min ? t('birthYear.tooYoung') : null
      }
    />
  );
}
