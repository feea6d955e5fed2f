// eslint-disable-next-line no-restricted-imports -- It is read-only, so it has no typed text.
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import Animated, { useAnimatedProps, type DerivedValue } from 'react-native-reanimated';
import { layout } from '@/styles/layout';

const AnimatedTextInput = Animated.createAnimatedComponent(TextInput);

interface AnimatedTextProps extends TextInputProps {
  text: DerivedValue<string>;
  /** Shown until `text` is first applied. */
  defaultValue: string;
}

/**
 * Covers its parent with a text that changes on the UI thread. It is a TextInput because a Text's
 * content is not a prop, and so cannot be animated.
 */
export function AnimatedText({ text, style, ...props }: AnimatedTextProps) {
  const animatedProps = useAnimatedProps<TextInputProps & { text: string }>(() => ({
    text: text.get(),
  }));
  return (
    <AnimatedTextInput
      {...props}
      aria-hidden
      readOnly
      tabIndex={-1}
      animatedProps={animatedProps}
      style={[layout.cover, layout.untouchable, styles.text, style]}
    />
  );
}

const styles = StyleSheet.create({
  text: { width: '100%', padding: 0, textAlign: 'center', includeFontPadding: false },
});
