import { useLanguage } from '@/hooks/useLanguage';
import { usePickers } from '@/hooks/usePickers';
import type { TimePickerProps } from '@/ports/pickers';
import { useTheme } from '@/styles/theme';
import { PickerRow, type PickerLabel } from './PickerRow';

type TimeFieldProps = PickerLabel &
  Omit<TimePickerProps, 'accessibilityLabel' | 'language' | 'scheme'>;

export function TimeField({ label, hideLabel, ...props }: TimeFieldProps) {
  const { TimePicker } = usePickers();
  return (
    <PickerRow label={label} hideLabel={hideLabel}>
      <TimePicker
        accessibilityLabel={label}
        language={useLanguage()}
        scheme={useTheme().scheme}
        {...props}
      />
    </PickerRow>
  );
}
