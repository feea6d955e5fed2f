import { MINUTE_MS } from '@mesura/core/days';
import { computeFirstChargeAt, type Duration } from '@mesura/core/subscription/pricing';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { Text } from '@/components/Text';
import { LegalLinks } from '@/features/subscription/components/LegalLinks';
import { NoticeBanner } from '@/features/subscription/components/SubscriptionNotice';
import { usePlanText } from '@/features/subscription/usePlanText';
import { useIsNarrowWindow } from '@/hooks/useDisplaySize';
import { useNow } from '@/runtime/context';
import { layout } from '@/styles/layout';
import { space } from '@/styles/tokens';
import { useMainButton } from '../hooks/useMainButton';
import type { PaywallState } from '../hooks/usePaywallState';
import { useTrialDates } from '../hooks/useTrialDates';

/** Promises the reminder only if it can be delivered. */
function FirstChargeText({ trial }: { trial: Duration }) {
  const { t } = useTranslation('paywall');
  const firstChargeAt = computeFirstChargeAt(trial, useNow(MINUTE_MS));
  const { chargeDate, reminderDate, permission } = useTrialDates(firstChargeAt);
  const separator = useIsNarrowWindow() ? ' ' : '\n';
  const text =
    reminderDate && permission === 'granted'
      ? t('firstChargeWithReminder', { chargeDate, reminderDate })
      : t('firstCharge', { chargeDate });
  return text + separator;
}

export function OfferFooter({ paywall }: { paywall: PaywallState }) {
  const { t } = useTranslation('subscription');
  const mainButton = useMainButton(paywall);
  const buttonSize = useIsNarrowWindow() ? 'medium' : 'large';
  const describePlan = usePlanText();
  const { banner, blocker, operation, selectedPlan } = paywall;

  return (
    <View style={styles.footer}>
      <View style={layout.stack}>
        {banner && <NoticeBanner name={banner} />}
        <Button {...mainButton} size={buttonSize} style={styles.mainButton} />
        {!blocker && (
          // The footer is pinned; at 200% this text would leave no room for the plans.
          <Text variant="caption" color="secondary" align="center" style={styles.terms}>
            {selectedPlan?.trial && <FirstChargeText trial={selectedPlan.trial} />}
            {selectedPlan && describePlan(selectedPlan).terms}
          </Text>
        )}
      </View>

      <LegalLinks>
        <Button
          variant="text"
          size="small"
          label={t('actions.restore')}
          disabled={operation !== null || blocker === 'offline'}
          onPress={paywall.restorePurchases}
        />
      </LegalLinks>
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
