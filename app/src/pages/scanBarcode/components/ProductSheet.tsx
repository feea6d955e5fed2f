import type { AmountDraft } from '@mesura/core/diary/amounts';
import type { Placement } from '@mesura/core/diary/entry';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import type { BarcodeMatch } from '@/features/barcode';
import { SlotPicker } from '@/features/diary/components/SlotPicker';
import { useLogFeedback } from '@/features/diary/hooks';
import { AmountInput } from '@/features/foods/components/AmountInput';
import { useAction } from '@/hooks/useAction';
import { useIsLargeText } from '@/hooks/useDisplaySize';
import { useFormat } from '@/hooks/useFormat';
import { useRuntime, useToday } from '@/runtime/context';
import { layout } from '@/styles/layout';
import { NutritionTable } from './NutritionTable';

interface ProductSheetProps {
  visible: boolean;
  match: BarcodeMatch;
  placement: Placement;
  onEdit: () => unknown;
  onClose: () => void;
}

export function ProductSheet({ visible, match, placement, onEdit, onClose }: ProductSheetProps) {
  const { barcode, product, serving } = match;
  const { date } = placement;
  const { t } = useTranslation(['barcode', 'addFood']);
  const format = useFormat();
  const { diary } = useRuntime();
  const { returnToToday } = useLogFeedback();
  const isToday = date === useToday();
  const isLargeText = useIsLargeText();
  const [slot, setSlot] = useState(placement.slot);
  const [editedAmount, setEditedAmount] = useState<AmountDraft>();
  const amount = editedAmount && !serving.unweighed ? editedAmount : { grams: serving.grams };
  const portion = { ...serving, grams: amount.grams };

  const save = useAction(async () => {
    await returnToToday(await diary.log({ date, slot, source: 'barcode', items: [portion] }));
  });

  return (
    <Sheet
      visible={visible}
      title={serving.name}
      onClose={onClose}
      footer={
        <Button
          label={t(`addFood:addTo.${slot}`)}
          disabled={!!amount.problem}
          busy={save.busy}
          onPress={save.run}
        />
      }
    >
      {!isToday && (
        <Banner tone="green" message={t('addFood:forDay', { day: format.day(date, 'long') })} />
      )}
      <View style={layout.wrap}>
        <View style={isLargeText ? layout.fullRow : layout.fill}>
          {!!product?.brand && <Text weight="medium">{product.brand}</Text>}
          <Text variant="secondary" color="secondary">
            {barcode}
          </Text>
        </View>
        <SlotPicker value={slot} onChange={setSlot} tone="green" />
      </View>
      {!serving.unweighed && (
        <AmountInput food={serving} value={amount} onChange={setEditedAmount} />
      )}
      <NutritionTable portion={portion} isLiquid={product?.isLiquid} />
      <View style={layout.spread}>
        <Text variant="caption" color="secondary" style={layout.fill}>
          {t(product ? 'product.credit' : 'product.ownFood')}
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
