import { minutesOf } from '@mesura/core/days';
import { isQuietTime } from '@mesura/core/reminders/quietHours';
import type { Reminder } from '@mesura/core/reminders/reminder';
import Moon from 'lucide-react-native/icons/moon';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { shallow } from 'zustand/shallow';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { FieldError } from '@/components/FieldError';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { TimeField } from '@/components/TimeField';
import { useAction } from '@/hooks/useAction';
import { useFormat } from '@/hooks/useFormat';
import { useRemindersState } from '../hooks';
import { WeekdayPicker } from './WeekdayPicker';

interface ReminderSheetProps {
  title: string;
  reminder: Reminder;
  onSubmit: (reminder: Reminder) => Promise<void>;
  onClose: () => void;
}

export function ReminderSheet({ title, reminder, onSubmit, onClose }: ReminderSheetProps) {
  const { t } = useTranslation(['reminders', 'common']);
  const { quietHours } = useRemindersState();
  const format = useFormat();
  const startTime = format.clockTime(quietHours.startTime);
  const endTime = format.clockTime(quietHours.endTime);
  const [time, setTime] = useState(reminder.time);
  const [days, setDays] = useState(reminder.days);
  const submit = useAction(() => onSubmit({ ...reminder, time, days, enabled: true }));
  const isFastEnd = reminder.kind === 'fast_end';
  const isGoalOnly = days.length === 0 && isFastEnd;
  const isMissingDays = days.length === 0 && !isFastEnd;
  const isDirty = time !== reminder.time || !shallow(new Set(days), new Set(reminder.days));

  return (
    <Sheet title={title} isDirty={isDirty} onClose={onClose}>
      <Text variant="secondary" color="secondary">
        {t(`editor.hints.${reminder.kind}`)}
      </Text>
      {!isGoalOnly && <TimeField label={t('editor.time')} value={time} onChange={setTime} />}
      <WeekdayPicker label={t('editor.days')} value={days} onChange={setDays} />
      {isMissingDays && <FieldError message={t('editor.missingDays')} />}
      {!isGoalOnly && isQuietTime(minutesOf(time), quietHours) && (
        <Banner
          icon={Moon}
          message={t(isFastEnd ? 'editor.delayed' : 'editor.dropped', { startTime, endTime })}
        />
      )}
      <Button
        label={t('common:save')}
        disabled={isMissingDays}
        busy={submit.busy}
        onPress={submit.run}
      />
    </Sheet>
  );
}
