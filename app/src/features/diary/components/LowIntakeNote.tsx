import type { DayIntake } from '@mesura/core/progress/intake';
import { KCAL_TARGET_RANGE } from '@mesura/core/targets';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';
import { useFormat } from '@/hooks/useFormat';

/** Renders only if the user confirmed one of `days` under the lowest allowed target. */
export function LowIntakeNote({ days }: { days: DayIntake[] }) {
  const { t } = useTranslation('today');
  const format = useFormat();
  const { min } = KCAL_TARGET_RANGE;
  if (!days.some(({ isComplete, kcal }) => isComplete && kcal < min)) return null;
  return <Banner tone="neutral" message={t('completeDay.advice', { kcal: format.kcal(min) })} />;
}
