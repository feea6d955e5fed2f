import type { ComponentProps } from 'react';
import { View } from 'react-native';
import { Toggle } from '@/components/Toggle';
import { makeStyles } from '@/styles/theme';
import { space } from '@/styles/tokens';

/** A switch for a row that is itself pressable. The divider marks them as separate targets. */
export function RowToggle(props: ComponentProps<typeof Toggle>) {
  const styles = useStyles();
  return (
    <>
      <View style={styles.divider} />
      <Toggle {...props} />
    </>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  divider: {
    width: 1,
    height: space.xxl,
    marginLeft: space.sm,
    marginRight: space.md,
    backgroundColor: colors.line,
  },
}));
