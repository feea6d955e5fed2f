import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { PageHeader } from '@/components/PageHeader';
import { Screen } from '@/components/Screen';
import { useAiNotificationsToggle } from '@/features/aiNotifications/useAiNotificationsToggle';
import { DeliveryBanner } from '@/features/reminders/components/DeliveryBanner';
import { useIsPro } from '@/features/subscription/hooks';
import { space } from '@/styles/tokens';
import { DeliveryTimes } from './components/DeliveryTimes';
import { FeatureHero } from './components/FeatureHero';
import { FeatureList } from './components/FeatureList';
import { UpcomingNotifications } from './components/UpcomingNotifications';

export function AiNotificationsPage() {
  const { t } = useTranslation('reminders');
  const toggle = useAiNotificationsToggle();
  const isPro = useIsPro();
  const footer = !isPro && <Button label={t('ai.unlock')} onPress={() => toggle.onChange(true)} />;
  return (
    <Screen header={<PageHeader title={t('ai.title')} />} footer={footer} gap={space.md}>
      <FeatureHero />
      <ListGroup>
        <ListRow title={t('ai.toggle')} toggle={toggle} />
      </ListGroup>
      {toggle.value ? (
        <>
          <DeliveryBanner />
          <DeliveryTimes />
          <UpcomingNotifications />
        </>
      ) : (
        <FeatureList />
      )}
    </Screen>
  );
}
