import { NAME_MAX_LENGTH } from '@mesura/core/diary/portion';
import CircleX from 'lucide-react-native/icons/circle-x';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import Search from 'lucide-react-native/icons/search';
import { memo, startTransition, useImperativeHandle, useRef, useState, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextInput } from 'react-native';
import { Field } from '@/components/Field';
import { IconButton } from '@/components/IconButton';

export interface SearchFieldHandle {
  /** Selects the whole query, so that the next keystroke replaces it. */
  selectText(): void;
  focus(): void;
}

interface SearchFieldProps {
  ref: Ref<SearchFieldHandle>;
  initialText: string;
  /** Called in a transition, so rendering the results never delays the next keystroke. */
  onQueryChange: (query: string) => void;
  onScanBarcode: () => unknown;
}

export const SearchField = memo(function SearchField({
  ref,
  initialText,
  onQueryChange,
  onScanBarcode,
}: SearchFieldProps) {
  const { t } = useTranslation('search');
  const inputRef = useRef<TextInput>(null);
  const [text, setText] = useState(initialText);
  const [isTextSelected, setTextSelected] = useState(false);

  useImperativeHandle(ref, () => ({
    selectText: () => setTextSelected(true),
    focus: () => inputRef.current?.focus(),
  }));

  function changeText(newText: string) {
    setText(newText);
    setTextSelected(false);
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
      placeholder={t('placeholder')}
      pill
      icon={Search}
      value={text}
      onChangeText={changeText}
      selection={isTextSelected ? { start: 0, end: text.length } : undefined}
      // Returns control of the caret to the user once the selection has been applied.
      onSelectionChange={() => setTextSelected(false)}
      maxLength={NAME_MAX_LENGTH}
      autoFocus
      selectTextOnFocus
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      trailing={
        <View style={styles.buttons}>
          {text !== '' && (
            <IconButton icon={CircleX} label={t('clear')} variant="plain" onPress={clearText} />
          )}
          <IconButton
            icon={ScanBarcode}
            label={t('scanBarcode')}
            variant="plain"
            color="green"
            onPress={onScanBarcode}
          />
        </View>
      }
    />
  );
});

const styles = StyleSheet.create({ buttons: { flexDirection: 'row' } });
