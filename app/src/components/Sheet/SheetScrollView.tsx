import { useRef, type ReactNode } from 'react';
// eslint-disable-next-line no-restricted-imports -- Only `TextInput.State` is used.
import { ScrollView, StyleSheet, TextInput, View, type LayoutChangeEvent } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';
import { space } from '@/styles/tokens';

/** Leaves room for the field's error message. */
const FOCUSED_INPUT_MARGIN = 32;

/**
 * Keeps the focused input in view when the keyboard shortens the sheet. KeyboardAwareScrollView
 * does not apply, because it assumes that the scroll view stays behind the keyboard.
 */
export function SheetScrollView({ children }: { children: ReactNode }) {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);

  function revealFocusedInput({ nativeEvent }: LayoutChangeEvent) {
    if (!KeyboardController.isVisible() || !contentRef.current) return;
    const viewportHeight = nativeEvent.layout.height;
    const input = TextInput.State.currentlyFocusedInput();
    input?.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const overflow = top + height + FOCUSED_INPUT_MARGIN - viewportHeight;
      scrollRef.current?.scrollTo({ y: Math.max(0, overflow) });
    });
  }

  return (
    <ScrollView
      ref={scrollRef}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      alwaysBounceVertical={false}
      onLayout={revealFocusedInput}
    >
      <View ref={contentRef} collapsable={false} style={styles.content}>
        {children}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: space.md, padding: space.lg, paddingTop: space.sm },
});
