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

/** Why a receipt is uploaded. `background` is a renewal, or a payment that is pending or another's. */
export type UploadReason = 'payment' | 'restore' | 'transfer' | 'background';

export interface Upload {
  receipt: Receipt;
  reason: UploadReason;
  /** The signed-in account that gave `reason`. Undefined for a guest. */
  accountId?: string;
  status: 'verified' | 'needsTakeOver' | 'rejected' | 'unverified';
}

export interface OutboxState {
  /** What the user is waiting to have verified. */
  verifying: 'payment' | 'restore' | null;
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
  const store = createStore<OutboxState>(() => ({ verifying: null }));
  const runSerially = pLimit(1);
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let retryDelayMs = INITIAL_RETRY_DELAY_MS;
  let isStarted = false;

  function publishState() {
    const upload = [...queue.values()].find(({ reason }) => reason !== 'background');
    if (!upload) store.setState({ verifying: null });
    else store.setState({ verifying: upload.reason === 'payment' ? 'payment' : 'restore' });
  }

  async function sendUpload({ receipt, reason }: Upload): Promise<Upload['status']> {
    const request = {
      store: services.billing.store,
      token: receipt.token,
      restore: reason !== 'background',
      takeOver: reason === 'transfer',
    };
    const { credentials } = session.store.getState();
    const result = await api.call(verifyReceipt, request);
    // A rejected receipt stays unfinished, so the store refunds or redelivers it.
    if (!result.ok) return result.failure.kind === 'rejected' ? 'rejected' : 'unverified';
    // After a sign-out or a wipe during the request, the entitlement is another account's.
    const hasSessionChanged = credentials && credentials !== session.store.getState().credentials;
    await (hasSessionChanged ? cache.refresh() : cache.save(result.value.entitlement));
    await receipt.finish().catch((error) => logError('subscription.finishReceipt', error));
    return result.value.needsTakeOver ? 'needsTakeOver' : 'verified';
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
      // A retry must not claim the purchase for whoever signed in meanwhile.
      if (!session.isCurrentUser(upload.accountId)) upload.reason = 'background';
      upload.status = await sendUpload(upload);
      if (upload.status !== 'unverified') queue.delete(token);
    }
    publishState();
    scheduleRetry();
  }

  const flushQueue = () => runSerially(sendQueuedUploads);

  function enqueueReceipt(receipt: Receipt, reason: UploadReason) {
    const upload = queue.get(receipt.token) ?? {
      receipt,
      reason: 'background',
      status: 'unverified',
    };
    // A pending payment keeps its token when it clears.
    upload.receipt = receipt;
    if (reason !== 'background' && !receipt.isPending) {
      upload.reason = reason;
      upload.accountId = session.getAccountId();
    }
    queue.set(receipt.token, upload);
    return upload;
  }

  /**
   * Resolves after one attempt. `getReceipts` runs serially with the uploads, so it never returns a
   * receipt that an upload in flight is about to finish.
   */
  function uploadReceipts(getReceipts: () => Promise<Receipt[]>, reason: UploadReason) {
    return runSerially(async () => {
      const receipts = await getReceipts();
      const uploads = receipts.map((receipt) => enqueueReceipt(receipt, reason));
      publishState();
      await sendQueuedUploads();
      return uploads;
    });
  }

  /** Resolves once no upload that the user initiated is left to retry. */
  function waitForVerification() {
    return new Promise<void>((resolve) => {
      if (!store.getState().verifying) return resolve();
      const unsubscribe = store.subscribe(({ verifying }) => {
        if (verifying) return;
        unsubscribe();
        resolve();
      });
    });
  }

  function start() {
    isStarted = true;
    return () => {
      isStarted = false;
      clearTimeout(retryTimer);
    };
  }

  return { store, uploadReceipts, flushQueue, waitForVerification, start };
}
