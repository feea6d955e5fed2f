import { StyleSheet, View } from 'react-native';
import { useDerivedValue, type SharedValue } from 'react-native-reanimated';
import { useTheme } from '@/styles/theme';
import { fonts, space, type FontWeight, type TextVariant } from '@/styles/tokens';
import { AnimatedText } from './AnimatedText';
import { getInlineStyle, MAX_FONT_SCALE, Text } from './Text';

interface ScrubTextProps {
  texts: readonly string[];
  activeIndex: SharedValue<number>;
  initialText: string;
  variant: TextVariant;
  weight?: FontWeight;
  align?: 'center' | 'right';
}

/** Shows `texts[activeIndex]` in green during a drag, in a box that fits the longest text. */
export function ScrubText({
  texts,
  activeIndex,
  initialText,
  variant,
  weight,
  align = 'center',
}: ScrubTextProps) {
  const { colors } = useTheme();
  const activeText = useDerivedValue(() => texts[activeIndex.get()] ?? '');
  const longestText = texts.reduce(
    (longest, text) => (text.length > longest.length ? text : longest),
    '',
  );
  return (
    <View>
      <Text
        aria-hidden
        variant={variant}
        weight={weight}
        numberOfLines={1}
        tabular
        style={styles.sizer}
      >
        {longestText}
      </Text>
      <AnimatedText
        text={activeText}
        defaultValue={initialText}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={[
          getInlineStyle(variant),
          weight && { fontFamily: fonts[weight] },
          { color: colors.green, textAlign: align },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({ sizer: { opacity: 0, paddingHorizontal: space.xs } });
