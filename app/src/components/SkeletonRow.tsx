import type { ReactNode } from 'react';
import { View } from 'react-native';
import { layout } from '@/styles/layout';
import { makeStyles } from '@/styles/theme';
import { radius, size, space } from '@/styles/tokens';

/** The placeholder of a ListRow that has a picture tile. `children` are drawn in the tile. */
export function SkeletonRow({ children }: { children?: ReactNode }) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <View style={styles.tile}>{children}</View>
      <View style={[layout.fill, layout.stack]}>
        <View style={[styles.line, { width: '45%' }]} />
        <View style={[styles.line, { width: '28%' }]} />
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  row: {
    ...layout.row,
    gap: space.md,
    paddingVertical: space.sm,
    borderTopWidth: 1,
    borderColor: colors.line,
  },
  tile: {
    ...layout.centre,
    width: size.tile,
    height: size.tile,
    borderRadius: radius.tile,
    backgroundColor: colors.inset,
  },
  line: { height: 10, borderRadius: radius.pill, backgroundColor: colors.line },
}));
