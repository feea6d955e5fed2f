import { useState } from 'react';
import type { TextInputProps } from 'react-native';

type FocusProps = Pick<TextInputProps, 'selectTextOnFocus' | 'onFocus' | 'onBlur'>;

/** Tracks the focus of the TextInput that receives `focusProps`. */
export function useInputFocus({ selectTextOnFocus, onFocus, onBlur }: FocusProps) {
  const [isFocused, setIsFocused] = useState(false);
  const focusProps: FocusProps = {
    // While this is true, Android selects the text again when the focused input is resized, and
    // the next keystroke replaces what was typed.
    selectTextOnFocus: selectTextOnFocus && !isFocused,
    onFocus(event) {
      setIsFocused(true);
      onFocus?.(event);
    },
    onBlur(event) {
      setIsFocused(false);
      onBlur?.(event);
    },
  };
  return { isFocused, focusProps };
}
