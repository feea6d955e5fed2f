import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { PageHeader } from '@/components/PageHeader';
import { Screen } from '@/components/Screen';
import { DeleteButton } from '@/features/diary/components/DeleteButton';
import { RecordPlaceholder } from '@/features/diary/components/RecordPlaceholder';
import { useMeal } from '@/features/diary/hooks';
import { usePlacementText } from '@/features/diary/usePlacementText';
import type { PageProps } from '@/navigation/params';
import { useRuntime } from '@/runtime/context';
import { MealActions } from './components/MealActions';
import { MealItems } from './components/MealItems';
import { MealSummary } from './components/MealSummary';

/** A saved mixed meal. Each edit is written immediately. */
export function MealPage({ navigation, route }: PageProps<'Meal'>) {
  const { id } = route.params;
  const { t } = useTranslation('today');
  const { diary } = useRuntime();
  const formatPlacement = usePlacementText();
  const query = useMeal(id);
  const meal = query.data;
  // Deleting the last item, on the page above this one, also deletes the meal.
  const shouldClose = useIsFocused() && meal === null;
  useEffect(() => {
    if (shouldClose) navigation.goBack();
  }, [navigation, shouldClose]);
  if (!meal) return <RecordPlaceholder title={t('meal.title')} query={query} />;

  const deleteButton = <DeleteButton name={meal.name} onDelete={() => diary.remove(id)} />;
  return (
    <Screen
      header={<PageHeader title={formatPlacement(meal)} trailing={deleteButton} />}
      footer={<MealActions meal={meal} />}
    >
      <MealSummary meal={meal} />
      <MealItems meal={meal} />
    </Screen>
  );
}
