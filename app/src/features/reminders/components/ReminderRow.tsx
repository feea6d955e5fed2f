import { minutesOf } from '@mesura/core/days';
import { isQuietTime } from '@mesura/core/reminders/quietHours';
import type { Reminder } from '@mesura/core/reminders/reminder';
import type { LucideIcon } from 'lucide-react-native';
import Moon from 'lucide-react-native/icons/moon';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { Tag } from '@/components/Tag';
import { useAction } from '@/hooks/useAction';
import { useIsNarrowWindow } from '@/hooks/useDisplaySize';
import { useRuntime } from '@/runtime/context';
import type { Tone } from '@/styles/theme';
import { useRemindersState, useScheduleLabel } from '../hooks';
import { ReminderSheet } from './ReminderSheet';
import { RowToggle } from './RowToggle';

interface ReminderRowProps {
  reminder: Reminder;
  title: string;
  icon: LucideIcon;
  tone: Tone;
}

/** A reminder with its switch. Pressing the row opens a sheet that edits its time and weekdays. */
export function ReminderRow({ reminder, title, icon, tone }: ReminderRowProps) {
  const { t } = useTranslation('reminders');
  const { reminders } = useRuntime();
  const { quietHours } = useRemindersState();
  const scheduleLabel = useScheduleLabel(reminder);
  const isNarrowWindow = useIsNarrowWindow();
  const [isEditing, setIsEditing] = useState(false);
  const isInQuietHours =
    reminder.enabled &&
    reminder.days.length > 0 &&
    isQuietTime(minutesOf(reminder.time), quietHours);

  async function saveReminder(edited: Reminder) {
    if (edited.enabled) await reminders.requestPermission();
    await reminders.saveReminders([edited]);
  }
  async function submitForm(edited: Reminder) {
    await saveReminder(edited);
    setIsEditing(false);
  }
  const toggle = useAction((enabled: boolean) => saveReminder({ ...reminder, enabled }));

  return (
    <>
      <ListRow
        title={title}
        subtitle={scheduleLabel}
        leading={<IconTile icon={icon} tone={tone} />}
        badge={
          isInQuietHours && (
            <Tag
              icon={Moon}
              tone="warning"
              label={t(reminder.kind === 'fast_end' ? 'delayedTag' : 'mutedTag')}
            />
          )
        }
        chevron={!isNarrowWindow}
        onPress={() => setIsEditing(true)}
        action={<RowToggle label={title} value={reminder.enabled} onChange={toggle.run} />}
      />
      {isEditing && (
        <ReminderSheet
          title={title}
          reminder={reminder}
          onSubmit={submitForm}
          onClose={() => setIsEditing(false)}
        />
      )}
    </>
  );
}
