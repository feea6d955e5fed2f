import { swapFood, type ReviewEdit } from '@mesura/core/review/edits';
import {
  createFoodFromPortion,
  getSwapOptions,
  type ReviewFood,
  type ReviewItem,
} from '@mesura/core/review/review';
import { useTranslation } from 'react-i18next';
import { ListGroup } from '@/components/ListGroup';
import { Sheet } from '@/components/Sheet';
import { FoodSourceRows } from '../controls/FoodSourceRows';
import { SwapOptionRow } from './SwapOptionRow';

interface SwapSheetProps {
  item: ReviewItem;
  onEdit: (edit: ReviewEdit) => void;
  onClose: () => void;
}

export function SwapSheet({ item, onEdit, onClose }: SwapSheetProps) {
  const { t } = useTranslation('review');

  function selectFood(food: ReviewFood) {
    onEdit(swapFood(item.id, food));
    onClose();
  }

  return (
    <Sheet title={t('item.swapTitle')} onClose={onClose}>
      <ListGroup plain>
        {getSwapOptions(item).map((food) => (
          <SwapOptionRow
            key={food.name}
            food={food}
            grams={item.grams}
            onPress={() => selectFood(food)}
          />
        ))}
        <FoodSourceRows
          isSingle
          onOpen={onClose}
          onPick={([portion]) => portion && selectFood(createFoodFromPortion(portion))}
        />
      </ListGroup>
    </Sheet>
  );
}
