import { nutrientsIn, type Portion } from '@mesura/core/diary/portion';
import { getFoodKey } from '@mesura/core/diary/recents';
import Pencil from 'lucide-react-native/icons/pencil';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/IconButton';
import { ListRow } from '@/components/ListRow';
import { AddMark } from '@/features/foods/components/AddMark';
import { AmountInput } from '@/features/foods/components/AmountInput';
import { FoodPicture } from '@/features/foods/components/FoodPicture';
import { KcalText } from '@/features/foods/components/KcalText';
import { useAmountText } from '@/features/foods/useAmountText';
import { useFormat } from '@/hooks/useFormat';
import { joinUnits } from '@/locales/format/joinUnits';
import { useNavigator } from '@/navigation/useNavigator';
import { space } from '@/styles/tokens';
import type { Selection } from '../hooks/useSelection';

interface FoodResultProps {
  portion: Portion;
  matchedName?: string;
  selection: Selection;
  /** Adds a button that opens the own Food's editor. */
  isEditable?: boolean;
  onPickSingle?: (portion: Portion) => void;
}

/** A food that can be selected. While it is selected, its amount input is shown below it. */
export const FoodResult = memo(function FoodResult({
  portion,
  matchedName,
  selection,
  isEditable,
  onPickSingle,
}: FoodResultProps) {
  const { t } = useTranslation('search');
  const format = useFormat();
  const navigation = useNavigator();
  const { formatPortion } = useAmountText(portion);
  const { name, foodId, per100g, unweighed } = portion;
  const key = getFoodKey(portion);
  const selected = selection.items.find((item) => item.key === key);
  const { kcal } = nutrientsIn(selected?.portion ?? portion);

  function formatSubtitle() {
    if (selected && !unweighed) return t('kcalPer100g', { kcal: format.kcal(per100g.kcal) });
    const amountText = formatPortion(portion);
    if (matchedName) return `${matchedName} · ${amountText}`;
    return isEditable ? `${amountText} · ${format.kcal(kcal)}` : amountText;
  }

  function handlePress() {
    if (onPickSingle) onPickSingle(portion);
    else if (selected) selection.removeFood(key);
    else selection.addFood(portion);
  }

  function openEditor(id: string) {
    // The selection holds a copy of the Food, which the edit would make stale.
    selection.removeFood(key);
    navigation.navigate('OwnFood', { id });
  }

  return (
    <>
      <ListRow
        role={onPickSingle ? 'button' : 'checkbox'}
        aria-checked={onPickSingle ? undefined : !!selected}
        title={name}
        subtitle={joinUnits(formatSubtitle())}
        leading={<FoodPicture food={portion} />}
        value={!isEditable && <KcalText kcal={kcal} />}
        trailing={<AddMark isChecked={!!selected} />}
        action={
          isEditable &&
          !!foodId && (
            <IconButton
              icon={Pencil}
              label={t('editFood', { name })}
              variant="plain"
              onPress={() => openEditor(foodId)}
            />
          )
        }
        chevron={false}
        onPress={handlePress}
      />
      {selected && !unweighed && (
        <View style={styles.amount}>
          <AmountInput
            key={key}
            food={selected.portion}
            value={selected.amount}
            onChange={(amount) => selection.setAmount(key, amount)}
          />
        </View>
      )}
    </>
  );
});

const styles = StyleSheet.create({ amount: { paddingBottom: space.sm } });
