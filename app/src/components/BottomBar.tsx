import { useContext, useEffect } from 'react';
import { View, type LayoutChangeEvent, type ViewProps } from 'react-native';
import { TabBarInset, useBottomInset } from '@/hooks/useBottomInset';
import { makeStyles } from '@/styles/theme';
import { radius, space } from '@/styles/tokens';
import { useLayers } from './Layer';

/** A page's pinned actions, on a raised card unless `plain`. */
export function BottomBar({ plain, style, ...props }: ViewProps & { plain?: boolean }) {
  const styles = useStyles();
  const paddingBottom = Math.max(useBottomInset(), space.md);
  // The tabs share one layer host and stay mounted, so one tab's bar must not offset the others' toasts.
  const isInTab = useContext(TabBarInset) !== null;
  const { bottomBarHeight } = useLayers();
  useEffect(() => () => bottomBarHeight.setState(0), [bottomBarHeight]);
  const storeHeight = ({ nativeEvent }: LayoutChangeEvent) =>
    bottomBarHeight.setState(nativeEvent.layout.height);
  return (
    <View
      {...props}
      onLayout={isInTab ? undefined : storeHeight}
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
