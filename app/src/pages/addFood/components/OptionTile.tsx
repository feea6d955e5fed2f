import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useIsNarrowWindow } from '@/hooks/useDisplaySize';
import { layout } from '@/styles/layout';
import { makeStyles, useTheme, type Tone } from '@/styles/theme';
import { radius, size, space } from '@/styles/tokens';

interface OptionTileProps {
  icon: LucideIcon;
  tone: Tone;
  title: string;
  hint: string;
  onPress: () => unknown;
}

export function OptionTile({ icon, tone, title, hint, onPress }: OptionTileProps) {
  const styles = useStyles();
  const titleVariant = useIsNarrowWindow() ? 'secondary' : 'body';
  const { text, tint } = useTheme().tones[tone];
  return (
    <Touchable
      aria-label={title}
      accessibilityHint={hint}
      onPress={onPress}
      style={[styles.tile, { backgroundColor: tint }]}
    >
      <View style={[layout.centre, styles.iconCircle]}>
        <Icon icon={icon} size={22} tone={tone} />
      </View>
      <Text variant={titleVariant} weight="semibold" align="center" style={{ color: text }}>
        {title}
      </Text>
      <Text variant="caption" color="secondary" align="center">
        {hint}
      </Text>
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  tile: {
    flex: 1,
    alignItems: 'center',
    paddingHorizontal: space.xs,
    paddingVertical: space.md,
    borderRadius: radius.card,
  },
  iconCircle: {
    width: size.touch,
    height: size.touch,
    marginBottom: space.sm,
    borderRadius: size.touch / 2,
    backgroundColor: colors.card,
  },
}));
