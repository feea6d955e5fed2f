import type { TimedPlacement } from '@mesura/core/diary/entry';
import type { ReviewEdit } from '@mesura/core/review/edits';
import type { Review } from '@mesura/core/review/review';
import type { ReviewSummary } from '@mesura/core/review/summary';

/** What MealEditor reads and writes, for a scan's draft or for a saved meal. */
export interface ReviewEditor {
  review: Review;
  summary: ReviewSummary;
  placement: TimedPlacement;
  /** A saved meal has no record of which amounts were estimated, nor of the oil in its foods. */
  isSavedMeal: boolean;
  applyEdit: (edit: ReviewEdit) => void;
  setPlacement: (placement: TimedPlacement) => void;
  save: { run: () => unknown; busy: boolean };
}
