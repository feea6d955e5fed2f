import type { Day } from '@mesura/core/days';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useFormat } from '@/hooks/useFormat';
import { useToday } from '@/runtime/context';
import { makeStyles } from '@/styles/theme';
import { radius, size, space } from '@/styles/tokens';
import type { DayStatus } from '../hooks/useDayStatuses';

/** Seven cells share one row, so their text cannot scale further. */
export const DAY_CELL_MAX_FONT_SCALE = 1.25;
const CIRCLE_DIAMETER = 34;
const STATUS_TEXT_COLORS = { logged: 'text', overTarget: 'danger' } as const;

interface DayCellProps {
  day: Day;
  status?: DayStatus;
  isSelected: boolean;
  showWeekday?: boolean;
  onSelect: (day: Day) => void;
}

export const DayCell = memo(function DayCell({
  day,
  status,
  isSelected,
  showWeekday,
  onSelect,
}: DayCellProps) {
  const { t } = useTranslation('today');
  const format = useFormat();
  const styles = useStyles();
  const isToday = day === useToday();
  const label = [format.day(day, 'full'), status && t(`dayStatuses.${status}`)];
  const selectedColor = showWeekday ? 'green' : 'onPrimary';
  const statusColor = status ? STATUS_TEXT_COLORS[status] : 'secondary';

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={label.filter(Boolean).join(', ')}
      onPress={() => onSelect(day)}
      style={styles.cell}
    >
      <View style={[styles.capsule, isSelected && showWeekday && styles.selected]}>
        {showWeekday && (
          <Text
            variant="caption"
            weight={isSelected ? 'semibold' : 'medium'}
            color={isSelected ? 'onPrimary' : 'secondary'}
            maxFontSizeMultiplier={DAY_CELL_MAX_FONT_SCALE}
            style={styles.weekday}
          >
            {format.day(day, 'weekday')}
          </Text>
        )}
        <View
          style={[
            styles.circle,
            isSelected && !showWeekday && styles.selected,
            !isSelected && status && styles[status],
            !isSelected && isToday && styles.today,
          ]}
        >
          <Text
            weight="semibold"
            color={isSelected ? selectedColor : statusColor}
            maxFontSizeMultiplier={DAY_CELL_MAX_FONT_SCALE}
          >
            {Number(day.slice(-2))}
          </Text>
        </View>
      </View>
    </Touchable>
  );
});

const useStyles = makeStyles(({ colors }) => ({
  cell: { flex: 1, alignItems: 'center', borderRadius: radius.pill },
  capsule: {
    alignItems: 'center',
    width: '100%',
    maxWidth: size.touch,
    paddingVertical: (size.touch - CIRCLE_DIAMETER) / 2,
    borderRadius: size.touch / 2,
  },
  selected: { backgroundColor: colors.primary },
  weekday: { marginVertical: space.xs },
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    width: CIRCLE_DIAMETER,
    height: CIRCLE_DIAMETER,
    borderRadius: CIRCLE_DIAMETER / 2,
    backgroundColor: colors.card,
  },
  logged: { backgroundColor: colors.loggedDay },
  overTarget: { backgroundColor: colors.dangerTint },
  today: { borderWidth: 2, borderColor: colors.primary },
}));
