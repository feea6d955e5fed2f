import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';
import { layout } from '@/styles/layout';
import { makeStyles } from '@/styles/theme';
import { Icon } from './Icon';

export function RadioMark({ selected }: { selected: boolean }) {
  const styles = useStyles();
  return (
    <View style={[layout.centre, styles.mark, selected && styles.selected]}>
      {selected && <Icon icon={Check} size={14} color="onPrimary" strokeWidth={3} />}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  mark: { width: 22, height: 22, borderRadius: 11, borderWidth: 1, borderColor: colors.outline },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
