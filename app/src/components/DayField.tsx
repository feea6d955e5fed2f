import { useLanguage } from '@/hooks/useLanguage';
import type { DayPickerProps } from '@/ports/pickers';
import { useRuntime } from '@/runtime/context';
import { useTheme } from '@/styles/theme';
import { PickerRow, type PickerLabel } from './PickerRow';

type DayFieldProps = PickerLabel &
  Omit<DayPickerProps, 'accessibilityLabel' | 'language' | 'scheme'>;

export function DayField({ label, hideLabel, ...props }: DayFieldProps) {
  const { DayPicker } = useRuntime().services.pickers;
  return (
    <PickerRow label={label} hideLabel={hideLabel}>
      <DayPicker
        accessibilityLabel={label}
        language={useLanguage()}
        scheme={useTheme().scheme}
        {...props}
      />
    </PickerRow>
  );
}
