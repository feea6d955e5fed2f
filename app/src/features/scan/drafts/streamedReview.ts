import type { ScanReply } from '@mesura/core/contract/scan';
import type { ReviewEdit } from '@mesura/core/review/edits';
import { createReview, type Review } from '@mesura/core/review/review';

export type StreamedReview = ReturnType<typeof createStreamedReview>;

/** Rebuilds a review from each update of a stream, and replays the edits made since it began. */
export function createStreamedReview(initialReview: Review, generateId: () => string) {
  const edits: ReviewEdit[] = [];
  let previousItems = initialReview.items;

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

    buildState(reply: ScanReply) {
      const scanned = createReview(reply, generateId);
      previousItems = assignIds(scanned);
      const review = edits.reduce<Review>((result, edit) => edit(result), {
        ...scanned,
        items: previousItems,
      });
      return { review, isEdited: edits.length > 0 };
    },
  };
}
