import { NAME_MAX_LENGTH } from '@mesura/core/diary/portion';
import CircleX from 'lucide-react-native/icons/circle-x';
import Search from 'lucide-react-native/icons/search';
import { memo, startTransition, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { Field } from '@/components/Field';
import { IconButton } from '@/components/IconButton';

interface SearchFieldProps {
  initialText: string;
  /** Called in a transition, so rendering the results never delays the next keystroke. */
  onQueryChange: (query: string) => void;
}

export const SearchField = memo(function SearchField({
  initialText,
  onQueryChange,
}: SearchFieldProps) {
  const { t } = useTranslation('search');
  const inputRef = useRef<TextInput>(null);
  const [text, setText] = useState(initialText);

  function changeText(newText: string) {
    setText(newText);
    startTransition(() => onQueryChange(newText.trim()));
  }

  function clearText() {
    changeText('');
    inputRef.current?.focus();
  }

  return (
    <Field
      ref={inputRef}
      label={t('fieldLabel')}
      placeholder={t('fieldLabel')}
      pill
      icon={Search}
      value={text}
      onChangeText={changeText}
      maxLength={NAME_MAX_LENGTH}
      autoFocus
      selectTextOnFocus
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      trailing={
        text !== '' && (
          <IconButton icon={CircleX} label={t('clear')} variant="plain" onPress={clearText} />
        )
      }
    />
  );
});
