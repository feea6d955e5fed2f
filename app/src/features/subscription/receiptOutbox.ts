import { verifyReceipt } from '@mesura/core/contract/subscription';
import { MINUTE_MS } from '@mesura/core/days';
import pLimit from 'p-limit';
import { createStore } from 'zustand';
import type { Receipt } from '@/ports/billing';
import type { Foundation } from '@/runtime/foundation';
import type { EntitlementCache } from './entitlementCache';

const FIRST_RETRY_MS = 2_000;
const LONGEST_RETRY_MS = MINUTE_MS;

export type Verdict = 'verified' | 'rejected' | 'unverified';

interface Upload {
  receipt: Receipt;
  /** The user bought or restored on this phone, so the purchase moves to its account. */
  takeOver: boolean;
  verdict: Verdict;
}

/**
 * Sends receipts to the server until it has judged each. It stores none: the store itself hands an
 * unfinished receipt over again after a restart.
 */
export function createReceiptOutbox({ api, services }: Foundation, cache: EntitlementCache) {
  const waiting = new Map<string, Upload>();
  /** `confirming`: the user is waiting on a receipt of theirs. */
  const store = createStore(() => ({ confirming: false }));
  const inTurn = pLimit(1);
  let retry: ReturnType<typeof setTimeout> | undefined;
  let retryMs = FIRST_RETRY_MS;
  let running = false;

  const publish = () =>
    store.setState({ confirming: [...waiting.values()].some(({ takeOver }) => takeOver) });

  async function upload({ receipt, takeOver }: Upload): Promise<Verdict> {
    const { token } = receipt;
    const result = await api.call(verifyReceipt, {
      store: services.billing.store,
      token,
      takeOver,
    });
    // A rejected receipt stays unfinished, so the store refunds it or offers it again.
    if (!result.ok) return result.failure.kind === 'rejected' ? 'rejected' : 'unverified';
    await cache.save(result.value.entitlement);
    await receipt.finish().catch(() => undefined);
    return 'verified';
  }

  async function uploadWaiting() {
    clearTimeout(retry);
    for (const [token, each] of waiting) {
      each.verdict = await upload(each);
      if (each.verdict !== 'unverified') waiting.delete(token);
    }
    publish();
    if (waiting.size > 0 && running) retry = setTimeout(() => void inTurn(uploadWaiting), retryMs);
    retryMs = waiting.size > 0 ? Math.min(retryMs * 2, LONGEST_RETRY_MS) : FIRST_RETRY_MS;
  }

  /**
   * Resolves after one try of these and of all still waiting. `collect` runs in turn too, so it
   * never returns a receipt that an upload under way is about to finish.
   */
  const send = (collect: () => Promise<Receipt[]>, takeOver: boolean): Promise<Verdict[]> =>
    inTurn(async () => {
      const uploads = (await collect()).map((receipt) => {
        const each = waiting.get(receipt.token) ?? { receipt, takeOver, verdict: 'unverified' };
        each.takeOver ||= takeOver;
        waiting.set(receipt.token, each);
        return each;
      });
      publish();
      await uploadWaiting();
      return uploads.map(({ verdict }) => verdict);
    });

  function start() {
    running = true;
    return () => {
      running = false;
      clearTimeout(retry);
    };
  }

  return { store, send, retryNow: () => inTurn(uploadWaiting), start };
}
