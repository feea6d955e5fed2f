import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { layout } from '@/styles/layout';
import { useTheme, type Tone } from '@/styles/theme';
import { radius, space } from '@/styles/tokens';
import { Icon } from './Icon';
import { Text } from './Text';

interface TagProps {
  label: string;
  tone?: Tone;
  icon?: LucideIcon;
  style?: StyleProp<ViewStyle>;
}

export function Tag({ label, tone = 'green', icon, style }: TagProps) {
  const { text, tint } = useTheme().tones[tone];
  return (
    <View style={[styles.tag, { backgroundColor: tint }, style]}>
      {icon && <Icon icon={icon} size={12} tone={tone} />}
      <Text variant="tag" style={[layout.shrink, { color: text }]}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    maxWidth: '100%',
    paddingHorizontal: space.sm,
    paddingVertical: 3,
    borderRadius: radius.tile,
  },
});
