import { useState } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/Text';
import { useFormat } from '@/hooks/useFormat';
import type { DayPickerProps, Pickers, TimePickerProps } from '@/ports/pickers';
import { makeStyles } from '@/styles/theme';
import { radius, size, space } from '@/styles/tokens';

const INVISIBLE_INPUT_STYLE = {
  position: 'absolute',
  inset: 0,
  boxSizing: 'border-box',
  width: '100%',
  height: '100%',
  opacity: 0,
  cursor: 'pointer',
} as const;

/** Shows `valueText` under an invisible HTML input that opens the browser's picker. */
function BrowserPicker({
  type,
  valueText,
  accessibilityLabel,
  value,
  min,
  max,
  language,
  scheme,
  onChange,
}: DayPickerProps & { type: 'date' | 'time'; valueText: string }) {
  const styles = useStyles();
  // A partly typed date is invalid, and must not be overwritten by the last valid value.
  const [invalidText, setInvalidText] = useState<string>();
  return (
    <View style={styles.control}>
      <Text aria-hidden weight="semibold" tabular>
        {valueText}
      </Text>
      <input
        type={type}
        aria-label={accessibilityLabel}
        lang={language}
        value={invalidText ?? value}
        min={min}
        max={max}
        required
        onClick={({ currentTarget }) => currentTarget.showPicker()}
        onChange={({ target }) => {
          setInvalidText(target.validity.valid ? undefined : target.value);
          if (target.validity.valid) onChange(target.value);
        }}
        onBlur={() => setInvalidText(undefined)}
        style={{ ...INVISIBLE_INPUT_STYLE, colorScheme: scheme }}
      />
    </View>
  );
}

function DayPicker(props: DayPickerProps) {
  const valueText = useFormat().day(props.value);
  return <BrowserPicker {...props} type="date" valueText={valueText} />;
}

function TimePicker(props: TimePickerProps) {
  const valueText = useFormat().clockTime(props.value);
  return <BrowserPicker {...props} type="time" valueText={valueText} />;
}

export const browserPickers: Pickers = { DayPicker, TimePicker };

const useStyles = makeStyles(({ colors }) => ({
  control: {
    justifyContent: 'center',
    minHeight: size.touch,
    paddingHorizontal: space.md,
    borderRadius: radius.tile,
    backgroundColor: colors.inset,
  },
}));
