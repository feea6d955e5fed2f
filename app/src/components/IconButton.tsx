import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { layout } from '@/styles/layout';
import type { ColorName } from '@/styles/palette';
import { makeStyles } from '@/styles/theme';
import { size } from '@/styles/tokens';
import { Icon } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

const ICON_COLORS = {
  card: 'text',
  raised: 'text',
  tint: 'green',
  danger: 'danger',
  primary: 'onPrimary',
  plain: 'secondary',
  glass: 'white',
} as const;

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: LucideIcon;
  /** What a screen reader says. */
  label: string;
  variant?: keyof typeof ICON_COLORS;
  /** The circle that is drawn. The target is never under 44. */
  size?: number;
  color?: ColorName;
}

export function IconButton({
  icon,
  label,
  variant = 'card',
  size: diameter = size.touch,
  color = ICON_COLORS[variant],
  style,
  ...props
}: IconButtonProps) {
  const styles = useStyles();
  const circle = { width: diameter, height: diameter, borderRadius: diameter / 2 };
  return (
    <Touchable aria-label={label} {...props} style={[layout.centre, styles.target, style]}>
      <View style={[layout.centre, circle, styles[variant]]}>
        <Icon icon={icon} size={diameter > size.touch ? 24 : 20} color={color} />
      </View>
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors, scheme, shadows }) => ({
  target: { minWidth: size.touch, minHeight: size.touch, borderRadius: size.touch },
  card: {
    backgroundColor: scheme === 'dark' ? colors.inset : colors.card,
    boxShadow: shadows.card,
  },
  raised: { backgroundColor: colors.raised },
  tint: { backgroundColor: colors.greenTint },
  danger: { backgroundColor: colors.dangerTint },
  primary: { backgroundColor: colors.primary },
  plain: {},
  glass: { backgroundColor: colors.glass, borderWidth: 1, borderColor: colors.glassLight },
}));
