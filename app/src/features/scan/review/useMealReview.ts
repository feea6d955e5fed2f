import type { ScanReply } from '@mesura/core/contract/scan';
import type { Placement } from '@mesura/core/diary/entry';
import type { ReviewEdit } from '@mesura/core/review/edits';
import { createReview } from '@mesura/core/review/review';
import { summarizeReview } from '@mesura/core/review/summary';
import { useRef, useState } from 'react';
import { useLogFeedback } from '@/features/diary/hooks';
import { useAction } from '@/hooks/useAction';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useRuntime } from '@/runtime/context';
import type { MealRequest } from '../recognizer';

export type ReviewEditor = ReturnType<typeof useMealReview>;

/** The state of the review page, with its save action and leave guard. */
export function useMealReview(request: MealRequest, reply: ScanReply, initialPlacement: Placement) {
  const { newId, scan } = useRuntime();
  const { returnToToday } = useLogFeedback();
  const [review, setReview] = useState(() => createReview(reply, newId));
  const [placement, setPlacement] = useState(initialPlacement);
  const summary = summarizeReview(review);
  // An unedited review is guarded too, because its scan has used the allowance.
  const allowLeave = useLeaveGuard(true, 'meal');

  // The button remains pressable during the closing transition.
  const isSaved = useRef(false);
  const save = useAction(async () => {
    if (isSaved.current) return;
    const change = await scan.saveMeal(summary, placement, request.kind);
    isSaved.current = true;
    allowLeave();
    await returnToToday(change);
  });

  const applyEdit = (edit: ReviewEdit) => setReview(edit);
  return { review, summary, applyEdit, placement, setPlacement, save };
}
