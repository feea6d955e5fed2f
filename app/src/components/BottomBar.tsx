import { LinearGradient } from 'expo-linear-gradient';
import { useContext, useState } from 'react';
import { View, type ViewProps } from 'react-native';
import { TabBarInset, useBottomInset } from '@/hooks/useBottomInset';
import { layout } from '@/styles/layout';
import { makeStyles, useTheme } from '@/styles/theme';
import { radius, space } from '@/styles/tokens';
import { LimitedFontScale } from './Text';
import { useToastClearance } from './Toast/useToastClearance';

/** A page's pinned actions, on a raised card. If `plain`, the content fades out above them instead. */
export function BottomBar({ plain, style, children, ...props }: ViewProps & { plain?: boolean }) {
  const styles = useStyles();
  const { colors } = useTheme();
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
    >
      {plain && (
        <LinearGradient
          colors={[`${colors.page}00`, colors.page]}
          style={[styles.fade, layout.untouchable]}
        />
      )}
      <LimitedFontScale>{children}</LimitedFontScale>
    </View>
  );
}

const useStyles = makeStyles(({ colors, shadows }) => ({
  bar: { gap: space.xs, paddingTop: space.md, paddingHorizontal: space.gutter },
  fade: { position: 'absolute', top: -space.md, right: 0, left: 0, height: space.md },
  raised: {
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.card,
    boxShadow: `${shadows.bottomBar}, ${shadows.card}`,
  },
}));
