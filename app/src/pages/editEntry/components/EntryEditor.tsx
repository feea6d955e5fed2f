import { isHouseholdUnit } from '@mesura/core/diary/amountUnits';
import type { FoodEntry } from '@mesura/core/diary/entry';
import type { Food } from '@mesura/core/diary/food';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { PageHeader } from '@/components/PageHeader';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { showToast } from '@/components/Toast';
import { DeleteButton } from '@/features/diary/components/DeleteButton';
import { PlacementFields } from '@/features/diary/components/PlacementFields';
import { usePlacementText } from '@/features/diary/usePlacementText';
import { AmountInput } from '@/features/foods/components/AmountInput';
import { FavoriteButton } from '@/features/foods/components/FavoriteButton';
import { FoodNameField } from '@/features/foods/components/FoodFormFields';
import { NutrientFields } from '@/features/foods/components/NutrientFields';
import { useAction } from '@/hooks/useAction';
import { useFormat } from '@/hooks/useFormat';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useNavigator } from '@/navigation/useNavigator';
import { useRuntime } from '@/runtime/context';
import { space } from '@/styles/tokens';
import { useEntryForm } from '../hooks/useEntryForm';

export function EntryEditor({ entry, ownFood }: { entry: FoodEntry; ownFood: Food | null }) {
  const { t } = useTranslation(['today', 'common', 'addFood']);
  const { diary, foods } = useRuntime();
  const navigation = useNavigator();
  const format = useFormat();
  const formatPlacement = usePlacementText();
  const form = useEntryForm(entry);
  const allowLeaving = useLeaveGuard(form.isDirty);
  const [isOwnFoodUpdateOn, setOwnFoodUpdateOn] = useState(false);
  const canUpdateOwnFood = form.isFoodChanged && !!(ownFood ?? entry.barcode) && !ownFood?.recipe;

  function closeEditor() {
    allowLeaving();
    navigation.goBack();
  }

  const save = useAction(async () => {
    Keyboard.dismiss();
    if (!form.portion) return form.nutrients.showErrors();
    if (!form.isDirty) return closeEditor();
    const destination = form.isPlacementChanged ? form.placement : undefined;
    const { undo } = await diary.edit(entry.id, form.portion, destination);
    const message = form.isMoved
      ? t('moved', { placement: formatPlacement(form.placement) })
      : t('entry.saved');
    if (canUpdateOwnFood && isOwnFoodUpdateOn) {
      // The entry's copy of the serving size is stale if the Food was edited after logging.
      const { servingG } = ownFood && !entry.unweighed ? ownFood : entry;
      await foods.save({ ...form.portion, servingG, foodId: ownFood?.id });
      // `undo` would restore the entry but not the Food, so it is not offered.
      showToast(message);
    } else {
      showToast({ message, undo });
    }
    closeEditor();
  });

  const deleteButton = (
    <DeleteButton
      name={entry.name}
      onDelete={() => diary.remove(entry.id)}
      onDeleted={closeEditor}
    />
  );
  return (
    <Screen
      header={
        <PageHeader
          title={t('entry.title')}
          subtitle={entry.mealName ?? undefined}
          trailing={deleteButton}
        />
      }
      footer={<Button label={t('common:save')} busy={save.busy} onPress={save.run} />}
    >
      <Card gap={space.md}>
        <FoodNameField
          value={form.name}
          onChangeText={form.setName}
          error={form.name.trim() ? undefined : t('addFood:form.nameRequired')}
          trailing={<FavoriteButton portion={form.portion ?? form.savedPortion} />}
        />
        <View style={{ gap: space.xs }}>
          <Text variant="secondary" weight="medium" color="secondary">
            {t('addFood:amount.label')}
            {isHouseholdUnit(form.amount.unit) && ` · ${format.foodWeight(form.amount.grams)}`}
          </Text>
          <AmountInput food={form.savedPortion} value={form.amount} onChange={form.changeAmount} />
        </View>
      </Card>
      <Card gap={space.md}>
        <Text role="heading" weight="semibold">
          {t('entry.nutrients')}
        </Text>
        <NutrientFields
          inputs={form.nutrients}
          grams={entry.unweighed ? null : form.amount.grams}
        />
      </Card>
      {canUpdateOwnFood && (
        <ListGroup>
          <ListRow
            title={t('entry.updateOwnFood')}
            subtitle={t('entry.updateOwnFoodHint')}
            toggle={{ value: isOwnFoodUpdateOn, onChange: setOwnFoodUpdateOn }}
          />
        </ListGroup>
      )}
      {/* The items of a meal move together, from the meal page. */}
      {!entry.mealId && (
        <Card>
          <PlacementFields value={form.placement} onChange={form.setPlacement} />
        </Card>
      )}
    </Screen>
  );
}
