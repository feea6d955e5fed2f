import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import { memo } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/Icon';
import { layout } from '@/styles/layout';
import { makeStyles } from '@/styles/theme';

/** The decorative plus or check circle inside a pressable row. */
export const AddMark = memo(function AddMark({ isChecked }: { isChecked?: boolean }) {
  const styles = useStyles();
  return (
    <View style={[layout.centre, styles.circle, isChecked && styles.checked]}>
      <Icon icon={isChecked ? Check : Plus} color={isChecked ? 'onPrimary' : 'green'} />
    </View>
  );
});

const useStyles = makeStyles(({ colors }) => ({
  circle: { width: 32, height: 32, borderRadius: 16, backgroundColor: colors.greenTint },
  checked: { backgroundColor: colors.primary },
}));
