import { FREE_FIXES } from '@mesura/core/limits';
import { NOTE_MAX_LENGTH, PHOTO_MAX_BYTES } from '@mesura/core/recognition/limits';
import { CHICKEN, RICE, UNLISTED_DISH } from '@mesura/core/recognition/testing/fixtures';
import sharp from 'sharp';
import { dumpDatabase, setUpBackend } from '../testing/fixtures';
import { createImage } from './testing/images';

const MEAL_REPLY = JSON.stringify({ items: [RICE, CHICKEN] });
const PORK = {
  id: 'a',
  name: 'Pork',
  grams: 100,
  per100g: { kcal: 240, proteinG: 27, carbsG: 0, fatG: 14 },
};

const getBackend = setUpBackend();
let backend;
let user;
let photo: Buffer;

beforeEach(async () => {
  backend = getBackend();
  backend.model.always(MEAL_REPLY);
  user = await backend.guest();
  photo = await createImage().jpeg().toBuffer();
});

const postScan = (fields = {}, headers = {}) =>
  user.upload('/scan/photo', { photo, ...fields }, headers);
const postFix = (words: string) => postScan({ fix: JSON.stringify({ words, items: [PORK] }) });
const getUsedScans = async () => (await user.get('/allowance')).json().scans.used;

describe('POST /scan/photo', () => {
  test.each([
    ['the minimal shape', MEAL_REPLY],
    ['fenced JSON', `Here it is:\n\`\`\`json\n${MEAL_REPLY}\n\`\`\``],
    ['a bare array', JSON.stringify([RICE, CHICKEN])],
    ['confidence as a word', MEAL_REPLY.replaceAll('0.9', '"high"')],
    ['numbers as strings', MEAL_REPLY.replace(/:([\d.]+)/g, ':"$1"')],
  ])('returns the items of a reply in %s', async (_, reply) => {
    backend.model.queue(reply);
    expect((await postScan()).json().items).toMatchObject([
      { name: 'White rice', grams: 200, kcal: 260, confidence: 0.9 },
      { name: 'Chicken breast', grams: 100, kcal: 165, proteinG: 31, carbsG: 0, fatG: 3.6 },
    ]);
  });

  test('calls the model once', async () => {
    await postScan();
    expect(backend.model.requests).toHaveLength(1);
  });

  test('uses one scan of the allowance', async () => {
    await postScan();
    expect(await getUsedScans()).toBe(1);
  });

  test('sends the prepared photo to the model', async () => {
    await postScan({ photo: await createImage(2048, 1024).png().toBuffer() });
    const metadata = await sharp(backend.model.requests[0].photos[0]).metadata();
    expect(metadata).toMatchObject({ format: 'jpeg', width: 1024 });
  });

  test('asks for names in the request’s language', async () => {
    await postScan({}, { 'accept-language': 'es-MX' });
    expect(JSON.parse(backend.model.requests[0].turns[0].text)).toEqual({ language: 'Spanish' });
  });

  test('leaves a weight in the note to the model', async () => {
    expect((await postScan({ note: '70 g rice, dry' })).json().items[0].grams).toBe(200);
  });

  test('writes neither the note nor the reply to the database or the log', async () => {
    await postScan({ note: 'birthday dinner' });
    const storedText = (await dumpDatabase(backend.db)) + JSON.stringify(backend.log.lines);
    expect(storedText).not.toMatch(/birthday|White rice/);
  });

  describe.each([
    ['no food', '{"items":[]}', 422, 'no_food'],
    ['prose', 'A lovely plate of rice.', 502, 'ai_unusable'],
    ['another shape', '{"foods":[{"name":"Rice"}]}', 502, 'ai_unusable'],
    ['a refusal', { refusal: 'I cannot help with that.' }, 502, 'ai_unusable'],
    ['a cut-off reply', { text: MEAL_REPLY.slice(0, 130), cutOff: true }, 502, 'ai_unusable'],
    ['9000 g', JSON.stringify({ items: [{ ...UNLISTED_DISH, grams: 9000 }] }), 502, 'ai_unusable'],
    ['HTTP 429', { status: 429 }, 503, 'ai_unavailable'],
  ])('when the model returns %s', (_, reply, expectedStatus, expectedCode) => {
    beforeEach(() => backend.model.queue(reply));

    test(`responds ${expectedStatus} ${expectedCode}`, async () => {
      const response = await postScan();
      expect([response.statusCode, response.json().code]).toEqual([expectedStatus, expectedCode]);
    });

    test('uses no scan', async () => {
      await postScan();
      expect(await getUsedScans()).toBe(0);
    });
  });

  test.each([
    ['a file that is not an image', 415, { photo: Buffer.from('hello') }],
    ['a file over 15 MB', 413, { photo: Buffer.alloc(PHOTO_MAX_BYTES + 1) }],
    ['a note over the length limit', 400, { note: 'a'.repeat(NOTE_MAX_LENGTH + 1) }],
    ['a malformed fix', 400, { fix: '{"words":' }],
  ])('rejects %s with %d before calling the model', async (_, expectedStatus, fields) => {
    const response = await postScan(fields);
    expect([response.statusCode, backend.model.requests.length]).toEqual([expectedStatus, 0]);
  });
});

describe('POST /scan/photo with a fix', () => {
  beforeEach(() => backend.model.always(JSON.stringify({ change: [{ id: 1, item: CHICKEN }] })));

  test('returns the client’s id for a continued item', async () => {
    expect((await postFix('it is chicken')).json().items).toMatchObject([{ id: 'a' }]);
  });

  test.each([
    [FREE_FIXES, 1],
    [FREE_FIXES + 1, 2],
  ])('charges a scan and %d fixes as %d', async (fixCount, expectedScans) => {
    backend.model.queue(MEAL_REPLY);
    await postScan();
    for (let index = 0; index < fixCount; index++) await postFix(`correction ${index}`);
    expect(await getUsedScans()).toBe(expectedScans);
  });

  test('a fix that changes nothing does not use an included fix', async () => {
    backend.model.queue(MEAL_REPLY, '{"change":[]}');
    await postScan();
    for (let index = 0; index <= FREE_FIXES; index++) await postFix(`correction ${index}`);
    expect(await getUsedScans()).toBe(1);
  });

  test('answers a fix whose items have no nutrients', async () => {
    const items = [{ id: 'a', name: 'Pork', grams: 100, edited: false }];
    const response = await postScan({ fix: JSON.stringify({ words: 'chicken', items }) });
    expect(response.json().items).toMatchObject([{ id: 'a', name: 'Chicken breast', kcal: 165 }]);
  });
});

describe('POST /scan/describe', () => {
  const postDescription = () => user.post('/scan/describe', { text: 'rice with chicken' });

  test('responds 403 without Pro', async () => {
    expect((await postDescription()).statusCode).toBe(403);
  });

  test('returns the described items to a subscriber', async () => {
    await backend.store.subscribe(backend.app, user.token);
    expect((await postDescription()).json().items).toMatchObject([
      { name: 'White rice', grams: 200 },
      { name: 'Chicken breast', grams: 100 },
    ]);
  });
});
