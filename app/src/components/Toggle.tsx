import { Animated, View } from 'react-native';
import { durations, useTransition } from '@/styles/motion';
import { makeStyles } from '@/styles/theme';
import { radius, size } from '@/styles/tokens';
import { Touchable } from './Touchable';

interface ToggleProps {
  label: string;
  value: boolean;
  onChange: (value: boolean) => unknown;
  disabled?: boolean;
}

/** The drawing alone, for a row that is itself the switch. */
export function ToggleMark({ value }: { value: boolean }) {
  const styles = useStyles();
  const translateX = useTransition(value ? 18 : 0, { duration: durations.fade });
  return (
    <View style={[styles.track, value && styles.on]}>
      <Animated.View style={[styles.thumb, { transform: [{ translateX }] }]} />
    </View>
  );
}

export function Toggle({ label, value, onChange, disabled }: ToggleProps) {
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={useStyles().target}
    >
      <ToggleMark value={value} />
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors, shadows }) => ({
  target: { minHeight: size.touch, justifyContent: 'center' },
  track: { width: 44, padding: 2, borderRadius: radius.pill, backgroundColor: colors.switchOff },
  on: { backgroundColor: colors.membership },
  thumb: {
    width: 22,
    height: 22,
    borderRadius: radius.pill,
    backgroundColor: colors.white,
    boxShadow: shadows.thumb,
  },
}));
