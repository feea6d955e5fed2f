import { FREE_DAILY, type Meter } from '@mesura/core/limits';
import { useTranslation } from 'react-i18next';
import { useAllowance } from '@/features/subscription/hooks';
import { useResetTime } from '@/features/subscription/useResetTime';

/** Claims that the allowance is used up only when it is. */
export function useMeterHeadline(meter: Meter) {
  const { t } = useTranslation('paywall');
  const { left } = useAllowance()[meter];
  const resetTime = useResetTime();
  const limit = FREE_DAILY[meter];
  if (left > 0) {
    return { title: t(`${meter}.title`), message: t(`${meter}.message`, { count: left, limit }) };
  }
  return {
    title: t(`${meter}.usedUpTitle`, { limit }),
    message: t(`${meter}.usedUpMessage`, { limit, resetTime }),
  };
}
