import { View, type ViewProps } from 'react-native';
import { useBottomInset } from '@/hooks/useBottomInset';
import { makeStyles } from '@/styles/theme';
import { radius, space } from '@/styles/tokens';

/** A page's pinned actions, on a raised card unless `plain`. */
export function BottomBar({ plain, style, ...props }: ViewProps & { plain?: boolean }) {
  const styles = useStyles();
  const paddingBottom = Math.max(useBottomInset(), space.md);
  return (
    <View {...props} style={[styles.bar, !plain && styles.raised, { paddingBottom }, style]} />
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
