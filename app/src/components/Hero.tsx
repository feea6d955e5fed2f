import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, type ViewProps } from 'react-native';
import { useTheme } from '@/styles/theme';
import { radius, space } from '@/styles/tokens';

/** A deep green card. Text on it is `white`, or on the forest also `onForest` and `gold`. */
export function Hero({
  variant = 'forest',
  style,
  ...props
}: ViewProps & { variant?: 'forest' | 'membership' }) {
  const { colors } = useTheme();
  return (
    <LinearGradient
      colors={[colors[`${variant}Deep`], colors[variant]]}
      start={{ x: 0, y: 0.2 }}
      end={{ x: 1, y: 0.8 }}
      {...props}
      style={[styles.hero, style]}
    />
  );
}

const styles = StyleSheet.create({
  hero: { padding: space.lg, borderRadius: radius.card, overflow: 'hidden' },
});
