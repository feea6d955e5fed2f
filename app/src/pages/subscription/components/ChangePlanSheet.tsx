import type { PlanId } from '@mesura/core/subscription/plans';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { showToast } from '@/components/Toast';
import type { CheckoutError } from '@/features/subscription/checkout';
import { PlanPicker } from '@/features/subscription/components/PlanPicker';
import { NoticeBanner } from '@/features/subscription/components/SubscriptionNotice';
import { findCheckoutError, useCheckoutState, usePlans } from '@/features/subscription/useCheckout';
import { usePlanText } from '@/features/subscription/usePlanText';
import { useRuntime } from '@/runtime/context';
import { space } from '@/styles/tokens';

interface ChangePlanProps {
  currentId: PlanId;
  onClose: () => void;
}

function ChangePlanForm({ currentId, onClose }: ChangePlanProps) {
  const { t } = useTranslation(['subscription', 'common']);
  const { checkout } = useRuntime().subscription;
  const { operation } = useCheckoutState();
  const { plans: storePlans, error: plansError, reload } = usePlans();
  const describePlan = usePlanText();
  const [error, setError] = useState<CheckoutError>();
  // A plan change never starts a trial.
  const plans = storePlans?.map((plan) => ({ ...plan, trial: undefined }));
  const newPlan = plans?.find(({ id }) => id !== currentId);

  async function changePlan(planId: PlanId) {
    setError(undefined);
    const result = await checkout.buyPlan(planId);
    const resultError = findCheckoutError(result);
    setError(resultError);
    if (result === 'subscribed') showToast(t('changePlan.done'));
    if (!resultError && result !== 'cancelled') onClose();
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
