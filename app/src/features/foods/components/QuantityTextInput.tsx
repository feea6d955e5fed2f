import { useTranslation } from 'react-i18next';
import type { TextInputProps } from 'react-native';
import { TextInput } from '@/components/TextInput';
import { useTheme } from '@/styles/theme';

interface QuantityTextInputProps extends TextInputProps {
  foodName: string;
  unitName: string;
}

/** An unstyled decimal input for a food's quantity in its current unit. */
export function QuantityTextInput({ foodName, unitName, ...props }: QuantityTextInputProps) {
  const { t } = useTranslation(['addFood', 'common']);
  const { colors, scheme } = useTheme();
  return (
    <TextInput
      aria-label={t('amount.ofFood', { name: foodName })}
      accessibilityHint={unitName}
      inputMode="decimal"
      returnKeyType="done"
      inputAccessoryViewButtonLabel={t('common:done')}
      selectTextOnFocus
      selectionColor={colors.mint}
      keyboardAppearance={scheme}
      {...props}
    />
  );
}
