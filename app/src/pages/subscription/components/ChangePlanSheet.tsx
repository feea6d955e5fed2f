import type { PlanId } from '@mesura/core/subscription/plans';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { showToast } from '@/components/Toast';
import { findCheckoutError } from '@/features/subscription/checkout';
import { PlanPicker } from '@/features/subscription/components/PlanPicker';
import { NoticeBanner } from '@/features/subscription/components/SubscriptionNotice';
import { useCheckoutState, usePlans } from '@/features/subscription/useCheckout';
import { useCheckoutActions } from '@/features/subscription/useCheckoutActions';
import { usePlanText } from '@/features/subscription/usePlanText';
import { space } from '@/styles/tokens';

interface ChangePlanProps {
  currentId: PlanId;
  onClose: () => void;
}

function ChangePlanForm({ currentId, onClose }: ChangePlanProps) {
  const { t } = useTranslation(['subscription', 'common']);
  const { buyPlan, error } = useCheckoutActions();
  const { operation } = useCheckoutState();
  const { plans: storePlans, error: plansError, reload } = usePlans();
  const describePlan = usePlanText();
  // A plan change never gets an introductory offer.
  const plans = storePlans?.map((plan) => ({
    ...plan,
    trial: undefined,
    introductoryPrice: undefined,
  }));
  const newPlan = plans?.find(({ id }) => id !== currentId);

  async function changePlan(planId: PlanId) {
    const result = await buyPlan(planId);
    if (result === 'subscribed') showToast(t('changePlan.done'));
    if (!findCheckoutError(result)) onClose();
  }

  if (plansError)
    return (
      <NoticeBanner name={plansError} action={{ label: t('common:retry'), onPress: reload }} />
    );
  return (
    <View style={{ gap: space.md }}>
      <Text variant="secondary" color="secondary">
        {t('changePlan.message')}
      </Text>
      <PlanPicker plans={plans} selectedId={newPlan?.id} currentId={currentId} />
      {error && <NoticeBanner name={error} />}
      {newPlan ? (
        <>
          <Button
            label={t('changePlan.confirm', { rate: describePlan(newPlan).rate })}
            busy={operation !== null}
            onPress={() => changePlan(newPlan.id)}
          />
          <Text variant="caption" color="secondary" align="center">
            {describePlan(newPlan).terms}
          </Text>
        </>
      ) : (
        <Button label={t('plans.loading')} busy />
      )}
    </View>
  );
}

export function ChangePlanSheet({ visible, ...props }: ChangePlanProps & { visible: boolean }) {
  const { t } = useTranslation('subscription');
  return (
    <Sheet visible={visible} title={t('actions.changePlan')} onClose={props.onClose}>
      <ChangePlanForm {...props} />
    </Sheet>
  );
}
