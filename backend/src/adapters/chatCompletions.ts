import { setTimeout as sleep } from 'node:timers/promises';
import { EVENT_STREAM_TYPE } from '@mesura/core/contract/endpoint';
import { Agent, errors, request as sendHttpRequest, type Dispatcher } from 'undici';
import { ModelError, type Model, type ModelRequest, type TextListener } from '../ai/model';
import { ClientDisconnectedError } from '../http/ClientDisconnectedError';
import type { ModelSettings } from '../settings';
import { encodeBody } from './chatCompletionsRequest';
import { extractText, ProviderStatusError } from './chatCompletionsResponse';
import { readCompletionStream } from './chatCompletionsStream';

/** Over twice the text of the largest allowed `AI_REASONING_TOKENS`, which some servers return. */
const MAX_RESPONSE_BYTES = 1024 * 1024;
/** A stream wraps each token in a few hundred bytes, so its text has a limit of its own. */
const MAX_STREAM_BYTES = 32 * MAX_RESPONSE_BYTES;
/** With which a server rejects a parameter that it does not support. */
const UNSUPPORTED_STATUSES = [400, 422, 501];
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

const isUnsupportedRequest = (error: unknown) =>
  error instanceof ProviderStatusError &&
  !error.isRefusal &&
  UNSUPPORTED_STATUSES.includes(error.status);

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
  // `signal` carries the timeout, which may exceed undici's defaults of five minutes.
  const createAgent = (maxResponseSize: number) =>
    new Agent({ maxResponseSize, headersTimeout: 0, bodyTimeout: 0 });
  const jsonAgent = createAgent(MAX_RESPONSE_BYTES);
  const streamAgent = createAgent(MAX_STREAM_BYTES);
  let canStream = true;

  async function sendWithRetry(request: ModelRequest, signal: AbortSignal, isStreamed: boolean) {
    function sendRequest() {
      const { content, byteLength } = encodeBody(settings, request, isStreamed);
      return sendHttpRequest(url, {
        method: 'POST',
        // Without a length the body would be chunked, which some servers reject.
        headers: { ...headers, 'content-length': String(byteLength) },
        body: content,
        dispatcher: isStreamed ? streamAgent : jsonAgent,
        signal,
      });
    }

    const response = await sendRequest();
    const retryDelayMs = getRetryDelayMs(response);
    if (retryDelayMs === undefined) return response;
    await response.body.dump();
    await sleep(retryDelayMs, undefined, { signal });
    return sendRequest();
  }

  async function fetchCompletion(
    request: ModelRequest,
    signal: AbortSignal,
    onText?: TextListener,
  ) {
    const response = await sendWithRetry(request, signal, onText !== undefined);
    const { statusCode, body } = response;
    if (statusCode !== 200)
      throw new ProviderStatusError(statusCode, await body.json().catch(() => undefined));
    // Some servers ignore `stream` and answer with JSON.
    const isEventStream = String(response.headers['content-type']).startsWith(EVENT_STREAM_TYPE);
    return onText && isEventStream
      ? readCompletionStream(body, MAX_RESPONSE_BYTES, onText)
      : body.json();
  }

  /** Once a request has succeeded only without `stream`, later ones omit it. */
  async function fetchWithStreamFallback(
    request: ModelRequest,
    signal: AbortSignal,
    onText?: TextListener,
  ) {
    if (!onText || !canStream) return fetchCompletion(request, signal);
    try {
      return await fetchCompletion(request, signal, onText);
    } catch (error) {
      if (!isUnsupportedRequest(error)) throw error;
      const completion = await fetchCompletion(request, signal);
      canStream = false;
      return completion;
    }
  }

  return {
    async complete(request, signal, onText) {
      const completion = await fetchWithStreamFallback(request, signal, onText).catch(
        (cause: unknown) => {
          throw new ModelError(classifyFailure(cause, signal), cause);
        },
      );
      return extractText(completion);
    },
  };
}
