import type { Food } from '@mesura/core/diary/food';
import { per100gOf, type Portion } from '@mesura/core/diary/portion';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { Button } from '@/components/Button';
import { PageHeader } from '@/components/PageHeader';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { showToast } from '@/components/Toast';
import { LabelScanCard } from '@/features/barcode/components/LabelScanCard';
import { DeleteButton } from '@/features/diary/components/DeleteButton';
import { FoodFormFields } from '@/features/foods/components/FoodFormFields';
import { useFoodForm, type FoodFormValues } from '@/features/foods/useFoodForm';
import { useAction } from '@/hooks/useAction';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useNavigator } from '@/navigation/useNavigator';
import { useRuntime } from '@/runtime/context';

const buildFormValues = (food: Food): FoodFormValues => ({
  name: food.name,
  grams: food.servingG,
  basis: food.unweighed ? 'portion' : 'per100g',
  nutrients: per100gOf(food),
});

interface OwnFoodEditorProps {
  food?: Food;
  initialValues?: FoodFormValues;
  barcode?: string | null;
  onSaved?: (serving: Portion) => void;
}

/** Edits `food`, or creates a new own Food from `initialValues` if it is undefined. */
export function OwnFoodEditor({ food, initialValues = {}, barcode, onSaved }: OwnFoodEditorProps) {
  const { t } = useTranslation(['search', 'common']);
  const { foods } = useRuntime();
  const navigation = useNavigator();
  const form = useFoodForm(food ? buildFormValues(food) : initialValues, {
    isEntry: false,
    isNameRequired: true,
  });
  const allowLeaving = useLeaveGuard(form.isDirty);

  function closeEditor() {
    allowLeaving();
    navigation.goBack();
  }

  const save = useAction(async () => {
    Keyboard.dismiss();
    if (!form.portion) return form.showErrors();
    const foodId = await foods.save({ ...form.portion, foodId: food?.id, barcode });
    onSaved?.({ ...form.portion, foodId });
    showToast(t('ownFood.saved', { name: form.portion.name }));
    closeEditor();
  });

  const deleteButton = food && (
    <DeleteButton name={food.name} onDelete={() => foods.remove(food)} onDeleted={closeEditor} />
  );
  return (
    <Screen
      header={
        <PageHeader
          title={t(food || barcode ? 'ownFood.editTitle' : 'createFood')}
          trailing={deleteButton}
        />
      }
      footer={<Button label={t('common:save')} busy={save.busy} onPress={save.run} />}
    >
      {!!barcode && <LabelScanCard form={form} />}
      <FoodFormFields form={form} barcode={barcode} />
      {food && (
        <Text variant="caption" color="secondary" align="center">
          {t('ownFood.pastEntriesNote')}
        </Text>
      )}
    </Screen>
  );
}
