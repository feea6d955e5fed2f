import { portionOfEntry, type FoodEntry } from '@mesura/core/diary/entry';
import type { DiaryRow } from '@mesura/core/diary/rows';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { showToast } from '@/components/Toast';
import { logError } from '@/errors/logError';
import { PortionCard } from '@/features/diary/components/PortionCard';
import { usePickFoods } from '@/features/foods/usePickFoods';
import { useAction } from '@/hooks/useAction';
import { useNavigator } from '@/navigation/useNavigator';
import { useRuntime } from '@/runtime/context';

function MealItem({ entry }: { entry: FoodEntry }) {
  const { t } = useTranslation();
  const { diary } = useRuntime();
  const navigation = useNavigator();
  // Shown until `entry` is reloaded, so that each tap steps from the previous one.
  const [pendingGrams, setPendingGrams] = useState<number>();
  if (pendingGrams === entry.grams) setPendingGrams(undefined);

  function changeGrams(grams: number) {
    setPendingGrams(grams);
    diary.edit(entry.id, { ...portionOfEntry(entry), grams }).catch((error) => {
      logError('diary.edit', error);
      setPendingGrams(undefined);
      showToast(t('saveFailed'));
    });
  }

  return (
    <PortionCard
      portion={{ ...entry, grams: pendingGrams ?? entry.grams }}
      nutrients={entry}
      onEdit={() => navigation.navigate('EditEntry', { id: entry.id })}
      onGramsChange={changeGrams}
    />
  );
}

export function MealItems({ meal }: { meal: DiaryRow }) {
  const { t } = useTranslation('today');
  const { diary } = useRuntime();
  const pickFoods = usePickFoods();
  const addItems = useAction(async () => {
    const portions = await pickFoods();
    if (portions.length > 0) await diary.addToMeal(meal.id, portions);
  });
  return (
    <>
      {meal.entries.map((entry) => (
        <MealItem key={entry.id} entry={entry} />
      ))}
      <Button label={t('meal.addItem')} icon={Plus} variant="text" onPress={addItems.run} />
    </>
  );
}
