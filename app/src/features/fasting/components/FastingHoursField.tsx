import { FAST_HOURS_RANGE } from '@mesura/core/fasting/plan';
import { useTranslation } from 'react-i18next';
import { PickerRow } from '@/components/PickerRow';
import { Stepper } from '@/components/Stepper';

export function FastingHoursField({
  hours,
  onChange,
}: {
  hours: number;
  onChange: (hours: number) => void;
}) {
  const { t } = useTranslation('fasting');
  return (
    <PickerRow label={t('fastingHours')}>
      <Stepper
        label={t('fastingHours')}
        value={hours}
        text={`${hours} h`}
        step={1}
        range={FAST_HOURS_RANGE}
        onChange={onChange}
      />
    </PickerRow>
  );
}
