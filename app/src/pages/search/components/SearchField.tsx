import { NAME_MAX_LENGTH } from '@mesura/core/diary/portion';
import CircleX from 'lucide-react-native/icons/circle-x';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import Search from 'lucide-react-native/icons/search';
import { memo, useCallback, useImperativeHandle, useRef, useState, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextInput } from 'react-native';
import { Field } from '@/components/Field';
import { IconButton } from '@/components/IconButton';

interface FieldButtonsProps {
  canClear: boolean;
  onClear: () => void;
  onScanBarcode: () => unknown;
}

const FieldButtons = memo(function FieldButtons({
  canClear,
  onClear,
  onScanBarcode,
}: FieldButtonsProps) {
  const { t } = useTranslation('search');
  return (
    <View style={styles.buttons}>
      {canClear && (
        <IconButton icon={CircleX} label={t('clear')} variant="plain" onPress={onClear} />
      )}
      <IconButton
        icon={ScanBarcode}
        label={t('scanBarcode')}
        variant="plain"
        color="green"
        onPress={onScanBarcode}
      />
    </View>
  );
});

export interface SearchFieldHandle {
  /** Selects the whole query, so that the next keystroke replaces it. */
  selectText(): void;
  focus(): void;
}

interface SearchFieldProps {
  ref: Ref<SearchFieldHandle>;
  initialText: string;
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

  const changeText = useCallback(
    (newText: string) => {
      setText(newText);
      setTextSelected(false);
      onQueryChange(newText.trim());
    },
    [onQueryChange],
  );

  const clearText = useCallback(() => {
    changeText('');
    inputRef.current?.focus();
  }, [changeText]);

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
        <FieldButtons canClear={text !== ''} onClear={clearText} onScanBarcode={onScanBarcode} />
      }
    />
  );
});

const styles = StyleSheet.create({ buttons: { flexDirection: 'row' } });
