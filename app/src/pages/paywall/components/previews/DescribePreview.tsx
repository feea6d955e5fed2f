import { useTranslation } from 'react-i18next';
import { useFormat } from '@/hooks/useFormat';
import { FoodTiles } from './FoodTiles';
import { Preview } from './Preview';

export function DescribePreview() {
  const { t } = useTranslation('paywall');
  const format = useFormat();
  const foods = [
    { name: t('foods.eggs'), kcal: 155 },
    { name: t('foods.toast'), kcal: 80 },
    { name: t('foods.coffee'), kcal: 5 },
  ];
  const totalKcal = foods.reduce((total, { kcal }) => total + kcal, 0);
  return (
    <Preview
      title={t('describe.title')}
      message={t('describe.message')}
      leadingStat={{ label: t('describe.typed'), value: t('describe.exampleText') }}
      trailingStat={{ label: t('total'), value: format.kcal(totalKcal) }}
      lockedText={t('describe.locked')}
      isExample
    >
      <FoodTiles foods={foods} />
    </Preview>
  );
}
