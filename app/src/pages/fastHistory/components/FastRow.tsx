import { clockTimeOf, wallClock, type Instant } from '@mesura/core/days';
import { isTooLong } from '@mesura/core/fasting/fast';
import { getFastDay } from '@mesura/core/fasting/fastDays';
import Check from 'lucide-react-native/icons/check';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { Tag } from '@/components/Tag';
import { LimitedFontScale, Text } from '@/components/Text';
import type { FastSession } from '@/db/schema/habits';
import { useFastText } from '@/features/fasting/useFastText';
import { useFormat } from '@/hooks/useFormat';
import { useNavigator } from '@/navigation/useNavigator';
import { layout } from '@/styles/layout';
import { makeStyles } from '@/styles/theme';
import { radius, size } from '@/styles/tokens';

/** An ended fast, in the zone where it ended. Pressing it opens the editor. */
export const FastRow = memo(function FastRow({ fast }: { fast: FastSession }) {
  const { t } = useTranslation('fasting');
  const styles = useStyles();
  const navigation = useNavigator();
  const format = useFormat();
  const { formatSchedule } = useFastText();
  const formatTime = (instant: Instant) =>
    format.clockTime(clockTimeOf(wallClock(instant, fast.timeZone).minutes));

  const day = getFastDay(fast);
  const endAt = fast.endAt ?? fast.startAt;
  const duration = format.duration(endAt - fast.startAt);
  const times = `${formatTime(fast.startAt)} – ${formatTime(endAt)}`;
  const schedule = formatSchedule(fast);
  const isImplausible = isTooLong(fast, endAt);
  const isCompleted = fast.state === 'completed' && !isImplausible;
  const status = t(isImplausible ? 'history.checkEnd' : `states.${fast.state}`);

  const dateTile = (
    <View style={[layout.centre, styles.date, isCompleted && styles.completedDate]}>
      <LimitedFontScale>
        <Text variant="tag" color={isCompleted ? 'green' : 'secondary'}>
          {format.day(day, 'weekday')}
        </Text>
        <Text weight="bold">{Number(day.slice(-2))}</Text>
      </LimitedFontScale>
    </View>
  );
  return (
    <ListRow
      aria-label={[duration, format.day(day), times, schedule, status].join(', ')}
      leading={dateTile}
      title={duration}
      subtitle={times}
      value={
        isCompleted ? schedule : <Tag label={status} tone={isImplausible ? 'warning' : 'neutral'} />
      }
      trailing={isCompleted && <Icon icon={Check} size={18} tone="green" />}
      chevron={false}
      onPress={() => navigation.navigate('EditFast', { fast })}
    />
  );
});

const useStyles = makeStyles(({ colors }) => ({
  date: {
    minWidth: size.tile,
    minHeight: size.tile,
    borderRadius: radius.tile,
    backgroundColor: colors.inset,
  },
  completedDate: { backgroundColor: colors.greenTint },
}));
