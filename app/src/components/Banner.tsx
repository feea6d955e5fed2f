import type { LucideIcon } from 'lucide-react-native';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { getSurfaceColor, useTheme, type Tone } from '@/styles/theme';
import { radius, space } from '@/styles/tokens';
import { Button, type ButtonProps } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';

interface BannerProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: LucideIcon;
  action?: ButtonProps;
}

export function Banner({ message, title, tone = 'warning', icon, action }: BannerProps) {
  const theme = useTheme();
  const { text: color, fill } = theme.tones[tone];
  const urgent = tone === 'warning' || tone === 'danger';
  // The outline separates a green or blue tint from the page's background.
  const toneStyle = {
    backgroundColor: getSurfaceColor(theme, tone),
    boxShadow: `inset 0 0 0 1px ${fill}4d`,
  };
  useAnnouncement(urgent ? (title ?? message) : null);
  return (
    <View role={urgent ? 'alert' : undefined} style={[styles.banner, toneStyle]}>
      <Icon icon={icon ?? (urgent ? TriangleAlert : Info)} size={18} tone={tone} />
      <View style={styles.words}>
        {!!title && (
          <Text weight="semibold" style={{ color }}>
            {title}
          </Text>
        )}
        <Text variant="secondary" weight={title ? 'regular' : 'medium'} style={{ color }}>
          {message}
        </Text>
        {action && <Button variant="secondary" size="small" style={styles.action} {...action} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', gap: 10, padding: space.md, borderRadius: radius.inset },
  words: { flex: 1, gap: 2 },
  action: { alignSelf: 'flex-start', marginTop: space.sm },
});
