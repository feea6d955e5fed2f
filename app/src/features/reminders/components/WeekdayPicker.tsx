import { capitalise } from '@mesura/core/text';
import { useWindowDimensions, View } from 'react-native';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { layout } from '@/styles/layout';
import { makeStyles } from '@/styles/theme';
import { radius, size, space } from '@/styles/tokens';
import { useWeekdays } from '../hooks';

/** From this window width, seven touch targets fit in one row of a sheet. */
const SINGLE_ROW_WINDOW_WIDTH = 360;

interface WeekdayPickerProps {
  label: string;
  /** ISO weekdays. */
  value: number[];
  onChange: (value: number[]) => void;
}

export function WeekdayPicker({ label, value, onChange }: WeekdayPickerProps) {
  const styles = useStyles();
  const weekdays = useWeekdays();
  const isSingleRow = useWindowDimensions().width >= SINGLE_ROW_WINDOW_WIDTH;
  const toggleWeekday = (weekday: number) =>
    onChange(
      value.includes(weekday)
        ? value.filter((other) => other !== weekday)
        : [...value, weekday].sort(),
    );

  return (
    <View role="group" aria-label={label} style={layout.stack}>
      <Text weight="medium">{label}</Text>
      <View style={[styles.options, isSingleRow ? styles.singleRow : styles.wrapped]}>
        {weekdays.map(({ weekday, shortName, fullName }) => {
          const isSelected = value.includes(weekday);
          return (
            <Touchable
              key={weekday}
              role="checkbox"
              aria-label={fullName}
              aria-checked={isSelected}
              onPress={() => toggleWeekday(weekday)}
              style={[
                layout.centre,
                styles.option,
                !isSingleRow && styles.gridOption,
                isSelected && styles.selected,
              ]}
            >
              <Text
                variant="caption"
                weight="semibold"
                color={isSelected ? 'onPrimary' : 'secondary'}
              >
                {capitalise(shortName)}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  options: { flexDirection: 'row', flexWrap: 'wrap', rowGap: space.xs },
  wrapped: { columnGap: space.xs },
  singleRow: { justifyContent: 'space-between', marginHorizontal: -space.xs },
  option: {
    minWidth: size.touch,
    minHeight: size.touch,
    paddingHorizontal: space.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.inset,
  },
  // Four to a row, so that the week splits into four and three.
  gridOption: { width: '23.5%' },
  selected: { backgroundColor: colors.primary },
}));
