import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import ExternalLink from 'lucide-react-native/icons/external-link';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { Spinner } from '@/components/Spinner';
import { showToast } from '@/components/Toast';
import { NoticeBanner } from '@/features/subscription/components/SubscriptionNotice';
import { useIsPro } from '@/features/subscription/hooks';
import {
  useCheckoutState,
  useManageablePlan,
  useManageInStore,
} from '@/features/subscription/useCheckout';
import { useCheckoutActions } from '@/features/subscription/useCheckoutActions';
import { useMembership, type Membership } from '@/features/subscription/useMembership';
import { useRuntime } from '@/runtime/context';
import { ChangePlanSheet } from './ChangePlanSheet';

const NON_RENEWING_STATUSES: Membership['status'][] = [
  'cancelled',
  'paused',
  'expired',
  'refunded',
];

export function PlanActions() {
  const { t } = useTranslation('subscription');
  const actions = useCheckoutActions();
  const isRestoring = useCheckoutState().operation === 'restoring';
  const isPro = useIsPro();
  const membership = useMembership();
  const { billing } = useRuntime().services;
  const manageablePlan = useManageablePlan();
  const manageInStore = useManageInStore();
  const [isChangingPlan, setIsChangingPlan] = useState(false);
  const store = membership ? t(`stores.${membership.store}`) : '';

  async function restorePurchases() {
    const result = await actions.restorePurchases();
    if (result === 'restored') showToast(t('details.restored'));
  }

  return (
    <>
      {isPro && !membership?.isManageable && (
        <Banner tone="protein" message={t('details.otherStore', { store })} />
      )}
      <ListGroup>
        {isPro && membership?.isManageable && (
          <ListRow
            icon={ArrowLeftRight}
            title={t('actions.changePlan')}
            onPress={() => setIsChangingPlan(true)}
          />
        )}
        {manageablePlan && (
          <ListRow
            icon={ExternalLink}
            title={t('actions.manageInStore', { store: t(`stores.${billing.store}`) })}
            subtitle={t(
              membership && NON_RENEWING_STATUSES.includes(membership.status)
                ? 'details.resumeHint'
                : 'details.manageHint',
            )}
            onPress={manageInStore.run}
          />
        )}
        <ListRow
          icon={RotateCcw}
          title={t('actions.restorePurchases')}
          trailing={isRestoring && <Spinner size={18} />}
          chevron={false}
          onPress={restorePurchases}
        />
      </ListGroup>
      {actions.error && <NoticeBanner name={actions.error} />}
      {membership && (
        <ChangePlanSheet
          visible={isChangingPlan}
          currentId={membership.nextPlan ?? membership.plan}
          onClose={() => setIsChangingPlan(false)}
        />
      )}
    </>
  );
}
