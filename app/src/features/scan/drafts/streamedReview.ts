import type { ScanReply } from '@mesura/core/contract/scan';
import { addMissingFoods } from '@mesura/core/review/addMissingFoods';
import type { ReviewEdit } from '@mesura/core/review/edits';
import { createReview, type Review } from '@mesura/core/review/review';
import type { StoredDraft } from './draft';

export type StreamedReview = ReturnType<typeof createStreamedReview>;

/**
 * Rebuilds a draft's review from each update of a stream, and replays the edits made meanwhile.
 * A review that was edited beforehand is kept, and gains only the foods that it lacks.
 */
export function createStreamedReview(
  { review: initialReview, isEdited }: StoredDraft,
  generateId: () => string,
) {
  const edits: ReviewEdit[] = [];
  let previousItems = isEdited ? [] : initialReview.items;

  /** A food keeps its id even if its index changes, so that no edit reaches another food. */
  function assignIds({ items }: Review) {
    const unmatchedItems = new Set(previousItems);
    return items.map((item) => {
      const match = [...unmatchedItems].find(
        ({ recognizedFood }) => recognizedFood?.name === item.name,
      );
      if (!match) return item;
      unmatchedItems.delete(match);
      return { ...item, id: match.id };
    });
  }

  return {
    recordEdit: (edit: ReviewEdit) => void edits.push(edit),

    buildReview(reply: ScanReply) {
      const scanned = createReview(reply, generateId);
      previousItems = assignIds(scanned);
      const latest = { ...scanned, items: previousItems };
      const base = isEdited ? addMissingFoods(initialReview, latest) : latest;
      return edits.reduce((review, edit) => edit(review), base);
    },
  };
}
