import type { LibraryFood } from '@mesura/core/catalogue/food';
import type { TimedPlacement } from '@mesura/core/diary/entry';
import type { DiaryRow } from '@mesura/core/diary/rows';
import { createReviewFromMeal } from '@mesura/core/review/savedMeal';
import { summarizeReview } from '@mesura/core/review/summary';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '@/components/Toast';
import { usePlacementText } from '@/features/diary/usePlacementText';
import type { ReviewEditor } from '@/features/scan/review/reviewEditor';
import { useAction } from '@/hooks/useAction';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useNavigator } from '@/navigation/useNavigator';
import { useRuntime } from '@/runtime/context';

/** The editor state of a saved meal. Save writes all of its edits as one undoable change. */
export function useSavedMeal(meal: DiaryRow, libraryFoods: LibraryFood[]) {
  const { t } = useTranslation('today');
  const { diary, newId, scan } = useRuntime();
  const navigation = useNavigator();
  const formatPlacement = usePlacementText();
  const [initialReview] = useState(() => createReviewFromMeal(meal, newId, libraryFoods));
  const [review, setReview] = useState(initialReview);
  const [newPlacement, setPlacement] = useState<TimedPlacement>();
  const placement = newPlacement ?? diary.getEntryPlacement(meal.entries[0]);
  const isDirty = review !== initialReview || !!newPlacement;
  const allowLeaving = useLeaveGuard(isDirty);

  function closePage() {
    allowLeaving();
    navigation.goBack();
  }

  const save = useAction(async () => {
    if (!isDirty) return closePage();
    const { undo } = await scan.saveMealEdits(meal.id, review, newPlacement);
    const isMoved = placement.date !== meal.date || placement.slot !== meal.slot;
    const message = isMoved
      ? t('moved', { placement: formatPlacement(placement) })
      : t('entry.saved');
    showToast({ message, undo });
    closePage();
  });

  const editor: ReviewEditor = {
    review,
    summary: summarizeReview(review),
    placement,
    isSavedMeal: true,
    applyEdit: setReview,
    setPlacement,
    save,
  };
  return { editor, isDirty, closePage };
}
