import { Image, type ImageProps } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { layout } from '@/styles/layout';
import { useTheme } from '@/styles/theme';

const BACKGROUND_BLUR_RADIUS = 40;

type TemporaryPhotoProps = { uri: string } & Pick<ImageProps, 'blurRadius' | 'onLoad'>;

/** Fills its parent. Caching is disabled so that no copy outlives the temporary file. */
export function TemporaryPhoto({ uri, ...imageProps }: TemporaryPhotoProps) {
  return (
    <View aria-hidden style={layout.cover}>
      <Image source={{ uri }} alt="" cachePolicy="none" {...imageProps} style={layout.fill} />
    </View>
  );
}

/** A blurred, darkened photo on which white text is legible. */
export function BlurredPhoto({ uri }: { uri: string }) {
  const { colors } = useTheme();
  return (
    <View style={[layout.cover, styles.overscan]}>
      <TemporaryPhoto uri={uri} blurRadius={BACKGROUND_BLUR_RADIUS} />
      <View style={[layout.cover, { backgroundColor: colors.photoScrim }]} />
    </View>
  );
}

// Moves the blur's faded edges outside the parent.
const styles = StyleSheet.create({ overscan: { margin: -BACKGROUND_BLUR_RADIUS } });
