import { verifyReceipt } from '@mesura/core/contract/subscription';
import { MINUTE_MS } from '@mesura/core/days';
import pLimit from 'p-limit';
import { createStore } from 'zustand';
import { logError } from '@/errors/logError';
import type { Receipt } from '@/ports/billing';
import type { Foundation } from '@/runtime/foundation';
import type { EntitlementCache } from './entitlementCache';

const INITIAL_RETRY_DELAY_MS = 2_000;
const MAX_RETRY_DELAY_MS = MINUTE_MS;

type UploadStatus = 'verified' | 'rejected' | 'unverified';

interface Upload {
  receipt: Receipt;
  /** The user bought or restored on this phone, so the purchase moves to its account. */
  takeOver: boolean;
  status: UploadStatus;
}

/**
 * Uploads receipts with exponential backoff until the server verifies or rejects each. The queue is
 * not persisted, because the store redelivers an unfinished receipt after a restart.
 */
export function createReceiptOutbox(
  { api, services, session }: Foundation,
  cache: EntitlementCache,
) {
  const queue = new Map<string, Upload>();
  /** `confirming` is true while the queue holds an upload that the user initiated. */
  const store = createStore(() => ({ confirming: false }));
  const runSerially = pLimit(1);
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let retryDelayMs = INITIAL_RETRY_DELAY_MS;
  let isStarted = false;

  const publishState = () =>
    store.setState({ confirming: [...queue.values()].some(({ takeOver }) => takeOver) });

  async function sendUpload({ receipt, takeOver }: Upload): Promise<UploadStatus> {
    const request = { store: services.billing.store, token: receipt.token, takeOver };
    const { credentials } = session.store.getState();
    const result = await api.call(verifyReceipt, request);
    // A rejected receipt stays unfinished, so the store refunds or redelivers it.
    if (!result.ok) return result.failure.kind === 'rejected' ? 'rejected' : 'unverified';
    // After a sign-out or a wipe during the request, the entitlement is another account's.
    const hasSessionChanged = credentials && credentials !== session.store.getState().credentials;
    await (hasSessionChanged ? cache.refresh() : cache.save(result.value.entitlement));
    await receipt.finish().catch((error) => logError('subscription.finishReceipt', error));
    return 'verified';
  }

  function scheduleRetry() {
    if (queue.size === 0) retryDelayMs = INITIAL_RETRY_DELAY_MS;
    if (queue.size === 0 || !isStarted) return;
    retryTimer = setTimeout(() => void flushQueue(), retryDelayMs);
    retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
  }

  async function sendQueuedUploads() {
    clearTimeout(retryTimer);
    for (const [token, upload] of queue) {
      upload.status = await sendUpload(upload);
      if (upload.status !== 'unverified') queue.delete(token);
    }
    publishState();
    scheduleRetry();
  }

  const flushQueue = () => runSerially(sendQueuedUploads);

  function enqueueReceipt(receipt: Receipt, takeOver: boolean) {
    const upload = queue.get(receipt.token) ?? { receipt, takeOver, status: 'unverified' };
    upload.takeOver ||= takeOver;
    queue.set(receipt.token, upload);
    return upload;
  }

  /**
   * Resolves after one attempt. `getReceipts` runs serially with the uploads, so it never returns a
   * receipt that an upload in flight is about to finish.
   */
  function uploadReceipts(getReceipts: () => Promise<Receipt[]>, options: { takeOver: boolean }) {
    return runSerially(async () => {
      const receipts = await getReceipts();
      const uploads = receipts.map((receipt) => enqueueReceipt(receipt, options.takeOver));
      publishState();
      await sendQueuedUploads();
      return uploads.map(({ status }) => status);
    });
  }

  function start() {
    isStarted = true;
    return () => {
      isStarted = false;
      clearTimeout(retryTimer);
    };
  }

  return { store, uploadReceipts, flushQueue, start };
}
