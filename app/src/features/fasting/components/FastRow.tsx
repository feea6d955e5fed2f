import { dayOf } from '@mesura/core/days';
import Check from 'lucide-react-native/icons/check';
import TimerOff from 'lucide-react-native/icons/timer-off';
import { useTranslation } from 'react-i18next';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { Tag } from '@/components/Tag';
import type { FastSession } from '@/db/schema/habits';
import { useFormat } from '@/hooks/useFormat';
import type { DayStyle } from '@/locales/format/formatDay';
import { useNavigator } from '@/navigation/useNavigator';

export const getEndDay = ({ startAt, endAt, timeZone }: FastSession) =>
  dayOf(endAt ?? startAt, timeZone);

/** A history row for an ended fast. Pressing it opens the editor. */
export function FastRow({ fast, dayStyle }: { fast: FastSession; dayStyle?: DayStyle }) {
  const { t } = useTranslation('fasting');
  const navigation = useNavigator();
  const format = useFormat();
  const endAt = fast.endAt ?? fast.startAt;
  const isCompleted = fast.state === 'completed';
  const tone = isCompleted ? 'green' : 'neutral';
  return (
    <ListRow
      leading={<IconTile icon={isCompleted ? Check : TimerOff} tone={tone} size={32} />}
      title={format.duration(endAt - fast.startAt)}
      subtitle={`${format.relativeDay(getEndDay(fast), dayStyle)} · ${t(`schedules.${fast.schedule}`)}`}
      value={<Tag label={t(`states.${fast.state}`)} tone={tone} />}
      chevron={false}
      onPress={() => navigation.navigate('EditFast', { fast })}
    />
  );
}
