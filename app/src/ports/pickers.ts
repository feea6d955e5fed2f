import type { ClockTime, Day } from '@mesura/core/days';
import type { Language } from '@mesura/core/language';
import type { ComponentType } from 'react';

interface PickerProps<Value> {
  accessibilityLabel: string;
  value: Value;
  onChange(value: Value): void;
  language: Language;
  scheme: 'light' | 'dark';
}

export type DayPickerProps = PickerProps<Day> & { min?: Day; max?: Day };
export type TimePickerProps = PickerProps<ClockTime>;

/** Compact controls that show a value and open the platform's own picker on a tap. */
export interface Pickers {
  DayPicker: ComponentType<DayPickerProps>;
  TimePicker: ComponentType<TimePickerProps>;
}
