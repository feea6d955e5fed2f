import { SUPPORTED_DAYS } from '@mesura/core/diary/entryDates';
import { useLanguage } from '@/hooks/useLanguage';
import { usePickers } from '@/hooks/usePickers';
import type { DayPickerProps } from '@/ports/pickers';
import { useTheme } from '@/styles/theme';
import { PickerRow, type PickerLabel } from './PickerRow';

type DayFieldProps = PickerLabel &
  Omit<DayPickerProps, 'accessibilityLabel' | 'language' | 'scheme'>;

export function DayField({ label, hideLabel, ...props }: DayFieldProps) {
  const { DayPicker } = usePickers();
  return (
    <PickerRow label={label} hideLabel={hideLabel}>
      <DayPicker
        accessibilityLabel={label}
        language={useLanguage()}
        scheme={useTheme().scheme}
        {...SUPPORTED_DAYS}
        {...props}
      />
    </PickerRow>
  );
}
