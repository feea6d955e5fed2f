import { once } from 'node:events';
import { createServer } from 'node:http';
import { startScriptedModel } from '@mesura/dev-backend/model/index';
import type { ModelRequest } from '../ai/model';
import { ClientDisconnectedError } from '../http/ClientDisconnectedError';
import { readModelSettings } from '../settings';
import { createChatModel } from './chatCompletions';

const REQUEST: ModelRequest = {
  system: 'Instructions',
  turns: [{ role: 'user', text: 'Question' }],
  schema: { name: 'answer', json: { type: 'object' } },
  maxTokens: 100,
};

let server: Awaited<ReturnType<typeof startScriptedModel>>;
beforeEach(async () => {
  server = await startScriptedModel();
  server.always('Answer');
});
afterEach(() => server.close());

function callModel({ env = {}, request = REQUEST, signal = new AbortController().signal } = {}) {
  return createChatModel(readModelSettings({ ...server.env, ...env })).complete(request, signal);
}

describe('request', () => {
  test.each([
    ['secret', 'Bearer secret'],
    [undefined, undefined],
  ])('AI_API_KEY %s sends Authorization %s', async (apiKey, expectedHeader) => {
    await callModel({ env: { AI_API_KEY: apiKey } });
    expect(server.requests[0]!.headers.authorization).toBe(expectedHeader);
  });

  test('sends the photo unchanged', async () => {
    const photo = Buffer.from([0xff, 0xd8, 0xff]);
    await callModel({ request: { ...REQUEST, photos: [photo] } });
    expect(server.requests[0]!.photos).toEqual([photo]);
  });

  test('a text that quotes the JSON of a photo URL does not receive the photo', async () => {
    const system = '¿Qué es {"url":"data:image/jpeg;base64,"}?';
    const photo = Buffer.from([0xff, 0xd8, 0xff]);
    await callModel({ request: { ...REQUEST, system, photos: [photo] } });
    expect(server.requests[0]).toMatchObject({ system, photos: [photo] });
  });

  test.each([3, 4, 5])(
    'sends the Content-Length of a body with two %i-byte photos',
    async (size) => {
      await callModel({
        request: {
          ...REQUEST,
          system: '¿Qué es?',
          photos: [Buffer.alloc(size), Buffer.alloc(size)],
        },
      });
      const { headers, body } = server.requests[0]!;
      expect(Number(headers['content-length'])).toBe(Buffer.byteLength(JSON.stringify(body)));
    },
  );

  test('sends only the configured token cap field, including reasoning tokens', async () => {
    await callModel({ env: { AI_TOKEN_CAP_FIELD: 'max_tokens', AI_REASONING_TOKENS: '50' } });
    expect(server.requests[0]!.body).toMatchObject({ max_tokens: 150 });
    expect(server.requests[0]!.body).not.toHaveProperty('max_completion_tokens');
  });

  test.each([
    [
      'json_schema',
      {
        type: 'json_schema',
        json_schema: { name: 'answer', strict: true, schema: { type: 'object' } },
      },
    ],
    ['json_object', { type: 'json_object' }],
    ['none', undefined],
  ])('AI_SCHEMA_MODE %s sets response_format', async (mode, expectedFormat) => {
    await callModel({ env: { AI_SCHEMA_MODE: mode } });
    expect(server.requests[0]!.body.response_format).toEqual(expectedFormat);
  });
});

describe('response', () => {
  test('removes a reasoning block', async () => {
    server.always('<think>Reasoning</think>\nAnswer');
    expect(await callModel()).toBe('Answer');
  });

  test.each([401, 429, 500])('provider status %i becomes a 503', async (status) => {
    server.always({ status });
    await expect(callModel()).rejects.toMatchObject({ status: 503, code: 'ai_unavailable' });
  });

  test('stops reading a reply at the size limit', async () => {
    server.always('a'.repeat(2_000_000));
    await expect(callModel()).rejects.toMatchObject({
      kind: 'unusable',
      cause: { code: 'UND_ERR_RES_EXCEEDED_MAX_SIZE' },
    });
  });

  test.each([
    ['a truncated reply', { text: 'Ans', cutOff: true }],
    ['a refusal', { refusal: 'No.' }],
    ['blank content', { text: ' ' }],
    ['no choices', { rawBody: '{"choices":[]}' }],
  ])('%s is unusable', async (_description, reply) => {
    server.always(reply);
    await expect(callModel()).rejects.toMatchObject({ code: 'ai_unusable' });
  });

  test.each([
    ['message.refusal', { refusal: 'No.' }],
    [
      'a filtered reply',
      { rawBody: '{"choices":[{"finish_reason":"content_filter","message":{}}]}' },
    ],
    ...['content_filter: PROHIBITED_CONTENT', 'SAFETY', 'refusal'].map((reason) => [
      `finish_reason "${reason}" without a message`,
      { rawBody: JSON.stringify({ choices: [{ finish_reason: reason }] }) },
    ]),
    ['a filtered prompt', { status: 400, rawBody: '{"error":{"code":"content_filter"}}' }],
  ])('%s is a refusal', async (_description, reply) => {
    server.always(reply);
    await expect(callModel()).rejects.toMatchObject({ kind: 'refusal' });
  });

  test.each([
    ['headers', { hang: true }],
    ['body', { trickle: true }],
  ])('the abort signal ends the wait for the response %s', async (_part, reply) => {
    server.always(reply);
    const signal = AbortSignal.timeout(200);
    await expect(callModel({ signal })).rejects.toMatchObject({ code: 'ai_timeout' });
  });
});

describe('retry', () => {
  test.each([429, 500, 529])('status %i is retried', async (status) => {
    server.queue({ status, retryAfter: '0' });
    expect(await callModel()).toBe('Answer');
  });

  test('an HTML error page without Retry-After is retried', async () => {
    server.queue({ status: 502, retryAfter: null, rawBody: '<html>Bad gateway</html>' });
    expect(await callModel()).toBe('Answer');
  });

  test('sends the photo again', async () => {
    const photo = Buffer.from([0xff, 0xd8, 0xff]);
    server.queue({ status: 503, retryAfter: '0' });
    await callModel({ request: { ...REQUEST, photos: [photo] } });
    expect(server.requests[1]!.photos).toEqual([photo]);
  });

  test.each([
    ['a persistent 503', 2, { status: 503 }],
    ['a 400', 1, { status: 400 }],
    ['a 401', 1, { status: 401 }],
    ['a Retry-After of a minute', 1, { status: 429, retryAfter: '60' }],
  ])('%s fails after %i request(s)', async (_description, expectedCount, reply) => {
    server.always({ retryAfter: '0', ...reply });
    await expect(callModel()).rejects.toMatchObject({ kind: 'unavailable' });
    expect(server.requests).toHaveLength(expectedCount);
  });

  test('the timeout ends the wait for Retry-After', async () => {
    server.queue({ status: 429, retryAfter: '10' });
    const signal = AbortSignal.timeout(1000);
    await expect(callModel({ signal })).rejects.toMatchObject({ kind: 'timeout' });
  });
});

test("a client's disconnect is a cancellation, not a timeout", async () => {
  server.always({ hang: true });
  const controller = new AbortController();
  const reply = callModel({ signal: controller.signal });
  await server.untilAsked();
  controller.abort(new ClientDisconnectedError());
  await expect(reply).rejects.toMatchObject({ kind: 'cancelled', status: 499 });
});

test('a provider that resets the connection during a photo is unavailable', async () => {
  const provider = createServer((request) => request.destroy());
  await once(provider.listen(0, '127.0.0.1'), 'listening');
  const env = { AI_BASE_URL: `http://127.0.0.1:${provider.address().port}` };

  const reply = callModel({ env, request: { ...REQUEST, photos: [Buffer.alloc(5_000_000)] } });

  await expect(reply.finally(() => provider.close())).rejects.toMatchObject({
    kind: 'unavailable',
  });
});
