import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { layout } from '@/styles/layout';
import { makeStyles, useTheme, type Tone } from '@/styles/theme';
import { radius, size } from '@/styles/tokens';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface ChipProps extends Omit<TouchableProps, 'children'> {
  label: string;
  /** When given, the chip is one of a set of choices: a radio to screen readers. */
  selected?: boolean;
  /** Tints the chip. Without one it is a small card. */
  tone?: Tone;
  /** Green text on a chip with no tone, for a suggestion or a menu. */
  accent?: boolean;
  icon?: LucideIcon;
  trailingIcon?: LucideIcon;
  /** Draws the whole 44-point target. */
  large?: boolean;
  /** Reduces the padding, for chips that stretch to share one row. */
  dense?: boolean;
}

export function Chip({
  label,
  selected,
  tone,
  accent,
  icon,
  trailingIcon,
  large,
  dense,
  style,
  ...props
}: ChipProps) {
  const styles = useStyles();
  const { tones } = useTheme();
  const color = selected ? 'onPrimary' : accent ? 'green' : 'text';
  const shownTone = selected ? undefined : tone;
  const ground = shownTone ? { backgroundColor: tones[shownTone].tint } : styles.card;
  return (
    <Touchable
      role={selected === undefined ? 'button' : 'radio'}
      aria-checked={selected}
      {...props}
      style={[styles.target, !large && styles.inset, style]}
    >
      <View
        style={[
          styles.pill,
          large && styles.large,
          dense && styles.dense,
          selected ? styles.selected : ground,
        ]}
      >
        {icon && <Icon icon={icon} size={16} color={color} tone={shownTone} />}
        <Text
          variant={large ? 'body' : 'secondary'}
          weight="semibold"
          color={color}
          align="center"
          style={[layout.shrink, shownTone && { color: tones[shownTone].text }]}
        >
          {label}
        </Text>
        {trailingIcon && <Icon icon={trailingIcon} size={16} color={color} tone={shownTone} />}
      </View>
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors, shadows }) => ({
  target: {
    minWidth: size.touch,
    maxWidth: '100%',
    minHeight: size.touch,
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  // Separates wrapped rows of chips when large text makes the pill as high as its target.
  inset: { paddingVertical: (size.touch - size.chip) / 2 },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: size.chip,
    paddingHorizontal: 14,
    paddingVertical: 4,
    borderRadius: radius.sheet,
  },
  large: { minHeight: size.touch, paddingHorizontal: 10 },
  dense: { paddingHorizontal: 8 },
  card: { backgroundColor: colors.card, boxShadow: shadows.card },
  selected: { backgroundColor: colors.primary },
}));
