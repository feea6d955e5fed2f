import { KeyboardEvents } from 'react-native-keyboard-controller';
import { createStore } from 'zustand';
import { useScreenStore } from './screenVisibility';

// The library's `useKeyboardState` reports a closing keyboard only after its animation.
const keyboardHeight = createStore(() => 0);
KeyboardEvents.addListener('keyboardWillShow', ({ height }) => keyboardHeight.setState(height));
KeyboardEvents.addListener('keyboardWillHide', () => keyboardHeight.setState(0));
// Android can hide the keyboard without an animation, and then sends only this event.
KeyboardEvents.addListener('keyboardDidHide', () => keyboardHeight.setState(0));

/** The height at which the keyboard's current animation ends, or 0 if it is closed or closing. */
export const useKeyboardHeight = () => useScreenStore(keyboardHeight);
export const useKeyboardOpen = () => useScreenStore(keyboardHeight, (height) => height > 0);
