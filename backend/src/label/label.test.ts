import { FREE_DAILY_LABELS } from '@mesura/core/limits';
import { createImage } from '../scan/testing/images';
import { createEmail, setUpBackend } from '../testing/fixtures';

const OATS_PER_100G = { kcal: 379, proteinG: 13, carbsG: 68, fatG: 6.5 };
const OATS_LABEL = {
  name: 'Oats',
  basis: 'per100',
  servingG: 40,
  kilojoules: 1586,
  ...OATS_PER_100G,
};

const getBackend = setUpBackend();
let backend;
let user;
let photo: Buffer;

beforeEach(async () => {
  backend = getBackend();
  user = await backend.guest();
  photo = await createImage().jpeg().toBuffer();
});

const UNWEIGHED_SERVING = { basis: 'perServing', servingG: null };

function postLabel(labelOverrides = {}, fields = {}) {
  backend.model.always(JSON.stringify({ ...OATS_LABEL, ...labelOverrides }));
  return user.upload('/scan/label', { photo, ...fields });
}
const getUsedScans = async () => (await user.get('/allowance')).json().scans.used;

/** Posts labels until one is refused. */
async function countRemainingLabels() {
  let count = 0;
  while ((await postLabel()).statusCode === 200) count += 1;
  return count;
}

test('returns the name, serving size and values of a per-100 g label', async () => {
  expect((await postLabel()).json()).toEqual({
    name: 'Oats',
    servingG: 40,
    per100g: OATS_PER_100G,
  });
});

test('keeps the values of a serving whose weight is unknown', async () => {
  expect((await postLabel(UNWEIGHED_SERVING)).json()).toEqual({
    name: 'Oats',
    servingG: null,
    perServing: OATS_PER_100G,
  });
});

test.each([
  [
    'scales a per-serving label to 100 g',
    { basis: 'perServing', kcal: 150, kilojoules: null, proteinG: 5, carbsG: 27, fatG: 3 },
    { per100g: { kcal: 375, proteinG: 12.5, carbsG: 67.5, fatG: 7.5 } },
  ],
  ['converts a kJ-only label', { kcal: null }, { per100g: { kcal: 379.1 } }],
  ['uses kJ when kcal is 0', { kcal: 0 }, { per100g: { kcal: 379.1 } }],
  [
    'accepts a printed 0 kcal',
    { kcal: 0, kilojoules: null, proteinG: 0, carbsG: 0, fatG: 0 },
    { per100g: { kcal: 0 } },
  ],
  ['keeps a null macro unknown', { fatG: null }, { per100g: { fatG: null } }],
  ['keeps an omitted macro unknown', { fatG: undefined }, { per100g: { fatG: null } }],
  ['parses numbers in strings', { kcal: '379 kcal', fatG: '6,5 g' }, { per100g: OATS_PER_100G }],
  ['drops a serving size under 1 g', { servingG: 0.25 }, { servingG: null }],
  ['drops a blank name', { name: ' ' }, { name: null }],
])('%s', async (_, labelOverrides, expected) => {
  expect((await postLabel(labelOverrides)).json()).toMatchObject(expected);
});

describe.each([
  ['a photo without a label', { basis: 'none' }, 422, 'no_label'],
  ['a label without energy', { kcal: null, kilojoules: null }, 422, 'no_energy'],
  [
    'an unweighed serving without energy',
    { ...UNWEIGHED_SERVING, kcal: null, kilojoules: null },
    422,
    'no_energy',
  ],
  [
    'an unweighed serving with a negative macro',
    { ...UNWEIGHED_SERVING, fatG: -1 },
    422,
    'impossible_values',
  ],
  ['kJ read as kcal', { kcal: 1586, kilojoules: null }, 422, 'impossible_values'],
  ['over 100 g of macros per 100 g', { fatG: 35 }, 422, 'impossible_values'],
  ['a negative macro', { carbsG: -1 }, 422, 'impossible_values'],
  ['0 kcal beside protein and fat', { kcal: 0, kilojoules: null }, 422, 'impossible_values'],
  ['a reply without a basis', { basis: undefined }, 502, 'ai_unusable'],
])('%s', (_, labelOverrides, expectedStatus, expectedCode) => {
  test(`responds ${expectedStatus} ${expectedCode}`, async () => {
    const response = await postLabel(labelOverrides);
    expect([response.statusCode, response.json().code]).toEqual([expectedStatus, expectedCode]);
  });

  test('uses no allowance', async () => {
    await postLabel(labelOverrides);
    expect(await countRemainingLabels()).toBe(10);
  });
});

test('a success uses one of 10 daily labels', async () => {
  await postLabel();
  expect(await countRemainingLabels()).toBe(9);
});

test('a success uses no photo scan', async () => {
  await postLabel();
  expect(await getUsedScans()).toBe(0);
});

test('a retry with the same request id is free', async () => {
  await postLabel({}, { requestId: 'label-1' });
  await postLabel({}, { requestId: 'label-1' });
  expect(await countRemainingLabels()).toBe(9);
});

test('responds with free_limit once the free labels are used', async () => {
  for (let count = 0; count < FREE_DAILY_LABELS; count++) await postLabel();
  expect((await postLabel()).json().reason).toBe('free_limit');
});

test('deleting an account and signing in again keeps the used labels', async () => {
  const email = createEmail();
  user = await backend.signIn(email);
  await postLabel();
  await user.delete('/account');
  user = await backend.signIn(email);
  expect(await countRemainingLabels()).toBe(9);
});

test('a new guest starts with the used labels that the phone reports', async () => {
  const usedToday = { scans: 0, coach: 0, labels: 8 };
  user = backend.as((await backend.as().post('/auth/device', { usedToday })).json().token);
  expect(await countRemainingLabels()).toBe(2);
});

test('responds 415 to a file that is not an image', async () => {
  expect((await postLabel({}, { photo: Buffer.from('text') })).statusCode).toBe(415);
});
