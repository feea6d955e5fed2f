import type { Language } from '@mesura/core/language';
import type { Region } from '@mesura/core/region';
import DateTimePicker, {
  DateTimePickerAndroid,
  type AndroidNativeProps,
} from '@react-native-community/datetimepicker';
import moment from 'moment';
import { Platform } from 'react-native';
import { Button } from '@/components/Button';
import { useFormat } from '@/hooks/useFormat';
import type { DayPickerProps, Pickers, TimePickerProps } from '@/ports/pickers';
import { palettes } from '@/styles/palette';
import { size } from '@/styles/tokens';

const VALUE_FORMATS = { date: 'YYYY-MM-DD', time: 'HH:mm' };
/** Using the current day would make the hour skipped by daylight saving impossible to select. */
const TIME_REFERENCE_DAY = '2025-01-08';
const ICU_WEEKDAYS = ['mon', 'tue', 'wed', 'thu', 'fri', 'sat', 'sun'];

/** An explicit `NSLocale` ignores the user's settings, so its identifier repeats them as keywords. */
function buildIosLocale(language: Language, { code, firstWeekday, uses24HourClock }: Region) {
  const name = code ? `${language}_${code}` : language;
  const hours = uses24HourClock ? 'h23' : 'h12';
  return `${name}@calendar=gregorian;fw=${ICU_WEEKDAYS[firstWeekday - 1]};hours=${hours}`;
}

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
  const { region } = useFormat();
  const onValueChange = (_event: unknown, date: Date) =>
    onChange(moment(date).format(VALUE_FORMATS[pickerOptions.mode]));

  if (Platform.OS === 'ios') {
    return (
      <DateTimePicker
        {...pickerOptions}
        display="compact"
        accessibilityLabel={accessibilityLabel}
        locale={buildIosLocale(language, region)}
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
          is24Hour: region.uses24HourClock,
          // The library numbers weekdays from Sunday as 0.
          firstDayOfWeek: (region.firstWeekday % 7) as AndroidNativeProps['firstDayOfWeek'],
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
  const format = useFormat();
  return (
    <NativePicker
      {...props}
      mode="time"
      value={moment(`${TIME_REFERENCE_DAY}T${value}`).toDate()}
      valueText={format.clockTime(value)}
    />
  );
}

export const phonePickers: Pickers = { DayPicker, TimePicker };
