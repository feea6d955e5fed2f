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
  ['name', ' '],
  ['name', '???'],
])('rejects %s %j', (field, value) => {
  expect(parseItem({ [field]: value })).toBeUndefined();
});

test('truncates a name to ITEM_NAME_MAX_LENGTH', () => {
  expect(parseItem({ name: 'a'.repeat(500) }).name).toHaveLength(ITEM_NAME_MAX_LENGTH);
});
