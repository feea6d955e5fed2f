import { cpSync, mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { buildLabelRequest } from '@mesura/backend/label/prompt';
import { buildMealRequest } from '@mesura/backend/scan/prompt';
import { MEAL_REPLY } from '@mesura/backend/testing/meteredCalls';
import sharp from 'sharp';
import { openRecording } from '../../../../scripts/eval/recording';
import { startTestBackend } from '../../../../tests/support/backend';
import { getPlateImagePath } from '../plates/images';
import { loadReplay } from './loadReplay';

let directory;
beforeEach(() => {
  directory = mkdtempSync(path.join(tmpdir(), 'mesura-replay-'));
});
afterEach(() => rmSync(directory, { recursive: true }));

const encodePlate = (id, height = 500) =>
  sharp(getPlateImagePath(id)).resize({ height }).jpeg({ quality: 70 }).toBuffer();

const findReply = async (request, replayPath = directory) =>
  (await loadReplay(replayPath)).findReply(request);

describe('a recording', () => {
  const buildTextRequest = (system, text) => ({ system, turns: [{ role: 'user', text }] });

  beforeEach(async () => {
    const photo = await encodePlate('bowl', 900);
    const replies = new Map([
      [{ ...buildTextRequest('', 'Estimate the totals.'), photo }, 'baseline'],
      [buildMealRequest({ language: 'en' }, photo), 'bowl'],
      [buildMealRequest({ language: 'en', note: 'half' }, photo), 'half a bowl'],
      [buildMealRequest({ language: 'en' }, await encodePlate('eggs', 900)), 'eggs'],
      [buildTextRequest('English', 'Question'), 'Answer'],
      [buildTextRequest('Spanish', 'Question'), 'Respuesta'],
    ]);
    const askLiveModel = async (request) => replies.get(request);
    const recording = openRecording(directory, { askLiveModel });
    await recording.runCases([...replies.keys()], (request, ask) => ask(request));
  });

  test.each([
    ['bowl', { language: 'en' }, 'bowl'],
    ['eggs', { language: 'en' }, 'eggs'],
    ['bowl', { language: 'es' }, 'bowl'],
    ['bowl', { language: 'en', note: 'half' }, 'half a bowl'],
    ['pasta', { language: 'en' }, undefined],
  ])('answers a re-encoded photo of %s and %j with %j', async (plateId, input, expected) => {
    expect(await findReply(buildMealRequest(input, await encodePlate(plateId)))).toBe(expected);
  });

  test('does not answer a label reading with the scan of the same photo', async () => {
    expect(await findReply(buildLabelRequest(await encodePlate('bowl')))).toBeUndefined();
  });

  test('prefers the reply to the same system prompt', async () => {
    expect(await findReply(buildTextRequest('Spanish', 'Question'))).toBe('Respuesta');
  });

  test('does not answer a text that was not recorded', async () => {
    expect(await findReply(buildTextRequest('English', 'Other'))).toBeUndefined();
  });
});

describe('photos with replies named after them', () => {
  function writeReply(fileName, reply) {
    const replyPath = path.join(directory, 'replies', fileName);
    writeFileSync(replyPath, JSON.stringify(reply));
    return replyPath;
  }

  beforeEach(() => {
    mkdirSync(path.join(directory, 'replies'));
    cpSync(getPlateImagePath('bowl'), path.join(directory, 'photos/lunch.jpg'));
  });

  test('the backend answers a scan with the recorded reply', async () => {
    writeReply('a.jsonl', { id: 'lunch', reply: JSON.parse(MEAL_REPLY) });
    const backend = await startTestBackend({ replay: await loadReplay(directory) });
    const user = await backend.guest();
    const response = await user.upload('/scan/photo', { photo: await encodePlate('bowl') });
    await backend.close();
    expect(response.json().items).toMatchObject([{ name: 'Rice', grams: 100 }]);
  });

  test('the path of one reply file selects it', async () => {
    writeReply('a.jsonl', { id: 'lunch', reply: 'first' });
    const replyPath = writeReply('b.jsonl', { id: 'lunch', reply: 'second' });
    const request = buildMealRequest({ language: 'en' }, await encodePlate('bowl'));
    expect(await findReply(request, replyPath)).toBe('second');
  });

  test('rejects replies that name no photo', async () => {
    writeReply('a.jsonl', { id: 'dinner', reply: 'first' });
    await expect(loadReplay(directory)).rejects.toThrow('expected at least one reply');
  });
});
