import type { LucideIcon } from 'lucide-react-native';
import { memo } from 'react';
import { View } from 'react-native';
import type { ColorName } from '@/styles/palette';
import { useTheme, type Tone } from '@/styles/theme';

interface IconProps {
  icon: LucideIcon;
  size?: number;
  color?: ColorName;
  /** Takes the tone's text colour in place of `color`. */
  tone?: Tone;
  strokeWidth?: number;
}

/** Decoration: screen readers skip it. */
export const Icon = memo(function Icon({
  icon: Glyph,
  size = 20,
  color = 'text',
  tone,
  strokeWidth = 2,
}: IconProps) {
  const { colors, tones } = useTheme();
  return (
    <View aria-hidden>
      <Glyph
        size={size}
        color={tone ? tones[tone].text : colors[color]}
        strokeWidth={strokeWidth}
      />
    </View>
  );
});
