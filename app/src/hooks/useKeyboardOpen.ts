import { useEffect, useState } from 'react';
import { KeyboardController, KeyboardEvents } from 'react-native-keyboard-controller';

/**
 * The height at which the keyboard's current animation ends, or 0 if it is closed or closing.
 * The library's `useKeyboardState` reports a closing keyboard only after its animation.
 */
export function useKeyboardHeight() {
  const [height, setHeight] = useState(() =>
    KeyboardController.isVisible() ? KeyboardController.state().height : 0,
  );
  useEffect(() => {
    const subscriptions = [
      KeyboardEvents.addListener('keyboardWillShow', (event) => setHeight(event.height)),
      KeyboardEvents.addListener('keyboardWillHide', () => setHeight(0)),
      // A component that mounts while the keyboard closes has missed `keyboardWillHide`.
      KeyboardEvents.addListener('keyboardDidHide', () => setHeight(0)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);
  return height;
}

export const useKeyboardOpen = () => useKeyboardHeight() > 0;
