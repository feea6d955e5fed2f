import { nutrientsIn } from '@mesura/core/diary/portion';
import { applyPortionNutrients } from '@mesura/core/diary/typedNutrients';
import { setItemDetails, swapFood, type ReviewEdit } from '@mesura/core/review/edits';
import type { ReviewItem } from '@mesura/core/review/review';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { ListGroup } from '@/components/ListGroup';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { FoodNameField } from '@/features/foods/components/FoodFormFields';
import { NutrientFields } from '@/features/foods/components/NutrientFields';
import { useNutrientInputs } from '@/features/foods/useNutrientInputs';
import { useItemText } from '../useItemText';
import { SwapOptionRow } from './SwapOptionRow';
import { useRenamedFood } from './useRenamedFood';

interface FoodDetailsSheetProps {
  item: ReviewItem;
  onEdit: (edit: ReviewEdit) => void;
  onClose: () => void;
}

/** Edits an item's name and nutrients. A name of another food offers that food's values. */
export function FoodDetailsSheet({ item, onEdit, onClose }: FoodDetailsSheetProps) {
  const { t } = useTranslation(['review', 'addFood', 'common']);
  const { formatServing } = useItemText(item.catalogueId);
  const [name, setName] = useState(item.name);
  const nutrientInputs = useNutrientInputs(nutrientsIn(item));
  const trimmedName = name.trim();
  const isDirty = name !== item.name || nutrientInputs.isDirty;
  const renamedFood = useRenamedFood(item, trimmedName);

  function applyAndClose(edit: ReviewEdit) {
    onEdit(edit);
    onClose();
  }

  function submitForm() {
    nutrientInputs.showErrors();
    if (!trimmedName || !nutrientInputs.value) return;
    const { per100g } = applyPortionNutrients(item, nutrientInputs.value);
    applyAndClose(setItemDetails(item.id, { name: trimmedName, per100g }));
  }

  return (
    <Sheet
      title={t('item.editTitle')}
      footer={<Button label={t('common:save')} onPress={submitForm} />}
      isDirty={isDirty}
      onClose={onClose}
    >
      <FoodNameField
        value={name}
        error={trimmedName ? undefined : t('addFood:form.nameRequired')}
        onChangeText={setName}
      />
      {renamedFood && (
        <ListGroup plain>
          <SwapOptionRow
            food={renamedFood}
            grams={item.grams}
            title={t('item.useValues', { name: renamedFood.name })}
            onPress={() => applyAndClose(swapFood(item.id, renamedFood))}
          />
        </ListGroup>
      )}
      <Text role="heading" weight="semibold">
        {t('item.nutrientsTitle', { amount: formatServing(item) })}
      </Text>
      <NutrientFields inputs={nutrientInputs} grams={item.unweighed ? null : item.grams} />
    </Sheet>
  );
}
