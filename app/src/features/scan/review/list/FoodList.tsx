import { removeItem } from '@mesura/core/review/edits';
import type { PinnedFood } from '@mesura/core/review/pinnedFoods';
import type { ReviewEditor } from '../reviewEditor';
import { FoodListCard } from './FoodListCard';
import { FoodRow } from './FoodRow';
import { RemovedItemRow } from './RemovedItemRow';
import { SwipeToRemove } from './SwipeToRemove';

interface FoodListProps {
  editor: ReviewEditor;
  pinnedFoods: PinnedFood[];
  onSelectFood: (id: string) => void;
  onSelectOil: () => void;
}

export function FoodList({ editor, pinnedFoods, onSelectFood, onSelectOil }: FoodListProps) {
  const { review, summary, applyEdit } = editor;
  return (
    <FoodListCard>
      {review.items
        .filter(({ isCookingOil }) => !isCookingOil)
        .map(({ id, name }) => {
          const item = summary.foodItems.find((foodItem) => foodItem.id === id);
          if (!item) return <RemovedItemRow key={id} id={id} name={name} onEdit={applyEdit} />;
          return (
            <SwipeToRemove key={id} onRemove={() => applyEdit(removeItem(id))}>
              <FoodRow
                item={item}
                pinNumber={pinnedFoods.find((food) => food.id === id)?.number}
                onPress={() => onSelectFood(id)}
              />
            </SwipeToRemove>
          );
        })}
      {summary.oilItem && <FoodRow item={summary.oilItem} onPress={onSelectOil} />}
    </FoodListCard>
  );
}
