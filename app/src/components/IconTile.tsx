import type { LucideIcon } from 'lucide-react-native';
import { memo } from 'react';
import { View } from 'react-native';
import { layout } from '@/styles/layout';
import { useTheme, type Tone } from '@/styles/theme';
import { radius, size } from '@/styles/tokens';
import { Icon } from './Icon';

interface IconTileProps {
  icon: LucideIcon;
  tone?: Tone;
  size?: number;
}

export const IconTile = memo(function IconTile({
  icon,
  tone = 'green',
  size: side = size.tile,
}: IconTileProps) {
  const backgroundColor = useTheme().tones[tone].tint;
  const borderRadius = (radius.tile * side) / size.tile;
  return (
    <View style={[layout.centre, { width: side, height: side, borderRadius, backgroundColor }]}>
      <Icon icon={icon} size={side / 2} tone={tone} />
    </View>
  );
});
