import { FREE_DAILY_LABELS } from '@mesura/core/limits';
import { useTranslation } from 'react-i18next';
import { useResetTime } from '@/features/subscription/useResetTime';
import { useFormat } from '@/hooks/useFormat';
import { FoodTiles } from './FoodTiles';
import { Preview } from './Preview';

/** Shown only after the server has refused a label photo, so the allowance is used up. */
export function LabelsPreview() {
  const { t } = useTranslation('paywall');
  const format = useFormat();
  const resetTime = useResetTime();
  const limit = FREE_DAILY_LABELS;
  const foods = [
    { name: t('foods.cookies'), kcal: 140 },
    { name: t('foods.milk'), kcal: 110 },
    { name: t('foods.cheese'), kcal: 115 },
  ];
  return (
    <Preview
      title={t('labels.usedUpTitle', { limit })}
      message={t('labels.usedUpMessage', { limit, resetTime })}
      leadingStat={{ label: t('labels.fromLabels'), value: t('labels.exampleText') }}
      trailingStat={{ label: t('labels.photoCount'), value: format.number(foods.length) }}
      lockedText={t('labels.locked')}
      isExample
    >
      <FoodTiles foods={foods} />
    </Preview>
  );
}
