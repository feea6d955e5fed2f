import { setTimeout as sleep } from 'node:timers/promises';
import { Agent, errors, request as sendHttpRequest, type Dispatcher } from 'undici';
import { ModelError, type Model, type ModelRequest } from '../ai/model';
import { ClientDisconnectedError } from '../http/ClientDisconnectedError';
import type { ModelSettings } from '../settings';
import { encodeBody } from './chatCompletionsRequest';
import { extractText, ProviderStatusError } from './chatCompletionsResponse';

/** Over twice the text of the largest allowed `AI_REASONING_TOKENS`, which some servers return. */
const MAX_RESPONSE_BYTES = 1024 * 1024;
const DEFAULT_RETRY_DELAY_MS = 500;
/** A longer Retry-After fails the call at once, because a user is waiting for it. */
const MAX_RETRY_DELAY_MS = 10_000;

/** Returns undefined for a response that is not retried. */
function getRetryDelayMs({ statusCode, headers }: Dispatcher.ResponseData) {
  if (statusCode !== 429 && statusCode < 500) return undefined;
  const retryAfterMs = Number(headers['retry-after']) * 1000;
  // The jitter spreads the retries of calls that failed together.
  if (Number.isNaN(retryAfterMs)) return DEFAULT_RETRY_DELAY_MS * (0.5 + Math.random());
  return retryAfterMs <= MAX_RETRY_DELAY_MS ? retryAfterMs : undefined;
}

function classifyFailure(error: unknown, signal: AbortSignal): ModelError['kind'] {
  if (signal.reason instanceof ClientDisconnectedError) return 'cancelled';
  if (signal.aborted) return 'timeout';
  if (error instanceof errors.ResponseExceededMaxSizeError) return 'unusable';
  return error instanceof ProviderStatusError && error.isRefusal ? 'refusal' : 'unavailable';
}

/**
 * Any server that speaks OpenAI's Chat Completions protocol. Only the SDK's types are used: its
 * client and `fetch` keep several copies of the photo in memory until the model answers.
 */
export function createChatModel(settings: ModelSettings): Model {
  const url = `${settings.baseUrl.replace(/\/$/, '')}/chat/completions`;
  const headers = {
    'content-type': 'application/json',
    'user-agent': 'mesura-backend',
    authorization: settings.apiKey && `Bearer ${settings.apiKey}`,
  };
  const dispatcher = new Agent({
    maxResponseSize: MAX_RESPONSE_BYTES,
    // `signal` carries the timeout, which may exceed undici's default of five minutes.
    headersTimeout: 0,
  });

  function sendRequest(request: ModelRequest, signal: AbortSignal) {
    const { content, byteLength } = encodeBody(settings, request);
    return sendHttpRequest(url, {
      method: 'POST',
      // Without a length the body would be chunked, which some servers reject.
      headers: { ...headers, 'content-length': String(byteLength) },
      body: content,
      dispatcher,
      signal,
    });
  }

  async function sendWithRetry(request: ModelRequest, signal: AbortSignal) {
    const response = await sendRequest(request, signal);
    const retryDelayMs = getRetryDelayMs(response);
    if (retryDelayMs === undefined) return response;
    await response.body.dump();
    await sleep(retryDelayMs, undefined, { signal });
    return sendRequest(request, signal);
  }

  async function fetchCompletion(request: ModelRequest, signal: AbortSignal) {
    const { statusCode, body } = await sendWithRetry(request, signal);
    if (statusCode === 200) return body.json();
    throw new ProviderStatusError(statusCode, await body.json().catch(() => undefined));
  }

  return {
    async complete(request, signal) {
      const completion = await fetchCompletion(request, signal).catch((cause: unknown) => {
        throw new ModelError(classifyFailure(cause, signal), cause);
      });
      return extractText(completion);
    },
  };
}
