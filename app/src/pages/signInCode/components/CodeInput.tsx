import { CODE_LENGTH } from '@mesura/core/signInCode';
import { useState } from 'react';
import { View } from 'react-native';
import { FieldError } from '@/components/FieldError';
import { Text } from '@/components/Text';
import { TextInput } from '@/components/TextInput';
import { layout } from '@/styles/layout';
import { makeStyles, useTheme } from '@/styles/theme';
import { radius, space } from '@/styles/tokens';

interface CodeInputProps {
  label: string;
  value: string;
  error: string | null;
  onChangeText: (text: string) => void;
}

/** One transparent TextInput over the digit cells, so paste, autofill and screen readers work. */
export function CodeInput({ label, value, error, onChangeText }: CodeInputProps) {
  const styles = useStyles();
  const { scheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={layout.stack}>
      <Text aria-hidden variant="secondary" weight="medium" color="secondary">
        {label}
      </Text>
      <View>
        <View aria-hidden style={styles.cells}>
          {Array.from({ length: CODE_LENGTH }, (_, index) => (
            <View
              key={index}
              style={[
                layout.centre,
                styles.cell,
                !!error && styles.invalidCell,
                isFocused && index === value.length && styles.activeCell,
              ]}
            >
              <Text variant="title">{value[index]}</Text>
            </View>
          ))}
        </View>
        <TextInput
          autoFocus
          caretHidden
          aria-label={label}
          accessibilityHint={error ?? undefined}
          inputMode="numeric"
          autoComplete="one-time-code"
          keyboardAppearance={scheme}
          value={value}
          onChangeText={onChangeText}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[layout.cover, styles.input]}
        />
      </View>
      <FieldError message={error} />
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  cells: { flexDirection: 'row', gap: space.sm },
  cell: {
    flex: 1,
    minHeight: 56,
    borderWidth: 1.5,
    borderColor: colors.line,
    borderRadius: radius.inset,
    backgroundColor: colors.inset,
  },
  activeCell: { borderColor: colors.primary },
  invalidCell: { borderColor: colors.danger },
  // iOS delivers no touches to a view whose opacity is 0.01 or less.
  input: { width: '100%', opacity: 0.02, color: 'transparent', fontSize: 16 },
}));
