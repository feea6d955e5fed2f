import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import {
  View,
  type StyleProp,
  type TextInput as NativeTextInput,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';
import { useInputFocus } from '@/hooks/useInputFocus';
import { makeStyles, useTheme } from '@/styles/theme';
import { fonts, radius, space } from '@/styles/tokens';
import { FieldError } from './FieldError';
import { Icon } from './Icon';
import { Text, useFontScaleLimit } from './Text';
import { TextInput } from './TextInput';

export interface FieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  /** A round field on the wash, for search and chat. Only screen readers get its label. */
  pill?: boolean;
  hideLabel?: boolean;
  error?: string | null;
  hint?: string;
  icon?: LucideIcon;
  unit?: string;
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<NativeTextInput>;
}

export function Field({
  label,
  pill,
  hideLabel = pill,
  error,
  hint,
  icon,
  unit,
  trailing,
  style,
  ...props
}: FieldProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const fontScaleLimit = useFontScaleLimit();
  const { colors, scheme } = useTheme();
  const { isFocused, focusProps } = useInputFocus(props);
  return (
    <View style={[styles.field, style]}>
      {!hideLabel && (
        <Text aria-hidden variant="secondary" weight="medium" color="secondary">
          {label}
        </Text>
      )}
      <View
        style={[
          styles.box,
          pill && styles.pill,
          !!trailing && styles.withTrailing,
          isFocused && styles.focused,
          !!error && styles.invalid,
        ]}
      >
        {icon && <Icon icon={icon} color="secondary" />}
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint ?? unit}
          placeholderTextColor={colors.secondary}
          selectionColor={colors.mint}
          keyboardAppearance={scheme}
          maxFontSizeMultiplier={fontScaleLimit}
          // The button that React Native adds above an iOS number pad is otherwise always in English.
          inputAccessoryViewButtonLabel={t('done')}
          {...props}
          {...focusProps}
          style={[styles.input, props.multiline && !pill && styles.multiline]}
        />
        {!!unit && (
          <Text aria-hidden variant="secondary" color="secondary">
            {unit}
          </Text>
        )}
        {trailing}
      </View>
      <FieldError message={error} />
      {!error && !!hint && (
        <Text variant="caption" color="secondary">
          {hint}
        </Text>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  field: { gap: 6 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingLeft: space.md,
    paddingRight: space.md,
    borderWidth: 1.5,
    borderColor: colors.line,
    borderRadius: radius.inset,
    backgroundColor: colors.inset,
  },
  pill: { paddingLeft: space.lg, borderRadius: 26, backgroundColor: colors.card },
  withTrailing: { paddingRight: 2 },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.danger },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    maxHeight: 140,
    paddingHorizontal: 0,
    paddingVertical: space.md,
    color: colors.text,
    fontFamily: fonts.regular,
    fontSize: 16,
    // The box around it shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 96, textAlignVertical: 'top' },
}));
