import { View, type StyleProp, type ViewStyle } from 'react-native';
import { makeStyles } from '@/styles/theme';
import { radius, size, space } from '@/styles/tokens';
import { LimitedFontScale, Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentedProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly { value: Value; label: string; spoken?: string }[];
  value: Value;
  onChange: (value: Value) => void;
  style?: StyleProp<ViewStyle>;
}

export function Segmented<Value extends string | number>(props: SegmentedProps<Value>) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={props.label} style={[styles.track, props.style]}>
      {props.options.map(({ value, label, spoken }) => {
        const selected = value === props.value;
        return (
          <Touchable
            key={value}
            role="radio"
            aria-label={spoken}
            aria-checked={selected}
            onPress={() => props.onChange(value)}
            style={styles.target}
          >
            <View style={[styles.segment, selected && styles.selected]}>
              <LimitedFontScale>
                <Text
                  variant="secondary"
                  weight="semibold"
                  color={selected ? 'green' : 'secondary'}
                  align="center"
                >
                  {label}
                </Text>
              </LimitedFontScale>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles(({ colors, shadows }) => ({
  track: { flexDirection: 'row', borderRadius: radius.sheet, backgroundColor: colors.track },
  target: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: size.touch,
    minHeight: size.touch,
    padding: 3,
    borderRadius: radius.sheet,
  },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    borderRadius: radius.sheet,
  },
  selected: { backgroundColor: colors.raised, boxShadow: shadows.thumb },
}));
