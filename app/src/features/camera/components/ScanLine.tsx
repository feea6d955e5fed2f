import { LinearGradient } from 'expo-linear-gradient';
import { useEffect, useState } from 'react';
import { Animated, Easing, View } from 'react-native';
import { layout } from '@/styles/layout';
import { durations, nativeDriver, useAnimatedValue, useReducedMotion } from '@/styles/motion';
import { makeStyles, useTheme } from '@/styles/theme';

const GLOW_HEIGHT = 56;
/** The point in the down-and-up cycle at which the line crosses the centre. */
const CENTRE_PROGRESS = 0.25;

/** A line that sweeps its parent vertically. Under reduced motion it stays at the centre. */
export function ScanLine() {
  const styles = useStyles();
  const { mint } = useTheme().colors;
  const isMotionReduced = useReducedMotion();
  const progress = useAnimatedValue(isMotionReduced ? CENTRE_PROGRESS : 0);
  const [height, setHeight] = useState(0);

  useEffect(() => {
    if (isMotionReduced) return;
    const easing = Easing.inOut(Easing.sin);
    const animation = Animated.loop(
      Animated.timing(progress, { toValue: 1, duration: durations.scan, easing, ...nativeDriver }),
    );
    animation.start();
    return () => animation.stop();
  }, [isMotionReduced, progress]);

  const translateY = progress.interpolate({ inputRange: [0, 0.5, 1], outputRange: [0, height, 0] });
  const transparentMint = `${mint}00`;
  return (
    <View style={layout.cover} onLayout={(event) => setHeight(event.nativeEvent.layout.height)}>
      <Animated.View style={[styles.glow, { transform: [{ translateY }] }]}>
        <LinearGradient colors={[transparentMint, mint, transparentMint]} style={layout.cover} />
        <View style={styles.line} />
      </Animated.View>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  glow: { height: GLOW_HEIGHT, marginTop: -GLOW_HEIGHT / 2, justifyContent: 'center' },
  line: {
    height: 2,
    backgroundColor: colors.white,
    boxShadow: `0 0 8px 2px ${colors.forestAccent}`,
  },
}));
