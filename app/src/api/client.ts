import { authDevice } from '@mesura/core/contract/auth';
import { getConfig } from '@mesura/core/contract/config';
import { EVENT_STREAM_TYPE, TIME_ZONE_HEADER, type Endpoint } from '@mesura/core/contract/endpoint';
import type { Instant } from '@mesura/core/days';
import type { z } from 'zod';
import { logError } from '@/errors/logError';
import { encodeRequest } from './encodeRequest';
import { failed, failureOf, type ApiResult } from './failure';
import type { Network } from './network';
import { readEventStream } from './readEventStream';
import type { Session } from './session';

const DEFAULT_TIMEOUT_MS = 20_000;
/** Added to the server's model timeout, which starts only after the upload. */
const UPLOAD_TIMEOUT_MS = 15_000;

export interface CallOptions<Item = unknown> {
  files?: Blob[];
  /** Requests an event stream, and receives each of its items before the reply. */
  onItem?: (item: Item) => void;
  signal?: AbortSignal;
  timeoutMs?: number;
  /** Sent instead of the session's token. */
  token?: string;
}

interface ClientOptions {
  apiUrl: string;
  network: Network;
  session: Session;
  language: () => string;
  timeZone: () => string;
  now: () => Instant;
}

function logEndpointError({ method, path }: Endpoint, error: unknown) {
  // eslint-disable-next-line no-restricted-syntax -- `method` and `path` are contract constants.
  return logError(`${method} ${path}`, error);
}

async function readResponse(endpoint: Endpoint, response: Response, { onItem }: CallOptions) {
  if (response.headers.get('content-type')?.startsWith(EVENT_STREAM_TYPE) && response.body) {
    return readEventStream(response.body, (data) => onItem?.(endpoint.streamItem?.parse(data)));
  }
  const json: unknown = await response.json().catch((error) => logEndpointError(endpoint, error));
  return { status: response.status, json };
}

export function createApiClient({
  apiUrl,
  network,
  session,
  language,
  timeZone,
  now,
}: ClientOptions) {
  const currentToken = () => session.store.getState().credentials?.token;
  let minting: Promise<ApiResult<unknown>> | undefined;

  // Calls that start together share one new guest, or each would get its own allowance.
  function mintDeviceToken() {
    minting ??= call(authDevice, { usedToday: session.getCarriedUsage(now()) })
      .then(async (result) => {
        if (result.ok && !currentToken()) await session.save({ token: result.value.token });
        return result;
      })
      .finally(() => (minting = undefined));
    return minting;
  }

  async function exchange(endpoint: Endpoint, input: object, options: CallOptions) {
    const { files, onItem, signal } = options;
    if (endpoint.auth === 'required' && !options.token && !currentToken()) {
      const minted = await mintDeviceToken();
      if (!minted.ok) return minted;
    }
    const token = endpoint.auth === 'none' ? undefined : (options.token ?? currentToken());
    const { path, headers, body } = encodeRequest(endpoint, input, files);
    const response = await fetch(apiUrl + path, {
      method: endpoint.method,
      headers: {
        ...headers,
        ...(token && { authorization: `Bearer ${token}` }),
        ...(onItem && { accept: EVENT_STREAM_TYPE }),
        'accept-language': language(),
        [TIME_ZONE_HEADER]: timeZone(),
      },
      body,
      signal,
    });
    const { status, json } = await readResponse(endpoint, response, options);

    if (status < 300) {
      const reply = endpoint.reply.safeParse(json);
      if (reply.success) return { ok: true, value: reply.data };
      logEndpointError(endpoint, reply.error);
      return failed({ kind: 'invalidReply' });
    }
    const failure = failureOf(status, json);
    if (failure.kind === 'unavailable')
      logEndpointError(endpoint, { code: failure.code ?? `http_${failure.status}` });
    if (failure.kind === 'unauthorized' && token)
      await session.handleRejectedToken(token, failure.isAccountDeleted);
    return failed(failure);
  }

  /** Never throws: every way that a call can go wrong is an `ApiFailure`. */
  async function call<Target extends Endpoint>(
    endpoint: Target,
    input: z.input<Target['input']> & object,
    {
      signal,
      timeoutMs = DEFAULT_TIMEOUT_MS,
      ...options
    }: CallOptions<z.output<Target['streamItem']>> = {},
  ): Promise<ApiResult<z.output<Target['reply']>>> {
    if (signal?.aborted) return failed({ kind: 'cancelled' });
    if (!network.isOnline()) return failed({ kind: 'offline' });

    return new Promise((resolve) => {
      const request = new AbortController();
      const giveUp = (kind: 'timeout' | 'cancelled') => {
        resolve(failed({ kind }));
        request.abort();
      };
      const cancel = () => giveUp('cancelled');
      const timer = setTimeout(() => giveUp('timeout'), timeoutMs);
      signal?.addEventListener('abort', cancel);

      void exchange(endpoint, input, { ...(options as CallOptions), signal: request.signal })
        .catch((error) => {
          if (!request.signal.aborted) logEndpointError(endpoint, error);
          return failed({ kind: network.isOnline() ? 'unreachable' : 'offline' });
        })
        .then((result) => {
          clearTimeout(timer);
          signal?.removeEventListener('abort', cancel);
          resolve(result as ApiResult<z.output<Target['reply']>>);
        });
    });
  }

  let modelTimeoutMs: number | undefined;

  /** Like `call`, for a route that may take as long as the server's `AI_SCAN_TIMEOUT_MS`. */
  const callWithModelTimeout: typeof call = async (endpoint, input, options = {}) => {
    if (modelTimeoutMs === undefined) {
      const config = await call(getConfig, {}, { signal: options.signal });
      if (!config.ok) return config;
      modelTimeoutMs = config.value.scanTimeoutMs;
    }
    return call(endpoint, input, { ...options, timeoutMs: modelTimeoutMs + UPLOAD_TIMEOUT_MS });
  };

  return { call, callWithModelTimeout };
}
