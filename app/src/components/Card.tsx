import { StyleSheet, View, type ViewProps } from 'react-native';
import { makeStyles } from '@/styles/theme';
import { radius, space } from '@/styles/tokens';
import { Touchable } from './Touchable';

export interface CardProps extends ViewProps {
  padding?: number;
  gap?: number;
  /** Makes the whole card one button, so it must hold no other. */
  onPress?: () => unknown;
}

export function Card({ padding = space.lg, gap, onPress, style, ...props }: CardProps) {
  // Flattened, so that a caller's style wins over the padding above on every platform.
  const merged = [useCardStyles().card, StyleSheet.flatten([{ padding, gap }, style])];
  return onPress ? (
    <Touchable {...props} onPress={onPress} style={merged} />
  ) : (
    <View {...props} style={merged} />
  );
}

export const useCardStyles = makeStyles(({ colors, shadows }) => ({
  card: { backgroundColor: colors.card, borderRadius: radius.card, boxShadow: shadows.card },
}));
