import { useTranslation } from 'react-i18next';
import { RecordPlaceholder } from '@/features/diary/components/RecordPlaceholder';
import { useOwnFood } from '@/features/foods/hooks';
import type { PageProps } from '@/navigation/params';
import { returnResult } from '@/navigation/routeResults';
import { RecipeEditor } from './components/RecipeEditor';

export function RecipePage({ route }: PageProps<'Recipe'>) {
  const { t } = useTranslation('recipes');
  const query = useOwnFood(route.params.id);
  const food = query.data;
  if (!food?.recipe) return <RecordPlaceholder title={t('edit')} query={query} />;
  return <RecipeEditor food={food} initialName={food.name} initialRecipe={food.recipe} />;
}

/** Saves a new recipe and returns one serving of it to the calling page. */
export function CreateRecipePage({ route }: PageProps<'CreateRecipe'>) {
  const { name = '', ingredients = [], servingCount = null } = route.params;
  return (
    <RecipeEditor
      initialName={name}
      initialRecipe={{ ingredients, servingCount, cookedG: null }}
      onSaved={(serving) => returnResult(route, serving)}
    />
  );
}
