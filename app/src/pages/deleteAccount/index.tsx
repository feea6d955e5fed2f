import CreditCard from 'lucide-react-native/icons/credit-card';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';
import { PageHeader } from '@/components/PageHeader';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { useEntitlement } from '@/features/subscription/hooks';
import { useNavigator } from '@/navigation/useNavigator';
import { space } from '@/styles/tokens';
import { AccountDeletionCard } from './components/AccountDeletionCard';
import { PhoneDeletionCard } from './components/PhoneDeletionCard';

export function DeleteAccountPage() {
  const { t } = useTranslation('account');
  const navigation = useNavigator();
  const hasSubscription = useEntitlement() !== null;
  const manageAction = {
    label: t('deletion.subscription.manage'),
    onPress: () => navigation.navigate('Subscription'),
  };
  return (
    <Screen header={<PageHeader title={t('deletion.title')} />} gap={space.md}>
      <Banner
        icon={CreditCard}
        title={t('deletion.subscription.title')}
        message={t('deletion.subscription.message')}
        action={hasSubscription ? manageAction : undefined}
      />
      <AccountDeletionCard />
      <PhoneDeletionCard />
      <Text variant="caption" color="secondary" align="center">
        {t('deletion.footnote')}
      </Text>
    </Screen>
  );
}
