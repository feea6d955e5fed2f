import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import moment from 'moment';
import { Platform } from 'react-native';
import { Button } from '@/components/Button';
import { useFormat } from '@/hooks/useFormat';
import type { DayPickerProps, Pickers, TimePickerProps } from '@/ports/pickers';
import { palettes } from '@/styles/palette';
import { size } from '@/styles/tokens';

/** Both use day-first dates, Monday-first weeks and 24-hour times, as the rest of the app does. */
const IOS_LOCALES = { en: 'en-GB', es: 'es-ES' };
const VALUE_FORMATS = { date: 'YYYY-MM-DD', time: 'HH:mm' };
/** Using the current day would make the hour skipped by daylight saving impossible to select. */
const TIME_REFERENCE_DAY = '2025-01-08';
const MONDAY = 1;

interface NativePickerProps extends Omit<TimePickerProps, 'value'> {
  mode: 'date' | 'time';
  value: Date;
  valueText: string;
  minimumDate?: Date;
  maximumDate?: Date;
}

/** iOS has an inline compact control; Android has only a dialog, which a button opens. */
function NativePicker({
  accessibilityLabel,
  language,
  scheme,
  valueText,
  onChange,
  ...pickerOptions
}: NativePickerProps) {
  const onValueChange = (_event: unknown, date: Date) =>
    onChange(moment(date).format(VALUE_FORMATS[pickerOptions.mode]));

  if (Platform.OS === 'ios') {
    return (
      <DateTimePicker
        {...pickerOptions}
        display="compact"
        accessibilityLabel={accessibilityLabel}
        locale={IOS_LOCALES[language]}
        themeVariant={scheme}
        accentColor={palettes[scheme].primary}
        onValueChange={onValueChange}
        style={{ minHeight: size.touch }}
      />
    );
  }
  return (
    <Button
      label={valueText}
      accessibilityLabel={`${accessibilityLabel}: ${valueText}`}
      variant="tint"
      size="medium"
      onPress={() =>
        DateTimePickerAndroid.open({
          ...pickerOptions,
          is24Hour: true,
          firstDayOfWeek: MONDAY,
          onValueChange,
        })
      }
    />
  );
}

function DayPicker({ value, min, max, ...props }: DayPickerProps) {
  const format = useFormat();
  return (
    <NativePicker
      {...props}
      mode="date"
      value={moment(value).hour(12).toDate()}
      valueText={format.day(value)}
      minimumDate={min ? moment(min).toDate() : undefined}
      maximumDate={max ? moment(max).endOf('day').toDate() : undefined}
    />
  );
}

function TimePicker({ value, ...props }: TimePickerProps) {
  return (
    <NativePicker
      {...props}
      mode="time"
      value={moment(`${TIME_REFERENCE_DAY}T${value}`).toDate()}
      valueText={value}
    />
  );
}

export const phonePickers: Pickers = { DayPicker, TimePicker };
