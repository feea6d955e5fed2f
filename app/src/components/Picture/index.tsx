import { memo } from 'react';
import { Image, View, type StyleProp, type ViewStyle } from 'react-native';
import { layout } from '@/styles/layout';
import { useTheme, type Tone } from '@/styles/theme';
import { radius, size } from '@/styles/tokens';
import * as pictures from './pictures';

const PICTURE_TO_TILE_RATIO = 0.72;

export type PictureName = keyof typeof pictures;

interface PictureProps {
  name: PictureName;
  size: number;
  style?: StyleProp<ViewStyle>;
}

/** A decorative picture, hidden from screen readers. */
export const Picture = memo(function Picture({ name, size, style }: PictureProps) {
  return (
    <View aria-hidden style={style}>
      <Image source={pictures[name]} fadeDuration={0} style={{ width: size, height: size }} />
    </View>
  );
});

interface PictureTileProps {
  name: PictureName;
  tone?: Tone;
  size?: number;
}

export const PictureTile = memo(function PictureTile({
  name,
  tone = 'neutral',
  size: side = size.tile,
}: PictureTileProps) {
  const backgroundColor = useTheme().tones[tone].tint;
  const borderRadius = (radius.tile * side) / size.tile;
  return (
    <Picture
      name={name}
      size={Math.round(side * PICTURE_TO_TILE_RATIO)}
      style={[layout.centre, { width: side, height: side, borderRadius, backgroundColor }]}
    />
  );
});
