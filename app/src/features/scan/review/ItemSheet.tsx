import { NAME_MAX_LENGTH, nutrientsIn } from '@mesura/core/diary/portion';
import { applyPortionNutrients } from '@mesura/core/diary/typedNutrients';
import { removeItem, setItemDetails, swapFood, type ReviewEdit } from '@mesura/core/review/edits';
import { getSwapOptions, type ReviewItem } from '@mesura/core/review/review';
import Search from 'lucide-react-native/icons/search';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { Field } from '@/components/Field';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { NutrientFields } from '@/features/foods/components/NutrientFields';
import { useAmountText } from '@/features/foods/useAmountText';
import { useNutrientInputs } from '@/features/foods/useNutrientInputs';
import { useConfirmDiscard } from '@/hooks/useLeaveGuard';
import { layout } from '@/styles/layout';
import { space } from '@/styles/tokens';

interface ItemSheetProps {
  item: ReviewItem;
  onEdit: (edit: ReviewEdit) => void;
  onSearch: () => unknown;
  onClose: () => void;
}

/** Renames, swaps or removes an item, or edits its nutrients. */
export function ItemSheet({ item, onEdit, onSearch, onClose }: ItemSheetProps) {
  const { t } = useTranslation(['review', 'addFood', 'common']);
  const { formatPortion } = useAmountText();
  const confirmDiscard = useConfirmDiscard();
  const [name, setName] = useState(item.name);
  const nutrientInputs = useNutrientInputs(nutrientsIn(item));
  const trimmedName = name.trim();
  const isDirty = name !== item.name || nutrientInputs.isDirty;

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

  async function requestClose() {
    if (!isDirty || (await confirmDiscard())) onClose();
  }

  function openSearch() {
    onClose();
    onSearch();
  }

  const footer = (
    <View style={layout.row}>
      <Button
        label={t('common:remove')}
        variant="danger"
        icon={Trash}
        onPress={() => applyAndClose(removeItem(item.id))}
      />
      <Button label={t('common:done')} onPress={submitForm} style={layout.fill} />
    </View>
  );
  return (
    <Sheet title={t('item.editTitle')} footer={footer} onClose={requestClose}>
      <Field
        label={t('addFood:form.name')}
        value={name}
        error={trimmedName ? undefined : t('addFood:form.nameRequired')}
        maxLength={NAME_MAX_LENGTH}
        returnKeyType="done"
        onChangeText={setName}
      />
      <View>
        <View style={styles.swapHeader}>
          <Text role="heading" weight="semibold">
            {t('item.swapTitle')}
          </Text>
          <Button
            label={t('item.search')}
            variant="text"
            size="small"
            icon={Search}
            onPress={openSearch}
          />
        </View>
        <View style={layout.wrap}>
          {getSwapOptions(item).map((food) => (
            <Chip
              key={food.name}
              label={food.name}
              tone="neutral"
              onPress={() => applyAndClose(swapFood(item.id, food))}
            />
          ))}
        </View>
      </View>
      <Text role="heading" weight="semibold">
        {t('item.nutrientsTitle', { amount: formatPortion(item) })}
      </Text>
      <NutrientFields inputs={nutrientInputs} grams={item.unweighed ? null : item.grams} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  swapHeader: {
    ...layout.wrap,
    justifyContent: 'space-between',
    marginTop: -space.sm,
    marginRight: -space.sm,
  },
});
