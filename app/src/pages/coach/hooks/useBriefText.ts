import type { BriefFocus, BriefStat } from '@mesura/core/coach/dailyBrief';
import { MINUTE_MS } from '@mesura/core/days';
import { useTranslation } from 'react-i18next';
import { useFastingStatus } from '@/features/fasting/hooks';
import { useFormat } from '@/hooks/useFormat';
import { joinUnits } from '@/locales/format/joinUnits';

export function useBriefText() {
  const { t } = useTranslation('coach');
  const format = useFormat();
  const { phase } = useFastingStatus(MINUTE_MS);

  function formatHeadline({ kind, amount }: BriefFocus) {
    const status = t(`brief.status.${kind}`, { count: amount, amount: format.number(amount) });
    const continuation =
      phase.kind === 'ready' || phase.kind === 'forgotten'
        ? t(`brief.nextStep.${kind}`)
        : t(`brief.fast.${phase.kind}`, { time: format.time(phase.until) });
    return joinUnits(`${status}, ${continuation}`);
  }

  function formatStat({ kind, value }: BriefStat) {
    if (kind === 'kcalLeft') return format.number(value);
    if (kind === 'proteinLeft') return format.grams(value);
    if (kind === 'weightChange') return `${format.signed(value, 1)} ${format.weightUnit}`;
    return t('brief.dayCount', { count: value });
  }

  return { formatHeadline, formatStat };
}
