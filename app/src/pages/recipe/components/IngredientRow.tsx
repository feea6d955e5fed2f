import { applyAmount, type AmountDraft } from '@mesura/core/diary/amounts';
import { nutrientsIn } from '@mesura/core/diary/portion';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/IconButton';
import { ListRow } from '@/components/ListRow';
import { AmountInput } from '@/features/foods/components/AmountInput';
import { FoodPicture } from '@/features/foods/components/FoodPicture';
import { KcalText } from '@/features/foods/components/KcalText';
import { formatAmount } from '@/features/foods/formatAmount';
import { useFormat } from '@/hooks/useFormat';
import { space } from '@/styles/tokens';
import type { IngredientDraft } from '../hooks/useIngredients';

interface IngredientRowProps {
  draft: IngredientDraft;
  onAmountChange: (amount: AmountDraft) => void;
  onRemove: () => void;
}

export function IngredientRow({
  draft: { food, amount },
  onAmountChange,
  onRemove,
}: IngredientRowProps) {
  const { t } = useTranslation('recipes');
  const format = useFormat();
  const [isExpanded, setExpanded] = useState(false);
  const portion = applyAmount(food, amount);

  return (
    <>
      <ListRow
        aria-expanded={isExpanded}
        title={food.name}
        subtitle={formatAmount(portion, format)}
        leading={<FoodPicture food={food} />}
        value={<KcalText kcal={nutrientsIn(portion).kcal} />}
        action={
          <IconButton
            icon={X}
            label={t('removeIngredient', { name: food.name })}
            variant="plain"
            onPress={onRemove}
          />
        }
        onPress={() => setExpanded(!isExpanded || !!amount.problem)}
      />
      {isExpanded && (
        <View style={styles.amount}>
          <AmountInput food={food} value={amount} onChange={onAmountChange} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({ amount: { paddingBottom: space.sm } });
