import { createChatModel } from '@mesura/backend/adapters/chatCompletions';
import { aiFeatures, type AiFeature } from '@mesura/backend/ai/features';
import { HttpError } from '@mesura/backend/http/HttpError';
import type { ModelSettings } from '@mesura/backend/settings';
import { featureChecks } from './featureChecks';
import { suggestSetting } from './suggestSetting';

/** Calls the provider within the feature's production timeout. Returns the failure, if any. */
export async function checkFeature(feature: AiFeature, settings: ModelSettings) {
  const model = createChatModel(settings);
  const signal = AbortSignal.timeout(aiFeatures[feature].timeoutMs ?? settings.scanTimeoutMs);
  try {
    await featureChecks[feature]((request) => model.complete(request, signal));
    return undefined;
  } catch (error) {
    if (!(error instanceof HttpError)) throw error;
    const reason = (error.cause as Error | undefined)?.message || error.message;
    return { reason, advice: suggestSetting(error, feature) };
  }
}
