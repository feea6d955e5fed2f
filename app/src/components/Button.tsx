import type { LucideIcon } from 'lucide-react-native';
import { useIsLargeText, useIsNarrowWindow } from '@/hooks/useDisplaySize';
import { joinUnits } from '@/locales/format/joinUnits';
import { layout } from '@/styles/layout';
import { makeStyles } from '@/styles/theme';
import { radius, size, space } from '@/styles/tokens';
import { Icon } from './Icon';
import { Spinner } from './Spinner';
import { Tag } from './Tag';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const LABEL_COLORS = {
  primary: 'onPrimary',
  secondary: 'text',
  tint: 'green',
  text: 'green',
  danger: 'danger',
  accent: 'forestDeep',
  glass: 'white',
  overlay: 'white',
} as const;
const LABEL_VARIANTS = { large: 'heading', medium: 'body', small: 'secondary' } as const;

export interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  variant?: keyof typeof LABEL_COLORS;
  /** 52 high when large, otherwise 44. Where width is short, large has medium's text and padding. */
  size?: keyof typeof LABEL_VARIANTS;
  icon?: LucideIcon;
  /** A gold tag after the label, such as "Pro". */
  badge?: string;
  busy?: boolean;
}

export function Button({
  label,
  variant = 'primary',
  size = variant === 'text' ? 'medium' : 'large',
  icon,
  badge,
  busy,
  disabled,
  style,
  ...props
}: ButtonProps) {
  const styles = useStyles();
  const color = LABEL_COLORS[variant];
  const isLargeText = useIsLargeText();
  const isCompact = (useIsNarrowWindow() || isLargeText) && size === 'large';
  const iconSize = size === 'large' ? 20 : 18;
  return (
    <Touchable
      aria-label={props.accessibilityLabel ?? (badge ? `${label}, ${badge}` : label)}
      aria-busy={busy}
      disabled={disabled || busy}
      {...props}
      style={[styles.button, styles[size], isCompact && styles.medium, styles[variant], style]}
    >
      {busy && <Spinner size={iconSize} color={color} />}
      {!busy && icon && <Icon icon={icon} size={iconSize} color={color} />}
      <Text
        variant={LABEL_VARIANTS[isCompact ? 'medium' : size]}
        weight="semibold"
        color={color}
        align="center"
        style={layout.shrink}
      >
        {joinUnits(label)}
      </Text>
      {!!badge && <Tag tone="gold" label={badge} />}
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors, shadows }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minWidth: size.touch,
    minHeight: size.touch,
    paddingVertical: space.xs,
    borderRadius: radius.sheet,
  },
  large: { minHeight: size.button, paddingHorizontal: space.xl, gap: space.sm },
  medium: { paddingHorizontal: space.lg },
  small: { paddingHorizontal: 14 },
  primary: { backgroundColor: colors.primary, boxShadow: shadows.button },
  secondary: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.line },
  tint: { backgroundColor: colors.greenTint },
  text: { paddingHorizontal: space.sm },
  danger: { backgroundColor: colors.dangerTint },
  accent: { backgroundColor: colors.forestAccent },
  glass: { backgroundColor: colors.glassLight, borderWidth: 1, borderColor: colors.glassLine },
  overlay: { backgroundColor: colors.photoScrim },
}));
