import { FREE_FIXES, FREE_RETRIES } from '@mesura/core/limits';
import { PHOTO_LIFETIME_MS } from '@mesura/core/recognition/limits';
import type { scanDrafts, ScanFailure } from '@/db/schema/scan';

const CONNECTION_FAILURES: ScanFailure['kind'][] = ['offline', 'unreachable', 'timeout'];

export type StoredDraft = typeof scanDrafts.$inferSelect;

export interface ScanDraft extends StoredDraft {
  /** In the order of `photoIds`, which an item's `point.photo` indexes. */
  photoUris: string[];
}

export const getPhotoExpiry = ({ createdAt }: StoredDraft) => createdAt + PHOTO_LIFETIME_MS;

export const hasFoods = ({ review }: StoredDraft) => review.items.length > 0;

/** A stream's foods can be edited as they arrive. An added photo's fix needs them unchanged. */
export const isEditable = ({ status, addedPhotoCount }: StoredDraft) =>
  status === 'ready' || (status === 'scanning' && addedPhotoCount === 0);

/** The state of `draft` once its request has ended, with or without a `failure`. */
export const getSettledState = (draft: StoredDraft, failure: ScanFailure | null) =>
  ({ status: hasFoods(draft) ? 'ready' : 'failed', failure }) as const;

export const isRetryFree = ({ deliveryCount }: StoredDraft) => deliveryCount <= FREE_RETRIES;

/** A charged fix counts as a new scan, which includes its own free fixes. */
export const countFreeFixes = ({ fixCount }: StoredDraft) =>
  FREE_FIXES - (fixCount % (FREE_FIXES + 1));

/** An automatic retry never exceeds the free retries. */
export const isWaitingToResume = (draft: StoredDraft) =>
  draft.failure !== null && CONNECTION_FAILURES.includes(draft.failure.kind) && isRetryFree(draft);
