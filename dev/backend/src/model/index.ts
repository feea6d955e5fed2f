import { EventEmitter, once } from 'node:events';
import {
  createServer,
  type IncomingHttpHeaders,
  type IncomingMessage,
  type ServerResponse,
} from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';
import { setTimeout as sleep } from 'node:timers/promises';
import { loadCatalogue } from '@mesura/backend/foodLibrary';
import { checkInScripts } from './checkInScripts';
import { coachScripts } from './coachScripts';
import { ideaScripts } from './ideaScripts';
import { labelScripts } from './labelScripts';
import { mealScripts } from './mealScripts';
import { notificationScripts } from './notificationScripts';
import type { Script, ScriptedRequest } from './script';
import { streamCompletion, type StreamOptions } from './streamCompletion';
import { completionOf, readChatRequest } from './wire';

const TRICKLE_MS = 50;
/** Longer than the backend waits for a retry, so that one queued error fails one call. */
const DEFAULT_RETRY_AFTER = '3600';

/** How to answer one request. With no `text` or `refusal`, the scripts write the answer. */
export interface QueuedReply extends StreamOptions {
  text?: string;
  /** Truncates the text to this many characters. */
  maxLength?: number;
  /** Answers a request for a stream with plain JSON. */
  ignoresStream?: boolean;
  cutOff?: boolean;
  refusal?: string;
  /** An HTTP error, as a provider gives for a bad key or too many requests. */
  status?: number;
  /** The Retry-After header that goes with `status`. `null` omits it. */
  retryAfter?: string | null;
  /** Sent in place of a completion. */
  rawBody?: string;
  hang?: boolean;
  /** Sends the headers, then spaces without end. */
  trickle?: boolean;
  delayMs?: number;
  /** Holds the answer until this resolves. */
  until?: Promise<unknown>;
}

/** Computes a reply from the JSON body of its request. */
export type ReplyRule = (body: unknown) => QueuedReply;

type Received = ScriptedRequest & { body: unknown; headers: IncomingHttpHeaders };

export async function runScripts(request: ScriptedRequest) {
  for (const script of [
    ...labelScripts,
    ...notificationScripts,
    ...checkInScripts,
    ...coachScripts,
    ...ideaScripts,
    ...mealScripts,
  ]) {
    const text = await script(request);
    if (text !== undefined) return text;
  }
  return undefined;
}

/**
 * A Chat Completions server on loopback. It answers as a test tells it to, otherwise with
 * `findRecordedReply`, otherwise from the scripts.
 */
export async function startScriptedModel(findRecordedReply?: Script, tokensPerSecond?: number) {
  // The scripts check diets by catalogue name, and the backend may run in another process.
  await loadCatalogue();
  const queued: QueuedReply[] = [];
  const requests: Received[] = [];
  const arrivals = new EventEmitter();
  let usual: QueuedReply | ReplyRule = {};

  async function resolveText(request: ScriptedRequest, { text, refusal, maxLength }: QueuedReply) {
    if (refusal) return text;
    const fullText = text ?? (await findRecordedReply?.(request)) ?? (await runScripts(request));
    return fullText?.slice(0, maxLength);
  }

  async function answer(incoming: IncomingMessage, response: ServerResponse) {
    const body = await json(incoming);
    const request = readChatRequest(body);
    const reply = queued.shift() ?? (typeof usual === 'function' ? usual(body) : usual);
    requests.push({ ...request, body, headers: incoming.headers });
    arrivals.emit('request');

    if (reply.hang) return;
    await Promise.all([reply.until, sleep(reply.delayMs ?? 0, undefined, { ref: false })]);
    const isCompletion = !reply.status && !reply.trickle && reply.rawBody === undefined;
    if (isCompletion && (body as { stream?: boolean }).stream && !reply.ignoresStream) {
      return streamCompletion(response, {
        tokensPerSecond,
        ...reply,
        text: await resolveText(request, reply),
      });
    }
    const { retryAfter = DEFAULT_RETRY_AFTER } = reply;
    if (reply.status && retryAfter !== null) response.setHeader('retry-after', retryAfter);
    response.writeHead(reply.status ?? 200, { 'content-type': 'application/json' });
    while (reply.trickle && !response.destroyed) {
      response.write(' ');
      await sleep(TRICKLE_MS);
    }
    if (reply.rawBody !== undefined) response.end(reply.rawBody);
    else if (reply.status) response.end(JSON.stringify({ error: { message: 'Scripted error' } }));
    else response.end(completionOf({ ...reply, text: await resolveText(request, reply) }));
  }

  const server = createServer((incoming, response) => {
    answer(incoming, response).catch((error: unknown) => {
      if (incoming.complete) console.error('The scripted model failed:', error);
      response.destroy();
    });
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const asReply = (reply: QueuedReply | string) =>
    typeof reply === 'string' ? { text: reply } : reply;

  return {
    /** The settings that point a backend here. */
    env: {
      AI_BASE_URL: `http://127.0.0.1:${(server.address() as AddressInfo).port}/v1`,
      AI_MODEL: 'scripted',
    },
    requests,
    /** Answers for the next requests, in order. A string is the reply's text. */
    queue: (...replies: (QueuedReply | string)[]) => void queued.push(...replies.map(asReply)),
    /** The answer whenever nothing is queued. */
    always: (reply: QueuedReply | string) => void (usual = asReply(reply)),
    /** Computes the answer whenever nothing is queued. */
    applyRule: (rule: ReplyRule) => void (usual = rule),
    async untilAsked(count = 1) {
      while (requests.length < count) await once(arrivals, 'request');
    },
    reset() {
      usual = {};
      queued.length = 0;
      requests.length = 0;
    },
    async close() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
