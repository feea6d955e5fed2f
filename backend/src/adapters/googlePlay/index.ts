import { z } from 'zod';
import {
  InvalidReceiptError,
  type Refund,
  type StoreReport,
  type StoreVerifier,
} from '../../subscription/storeVerifier';
import { createPlayClient, PlayApiError, type GooglePlayOptions } from './client';
import { mapSubscription } from './mapSubscription';

/** Malformed, unknown, or expired for more than 60 days. */
const INVALID_TOKEN_STATUSES = [400, 404, 410];

const voidedPurchasesResponse = z.object({
  voidedPurchases: z
    .array(z.object({ purchaseToken: z.string(), orderId: z.string() }))
    .default([]),
  tokenPagination: z.object({ nextPageToken: z.string().optional() }).optional(),
});

const isInvalidToken = (error: unknown) =>
  error instanceof PlayApiError && INVALID_TOKEN_STATUSES.includes(error.status);

export function createGooglePlayVerifier(options: GooglePlayOptions): StoreVerifier {
  const client = createPlayClient(options);

  async function fetchSubscription(token: string): Promise<StoreReport> {
    const tokenPath = `tokens/${encodeURIComponent(token)}`;
    // Taken before the request, so a slow response never overrides a newer one.
    const asOf = options.now().getTime();
    const response = await client.sendRequest('GET', `/subscriptionsv2/${tokenPath}`);
    const { productId, needsAcknowledgement, ...report } = mapSubscription(
      token,
      await response.json(),
      asOf,
    );
    async function acknowledge() {
      await client.sendRequest('POST', `/subscriptions/${productId}/${tokenPath}:acknowledge`);
    }
    return { ...report, acknowledge: needsAcknowledgement ? acknowledge : undefined };
  }

  /** Covers the last 30 days. */
  async function listRefunds() {
    const refunds: Refund[] = [];
    let pageToken: string | undefined;
    do {
      // Subscriptions are listed only with type=1.
      const query = new URLSearchParams({ type: '1', ...(pageToken && { token: pageToken }) });
      const response = await client.sendRequest('GET', `/voidedpurchases?${query}`);
      const page = voidedPurchasesResponse.parse(await response.json());
      for (const { purchaseToken, orderId } of page.voidedPurchases)
        refunds.push({ purchaseId: purchaseToken, periodId: orderId });
      pageToken = page.tokenPagination?.nextPageToken;
    } while (pageToken);
    return refunds;
  }

  return {
    verifyReceipt: (token) =>
      fetchSubscription(token).catch((error: unknown) => {
        throw isInvalidToken(error) ? new InvalidReceiptError('unknown purchase token') : error;
      }),
    fetchReport: (purchase) =>
      fetchSubscription(purchase.id).catch((error: unknown) => {
        // Retrying cannot succeed; the stored state expires by itself.
        if (isInvalidToken(error)) return { purchase };
        throw error;
      }),
    listRefunds,
  };
}
