import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import BookOpen from 'lucide-react-native/icons/book-open';
import Info from 'lucide-react-native/icons/info';
import { useTranslation } from 'react-i18next';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { PageHeader } from '@/components/PageHeader';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { DeleteAccountRow } from '@/features/account/components/DeleteAccountRow';
import { MembershipSummary } from '@/features/subscription/components/MembershipSummary';
import { WaterVisibilityRow } from '@/features/water/components/WaterVisibilityRow';
import type { PageProps } from '@/navigation/params';
import { space } from '@/styles/tokens';
import { AccountHeader } from './components/AccountHeader';
import { AiConsentRow } from './components/AiConsentRow';
import { AiNotificationsRow } from './components/AiNotificationsRow';
import { DietRow } from './components/DietRow';
import { GetHelpRow } from './components/GetHelpRow';
import { GoalsRow } from './components/GoalsRow';
import { HealthSyncRow } from './components/HealthSyncRow';
import { PreferenceRows } from './components/PreferenceRows';
import { ReminderRows } from './components/ReminderRows';
import { SubscriptionRows } from './components/SubscriptionRows';
import { SupportRow } from './components/SupportRow';

export function SettingsPage({ navigation }: PageProps<'Settings'>) {
  const { t } = useTranslation(['settings', 'backup', 'sources']);
  return (
    <Screen header={<PageHeader title={t('title')} />} gap={space.md}>
      <AccountHeader />
      <MembershipSummary onManage={() => navigation.navigate('Subscription')} />
      <ListGroup>
        <GoalsRow />
        <DietRow />
        <PreferenceRows />
        <WaterVisibilityRow />
        <HealthSyncRow />
      </ListGroup>
      <ListGroup>
        <ReminderRows />
        <AiNotificationsRow />
      </ListGroup>
      <ListGroup>
        <SubscriptionRows />
        <SupportRow />
        <GetHelpRow />
        <ListRow
          icon={BookOpen}
          title={t('sources:link')}
          onPress={() => navigation.navigate('Sources', { topic: 'targets' })}
        />
        <ListRow
          icon={Info}
          tone="protein"
          title={t('about.title')}
          onPress={() => navigation.navigate('About')}
        />
      </ListGroup>
      <ListGroup>
        <AiConsentRow />
        <ListRow
          icon={ArrowDownUp}
          title={t('backup:title')}
          onPress={() => navigation.navigate('Backup')}
        />
        <DeleteAccountRow />
      </ListGroup>
      <Text variant="caption" color="secondary" align="center">
        {t('storageNotice')}
      </Text>
    </Screen>
  );
}
