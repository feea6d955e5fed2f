import { FREE_DAILY, type Meter } from '@mesura/core/limits';
import { useTranslation } from 'react-i18next';
import { useAllowance } from '@/features/subscription/hooks';
import { useResetTime } from '@/features/subscription/useResetTime';
import type { PaywallReason } from '@/navigation/params';

export const isMeter = (reason: PaywallReason): reason is Meter => reason in FREE_DAILY;

/** Says why the Paywall opened. It claims that an allowance is used up only when it is. */
export function useHeadline(reason: PaywallReason) {
  const { t } = useTranslation('subscription');
  const allowance = useAllowance();
  const resetTime = useResetTime();
  if (isMeter(reason) && allowance[reason].left > 0) {
    return {
      title: t(`remainingTitles.${reason}`, { count: allowance[reason].left }),
      message: t('reasons.settings.message'),
    };
  }
  return {
    title: t(`reasons.${reason}.title`, FREE_DAILY),
    message: t(`reasons.${reason}.message`, { ...FREE_DAILY, resetTime }),
  };
}
