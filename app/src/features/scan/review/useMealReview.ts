import type { TimedPlacement } from '@mesura/core/diary/entry';
import type { ReviewEdit } from '@mesura/core/review/edits';
import { summarizeReview } from '@mesura/core/review/summary';
import { useLogFeedback } from '@/features/diary/hooks';
import { useAction } from '@/hooks/useAction';
import { useRuntime } from '@/runtime/context';
import type { ScanDraft } from '../drafts/draft';
import type { ReviewEditor } from './reviewEditor';

/** The state of the review page, with its save action. */
export function useMealReview({ id, review, placement }: ScanDraft): ReviewEditor {
  const { drafts, saveDraft } = useRuntime().scan;
  const { returnToToday } = useLogFeedback();

  const save = useAction(async () => {
    // The button remains pressable during the closing transition.
    if (drafts.findDraft(id)) await returnToToday(await saveDraft(id));
  });

  return {
    review,
    summary: summarizeReview(review),
    applyEdit: (edit: ReviewEdit) => drafts.editReview(id, edit),
    placement,
    isSavedMeal: false,
    setPlacement: (newPlacement: TimedPlacement) => drafts.setPlacement(id, newPlacement),
    save,
  };
}
