import { useLanguage } from '@/hooks/useLanguage';
import type { TimePickerProps } from '@/ports/pickers';
import { useRuntime } from '@/runtime/context';
import { useTheme } from '@/styles/theme';
import { PickerRow, type PickerLabel } from './PickerRow';

type TimeFieldProps = PickerLabel &
  Omit<TimePickerProps, 'accessibilityLabel' | 'language' | 'scheme'>;

export function TimeField({ label, hideLabel, ...props }: TimeFieldProps) {
  const { TimePicker } = useRuntime().services.pickers;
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
