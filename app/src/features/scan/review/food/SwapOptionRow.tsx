import { nutrientsIn } from '@mesura/core/diary/portion';
import type { ReviewFood } from '@mesura/core/review/review';
import { ListRow } from '@/components/ListRow';
import { FoodPicture } from '@/features/foods/components/FoodPicture';
import { KcalText } from '@/features/foods/components/KcalText';
import { useItemText } from '../useItemText';

interface SwapOptionRowProps {
  food: ReviewFood;
  /** The amount of the item that `food` would replace. */
  grams: number;
  title?: string;
  onPress: () => void;
}

export function SwapOptionRow({ food, grams, title = food.name, onPress }: SwapOptionRowProps) {
  const { formatSource } = useItemText();
  return (
    <ListRow
      title={title}
      subtitle={formatSource(food)}
      leading={<FoodPicture food={food} />}
      value={<KcalText kcal={nutrientsIn({ ...food, grams }).kcal} />}
      onPress={onPress}
    />
  );
}
