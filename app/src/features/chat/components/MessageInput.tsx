import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { Field } from '@/components/Field';
import { IconButton } from '@/components/IconButton';
import { useFormat } from '@/hooks/useFormat';

interface MessageInputProps {
  placeholder: string;
  value: string;
  maxLength: number;
  disabled?: boolean;
  onChangeText: (text: string) => void;
  onSend: () => unknown;
}

// A native multiline input grows with its text, and `numberOfLines` would cap that growth.
const INITIAL_LINE_COUNT = Platform.OS === 'web' ? 1 : undefined;

export function MessageInput({
  placeholder,
  value,
  maxLength,
  disabled,
  onChangeText,
  onSend,
}: MessageInputProps) {
  const { t } = useTranslation('chat');
  const format = useFormat();
  const { length } = value.trim();
  // TextInput's own `maxLength` would truncate pasted text without telling the user.
  const isTooLong = length > maxLength;

  return (
    <Field
      pill
      multiline
      numberOfLines={INITIAL_LINE_COUNT}
      label={placeholder}
      placeholder={placeholder}
      value={value}
      error={isTooLong ? t('tooLong', { max: format.number(maxLength) }) : null}
      onChangeText={onChangeText}
      trailing={
        <IconButton
          icon={ArrowUp}
          label={t('send')}
          variant="primary"
          size={40}
          disabled={disabled || length === 0 || isTooLong}
          onPress={onSend}
        />
      }
    />
  );
}
