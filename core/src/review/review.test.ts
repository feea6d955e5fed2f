import { randomUUID } from 'node:crypto';
import { extractCorrections, getSuggestions } from './corrections';
import {
  addItems,
  removeItem,
  restoreItem,
  setGrams,
  setItemDetails,
  setMealName,
  setShare,
  setWeighedTotal,
  swapFood,
} from './edits';
import { applyFix, buildFixRequest } from './fix';
import { setOilLevel } from './oil';
import { summarizeReview } from './summary';
import {
  BOWL_ITEMS,
  buildOilItem,
  buildReview,
  buildScanItem,
  CHEESE_ID,
  CHICKEN_ID,
  RICE_ID,
  TOFU,
} from './testing/fixtures';

const summarizeBowl = (...edits) => summarizeReview(buildReview(BOWL_ITEMS, ...edits));
const getServedGrams = ({ servedItems }) =>
  Object.fromEntries(servedItems.map(({ name, grams }) => [name, grams]));
const applyFixReply = (words, items) => applyFix(words, { items }, randomUUID);

describe('kcal range', () => {
  test('spans 0.77–1.30 of the total for a photo estimate', () => {
    expect(summarizeBowl()).toMatchObject({
      totals: { kcal: 689 },
      kcalRange: { min: 530, max: 900 },
    });
  });

  test('narrows to 0.98–1.17 of the total for a weighed meal', () => {
    expect(summarizeBowl(setWeighedTotal(385)).kcalRange).toEqual({ min: 670, max: 810 });
  });
});

describe('weighed total', () => {
  test('rescales only the unedited amounts', () => {
    const summary = summarizeBowl(setGrams(RICE_ID, 180), setWeighedTotal(650));
    expect(getServedGrams(summary)).toEqual({
      Chicken: 402,
      Rice: 180,
      Cheese: 60,
      'Cooking oil': 8,
    });
  });

  test('excludes drinks', () => {
    const items = [
      buildScanItem('Rice', 150, 130),
      buildScanItem('Wine', 150, 85, { kind: 'alcohol' }),
    ];
    const summary = summarizeReview(buildReview(items, setWeighedTotal(200)));
    expect(getServedGrams(summary)).toEqual({ Rice: 200, Wine: 150 });
  });

  test('is not applied when it is below the edited amounts', () => {
    const summary = summarizeBowl(setGrams(CHICKEN_ID, 200), setWeighedTotal(150));
    expect(summary).toMatchObject({ distribution: { ok: false, editedG: 200 }, servedG: 385 });
  });

  test('restores the original grams when cleared', () => {
    expect(summarizeBowl(setWeighedTotal(333), setWeighedTotal(undefined))).toEqual(
      summarizeBowl(),
    );
  });
});

describe('cooking oil', () => {
  test('cannot be saved after every food is removed', () => {
    expect(summarizeBowl(...[CHICKEN_ID, RICE_ID, CHEESE_ID].map(removeItem)).canSave).toBe(false);
  });

  test('can be saved when it is the only recognized item', () => {
    expect(summarizeReview(buildReview([buildOilItem(14)])).canSave).toBe(true);
  });

  test('a level replaces the estimated oil', () => {
    const summary = summarizeBowl(setOilLevel('regular', { id: 'oil', name: 'Oil' }));
    expect(summary.totals.kcal).toBe(689 - 44 + 124);
  });

  test('an oil added from search replaces the estimated oil', () => {
    const per100g = { kcal: 884, proteinG: 0, carbsG: 0, fatG: 100 };
    const oliveOil = { name: 'Olive oil', kind: 'fat', grams: 10, per100g } as const;
    expect(summarizeBowl(addItems([oliveOil], randomUUID)).totals.kcal).toBe(689 - 44 + 88);
  });
});

describe('item edits', () => {
  const [chicken] = buildReview(BOWL_ITEMS).items;

  test.each([
    [0.59, true],
    [0.6, false],
  ])('confidence %d sets isLowConfidence to %s', (confidence, expected) => {
    const [item] = buildReview([buildScanItem('Sauce', 30, 270, { confidence })]).items;
    expect(item.isLowConfidence).toBe(expected);
  });

  test('submitting unchanged details does not mark the item as edited', () => {
    expect(buildReview(BOWL_ITEMS, setItemDetails(CHICKEN_ID, chicken)).items[0]).toEqual(chicken);
  });

  test('changed nutrients set the nutrient source to user', () => {
    const edit = setItemDetails(CHICKEN_ID, { ...chicken, per100g: TOFU.per100g });
    expect(buildReview(BOWL_ITEMS, edit).items[0].nutrientSource).toBe('user');
  });

  test('a swap keeps the grams', () => {
    expect(getServedGrams(summarizeBowl(swapFood(CHICKEN_ID, TOFU))).Tofu).toBe(200);
  });

  test('a swap to an unweighed food counts one portion', () => {
    const summary = summarizeBowl(swapFood(CHICKEN_ID, { ...TOFU, unweighed: true }));
    expect(summary.totals.kcal).toBe(689 - 330 + 80);
  });

  test('restoring a removed item reverts the removal', () => {
    expect(summarizeBowl(removeItem(RICE_ID), restoreItem(RICE_ID))).toEqual(summarizeBowl());
  });
});

test.each([
  ['is kept when an unmentioned food is removed', removeItem(CHEESE_ID), 'Chicken and rice'],
  [
    'lists the foods when a mentioned food is swapped',
    swapFood(CHICKEN_ID, TOFU),
    'Tofu, Rice, Cheese',
  ],
  ['is the trimmed custom name', setMealName(' Sunday lunch '), 'Sunday lunch'],
])('the meal name %s', (_, edit, expected) => {
  expect(summarizeBowl(edit).name).toBe(expected);
});

describe('estimated cooking oil in a weighed meal', () => {
  const editMainFoods = [setGrams(CHICKEN_ID, 200), setGrams(RICE_ID, 150)];

  test('does not absorb the difference between the edited foods and the total', () => {
    const summary = summarizeBowl(...editMainFoods, setGrams(CHEESE_ID, 30), setWeighedTotal(450));
    expect(summary).toMatchObject({ oilItem: { grams: 5 }, distribution: { ok: false } });
  });

  test('scales with the whole meal, not with the unedited foods', () => {
    expect(summarizeBowl(...editMainFoods, setWeighedTotal(450)).oilItem.grams).toBe(6);
  });
});

describe('fix', () => {
  test('the request marks edited items and lists removed ones', () => {
    const review = buildReview(
      BOWL_ITEMS.slice(0, 3),
      setGrams(RICE_ID, 180),
      removeItem(CHEESE_ID),
    );
    expect(buildFixRequest(review, 'turkey')).toEqual({
      words: 'turkey',
      items: [
        { id: CHICKEN_ID, name: 'Chicken', grams: 200, edited: false },
        { id: RICE_ID, name: 'Rice', grams: 180, edited: true },
      ],
      removed: ['Cheese'],
    });
  });

  test('keeps the edited grams of a replaced food', () => {
    const fix = applyFixReply("that's turkey", [
      buildScanItem('Turkey', 150, 135, { id: CHICKEN_ID }),
    ]);
    expect(getServedGrams(summarizeBowl(setGrams(CHICKEN_ID, 220), fix))).toEqual({ Turkey: 220 });
  });

  test('drops an unedited item that the reply omits', () => {
    const fix = applyFixReply('no cheese', [BOWL_ITEMS[0], BOWL_ITEMS[1], buildOilItem(5)]);
    expect(getServedGrams(summarizeBowl(fix))).toEqual({
      Chicken: 200,
      Rice: 150,
      'Cooking oil': 5,
    });
  });

  test.each([
    ['the rice is 92,5 g', 92.5],
    ['the rice is brown', 180],
  ])('"%s" leaves rice edited to 180 g at %d g', (words, expectedGrams) => {
    const fix = applyFixReply(words, [
      buildScanItem('Rice', 92.5, 130, { id: RICE_ID, stated: true }),
    ]);
    expect(getServedGrams(summarizeBowl(setGrams(RICE_ID, 180), fix)).Rice).toBe(expectedGrams);
  });

  test.each([
    ['swapped', swapFood(CHICKEN_ID, TOFU)],
    ['removed', removeItem(CHICKEN_ID)],
  ])('does not add a %s food again when the reply has no ids', (_, edit) => {
    const summary = summarizeBowl(edit, applyFixReply('look again', BOWL_ITEMS));
    expect(getServedGrams(summary)).toEqual(getServedGrams(summarizeBowl(edit)));
  });
});

describe('suggestions from earlier corrections', () => {
  const suggestAfter = (itemId, ...edits) =>
    getSuggestions(
      buildReview(BOWL_ITEMS).items[itemId],
      extractCorrections(summarizeBowl(...edits)),
    );

  test('offer the served grams, regardless of the share eaten', () => {
    expect(suggestAfter(RICE_ID, setGrams(RICE_ID, 180), setShare(0.5)).grams).toBe(180);
  });

  test('offer the replacement of a swapped food', () => {
    expect(suggestAfter(CHICKEN_ID, swapFood(CHICKEN_ID, TOFU)).food.name).toBe('Tofu');
  });

  test('exclude estimates that were accepted unchanged', () => {
    expect(extractCorrections(summarizeBowl())).toEqual({
      gramsByKey: new Map(),
      foodsByKey: new Map(),
    });
  });
});
