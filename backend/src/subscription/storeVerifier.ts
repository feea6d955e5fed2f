import { INVALID_RECEIPT } from '@mesura/core/contract/subscription';
import type { Purchase } from '@mesura/core/subscription/purchase';
import { HttpError } from '../http/HttpError';

export const STORE_TIMEOUT_MS = 5_000;

/** Verified data from a store about one purchase. */
export interface StoreReport {
  purchase: Purchase;
  /** The id of the purchase that this one replaced in a plan change. */
  replacedId?: string;
  /** The id from `POST /subscription/orders` that the app passed to the store. */
  orderId?: string;
  /** Present while the store awaits confirmation. Call it only after the report is saved. */
  acknowledge?: () => Promise<void>;
}

export interface Refund {
  purchaseId: string;
  periodId: string;
}

/** A store's server side. `InvalidReceiptError` is permanent; any other rejection is transient. */
export interface StoreVerifier {
  verifyReceipt(token: string): Promise<StoreReport>;
  /** Fetches the current state of a purchase that was verified earlier. */
  fetchReport(purchase: Purchase): Promise<StoreReport>;
  /** Resolves to undefined for an authentic notification that concerns no Pro purchase. */
  verifyNotification?(signedPayload: string): Promise<StoreReport | undefined>;
  /** For a store that sends no refund notifications. */
  listRefunds?(): Promise<Refund[]>;
}

export class InvalidReceiptError extends HttpError {
  constructor(reason: string) {
    super(400, INVALID_RECEIPT, `Receipt verification failed: ${reason}.`);
  }
}
