import BellOff from 'lucide-react-native/icons/bell-off';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { useTranslation } from 'react-i18next';
import { IconTile } from '@/components/IconTile';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { PageHeader } from '@/components/PageHeader';
import { Screen } from '@/components/Screen';
import { space } from '@/styles/tokens';
import { QuietHoursForm } from './components/QuietHoursForm';
import { QuietHoursTimeline } from './components/QuietHoursTimeline';

export function QuietHoursPage() {
  const { t } = useTranslation('reminders');
  return (
    <Screen header={<PageHeader title={t('quietHours.title')} />} gap={space.md}>
      <QuietHoursTimeline />
      <QuietHoursForm />
      <ListGroup title={t('quietHours.rulesTitle')}>
        <ListRow
          leading={<IconTile icon={BellOff} tone="fat" />}
          title={t('quietHours.droppedTitle')}
          subtitle={t('quietHours.droppedDetail')}
        />
        <ListRow
          leading={<IconTile icon={Hourglass} />}
          title={t('quietHours.delayedTitle')}
          subtitle={t('quietHours.delayedDetail')}
        />
      </ListGroup>
    </Screen>
  );
}
