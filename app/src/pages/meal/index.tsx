import { useTranslation } from 'react-i18next';
import { RecordPlaceholder } from '@/features/diary/components/RecordPlaceholder';
import { useMeal } from '@/features/diary/hooks';
import { useLibraryFoods } from '@/features/foods/hooks';
import type { PageProps } from '@/navigation/params';
import { SavedMealEditor } from './components/SavedMealEditor';

export function MealPage({ route }: PageProps<'Meal'>) {
  const { t } = useTranslation('today');
  const query = useMeal(route.params.id);
  const foodsQuery = useLibraryFoods(query.data?.entries);
  if (!query.data) return <RecordPlaceholder title={t('meal.title')} query={query} />;
  if (!foodsQuery.data) return <RecordPlaceholder title={t('meal.title')} query={foodsQuery} />;
  return <SavedMealEditor meal={query.data} libraryFoods={foodsQuery.data} />;
}
