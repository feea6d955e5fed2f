import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useIsLargeText, useIsNarrowWindow } from '@/hooks/useDisplaySize';
import { layout } from '@/styles/layout';
import { getSurfaceColor, useTheme, type Tone } from '@/styles/theme';
import { radius, space } from '@/styles/tokens';

interface OptionTileProps {
  icon: LucideIcon;
  tone: Tone;
  title: string;
  hint: string;
  onPress: () => unknown;
}

export function OptionTile({ icon, tone, title, hint, onPress }: OptionTileProps) {
  const theme = useTheme();
  const { colors, scheme, tones } = theme;
  const isNarrowWindow = useIsNarrowWindow();
  const isStacked = useIsLargeText() || isNarrowWindow;
  const align = isStacked ? 'center' : 'left';
  return (
    <Touchable
      aria-label={title}
      accessibilityHint={hint}
      onPress={onPress}
      style={[
        styles.tile,
        isStacked ? styles.stacked : styles.inline,
        { backgroundColor: getSurfaceColor(theme, tone) },
      ]}
    >
      <Icon icon={icon} size={24} tone={tone} />
      <View style={layout.shrink}>
        <Text
          variant={isNarrowWindow ? 'secondary' : 'body'}
          weight="semibold"
          align={align}
          style={{ color: scheme === 'dark' ? colors.text : tones[tone].text }}
        >
          {title}
        </Text>
        <Text variant="caption" color="secondary" align={align}>
          {hint}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, alignItems: 'center', paddingVertical: 10, borderRadius: radius.card },
  inline: { flexDirection: 'row', gap: space.sm, paddingLeft: space.md, paddingRight: space.xs },
  stacked: { gap: 2, paddingHorizontal: space.xs },
});
