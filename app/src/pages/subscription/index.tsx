import { useTranslation } from 'react-i18next';
import { PageHeader } from '@/components/PageHeader';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { BenefitList } from '@/features/subscription/components/BenefitList';
import { LegalLinks } from '@/features/subscription/components/LegalLinks';
import { MembershipSummary } from '@/features/subscription/components/MembershipSummary';
import { useMembership } from '@/features/subscription/useMembership';
import { space } from '@/styles/tokens';
import { PlanActions } from './components/PlanActions';
import { PlanDetails } from './components/PlanDetails';
import { StatusBanner } from './components/StatusBanner';

export function SubscriptionPage() {
  const { t } = useTranslation('subscription');
  const membership = useMembership();
  return (
    <Screen header={<PageHeader title={t('title')} />} gap={space.md}>
      <MembershipSummary />
      <StatusBanner />
      {membership && !membership.transferred && <PlanDetails membership={membership} />}
      {/* The key clears a stale restore error when the status changes. */}
      <PlanActions key={membership?.status} />
      <BenefitList title={t('details.included')} />
      <Text variant="caption" color="secondary" align="center">
        {t('details.dataIsKept')}
      </Text>
      <LegalLinks />
    </Screen>
  );
}
