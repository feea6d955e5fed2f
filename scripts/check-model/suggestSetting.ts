import {
  IncompleteReplyError,
  ProviderStatusError,
} from '@mesura/backend/adapters/chatCompletionsResponse';
import { aiFeatures, type AiFeature } from '@mesura/backend/ai/features';
import { ModelError } from '@mesura/backend/ai/model';
import type { HttpError } from '@mesura/backend/http/HttpError';

const VISION_ADVICE = 'Set AI_MODEL to a model that reads images.';
const API_KEY_ADVICE = 'Check AI_API_KEY, and that it has access to AI_MODEL.';

/** Providers share no error codes, so a rejection is matched by what it names. First match wins. */
const REJECTION_ADVICE: [RegExp, string][] = [
  [/api.key/i, API_KEY_ADVICE],
  [/too large|context length|output.?tokens/i, 'Lower AI_REASONING_TOKENS.'],
  [
    /max_(completion_)?tokens/,
    'Switch AI_TOKEN_CAP_FIELD between max_completion_tokens and max_tokens.',
  ],
  [/reasoning|thinking/i, 'Change or unset AI_REASONING_EFFORT.'],
  [/response_format|schema/i, 'Change AI_SCHEMA_MODE: json_schema, json_object or none.'],
  [/image|vision|multimodal/i, VISION_ADVICE],
];

function suggestForStatus({ status, param = '', message }: ProviderStatusError) {
  if (status === 401 || status === 403) return API_KEY_ADVICE;
  if (status === 402 || status === 429) return 'Check the credit and rate limits of AI_API_KEY.';
  if (status >= 500) return 'The provider at AI_BASE_URL is failing. Try again later.';
  const match = REJECTION_ADVICE.find(([pattern]) => pattern.test(`${param} ${message}`));
  return match?.[1] ?? 'Check AI_MODEL and AI_BASE_URL.';
}

/** Names the setting that is most likely to resolve `error`. */
export function suggestSetting(error: HttpError, feature: AiFeature) {
  // Any other `HttpError` is a valid reply that misses the food or the label.
  if (!(error instanceof ModelError)) return VISION_ADVICE;
  const { kind, cause } = error;
  if (kind === 'refusal') return 'Set AI_MODEL to a model that does not refuse this request.';
  if (cause instanceof ProviderStatusError) return suggestForStatus(cause);
  if (kind === 'unavailable') return 'Check AI_BASE_URL.';
  if (kind === 'timeout') {
    return aiFeatures[feature].timeoutMs
      ? 'Lower AI_REASONING_EFFORT, or set AI_MODEL to a faster model.'
      : 'Lower AI_REASONING_EFFORT, or raise AI_SCAN_TIMEOUT_MS.';
  }
  if (cause instanceof IncompleteReplyError && cause.finishReason === 'length') {
    return 'Raise AI_REASONING_TOKENS, or lower AI_REASONING_EFFORT.';
  }
  return 'Use AI_SCHEMA_MODE=json_schema, or set AI_MODEL to a more capable model.';
}
