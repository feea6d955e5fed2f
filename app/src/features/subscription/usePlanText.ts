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
    const duration = trial && formatDuration(trial);
    const trialLabel = duration && t('plans.trial', { duration });
    const introductoryLabel = introductoryPrice && describeIntroductoryPrice(introductoryPrice);
    const offerLabel = [trialLabel, introductoryLabel]
      .filter(Boolean)
      .join(t('plans.offerSeparator'));
    return {
      rate,
      /** The trial and the introductory price. Empty if the plan has neither. */
      offerLabel,
      terms: offerLabel
        ? t('plans.offerTerms', { offer: offerLabel, rate, store })
        : t('plans.renewalTerms', { rate, store }),
      buttonLabel: duration
        ? t('plans.startTrial', { duration })
        : t('plans.subscribe', { rate: introductoryPrice?.displayPrice ?? rate }),
    };
  };
}
