import { applyAmount, chooseUnit, type AmountDraft } from '@mesura/core/diary/amounts';
import { getFoodMeasures } from '@mesura/core/diary/measures';
import type { Portion } from '@mesura/core/diary/portion';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import type { BarcodeMatch } from '@/features/barcode';
import { AmountInput } from '@/features/foods/components/AmountInput';
import { useAction } from '@/hooks/useAction';
import { useIsLargeText } from '@/hooks/useDisplaySize';
import { useFormat } from '@/hooks/useFormat';
import { layout } from '@/styles/layout';
import { NutritionTable } from './NutritionTable';

/** Where the product goes, and the controls that show or change that. */
export interface ProductDestination {
  banner?: ReactNode;
  picker?: ReactNode;
  submitLabel: string;
  onSubmit: (portion: Portion) => unknown;
}

interface ProductSheetProps {
  visible: boolean;
  match: BarcodeMatch;
  destination: ProductDestination;
  onEdit: () => unknown;
  onClose: () => void;
}

export function ProductSheet({ visible, match, destination, onEdit, onClose }: ProductSheetProps) {
  const { barcode, product, serving } = match;
  const { t } = useTranslation('barcode');
  const isLargeText = useIsLargeText();
  // Editing the product's serving size invalidates an amount that was entered in servings.
  const servingKey = `${serving.grams}/${!!serving.unweighed}`;
  const [editedAmounts, setEditedAmounts] = useState<Record<string, AmountDraft>>({});
  const { units } = useFormat();
  const measures = { ...getFoodMeasures(serving), ...(product?.isLiquid && { isLiquid: true }) };
  const amount: AmountDraft = editedAmounts[servingKey] ?? {
    grams: serving.grams,
    unit: chooseUnit(serving, measures, units),
  };
  const portion = applyAmount(serving, amount);
  const save = useAction(() => destination.onSubmit(portion));

  function discardAndClose() {
    setEditedAmounts({});
    onClose();
  }

  return (
    <Sheet
      visible={visible}
      title={serving.name}
      isDirty={amount.grams !== serving.grams || !!amount.problem}
      onClose={discardAndClose}
      footer={
        <Button
          label={destination.submitLabel}
          disabled={!!amount.problem}
          busy={save.busy}
          onPress={save.run}
        />
      }
    >
      {destination.banner}
      <View style={layout.wrap}>
        <View style={isLargeText ? layout.fullRow : layout.fill}>
          {!!product?.brand && <Text weight="medium">{product.brand}</Text>}
          <Text variant="secondary" color="secondary">
            {barcode}
          </Text>
        </View>
        {destination.picker}
      </View>
      <AmountInput
        food={serving}
        value={amount}
        onChange={(draft) => setEditedAmounts({ [servingKey]: draft })}
      />
      <NutritionTable portion={portion} isLiquid={product?.isLiquid} />
      <View style={layout.spread}>
        <Text variant="caption" color="secondary" style={layout.fill}>
          {t(serving.foodId ? 'product.ownFood' : 'product.credit')}
        </Text>
        <Button
          label={t('product.edit')}
          icon={Pencil}
          variant="tint"
          size="small"
          onPress={onEdit}
        />
      </View>
    </Sheet>
  );
}
