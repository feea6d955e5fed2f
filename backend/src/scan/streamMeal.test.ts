import { FREE_RETRIES } from '@mesura/core/limits';
import { CHICKEN, RICE } from '@mesura/core/recognition/testing/fixtures';
import { formOf } from '../../../tests/support/apiUser';
import { createProUser, setUpBackend, waitUntil } from '../testing/fixtures';
import { createImage } from './testing/images';

const ACCEPT_STREAM = { accept: 'text/event-stream' };
const MEAL_REPLY = JSON.stringify({ items: [RICE, CHICKEN], mealName: 'Lunch' });
const TEXT_WITH_ONE_ITEM = `{"items":[${JSON.stringify(RICE)},{"name":"Chi`;
const CUT_OFF_REPLY = { text: TEXT_WITH_ONE_ITEM, cutOff: true };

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

const postScan = (fields = {}, headers = ACCEPT_STREAM) =>
  user.upload('/scan/photo', { photo, requestId: 'scan', ...fields }, headers);
const getUsedScans = async () => (await user.get('/allowance')).json().scans.used;
const parseEvents = ({ body }) =>
  [...body.matchAll(/event: (\w+)\ndata: (.+)\n\n/g)].map(([, name, data]) => ({
    name,
    ...JSON.parse(data),
  }));
const listEventNames = (response) => parseEvents(response).map(({ name }) => name);

describe('events', () => {
  test('are the items and then the reply of an unstreamed scan', async () => {
    const reply = (await postScan({}, {})).json();
    expect(parseEvents(await postScan())).toEqual([
      { name: 'item', index: 0, item: reply.items[0] },
      { name: 'item', index: 1, item: reply.items[1] },
      { name: 'reply', ...reply },
    ]);
  });

  test('are the same if the provider cannot stream', async () => {
    backend.model.queue({ text: MEAL_REPLY, ignoresStream: true });
    expect(listEventNames(await postScan())).toEqual(['item', 'item', 'reply']);
  });

  test('are sent for a description', async () => {
    const subscriber = await createProUser(backend);
    const response = await subscriber.post('/scan/describe', { text: 'Lunch' }, ACCEPT_STREAM);
    expect(listEventNames(response)).toEqual(['item', 'item', 'reply']);
  });

  test.each([
    ['plain JSON', TEXT_WITH_ONE_ITEM],
    ['a fence', `Here it is:\n\`\`\`json\n${TEXT_WITH_ONE_ITEM}`],
    ['a bare array', TEXT_WITH_ONE_ITEM.replace('{"items":', '')],
    [
      'reasoning that drafts other JSON',
      `<think>${JSON.stringify({ items: [CHICKEN] })}</think>\n${TEXT_WITH_ONE_ITEM}`,
    ],
  ])('keep the completed item of a reply cut off after %s', async (_, text) => {
    backend.model.queue({ text, cutOff: true });
    expect(parseEvents(await postScan())).toMatchObject([
      { name: 'item', item: { name: 'White rice' } },
      { name: 'error', status: 502, code: 'ai_unusable' },
    ]);
  });

  test('replace an item that a repeated food is merged into', async () => {
    backend.model.queue(JSON.stringify({ items: [RICE, RICE] }));
    expect(parseEvents(await postScan())).toMatchObject([
      { index: 0, item: { grams: 200 } },
      { index: 0, item: { grams: 400 } },
      { name: 'reply' },
    ]);
  });

  test('stop before an invalid item', async () => {
    backend.model.queue(JSON.stringify({ items: [RICE, { ...CHICKEN, grams: 90_000 }, CHICKEN] }));
    expect(listEventNames(await postScan())).toEqual(['item', 'error']);
  });
});

describe('an item with alternatives', () => {
  const EXTRA = { inedibleG: 0, share: 0.5, amountStated: false, nutrientsStated: false };
  const alternatives = [{ name: 'Couscous', kcal: 224, proteinG: 8, carbsG: 46, fatG: 0.3 }];
  const buildReply = (extra) => {
    const fields = { generic: null, kind: 'grain', point: null, count: null, unit: null };
    return JSON.stringify({ items: [{ ...RICE, ...fields, addedFatG: 0, extra }] });
  };

  test('is sent with its final figures before them, and again with them', async () => {
    backend.model.queue(buildReply({ ...EXTRA, alternatives }));
    const [early, complete, reply] = parseEvents(await postScan({ note: 'I ate half' }));
    expect(complete.item).toMatchObject({ share: 0.5, alternatives: [{ name: 'Couscous' }] });
    expect(early).toEqual({ ...complete, item: { ...complete.item, alternatives: undefined } });
    expect(reply.items).toEqual([complete.item]);
  });

  test('is sent once if they are empty', async () => {
    backend.model.queue(buildReply({ ...EXTRA, alternatives: [] }));
    expect(listEventNames(await postScan())).toEqual(['item', 'reply']);
  });

  test('is not sent while its share is still to come', async () => {
    const text = buildReply({ alternatives, ...EXTRA });
    backend.model.queue({ text: text.slice(0, text.indexOf('"share"')), cutOff: true });
    expect(await postScan({ note: 'I ate half' })).toMatchObject({ statusCode: 502 });
  });
});

describe('allowance', () => {
  test('is used when the first item is sent, while the model is still writing', async () => {
    backend.model.queue({ text: TEXT_WITH_ONE_ITEM, streamEnd: 'hang' });
    const response = await fetch(`${backend.url}/scan/photo`, {
      method: 'POST',
      headers: { ...ACCEPT_STREAM, authorization: `Bearer ${user.token}` },
      body: formOf({ photo }),
    });
    await waitUntil(async () => (await getUsedScans()) === 1);
    await response.body.cancel();
    expect(await getUsedScans()).toBe(1);
  });

  test.each([
    ['a cut-off', { text: '{"items":[{"name":"Ri', cutOff: true }, 502],
    ['an invalid item', JSON.stringify({ items: [{ ...RICE, grams: 90_000 }, CHICKEN] }), 502],
    ['no food', '{"items":[]}', 422],
  ])('is not used after %s before the first item', async (_, reply, statusCode) => {
    backend.model.queue(reply);
    expect(await postScan()).toMatchObject({ statusCode });
    expect(await getUsedScans()).toBe(0);
  });

  test.each([
    [FREE_RETRIES, 1],
    [FREE_RETRIES + 1, 2],
  ])('counts a broken stream and %i retries as %i', async (retryCount, expectedCount) => {
    backend.model.always(CUT_OFF_REPLY);
    for (let index = 0; index <= retryCount; index++) await postScan();
    expect(await getUsedScans()).toBe(expectedCount);
  });
});
