import type { Range } from '@mesura/core/numbers';
import { View } from 'react-native';
import { Text } from '@/components/Text';
import { KcalText } from '@/features/foods/components/KcalText';
import { useFormat } from '@/hooks/useFormat';
import { layout } from '@/styles/layout';
import { makeStyles } from '@/styles/theme';
import { radius, space } from '@/styles/tokens';

/** Draws `kcal` at its position between the bounds of `range`. */
export function RangeChart({ kcal, range }: { kcal: number; range: Range }) {
  const format = useFormat();
  const styles = useStyles();
  const boundText = { variant: 'secondary', weight: 'semibold', color: 'secondary' } as const;
  // The bounds are rounded, so either distance can be zero or negative.
  const getSegmentStyle = (distance: number) => [
    styles.segment,
    { flexGrow: Math.max(distance, 1) },
  ];
  return (
    <View aria-hidden style={styles.chart}>
      <Text {...boundText}>{format.number(range.min)}</Text>
      <View style={styles.track}>
        <View style={getSegmentStyle(kcal - range.min)} />
        <View style={styles.marker}>
          <KcalText kcal={kcal} variant="body" />
        </View>
        <View style={getSegmentStyle(range.max - kcal)} />
      </View>
      <Text {...boundText}>{format.number(range.max)}</Text>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  chart: {
    ...layout.row,
    padding: space.md,
    borderRadius: radius.inset,
    backgroundColor: colors.inset,
  },
  track: { ...layout.fill, ...layout.row, gap: 3 },
  segment: { height: 8, borderRadius: radius.pill, backgroundColor: colors.mint },
  marker: {
    flexShrink: 1,
    paddingHorizontal: 10,
    paddingVertical: space.xs,
    borderWidth: 2,
    borderRadius: radius.card,
    borderColor: colors.primary,
    backgroundColor: colors.card,
  },
}));
