import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useAnimatedReaction, useDerivedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useInputFocus } from '@/hooks/useInputFocus';
import { layout } from '@/styles/layout';
import { makeStyles, useTheme } from '@/styles/theme';
import { size, space } from '@/styles/tokens';
import { AnimatedText } from '../AnimatedText';
import { getInlineStyle, Text } from '../Text';
import { TextInput } from '../TextInput';

/** Below this window width, five characters in the `ruler` variant do not fit between the steppers. */
const COMPACT_WINDOW_WIDTH = 370;

interface RulerInputProps {
  label: string;
  text: string;
  unit?: string;
  invalid: boolean;
  inputMode: 'numeric' | 'decimal';
  movingIndex: SharedValue<number | null>;
  /** A worklet that formats a tick index while the ruler moves. */
  formatIndex: (index: number) => string;
  onChangeText: (text: string) => void;
  onBlur: () => void;
}

/** The large editable number above a Ruler. */
export function RulerInput({
  label,
  text,
  unit,
  invalid,
  movingIndex,
  formatIndex,
  onBlur,
  ...inputProps
}: RulerInputProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  const { isFocused, focusProps } = useInputFocus({ selectTextOnFocus: true, onBlur });
  const variant = useWindowDimensions().width < COMPACT_WINDOW_WIDTH ? 'hero' : 'ruler';
  // iOS misaligns a single-line TextInput that has a `lineHeight`.
  const font = getInlineStyle(variant);

  const liveText = useDerivedValue(() => {
    const index = movingIndex.get();
    return index === null ? text : formatIndex(index);
  });
  // A moving ruler renders only when the text's length changes, to resize the box.
  const [movingText, setMovingText] = useState<string | null>(null);
  useAnimatedReaction(
    () => (movingIndex.get() === null ? null : liveText.get()),
    (current, previous) => {
      if (current?.length !== previous?.length) scheduleOnRN(setMovingText, current);
    },
  );

  return (
    <View style={styles.row}>
      <View style={[styles.box, isFocused && styles.focused, invalid && styles.invalid]}>
        {/* This transparent copy sizes the box to the text. */}
        <Text aria-hidden variant={variant} tabular numberOfLines={1} style={styles.sizer}>
          {movingText ?? (text || '0')}
        </Text>
        <TextInput
          {...inputProps}
          {...focusProps}
          aria-label={label}
          accessibilityHint={unit}
          value={text}
          returnKeyType="done"
          inputAccessoryViewButtonLabel={t('done')}
          autoComplete="off"
          autoCorrect={false}
          allowFontScaling={false}
          selectionColor={colors.mint}
          keyboardAppearance={scheme}
          style={[layout.cover, styles.input, font, movingText !== null && styles.hidden]}
        />
        {movingText !== null && (
          <AnimatedText
            text={liveText}
            defaultValue={movingText}
            allowFontScaling={false}
            style={[styles.input, font]}
          />
        )}
      </View>
      {!!unit && (
        <Text
          aria-hidden
          variant="title"
          weight="medium"
          color="secondary"
          allowFontScaling={false}
          style={{ marginBottom: font.fontSize / 6 }}
        >
          {unit}
        </Text>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'flex-end', flexShrink: 1 },
  box: { flexShrink: 1, minWidth: size.touch, borderBottomWidth: 2, borderColor: 'transparent' },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.danger },
  hidden: { opacity: 0 },
  sizer: { opacity: 0, padding: space.xs },
  input: {
    width: '100%',
    padding: 0,
    color: colors.text,
    textAlign: 'center',
    fontVariant: ['tabular-nums'],
    includeFontPadding: false,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
