import { useState } from 'react';
import type { DayPickerProps, Pickers } from '@/ports/pickers';

const LOOK = {
  light: { background: '#f2f5f5', color: '#15231f' },
  dark: { background: '#26312d', color: '#ebf1ee' },
};

function BrowserPicker({
  type,
  accessibilityLabel,
  value,
  min,
  max,
  language,
  scheme,
  onChange,
}: DayPickerProps & { type: 'date' | 'time' }) {
  // A half-typed date is not a value yet, and must not be overwritten by the last whole one.
  const [typing, setTyping] = useState<string>();
  return (
    <input
      type={type}
      aria-label={accessibilityLabel}
      lang={language}
      value={typing ?? value}
      min={min ?? (type === 'date' ? '1900-01-01' : undefined)}
      max={max ?? (type === 'date' ? '9999-12-31' : undefined)}
      required
      onChange={({ target }) => {
        setTyping(target.validity.valid ? undefined : target.value);
        if (target.validity.valid) onChange(target.value);
      }}
      onBlur={() => setTyping(undefined)}
      style={{
        ...LOOK[scheme],
        colorScheme: scheme,
        border: 0,
        borderRadius: 12,
        height: 44,
        minWidth: 0,
        padding: '0 12px',
        font: '500 15px system-ui, sans-serif',
      }}
    />
  );
}

export const browserPickers: Pickers = {
  DayPicker: (props) => <BrowserPicker type="date" {...props} />,
  TimePicker: (props) => <BrowserPicker type="time" {...props} />,
};
