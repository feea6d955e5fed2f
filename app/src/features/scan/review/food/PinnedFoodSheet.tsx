import { getSuggestions, type Corrections } from '@mesura/core/review/corrections';
import { listPinnedFoods } from '@mesura/core/review/pinnedFoods';
import { PinnedPhoto } from '../photo/PinnedPhoto';
import type { ReviewEditor } from '../reviewEditor';
import { FoodSheet } from './FoodSheet';

interface PinnedFoodSheetProps {
  foodId?: string;
  editor: ReviewEditor;
  corrections?: Corrections;
  photoUris: string[];
  heroHeight: number;
  onClose: () => void;
}

/** The sheet of the food `foodId`, if the meal has it, below the photo with only its pin. */
export function PinnedFoodSheet({
  foodId,
  editor,
  corrections,
  photoUris,
  heroHeight,
  onClose,
}: PinnedFoodSheetProps) {
  const item = editor.summary.foodItems.find(({ id }) => id === foodId);
  if (!item) return null;
  const pinnedFoods = listPinnedFoods(editor.review, photoUris.length);
  const pin = pinnedFoods.find(({ id }) => id === foodId);

  return (
    <FoodSheet
      item={item}
      suggestions={corrections && !editor.isSavedMeal ? getSuggestions(item, corrections) : {}}
      backdrop={
        pin && (
          <PinnedPhoto
            photoUris={photoUris}
            visibleHeight={heroHeight}
            photoIndex={pin.point.photo}
            foods={pinnedFoods}
            highlightedId={pin.id}
          />
        )
      }
      onEdit={editor.applyEdit}
      onClose={onClose}
    />
  );
}
