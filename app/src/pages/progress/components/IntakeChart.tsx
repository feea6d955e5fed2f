import { scaleNutrients } from '@mesura/core/nutrition';
import { isOverTarget, isVeryLowIntake } from '@mesura/core/progress/intake';
import { useTranslation } from 'react-i18next';
import type { Progress } from '@/features/weight/progress';
import { useFormat } from '@/hooks/useFormat';
import { OVER_TARGET_TONE, useTheme } from '@/styles/theme';
import { TargetBarChart } from './TargetBarChart';

export function IntakeChart({ progress }: { progress: Progress }) {
  const { t } = useTranslation('progress');
  const { colors, tones } = useTheme();
  const format = useFormat();
  const { period, pastIntake, incompleteIntake } = progress;

  const buckets = [...pastIntake, ...incompleteIntake]
    .sort((first, second) => first.bucketIndex - second.bucketIndex)
    .map((bucket) => {
      const eaten = scaleNutrients(bucket.eaten, 1 / bucket.dayCount);
      const target = scaleNutrients(bucket.target, 1 / bucket.dayCount);
      const isVeryLow = isVeryLowIntake({ kcal: eaten.kcal, targetKcal: target.kcal });
      const countedColor = isVeryLow ? colors.secondary : colors.mint;
      const baseColor = incompleteIntake.includes(bucket) ? colors.switchOff : countedColor;
      return {
        bucketIndex: bucket.bucketIndex,
        value: eaten.kcal,
        target: target.kcal,
        color: isOverTarget(eaten, target) ? tones[OVER_TARGET_TONE].fill : baseColor,
      };
    });

  return (
    <TargetBarChart
      label={t('intake.chart')}
      targetLabel={t('intake.target')}
      period={period}
      buckets={buckets}
      formatValue={({ value, target }) =>
        t('intake.ofTarget', { eaten: format.number(value), target: format.kcal(target) })
      }
    />
  );
}
