import CreditCard from 'lucide-react-native/icons/credit-card';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components/ListRow';
import { Tag } from '@/components/Tag';
import { useEarlyAccess, useIsPro, usePaywall } from '@/features/subscription/hooks';
import { useMembership } from '@/features/subscription/useMembership';
import { useAction } from '@/hooks/useAction';
import { useNavigator } from '@/navigation/useNavigator';
import { useRuntime } from '@/runtime/context';

export function SubscriptionRows() {
  const { t } = useTranslation(['subscription', 'common']);
  const { subscription } = useRuntime();
  const navigation = useNavigator();
  const isPro = useIsPro();
  const hasPaymentProblem = useMembership()?.hasPaymentProblem;
  const hasEarlyAccess = useEarlyAccess();
  const openPaywall = usePaywall();
  const setEarlyAccess = useAction(async (isEnabled: boolean) => {
    if (isPro || (await openPaywall('earlyAccess'))) await subscription.earlyAccess.set(isEnabled);
  });

  return (
    <>
      <ListRow
        icon={CreditCard}
        tone="protein"
        title={t('title')}
        badge={hasPaymentProblem && <Tag tone="danger" label={t('details.paymentProblem')} />}
        value={isPro ? t('common:pro') : t('free')}
        onPress={() => navigation.navigate('Subscription')}
      />
      <ListRow
        icon={FlaskConical}
        tone="protein"
        title={t('details.earlyAccess')}
        subtitle={t('benefits.earlyAccess.detail')}
        badge={!isPro && <Tag tone="gold" label={t('common:pro')} />}
        toggle={{ value: hasEarlyAccess, onChange: setEarlyAccess.run }}
      />
    </>
  );
}
