import type { LucideIcon } from 'lucide-react-native';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable, type TouchableProps } from '@/components/Touchable';
import { layout } from '@/styles/layout';
import { makeStyles } from '@/styles/theme';
import { radius, size, space } from '@/styles/tokens';

type CameraOptionProps = TouchableProps & { icon: LucideIcon; label: string };

/** A pill over the camera preview. It is filled while `aria-checked`. */
export function CameraOption({ icon, label, ...props }: CameraOptionProps) {
  const styles = useStyles();
  const isChecked = props['aria-checked'] === true;
  const color = isChecked ? 'forestDeep' : 'white';
  return (
    <Touchable {...props} style={[layout.row, styles.button, isChecked && styles.checked]}>
      <Icon icon={icon} size={18} color={color} />
      <Text weight="semibold" color={color} numberOfLines={1} style={layout.shrink}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  button: {
    maxWidth: '90%',
    minHeight: size.touch,
    paddingHorizontal: space.lg,
    borderRadius: radius.pill,
    backgroundColor: colors.photoScrim,
  },
  checked: { backgroundColor: colors.white },
}));
