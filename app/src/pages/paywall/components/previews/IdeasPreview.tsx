import { useTranslation } from 'react-i18next';
import { usePantryItems } from '@/features/pantry/hooks';
import { FoodTiles } from './FoodTiles';
import { Preview } from './Preview';

const EXAMPLE_FOODS = ['chicken', 'rice', 'eggs', 'broccoli'] as const;

export function IdeasPreview() {
  const { t } = useTranslation('paywall');
  const { data: items = [], isPending } = usePantryItems();
  const isExample = items.length === 0;
  const foods = isExample ? EXAMPLE_FOODS.map((key) => ({ name: t(`foods.${key}`) })) : items;
  return (
    <Preview
      title={t('ideas.title')}
      message={t('ideas.message')}
      leadingStat={{
        label: t(isExample ? 'ideas.examplePantry' : 'ideas.pantry'),
        value: t('ideas.foodCount', { count: foods.length }),
      }}
      lockedText={t('ideas.locked')}
      isExample={isExample}
      isPending={isPending}
    >
      <FoodTiles foods={foods} />
    </Preview>
  );
}
