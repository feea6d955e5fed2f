import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, type ButtonProps } from '@/components/Button';
import { LimitedFontScale, Text } from '@/components/Text';
import { GetHelpLink } from '@/features/coach/components/GetHelpLink';
import { LegalLinks } from '@/features/subscription/components/LegalLinks';
import { NoticeBanner } from '@/features/subscription/components/SubscriptionNotice';
import { useManageInStore } from '@/features/subscription/useCheckout';
import { usePlanText } from '@/features/subscription/usePlanText';
import { useAction } from '@/hooks/useAction';
import { useRuntime } from '@/runtime/context';
import { layout } from '@/styles/layout';
import { space } from '@/styles/tokens';
import type { PaywallState } from '../hooks/usePaywallState';

function useMainButton(paywall: PaywallState): ButtonProps {
  const { t } = useTranslation(['subscription', 'common']);
  const retryVerification = useAction(useRuntime().subscription.checkout.retryVerification);
  const manageInStore = useManageInStore();
  const describePlan = usePlanText();
  const { blocker, operation, confirming, selectedPlan } = paywall;

  if (operation && confirming) return { label: t('actions.confirming'), busy: true };
  if (operation) return { label: t('actions.waitingForStore'), busy: true };
  switch (blocker) {
    case 'offline':
      return { label: t('actions.getPro'), disabled: true };
    case 'storeUnreachable':
      return { label: t('common:retry'), onPress: paywall.reloadPlans };
    case 'restorable':
      return { label: t('actions.restorePurchases'), onPress: paywall.restorePurchases };
    case 'on_hold':
      return { label: t('actions.updatePayment'), onPress: manageInStore.run };
    case 'paused':
      return { label: t('actions.manage'), onPress: manageInStore.run };
    case 'unverified':
      return {
        label: t('actions.checkNow'),
        onPress: retryVerification.run,
        busy: retryVerification.busy,
      };
  }
  if (!selectedPlan) return { label: t('plans.loading'), busy: true };
  return {
    label: describePlan(selectedPlan).buttonLabel,
    onPress: () => paywall.buyPlan(selectedPlan.id),
  };
}

interface OfferFooterProps {
  paywall: PaywallState;
  hasHelpLink: boolean;
}

export function OfferFooter({ paywall, hasHelpLink }: OfferFooterProps) {
  const { t } = useTranslation('subscription');
  const mainButton = useMainButton(paywall);
  const describePlan = usePlanText();
  const { banner, blocker, operation, selectedPlan } = paywall;

  return (
    <View style={styles.footer}>
      <View style={layout.stack}>
        {banner && <NoticeBanner name={banner} />}
        <Button {...mainButton} style={styles.mainButton} />
        {!blocker && (
          // The footer is pinned; at 200% this text would leave no room for the plans.
          <Text
            variant="caption"
            color="secondary"
            align="center"
            maxFontSizeMultiplier={1.4}
            style={styles.terms}
          >
            {selectedPlan && describePlan(selectedPlan).terms}
          </Text>
        )}
      </View>
      <LimitedFontScale>
        <LegalLinks>
          <Button
            variant="text"
            size="small"
            label={t('actions.restore')}
            disabled={operation !== null || blocker === 'offline'}
            onPress={paywall.restorePurchases}
          />
        </LegalLinks>
        {hasHelpLink && <GetHelpLink />}
      </LimitedFontScale>
    </View>
  );
}

const styles = StyleSheet.create({
  // The links' touch targets already provide the bottom spacing.
  footer: { marginBottom: -space.sm },
  mainButton: { paddingHorizontal: space.md },
  // Two lines, so the button does not move when the prices load.
  terms: { minHeight: 32 },
});
