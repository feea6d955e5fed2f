import type { Suggestions } from '@mesura/core/review/corrections';
import { removeItem, type ReviewEdit } from '@mesura/core/review/edits';
import type { ReviewItem } from '@mesura/core/review/review';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { IconButton } from '@/components/IconButton';
import { Sheet } from '@/components/Sheet';
import { LimitedFontScale, Text } from '@/components/Text';
import { FavoriteButton } from '@/features/foods/components/FavoriteButton';
import { FoodPicture } from '@/features/foods/components/FoodPicture';
import { layout } from '@/styles/layout';
import { size, space } from '@/styles/tokens';
import { useItemText } from '../useItemText';
import { AmountControl } from './AmountControl';
import { EatenShareControl } from './EatenShareControl';
import { FoodDetailsSheet } from './FoodDetailsSheet';
import { FoodSuggestions } from './FoodSuggestions';
import { NutrientsButton } from './NutrientsButton';
import { SwapSheet } from './SwapSheet';
import { useItemAmount } from './useItemAmount';

interface FoodSheetProps {
  item: ReviewItem;
  suggestions: Suggestions;
  backdrop?: ReactNode;
  onEdit: (edit: ReviewEdit) => void;
  onClose: () => void;
}

/** Edits one food. Changes apply immediately, so closing loses nothing. */
export function FoodSheet({ item, suggestions, backdrop, onEdit, onClose }: FoodSheetProps) {
  const { t } = useTranslation(['review', 'common']);
  const { formatSource } = useItemText();
  const amount = useItemAmount(item, onEdit);
  const [nestedSheet, setNestedSheet] = useState<'swap' | 'details'>();
  const nestedSheetProps = { item, onEdit, onClose: () => setNestedSheet(undefined) };

  function removeFood() {
    onEdit(removeItem(item.id));
    onClose();
  }

  const footer = (
    <View style={layout.row}>
      <IconButton
        icon={Trash}
        label={t('common:remove')}
        variant="danger"
        size={size.button}
        onPress={removeFood}
      />
      <FavoriteButton portion={item} />
      <Button
        label={t('common:done')}
        disabled={!!amount.error}
        onPress={onClose}
        style={layout.fill}
      />
    </View>
  );
  return (
    <>
      <Sheet title={item.name} hideHeader backdrop={backdrop} footer={footer} onClose={onClose}>
        <View style={layout.stack}>
          <LimitedFontScale>
            <View style={[layout.row, { gap: space.md }]}>
              <FoodPicture food={item} />
              <View style={layout.fill}>
                <Text role="heading" variant="heading">
                  {item.name}
                </Text>
                <Text variant="caption" color="secondary">
                  {formatSource(item)}
                </Text>
              </View>
              <Chip label={t('item.swap')} tone="green" onPress={() => setNestedSheet('swap')} />
            </View>
          </LimitedFontScale>
          <FoodSuggestions item={item} usualFood={suggestions.food} onEdit={onEdit} />
          <AmountControl name={item.name} amount={amount} usualGrams={suggestions.grams} />
          <EatenShareControl item={item} onEdit={onEdit} />
          <NutrientsButton item={item} onPress={() => setNestedSheet('details')} />
        </View>
      </Sheet>
      {nestedSheet === 'swap' && <SwapSheet {...nestedSheetProps} />}
      {nestedSheet === 'details' && <FoodDetailsSheet {...nestedSheetProps} />}
    </>
  );
}
