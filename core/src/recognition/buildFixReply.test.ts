import { loadCatalogue } from '@mesura/backend/foodLibrary';
import { buildFixReply } from './buildFixReply';
import { hasChanges } from './hasChanges';
import { ImplausibleReplyError } from './mealItem';
import { modelFixReply } from './modelReply';
import { CHICKEN, createItem, UNLISTED_DISH } from './testing/fixtures';

beforeAll(loadCatalogue);

const RICE_PER_100G = { kcal: 140, proteinG: 3, carbsG: 30, fatG: 1 };
const PORK_PER_100G = { kcal: 240, proteinG: 27, carbsG: 0, fatG: 14 };
const FIX = {
  words: 'words',
  items: [
    { id: 'rice', name: 'White rice', grams: 150, per100g: RICE_PER_100G, share: 0.5 },
    { id: 'meat', name: 'Pork', grams: 100, per100g: PORK_PER_100G },
  ],
};
const SAME_RICE = createItem('White rice', 150, [210, 4.5, 45, 1.5]);
const LESS_RICE = createItem('White rice', 100, [140, 3, 30, 1]);

const processFix = (reply, fix = FIX) => buildFixReply(modelFixReply.parse(reply), fix, 'en');
const changeRice = (item) => processFix({ change: [{ id: 1, item }] }).items[0];

test('returns an item that no edit names as it was sent', () => {
  expect(processFix({ remove: [2] }).items).toMatchObject([{ ...FIX.items[0], changed: [] }]);
});

test('a changed food keeps its id', () => {
  expect(processFix({ change: [{ id: 2, item: CHICKEN }] }).items[1]).toMatchObject({
    id: 'meat',
    name: 'Chicken breast',
    changed: ['food'],
  });
});

test('a changed amount keeps the nutrient density', () => {
  expect(changeRice(LESS_RICE)).toMatchObject({ per100g: RICE_PER_100G, changed: ['amount'] });
});

test('a change keeps the share', () => {
  expect(changeRice({ ...LESS_RICE, extra: { share: 1 } }).share).toBe(0.5);
});

test('applies stated calories that differ by less than the rounding tolerance', () => {
  expect(changeRice({ ...SAME_RICE, kcal: 208, extra: { nutrientsStated: true } }).kcal).toBe(208);
});

test('a change to 0 g removes the item', () => {
  expect(changeRice(createItem('White rice', 0, [0, 0, 0, 0])).id).toBe('meat');
});

test('an added helping stays separate from the item of the same name', () => {
  const { items } = processFix({ add: [LESS_RICE] });
  expect(items.map(({ id }) => id)).toEqual(['rice', 'meat', undefined]);
});

test('rejects an edit with an unknown id', () => {
  expect(() => processFix({ remove: [9] })).toThrow(ImplausibleReplyError);
});

test('accepts a change whose fields are beside its id', () => {
  expect(processFix({ change: [{ id: '1', ...LESS_RICE }] }).items[0].grams).toBe(100);
});

test('matches a reply in the minimal shape to the items by name', () => {
  expect(processFix({ items: [SAME_RICE, CHICKEN] }).items).toMatchObject([
    { id: 'rice', share: 0.5, changed: [] },
    { name: 'Chicken breast' },
  ]);
});

test('rejects a reply with neither edits nor items', () => {
  expect(modelFixReply.safeParse({ mealName: 'Lunch' }).success).toBe(false);
});

test.each([
  [{ change: [] }, false],
  [{ change: [{ id: 1, item: { ...SAME_RICE, kcal: 211 } }] }, false],
  [{ setShare: [{ id: 1, share: 0.5 }] }, false],
  [{ setShare: [{ id: 1, share: 1 }] }, true],
  [{ remove: [2] }, true],
  [{ remove: [2], add: [CHICKEN] }, true],
])('hasChanges after %j is %s', (reply, expected) => {
  expect(hasChanges(processFix(reply), FIX)).toBe(expected);
});

describe('items sent without nutrients', () => {
  const processMinimalFix = (reply, ...names) =>
    processFix(reply, {
      words: 'words',
      items: names.map((name) => ({ id: name, name, grams: 200 })),
    });

  test('take the model’s nutrients', () => {
    const reply = { change: [{ id: 1, item: UNLISTED_DISH }] };
    expect(processMinimalFix(reply, UNLISTED_DISH.name).items[0].kcal).toBe(300);
  });

  test('take the catalogue’s nutrients when no edit names them', () => {
    expect(processMinimalFix({ change: [] }, 'White rice').items[0].kcal).toBe(260);
  });

  test('are rejected when neither has nutrients', () => {
    expect(() => processMinimalFix({ change: [] }, UNLISTED_DISH.name)).toThrow(
      ImplausibleReplyError,
    );
  });

  test('get the cooking oil flag from their name', () => {
    expect(processMinimalFix({ change: [] }, 'Aceite de cocina').items[0].cookingOil).toBe(true);
  });

  test('get their share as the meal’s share', () => {
    expect(processMinimalFix({ setShare: [{ id: 1, share: 0.5 }] }, 'Rice').share).toBe(0.5);
  });
});
