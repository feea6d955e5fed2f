import type { Plan } from '@mesura/core/subscription/pricing';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '@/runtime/context';

/** Returns a function that gives a plan's price disclosures in the user's language. */
export function usePlanText() {
  const { t } = useTranslation('subscription');
  const store = t(`stores.${useRuntime().services.billing.store}`);

  return function describePlan({ id, displayPrice, trial }: Plan) {
    const rate = t(`plans.${id}.rate`, { price: displayPrice });
    if (!trial) {
      const terms = t('plans.renewalTerms', { rate, store });
      return { rate, terms, buttonLabel: t('plans.subscribe', { rate }) };
    }
    const duration = t(`durations.${trial.unit}`, { count: trial.count });
    return {
      rate,
      terms: t('plans.trialTerms', { duration, rate, store }),
      buttonLabel: t('plans.startTrial', { duration }),
      trialLabel: t('plans.trial', { duration }),
    };
  };
}
