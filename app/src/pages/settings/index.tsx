import { useTranslation } from 'react-i18next';
import { ListGroup } from '@/components/ListGroup';
import { PageHeader } from '@/components/PageHeader';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { DeleteAccountRow } from '@/features/account/components/DeleteAccountRow';
import { space } from '@/styles/tokens';
import { AboutRow } from './components/AboutRow';
import { AccountHeader } from './components/AccountHeader';
import { AiConsentRow } from './components/AiConsentRow';
import { AiNotificationsRow } from './components/AiNotificationsRow';
import { BackupRow } from './components/BackupRow';
import { DietRow } from './components/DietRow';
import { GetHelpRow } from './components/GetHelpRow';
import { GoalsRow } from './components/GoalsRow';
import { HealthSyncRow } from './components/HealthSyncRow';
import { MembershipCard } from './components/MembershipCard';
import { PreferenceRows } from './components/PreferenceRows';
import { ReminderRows } from './components/ReminderRows';
import { SubscriptionRows } from './components/SubscriptionRows';
import { SupportRow } from './components/SupportRow';

export function SettingsPage() {
  const { t } = useTranslation('settings');
  return (
    <Screen header={<PageHeader title={t('title')} />} gap={space.md}>
      <AccountHeader />
      <MembershipCard />
      <ListGroup>
        <GoalsRow />
        <DietRow />
        <PreferenceRows />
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
        <AboutRow />
      </ListGroup>
      <ListGroup>
        <AiConsentRow />
        <BackupRow />
        <DeleteAccountRow />
      </ListGroup>
      <Text variant="caption" color="secondary" align="center">
        {t('storageNotice')}
      </Text>
    </Screen>
  );
}
