import { View } from 'react-native';
import { Spinner } from '@/components/Spinner';
import { layout } from '@/styles/layout';
import { makeStyles } from '@/styles/theme';
import { radius, size, space } from '@/styles/tokens';

/** The skeleton of the next food, while the scan runs. */
export function PendingFoodRow({ label }: { label: string }) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <View style={styles.tile}>
        <Spinner size={20} label={label} />
      </View>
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
