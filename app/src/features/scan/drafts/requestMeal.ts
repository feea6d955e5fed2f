import {
  scanDescribe,
  scanPhoto,
  type ScanFix,
  type ScanReply,
  type StreamedItem,
} from '@mesura/core/contract/scan';
import type { ScanFailure } from '@/db/schema/scan';
import { logError } from '@/errors/logError';
import type { ConsentFeature } from '@/features/consent';
import type { SubscriptionFeature } from '@/features/subscription';
import type { Foundation } from '@/runtime/foundation';
import type { ScanDraft } from './draft';

export type RequestDeps = Foundation & {
  consent: ConsentFeature;
  subscription: SubscriptionFeature;
};
export type ScanResult<Value> = { ok: true; value: Value } | { ok: false; failure: ScanFailure };

interface RequestOptions {
  signal: AbortSignal;
  fix?: ScanFix;
  onItem?: (streamedItem: StreamedItem) => void;
}

async function sendRequest(
  { api, consent, services }: RequestDeps,
  draft: ScanDraft,
  { fix, ...options }: RequestOptions,
): Promise<ScanResult<ScanReply>> {
  // A draft can outlast the consent under which it was created.
  if (!consent.isGranted()) return { ok: false, failure: { kind: 'cancelled' } };
  const { id: requestId, kind, text, photoUris } = draft;
  if (kind === 'description')
    return api.callWithModelTimeout(scanDescribe, { text, fix, requestId }, options);
  if (photoUris.length === 0) return { ok: false, failure: { kind: 'expiredPhoto' } };
  const files = await Promise.all(photoUris.map((uri) => services.files.read(uri)));
  const input = { note: text || undefined, fix, requestId };
  return api.callWithModelTimeout(scanPhoto, input, { ...options, files });
}

/** Sends the draft's photos or description for recognition. Never rejects. */
export async function requestMeal(
  deps: RequestDeps,
  draft: ScanDraft,
  options: RequestOptions,
): Promise<ScanResult<ScanReply>> {
  try {
    return await sendRequest(deps, draft, options);
  } catch (error) {
    // API failures are returned as values, so a rejection means that a file read failed.
    logError('scan.readPhoto', error);
    return { ok: false, failure: { kind: 'unreadablePhoto' } };
  } finally {
    void deps.subscription.refreshAllowance();
  }
}
