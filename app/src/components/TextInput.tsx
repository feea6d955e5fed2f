import { startTransition, useOptimistic, type Ref } from 'react';
// eslint-disable-next-line no-restricted-imports -- This is the wrapper that the rule points to.
import { TextInput as NativeTextInput, type TextInputProps } from 'react-native';

/**
 * A controlled input whose `value` may arrive one commit after the keystroke, as it does through
 * a `Layer`. React Native would reset the native text to the stale `value` in that commit, so the
 * typed text is rendered until the keystroke's synchronous updates have all committed.
 */
export function TextInput({
  value,
  onChangeText,
  ...props
}: TextInputProps & { ref?: Ref<NativeTextInput> }) {
  const [text, setTypedText] = useOptimistic(value);

  function changeText(typedText: string) {
    startTransition(() => setTypedText(typedText));
    onChangeText?.(typedText);
  }

  return <NativeTextInput {...props} value={text} onChangeText={changeText} />;
}
