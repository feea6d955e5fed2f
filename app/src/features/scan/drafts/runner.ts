import type { ScanItem, ScanReply, StreamedItem } from '@mesura/core/contract/scan';
import { ADDED_PHOTOS_WORDS } from '@mesura/core/recognition/addedPhotos';
import { hasChanges } from '@mesura/core/recognition/hasChanges';
import type { ReviewEdit } from '@mesura/core/review/edits';
import { applyFix, buildFixRequest } from '@mesura/core/review/fix';
import { getSettledState, isEditable, type ScanDraft } from './draft';
import type { DraftRepository } from './repository';
import { requestMeal, type RequestDeps, type ScanResult } from './requestMeal';
import { createStreamedReview, type StreamedReview } from './streamedReview';

export type DraftRunner = ReturnType<typeof createDraftRunner>;

/** Sends a draft's requests and stores their results. A scan outlives the page that started it. */
export function createDraftRunner(deps: RequestDeps, { findDraft, updateDraft }: DraftRepository) {
  const controllersById = new Map<string, AbortController>();
  const streamedReviewsById = new Map<string, StreamedReview>();

  async function streamMeal(draft: ScanDraft, signal: AbortSignal) {
    const items: ScanItem[] = [];
    const deliveryCount = draft.deliveryCount + 1;

    function buildReview(reply: ScanReply) {
      // Created on first use, because the foods of an earlier attempt can be edited until then.
      const streamedReview =
        streamedReviewsById.get(draft.id) ??
        createStreamedReview(findDraft(draft.id) ?? draft, deps.newId);
      streamedReviewsById.set(draft.id, streamedReview);
      return streamedReview.buildReview(reply);
    }

    function storeItem({ index, item }: StreamedItem) {
      items[index] = item;
      // The foods of an earlier attempt stay until this one has delivered more.
      const isAhead = items.length > draft.review.items.length;
      void updateDraft(draft.id, {
        deliveryCount,
        isIncomplete: true,
        ...(isAhead && { review: buildReview({ items }) }),
      });
    }

    const result = await requestMeal(deps, draft, { signal, onItem: storeItem });
    if (!result.ok) return { failure: result.failure };
    return { review: buildReview(result.value), isIncomplete: false, failure: null };
  }

  /** On success, `value` holds the draft's changes, or null if the words changed nothing. */
  async function requestFix(
    draft: ScanDraft,
    words: string,
    signal: AbortSignal,
  ): Promise<ScanResult<Partial<ScanDraft> | null>> {
    const fix = buildFixRequest(draft.review, words);
    const result = await requestMeal(deps, draft, { signal, fix });
    if (!result.ok) return result;
    if (!hasChanges(result.value, fix)) return { ok: true, value: null };
    const review = applyFix(result.value, deps.newId)(draft.review);
    return { ok: true, value: { review, isEdited: true, fixCount: draft.fixCount + 1 } };
  }

  async function scanAddedPhotos(draft: ScanDraft, signal: AbortSignal) {
    const result = await requestFix(draft, ADDED_PHOTOS_WORDS, signal);
    if (!result.ok) return { failure: result.failure };
    return { ...result.value, addedPhotoCount: 0, isIncomplete: false, failure: null };
  }

  return {
    /** Does nothing if the draft's scan is already running. Never rejects. */
    async runScan(id: string) {
      const draft = findDraft(id);
      if (!draft || controllersById.has(id)) return;
      const controller = new AbortController();
      controllersById.set(id, controller);
      await updateDraft(id, { status: 'scanning', failure: null });

      const sendScan = draft.addedPhotoCount > 0 ? scanAddedPhotos : streamMeal;
      const changes = await sendScan(draft, controller.signal);
      controllersById.delete(id);
      streamedReviewsById.delete(id);
      const scanned = { ...draft, ...findDraft(id), ...changes };
      await updateDraft(id, { ...changes, ...getSettledState(scanned, changes.failure) });
    },

    editReview(id: string, edit: ReviewEdit) {
      const draft = findDraft(id);
      if (!draft || !isEditable(draft)) return;
      streamedReviewsById.get(id)?.recordEdit(edit);
      void updateDraft(id, { review: edit(draft.review), isEdited: true });
    },

    async fixMeal(
      draft: ScanDraft,
      words: string,
      signal: AbortSignal,
    ): Promise<ScanResult<{ isChanged: boolean }>> {
      const result = await requestFix(draft, words, signal);
      if (!result.ok) return result;
      if (result.value) await updateDraft(draft.id, result.value);
      return { ok: true, value: { isChanged: result.value !== null } };
    },

    abortRemovedScans() {
      for (const [id, controller] of controllersById) if (!findDraft(id)) controller.abort();
    },
  };
}
