import { ITEM_NAME_MAX_LENGTH } from './limits';
import { modelReply } from './modelReply';
import { RICE } from './testing/fixtures';

const parseItem = (overrides: object) =>
  modelReply.safeParse({ items: [{ ...RICE, ...overrides }] }).data?.items[0];

test.each([
  ['grams', '100', 100],
  ['grams', '100 g', 100],
  ['fatG', '2,4', 2.4],
  ['kcal', '1,200', 1200],
  ['confidence', '0.85', 0.85],
  ['confidence', 85, 0.85],
  ['confidence', '85%', 0.85],
  ['confidence', 'High', 0.9],
  ['confidence', 'low', 0.4],
  ['share', 50, 0.5],
  ['point', [500, 250], { photo: 0, x: 0.5, y: 0.25 }],
  ['point', [500, 1200, 1], undefined],
  ['unit', 'smidgen', undefined],
  ['name', '  white\n\u0000rice\u202e ', 'White rice'],
  ['kind', 'cereal', undefined],
  ['alternatives', ['brown rice'], undefined],
])('parses %s %j as %j', (field, value, expected) => {
  expect(parseItem({ [field]: value })).toEqual({ ...RICE, [field]: expected });
});

test.each([
  ['kcal', null],
  ['kcal', ''],
  ['kcal', undefined],
  ['grams', 'a cup'],
  ['proteinG', true],
  ['confidence', -1],
  ['share', 2],
  ['name', ' '],
  ['name', '???'],
])('rejects %s %j', (field, value) => {
  expect(parseItem({ [field]: value })).toBeUndefined();
});

test('truncates a name to ITEM_NAME_MAX_LENGTH', () => {
  expect(parseItem({ name: 'a'.repeat(500) }).name).toHaveLength(ITEM_NAME_MAX_LENGTH);
});

test('accepts a bare array of items', () => {
  expect(modelReply.parse([RICE]).items).toEqual([RICE]);
});

test('accepts aliases of the nutrient fields', () => {
  const item = { name: RICE.name, weight: 200, calories: 280, protein: 5, carbs_g: 60, fat: 1 };
  expect(modelReply.parse([{ ...item, confidence: 0.9 }]).items).toEqual([RICE]);
});
