import { Image } from 'expo-image';
import { memo } from 'react';
import { View } from 'react-native';
import { layout } from '@/styles/layout';
import { useTheme, type Tone } from '@/styles/theme';
import { radius, size } from '@/styles/tokens';
import * as pictures from './pictures';

const PICTURE_TO_TILE_RATIO = 0.72;

export type PictureName = keyof typeof pictures;

/** A decorative picture, hidden from screen readers. */
export const Picture = memo(function Picture({ name, size }: { name: PictureName; size: number }) {
  return (
    <View aria-hidden>
      <Image source={pictures[name]} accessibilityLabel="" style={{ width: size, height: size }} />
    </View>
  );
});

interface PictureTileProps {
  name: PictureName;
  tone?: Tone;
  size?: number;
}

export function PictureTile({ name, tone = 'neutral', size: side = size.tile }: PictureTileProps) {
  const backgroundColor = useTheme().tones[tone].tint;
  const borderRadius = (radius.tile * side) / size.tile;
  return (
    <View style={[layout.centre, { width: side, height: side, borderRadius, backgroundColor }]}>
      <Picture name={name} size={Math.round(side * PICTURE_TO_TILE_RATIO)} />
    </View>
  );
}
