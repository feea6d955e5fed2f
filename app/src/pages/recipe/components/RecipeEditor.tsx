import type { Food, Recipe } from '@mesura/core/diary/food';
import type { Portion } from '@mesura/core/diary/portion';
import Plus from 'lucide-react-native/icons/plus';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, type ScrollView } from 'react-native';
import { Button } from '@/components/Button';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { PageHeader } from '@/components/PageHeader';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { showToast } from '@/components/Toast';
import { DeleteButton } from '@/features/diary/components/DeleteButton';
import { usePickFoods } from '@/features/foods/usePickFoods';
import { useAction } from '@/hooks/useAction';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useNavigator } from '@/navigation/useNavigator';
import { useRuntime } from '@/runtime/context';
import { useRecipeForm } from '../hooks/useRecipeForm';
import { IngredientRow } from './IngredientRow';
import { RecipeFields } from './RecipeFields';
import { RecipeTotals } from './RecipeTotals';

interface RecipeEditorProps {
  /** The stored recipe. Undefined for a new one. */
  food?: Food;
  initialName: string;
  initialRecipe: Recipe;
  onSaved?: (serving: Portion) => void;
}

export function RecipeEditor({ food, initialName, initialRecipe, onSaved }: RecipeEditorProps) {
  const { t } = useTranslation('recipes');
  const { foods } = useRuntime();
  const navigation = useNavigator();
  const pickFoods = usePickFoods();
  const scrollRef = useRef<ScrollView>(null);
  const form = useRecipeForm(initialName, initialRecipe);
  const { ingredients } = form;
  const allowLeaving = useLeaveGuard(form.isDirty);

  function closeEditor() {
    allowLeaving();
    navigation.goBack();
  }

  const pickIngredients = useAction(async () =>
    (await pickFoods()).forEach(ingredients.addIngredient),
  );

  const save = useAction(async () => {
    Keyboard.dismiss();
    const values = form.validateForm();
    if (!values) {
      if (ingredients.isValid) scrollRef.current?.scrollTo({ y: 0 });
      return;
    }
    const serving = await foods.saveRecipe({ ...values, id: food?.id });
    onSaved?.(serving);
    showToast(t('saved', { name: serving.name }));
    closeEditor();
  });

  const deleteButton = food && (
    <DeleteButton name={food.name} onDelete={() => foods.remove(food)} onDeleted={closeEditor} />
  );
  return (
    <Screen
      scrollRef={scrollRef}
      header={<PageHeader title={t(food ? 'edit' : 'create')} trailing={deleteButton} />}
      footer={
        <>
          <RecipeTotals form={form} />
          <Button label={t('save')} busy={save.busy} onPress={save.run} />
        </>
      }
    >
      <RecipeFields form={form} />
      <ListGroup title={t('ingredients')}>
        {ingredients.drafts.map((draft) => (
          <IngredientRow
            key={draft.id}
            draft={draft}
            onAmountChange={(amount) => ingredients.setAmount(draft.id, amount)}
            onRemove={() => ingredients.removeIngredient(draft.id)}
          />
        ))}
        <ListRow
          title={t('addIngredients')}
          icon={Plus}
          tone="green"
          onPress={pickIngredients.run}
        />
      </ListGroup>
      {food && (
        <Text variant="caption" color="secondary" align="center">
          {t('pastEntriesNote')}
        </Text>
      )}
    </Screen>
  );
}
