import { Image } from 'expo-image';
import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import plateImage from '@/assets/plate.jpg';
import { layout } from '@/styles/layout';
import { makeStyles } from '@/styles/theme';
import { FeatureCallouts } from './FeatureCallouts';

const HALO_SCALES = [1, 0.84];
const PLATE_SCALE = 0.68;
/** Outside these limits the callouts would overlap each other or cover the plate. */
const MIN_SIZE_FOR_CALLOUTS = 250;
const MIN_WINDOW_WIDTH_FOR_CALLOUTS = 360;
const MAX_FONT_SCALE_FOR_CALLOUTS = 1.15;

/** Decorative. It fills the height that the page's controls leave free. */
export function PlateIllustration() {
  const styles = useStyles();
  const [size, setSize] = useState(0);
  const { width, fontScale } = useWindowDimensions();
  const showsCallouts =
    size >= MIN_SIZE_FOR_CALLOUTS &&
    width >= MIN_WINDOW_WIDTH_FOR_CALLOUTS &&
    fontScale <= MAX_FONT_SCALE_FOR_CALLOUTS;
  const createCircleStyle = (scale: number) => ({
    width: size * scale,
    height: size * scale,
    borderRadius: (size * scale) / 2,
  });
  return (
    <View
      aria-hidden
      onLayout={({ nativeEvent }) =>
        setSize(Math.min(nativeEvent.layout.width, nativeEvent.layout.height))
      }
      style={[layout.centre, styles.illustration]}
    >
      {HALO_SCALES.map((scale) => (
        <View key={scale} style={[styles.halo, createCircleStyle(scale)]} />
      ))}
      <View style={[styles.plate, createCircleStyle(PLATE_SCALE)]}>
        <Image source={plateImage} accessibilityLabel="" style={createCircleStyle(PLATE_SCALE)} />
      </View>
      {showsCallouts && <FeatureCallouts />}
    </View>
  );
}

const useStyles = makeStyles(({ colors, shadows }) => ({
  illustration: { flexGrow: 1, minHeight: 110 },
  halo: { position: 'absolute', backgroundColor: colors.mint, opacity: 0.1 },
  plate: { position: 'absolute', boxShadow: shadows.sheet },
}));
