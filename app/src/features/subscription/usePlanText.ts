import type { Duration, IntroductoryPrice, Plan } from '@mesura/core/subscription/pricing';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '@/runtime/context';

/** Returns a function that gives a plan's price disclosures in the user's language. */
export function usePlanText() {
  const { t } = useTranslation('subscription');
  const store = t(`stores.${useRuntime().services.billing.store}`);

  const formatDuration = ({ count, unit }: Duration) => t(`durations.${unit}`, { count });

  function describeIntroductoryPrice({
    displayPrice: price,
    period,
    periodCount,
  }: IntroductoryPrice) {
    const duration = formatDuration({ ...period, count: period.count * periodCount });
    return t('plans.introductoryPrice', { price, duration, count: periodCount });
  }

  return function describePlan({ id, displayPrice, trial, introductoryPrice }: Plan) {
    const rate = t(`plans.${id}.rate`, { price: displayPrice });
    const introductoryLabel = introductoryPrice && describeIntroductoryPrice(introductoryPrice);
    const firstPayment = introductoryPrice?.displayPrice ?? rate;
    const renewalTerms = t(`plans.${id}.renewalTerms`, { store });
    return {
      rate,
      introductoryLabel,
      terms: introductoryLabel
        ? `${t('plans.introductoryTerms', { offer: introductoryLabel, rate })} ${renewalTerms}`
        : renewalTerms,
      buttonLabel: trial
        ? t('plans.startTrial', { duration: formatDuration(trial), rate: firstPayment })
        : t('plans.subscribe', { rate: firstPayment }),
    };
  };
}
