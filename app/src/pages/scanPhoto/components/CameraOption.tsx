import type { LucideIcon } from 'lucide-react-native';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable, type TouchableProps } from '@/components/Touchable';
import { useIsNarrowWindow } from '@/hooks/useDisplaySize';
import { layout } from '@/styles/layout';
import { makeStyles } from '@/styles/theme';
import { radius, size, space } from '@/styles/tokens';

type CameraOptionProps = TouchableProps & { icon: LucideIcon; label: string };

/** A pill over the camera preview. It is filled while `aria-checked`. */
export function CameraOption({ icon, label, ...props }: CameraOptionProps) {
  const styles = useStyles();
  const isNarrowWindow = useIsNarrowWindow();
  const isChecked = props['aria-checked'] === true;
  const color = isChecked ? 'forestDeep' : 'white';
  return (
    <Touchable
      {...props}
      style={[
        layout.row,
        styles.button,
        isNarrowWindow && styles.compact,
        isChecked && styles.checked,
      ]}
    >
      <Icon icon={icon} size={18} color={color} />
      <Text
        variant={isNarrowWindow ? 'secondary' : 'body'}
        weight="semibold"
        color={color}
        numberOfLines={1}
        style={layout.shrink}
      >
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
  compact: { paddingHorizontal: space.md },
  checked: { backgroundColor: colors.white },
}));
