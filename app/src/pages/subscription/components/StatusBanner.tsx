import { useTranslation } from 'react-i18next';
import {
  hasStatusNotice,
  NoticeBanner,
} from '@/features/subscription/components/SubscriptionNotice';
import { useCheckoutState, useManageInStore } from '@/features/subscription/useCheckout';
import { useMembership } from '@/features/subscription/useMembership';

export function StatusBanner() {
  const { t } = useTranslation('subscription');
  const { operation, confirming, pending } = useCheckoutState();
  const membership = useMembership();
  const manageInStore = useManageInStore();

  if (confirming && !operation) return <NoticeBanner name="unverified" />;
  if (pending) return <NoticeBanner name="pending" />;
  if (!membership || !hasStatusNotice(membership.status)) return null;

  const canUpdatePayment = membership.hasPaymentProblem && membership.isManageable;
  const updatePayment = { label: t('actions.updatePayment'), onPress: manageInStore.run };
  return (
    <NoticeBanner name={membership.status} action={canUpdatePayment ? updatePayment : undefined} />
  );
}
