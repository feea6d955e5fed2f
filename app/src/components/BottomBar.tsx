import { useContext, useState } from 'react';
import { View, type ViewProps } from 'react-native';
import { TabBarInset, useBottomInset } from '@/hooks/useBottomInset';
import { makeStyles } from '@/styles/theme';
import { radius, space } from '@/styles/tokens';
import { useToastClearance } from './Toast/useToastClearance';

/** A page's pinned actions, on a raised card unless `plain`. */
export function BottomBar({ plain, style, ...props }: ViewProps & { plain?: boolean }) {
  const styles = useStyles();
  const paddingBottom = Math.max(useBottomInset(), space.md);
  const [height, setHeight] = useState(0);
  // Hidden tabs stay mounted, so one tab's bar would offset the toasts of the others.
  const isInTab = useContext(TabBarInset) !== null;
  useToastClearance(isInTab ? 0 : height);
  return (
    <View
      {...props}
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      style={[styles.bar, !plain && styles.raised, { paddingBottom }, style]}
    />
  );
}

const useStyles = makeStyles(({ colors, shadows }) => ({
  bar: { gap: space.xs, paddingTop: space.md, paddingHorizontal: space.gutter },
  raised: {
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.card,
    boxShadow: shadows.bottomBar,
  },
}));
