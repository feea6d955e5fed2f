import { HEARTBEAT_INTERVAL_MS, SUPPORT_EVENTS_PATH } from '@mesura/core/contract/support';
import { createParser } from 'eventsource-parser';
import { logError } from '@/errors/logError';

const MIN_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 60_000;

/**
 * Keeps the support event stream open until the returned function is called. `onChange` also runs
 * before each reconnection, so the client degrades to polling on a network that blocks streams.
 */
export function openEventStream(apiUrl: string, token: string, onChange: () => void) {
  const idleTimeoutMs = 2.5 * HEARTBEAT_INTERVAL_MS;
  let isClosed = false;
  let request: AbortController | undefined;
  let idleTimer: ReturnType<typeof setTimeout> | undefined;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let retryDelayMs = MIN_RETRY_DELAY_MS;

  // A connection that a network change has broken raises no error; it only stops delivering.
  function resetIdleTimer() {
    clearTimeout(idleTimer);
    idleTimer = setTimeout(() => request?.abort(), idleTimeoutMs);
  }

  async function readEvents(signal: AbortSignal) {
    const response = await fetch(apiUrl + SUPPORT_EVENTS_PATH, {
      headers: { accept: 'text/event-stream', authorization: `Bearer ${token}` },
      signal,
    });
    if (!response.ok || !response.body) return;

    const reader = response.body.getReader();
    const decoder = new TextDecoder();
    const parser = createParser({
      onEvent: onChange,
      // Only a heartbeat proves that the connection is stable, so only it resets the backoff.
      onComment: () => (retryDelayMs = MIN_RETRY_DELAY_MS),
    });
    for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
      resetIdleTimer();
      parser.feed(decoder.decode(chunk.value, { stream: true }));
    }
  }

  function scheduleReconnect() {
    // The jitter spreads out the reconnections that follow a server restart.
    const delayMs = retryDelayMs * (0.5 + Math.random() / 2);
    retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
    retryTimer = setTimeout(() => {
      onChange();
      void openConnection();
    }, delayMs);
  }

  async function openConnection() {
    request = new AbortController();
    const { signal } = request;
    resetIdleTimer();
    // A network error and a stream that the server ended both lead to a reconnection.
    await readEvents(signal).catch((error) => {
      if (!signal.aborted) logError('support.eventStream', error);
    });
    clearTimeout(idleTimer);
    if (!isClosed) scheduleReconnect();
  }

  void openConnection();
  return function closeStream() {
    isClosed = true;
    clearTimeout(retryTimer);
    request?.abort();
  };
}
