import { useTranslation } from 'react-i18next';
import { useFoodHistory } from '@/features/diary/hooks';
import { useFormat } from '@/hooks/useFormat';
import { useMeterHeadline } from '../../hooks/useMeterHeadline';
import { FoodTiles } from './FoodTiles';
import { Preview } from './Preview';

export function ScansPreview() {
  const { t } = useTranslation('paywall');
  const format = useFormat();
  const headline = useMeterHeadline('scans');
  const { data: history, isPending } = useFoodHistory();
  const lastScan = history?.rows.findLast(({ source }) => source === 'photo');
  const meal = lastScan ?? {
    name: t('scans.exampleMeal'),
    total: { kcal: 545 },
    entries: [
      { name: t('foods.salmon'), kcal: 310 },
      { name: t('foods.rice'), kcal: 205 },
      { name: t('foods.broccoli'), kcal: 30 },
    ],
  };
  return (
    <Preview
      {...headline}
      leadingStat={{ label: t(lastScan ? 'scans.lastScan' : 'scans.fromPhoto'), value: meal.name }}
      trailingStat={{ label: t('total'), value: format.kcal(meal.total.kcal) }}
      lockedText={t('scans.locked')}
      isExample={!lastScan}
      isPending={isPending}
    >
      <FoodTiles foods={meal.entries} />
    </Preview>
  );
}
