import { scanDescribe, scanPhoto, type ScanFix, type ScanReply } from '@mesura/core/contract/scan';
import type { ApiResult } from '@/api/failure';
import type { SubscriptionFeature } from '@/features/subscription';
import type { Foundation } from '@/runtime/foundation';
import type { DescriptionSource, PhotoSource, ScanRequest } from './session';

export type MealSource = PhotoSource | DescriptionSource;
export type MealRequest = ScanRequest<DescriptionSource> & { fix?: ScanFix };

export type RecognizeMeal = (
  request: MealRequest,
  signal: AbortSignal,
) => Promise<ApiResult<ScanReply>>;

export function createRecognizer(
  deps: Foundation & { subscription: SubscriptionFeature },
): RecognizeMeal {
  const { api, services, subscription } = deps;

  async function sendRequest(request: MealRequest, signal: AbortSignal) {
    const { requestId, fix } = request;
    if (request.kind === 'description') {
      const input = { text: request.text, fix, requestId };
      return api.callWithModelTimeout(scanDescribe, input, { signal });
    }
    const input = { note: request.note, fix, requestId };
    const file = await services.files.read(request.uri);
    return api.callWithModelTimeout(scanPhoto, input, { signal, file });
  }

  return async function recognizeMeal(request, signal) {
    const result = await sendRequest(request, signal);
    void subscription.refreshAllowance();
    return result;
  };
}
