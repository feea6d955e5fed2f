import { dayOf, DAYS_PER_WEEK, daysBetween, type Instant } from '@mesura/core/days';
import { capitalise } from '@mesura/core/text';
import Pencil from 'lucide-react-native/icons/pencil';
import { View } from 'react-native';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useFormat } from '@/hooks/useFormat';
import { useTimeZone, useToday } from '@/runtime/context';
import { layout } from '@/styles/layout';
import { makeStyles } from '@/styles/theme';
import { radius, space } from '@/styles/tokens';

interface TimeTileProps {
  label: string;
  instant: Instant;
  onEdit?: () => unknown;
}

export function TimeTile({ label, instant, onEdit }: TimeTileProps) {
  const styles = useStyles();
  const format = useFormat();
  const day = dayOf(instant, useTimeZone());
  const daysAgo = daysBetween(day, useToday());
  const dayStyle = daysAgo < DAYS_PER_WEEK ? 'weekday' : 'short';
  const dayText = daysAgo === 0 ? format.relativeDay(day) : capitalise(format.day(day, dayStyle));
  const content = (
    <>
      <View style={layout.spread}>
        <Text variant="caption" color="secondary" style={layout.shrink}>
          {label}
        </Text>
        {onEdit && <Icon icon={Pencil} size={14} color="green" />}
      </View>
      <Text weight="semibold">{`${dayText} ${format.time(instant)}`}</Text>
    </>
  );
  if (!onEdit) return <View style={styles.tile}>{content}</View>;
  return (
    <Touchable onPress={onEdit} style={styles.tile}>
      {content}
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  tile: {
    flex: 1,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.inset,
    backgroundColor: colors.inset,
  },
}));
