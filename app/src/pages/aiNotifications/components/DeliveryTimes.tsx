import { aiReminderIds } from '@mesura/core/reminders/routine';
import Sunrise from 'lucide-react-native/icons/sunrise';
import Sunset from 'lucide-react-native/icons/sunset';
import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import { useTranslation } from 'react-i18next';
import { IconTile } from '@/components/IconTile';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { showToast } from '@/components/Toast';
import { ReminderRow } from '@/features/reminders/components/ReminderRow';
import { useRemindersState } from '@/features/reminders/hooks';
import { useAction } from '@/hooks/useAction';
import { useRuntime } from '@/runtime/context';

const REMINDER_ICONS = {
  ai_first: { icon: Sunrise, tone: 'fat' },
  ai_second: { icon: Sunset, tone: 'protein' },
} as const;

export function DeliveryTimes() {
  const { t } = useTranslation('reminders');
  const { aiNotifications } = useRuntime();
  const { reminders } = useRemindersState();
  const applyRoutine = useAction(async () => {
    await aiNotifications.applyRoutineTimes();
    showToast(t('ai.routineApplied'));
  });

  return (
    <ListGroup title={t('ai.timesTitle')}>
      {aiReminderIds.map((id) => {
        const reminder = reminders.find((saved) => saved.id === id);
        return (
          reminder && (
            <ReminderRow
              key={id}
              reminder={reminder}
              title={t(`ai.reminders.${id}`)}
              {...REMINDER_ICONS[id]}
            />
          )
        );
      })}
      <ListRow
        leading={<IconTile icon={WandSparkles} />}
        title={t('ai.matchRoutine')}
        subtitle={t('ai.matchRoutineDetail')}
        chevron={false}
        onPress={applyRoutine.run}
      />
    </ListGroup>
  );
}
