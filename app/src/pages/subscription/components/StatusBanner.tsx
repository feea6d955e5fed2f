import { useTranslation } from 'react-i18next';
import {
  hasStatusNotice,
  NoticeBanner,
} from '@/features/subscription/components/SubscriptionNotice';
import { useManageInStore } from '@/features/subscription/useCheckout';
import { useWaitingNotice } from '@/features/subscription/useCheckoutActions';
import { useMembership } from '@/features/subscription/useMembership';

export function StatusBanner() {
  const { t } = useTranslation('subscription');
  const waitingNotice = useWaitingNotice();
  const membership = useMembership();
  const manageInStore = useManageInStore();

  if (waitingNotice) return <NoticeBanner name={waitingNotice} />;
  if (!membership || !hasStatusNotice(membership.status)) return null;

  const canUpdatePayment = membership.hasPaymentProblem && membership.isManageable;
  const updatePayment = { label: t('actions.updatePayment'), onPress: manageInStore.run };
  return (
    <NoticeBanner name={membership.status} action={canUpdatePayment ? updatePayment : undefined} />
  );
}
