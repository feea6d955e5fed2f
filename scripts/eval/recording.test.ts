import { mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { ModelError } from '@mesura/backend/ai/model';
import { readModelSettings } from '@mesura/backend/settings';
import { startScriptedModel } from '@mesura/dev-backend/model/index';
import { loadModelSettings } from '../cli';
import { openRecording } from './recording';
import { openRecordingFromArguments } from './recordingArguments';
import { readRequests } from './recordingFiles';

jest.mock('../cli', () => ({ ...jest.requireActual('../cli'), loadModelSettings: jest.fn() }));

let directory;
beforeEach(() => {
  directory = mkdtempSync(path.join(tmpdir(), 'mesura-recording-'));
});
afterEach(() => rmSync(directory, { recursive: true }));

const buildRequest = (text, fields = {}) => ({
  system: 'Instructions',
  schema: { name: 'answer', json: { type: 'object' } },
  turns: [{ role: 'user', text }],
  maxTokens: 100,
  ...fields,
});
const REQUESTS = [buildRequest('First'), buildRequest('Second')];
const sendRequest = (request, ask) => ask(request);

const runRequests = (requests, options?) =>
  openRecording(directory, options).runCases(requests, sendRequest);

async function exportRequests(requests) {
  await expect(runRequests(requests)).rejects.toThrow('lack a reply');
  return readRequests(directory);
}

const writeReply = (fileName, reply) =>
  writeFileSync(path.join(directory, 'replies', fileName), JSON.stringify(reply));

describe('offline', () => {
  test('writes each request once across runs', async () => {
    await exportRequests(REQUESTS);
    const requests = await exportRequests(REQUESTS);
    expect(requests.map(({ turns }) => turns[0].text)).toEqual(['First', 'Second']);
  });

  test.each(['prompts', 'schemas'])('requests share one file in %s', async (subdirectory) => {
    await exportRequests(REQUESTS);
    expect(readdirSync(path.join(directory, subdirectory))).toHaveLength(1);
  });

  test('writes the photo unchanged', async () => {
    const photo = Buffer.from([0xff, 0xd8, 0xff]);
    const [request] = await exportRequests([buildRequest('First', { photos: [photo] })]);
    expect(readFileSync(path.join(directory, request.photo))).toEqual(photo);
  });

  test('reads text and JSON replies from several files', async () => {
    const [first, second] = await exportRequests(REQUESTS);
    writeReply('b.jsonl', { id: first.id, reply: 'Text' });
    writeReply('a.jsonl', { id: second.id, reply: { kcal: 1 } });
    expect(await runRequests(REQUESTS)).toEqual(['Text', '{"kcal":1}']);
  });

  test('returns no results while a case lacks its reply', async () => {
    const [{ id }] = await exportRequests(REQUESTS);
    writeReply('a.jsonl', { id, reply: 'Text' });
    await expect(runRequests(REQUESTS)).rejects.toThrow('1 of 2 cases lack a reply');
  });

  test('does not reuse a reply after the prompt changes', async () => {
    const [{ id }] = await exportRequests([buildRequest('First')]);
    writeReply('a.jsonl', { id, reply: 'Text' });
    expect(await exportRequests([buildRequest('First', { system: 'Changed' })])).toHaveLength(2);
  });

  test('rejects two replies to one request', async () => {
    const [{ id }] = await exportRequests(REQUESTS);
    writeReply('a.jsonl', { id, reply: 'One' });
    writeReply('b.jsonl', { id, reply: 'Two' });
    expect(() => openRecording(directory)).toThrow(`b.jsonl: expected one reply for id "${id}"`);
  });

  test('names the line of a malformed reply', async () => {
    const [{ id }] = await exportRequests(REQUESTS);
    writeReply('a.jsonl', { id, answer: 'Text' });
    expect(() => openRecording(directory)).toThrow(/a.jsonl:1: .*"reply"/);
  });
});

describe('with a live model', () => {
  test('resumes without repeating completed requests', async () => {
    const askLiveModel = jest.fn().mockResolvedValue('Later');
    askLiveModel.mockResolvedValueOnce('Earlier');
    askLiveModel.mockRejectedValueOnce(new ModelError('unavailable'));
    await expect(runRequests(REQUESTS, { askLiveModel })).rejects.toThrow('unavailable');
    expect(await runRequests(REQUESTS, { askLiveModel })).toEqual(['Earlier', 'Later']);
  });

  test('replays a refusal as a refusal', async () => {
    const askLiveModel = jest.fn().mockRejectedValue(new ModelError('refusal'));
    await expect(runRequests(REQUESTS, { askLiveModel })).rejects.toThrow(ModelError);
    await expect(runRequests(REQUESTS)).rejects.toMatchObject({ kind: 'refusal' });
  });

  test('a retry within a case gets a new reply', async () => {
    const askLiveModel = jest.fn().mockResolvedValueOnce('One').mockResolvedValueOnce('Two');
    const results = await openRecording(directory, { askLiveModel }).runCases(
      [buildRequest('First')],
      async (request, ask) => [await ask(request), await ask(request)],
    );
    expect(results).toEqual([['One', 'Two']]);
  });

  test('reports progress after each case', async () => {
    const onProgress = jest.fn();
    await runRequests(REQUESTS, { askLiveModel: async () => 'Text', onProgress });
    expect(onProgress.mock.calls.map((call) => call.join('/'))).toEqual(['1/2', '2/2']);
  });

  test('does not reuse the cached replies of another model', async () => {
    jest.spyOn(console, 'log').mockImplementation();
    jest.spyOn(console, 'error').mockImplementation();
    const server = await startScriptedModel();
    server.always('Text');
    for (const name of ['first', 'second']) {
      loadModelSettings.mockReturnValue(readModelSettings({ ...server.env, AI_MODEL: name }));
      await openRecordingFromArguments({ cache: directory }).runCases(REQUESTS, sendRequest);
    }
    await server.close();
    expect(server.requests).toHaveLength(4);
  });
});
