import { slots } from '@mesura/core/nutrition';
import { useTranslation } from 'react-i18next';
import { ListGroup } from '@/components/ListGroup';
import { PageHeader } from '@/components/PageHeader';
import { Screen } from '@/components/Screen';
import { DeliveryBanner } from '@/features/reminders/components/DeliveryBanner';
import { QuietHoursRow } from '@/features/reminders/components/QuietHoursRow';
import { space } from '@/styles/tokens';
import { HabitRow } from './components/HabitRow';
import { NextReminder } from './components/NextReminder';

export function RemindersPage() {
  const { t } = useTranslation('reminders');
  return (
    <Screen header={<PageHeader title={t('title')} />} gap={space.md}>
      <DeliveryBanner />
      <NextReminder />
      <ListGroup title={t('groups.meals')}>
        {slots.map((slot) => (
          <HabitRow key={slot} habit={slot} />
        ))}
      </ListGroup>
      <ListGroup title={t('groups.habits')}>
        <HabitRow habit="weigh_in" />
        <HabitRow habit="fast_start" />
        <HabitRow habit="fast_end" />
      </ListGroup>
      <ListGroup>
        <QuietHoursRow />
      </ListGroup>
    </Screen>
  );
}
