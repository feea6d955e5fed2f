import { Readable } from 'node:stream';
import { startScriptedModel } from '@mesura/dev-backend/model/index';
import { readModelSettings } from '../settings';
import { createChatModel } from './chatCompletions';
import { readCompletionStream } from './chatCompletionsStream';

const REQUEST = { system: '', turns: [{ role: 'user', text: 'Question' }], maxTokens: 100 };

let server;
let model;
beforeEach(async () => {
  server = await startScriptedModel();
  model = createChatModel(readModelSettings(server.env));
});
afterEach(() => server.close());

const streamReply = (onText = () => undefined) =>
  model.complete(REQUEST, new AbortController().signal, onText);
const rejectStreams = ({ stream }) => (stream ? { status: 400 } : { text: 'Answer' });
const encodeEvents = (...chunks) =>
  Buffer.from(chunks.map((chunk) => `data: ${JSON.stringify(chunk)}\n\n`).join(''));

test('passes on each delta', async () => {
  const deltas = [];
  server.queue('Answer');
  await streamReply((delta) => deltas.push(delta));
  expect(deltas).toEqual(['Ans', 'wer']);
});

test('accepts a stream of over 1 MiB whose text is shorter', async () => {
  const text = 'a'.repeat(60_000);
  server.queue(text);
  expect(await streamReply()).toBe(text);
});

test.each([
  [{ text: 'Answ', cutOff: true }, 'unusable'],
  [{ refusal: 'No.' }, 'refusal'],
  [{ text: 'Answ', streamEnd: 'disconnect' }, 'unavailable'],
])('the streamed reply %j fails as %s', async (reply, kind) => {
  server.queue(reply);
  await expect(streamReply()).rejects.toMatchObject({ kind });
});

test('reads the JSON of a provider that ignores `stream`', async () => {
  server.queue({ text: 'Answer', ignoresStream: true });
  expect(await streamReply()).toBe('Answer');
});

test('stops sending `stream` to a provider that rejects it', async () => {
  server.applyRule(rejectStreams);
  expect([await streamReply(), await streamReply()]).toEqual(['Answer', 'Answer']);
  expect(server.requests.map(({ body }) => body.stream)).toEqual([true, undefined, undefined]);
});

test('keeps streaming after a request that is rejected either way', async () => {
  server.queue({ status: 400 }, { status: 400 }, 'Answer');
  await expect(streamReply()).rejects.toMatchObject({ kind: 'unavailable' });
  await streamReply();
  expect(server.requests.at(-1).body.stream).toBe(true);
});

describe('readCompletionStream', () => {
  const readChunks = (chunks, maxTextLength = 100) =>
    readCompletionStream(Readable.from(chunks), maxTextLength, () => undefined);
  const PINEAPPLE = { choices: [{ delta: { content: 'Piña' } }] };

  test('decodes a character that is split across network chunks', async () => {
    const bytes = [...encodeEvents({ choices: [] }, PINEAPPLE)].map((byte) => Buffer.of(byte));
    expect((await readChunks(bytes)).choices[0].message.content).toBe('Piña');
  });

  test('rejects an error chunk', async () => {
    await expect(
      readChunks([encodeEvents({ error: { code: 'overloaded' } })]),
    ).rejects.toMatchObject({ code: 'overloaded' });
  });

  test('rejects text over maxTextLength', async () => {
    await expect(readChunks([encodeEvents(PINEAPPLE)], 3)).rejects.toMatchObject({
      code: 'UND_ERR_RES_EXCEEDED_MAX_SIZE',
    });
  });
});
