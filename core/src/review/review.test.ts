import { randomUUID } from 'node:crypto';
import { markCatalogueValues } from '../diary/searchResult';
import { extractCorrections, getSuggestions } from './corrections';
import {
  addItems,
  confirmItem,
  removeItem,
  restoreItem,
  setGrams,
  setItemDetails,
  setMealName,
  swapFood,
} from './edits';
import { setOilLevel } from './oil';
import { setItemLeftovers, setItemShare, setMealLeftovers, setMealShare } from './shares';
import { summarizeReview } from './summary';
import {
  BROCCOLI_ID,
  buildPortion,
  buildReview,
  buildScanItem,
  CHICKEN_ID,
  getServedGrams,
  NEW_OIL,
  OILED_PLATE_ITEMS,
  PLATE_ITEMS,
  RICE_ID,
  summarizePlate,
  TOFU,
} from './testing/fixtures';
import { setWeighedTotal } from './weighing';

describe('kcal range', () => {
  const WEIGHED_RANGE = { min: 430, max: 720 };

  test('is widest for a photo estimate', () => {
    expect(summarizePlate().kcalRange).toEqual({ min: 370, max: 750 });
  });

  test('narrows for a weighed meal', () => {
    expect(summarizePlate(setWeighedTotal(450)).kcalRange).toEqual(WEIGHED_RANGE);
  });

  test('counts stated amounts as weighed', () => {
    const items = PLATE_ITEMS.map((item) => ({ ...item, stated: true }));
    expect(summarizeReview(buildReview(items)).kcalRange).toEqual(WEIGHED_RANGE);
  });
});

describe('cooking oil', () => {
  const summarizeOiledPlate = (...edits) =>
    summarizeReview(buildReview(OILED_PLATE_ITEMS, ...edits));

  test('is the sum of the foods’ added fat', () => {
    expect(summarizeOiledPlate()).toMatchObject({ oilG: 20, totals: { kcal: 720 } });
  });

  test.each([
    ['none', 543],
    ['regular', 543 + 124],
  ])('the level %s replaces the estimated oil', (level, expectedKcal) => {
    expect(summarizeOiledPlate(setOilLevel(level, NEW_OIL)).totals.kcal).toBe(expectedKcal);
  });

  test('a level replaces the previous level', () => {
    const edits = [setOilLevel('heavy', NEW_OIL), setOilLevel('light', NEW_OIL)];
    expect(summarizeOiledPlate(...edits).oilG).toBe(5);
  });

  test('a level does not change stated nutrients', () => {
    const items = [{ ...OILED_PLATE_ITEMS[0], nutrientsStated: true }];
    expect(summarizeReview(buildReview(items, setOilLevel('none', NEW_OIL))).totals.kcal).toBe(425);
  });

  test('a level takes the meal’s share', () => {
    const { oilItem } = summarizePlate(setMealShare(0.5), setOilLevel('heavy', NEW_OIL));
    expect(oilItem.share).toBe(0.5);
  });

  test.each([
    ['the food that was cooked in it', CHICKEN_ID, 0.5],
    ['a food without added fat', RICE_ID, 1],
  ])('a later half share of %s gives the oil a share of its own fat', (_, id, expectedShare) => {
    const edits = [setOilLevel('heavy', NEW_OIL), setItemShare(id, 0.5)];
    expect(summarizeOiledPlate(...edits).oilItem.share).toBe(expectedShare);
  });

  test('follows the calories eaten if no food had added fat', () => {
    const { oilItem } = summarizePlate(setOilLevel('heavy', NEW_OIL), setItemShare(RICE_ID, 0));
    expect(oilItem.share).toBeCloseTo(283 / 543);
  });

  test('is kept with the leftovers of its food', () => {
    const edits = [setItemShare(CHICKEN_ID, 0.5), setItemLeftovers(CHICKEN_ID, true)];
    const { eatenItems } = summarizeOiledPlate(setOilLevel('heavy', NEW_OIL), ...edits);
    expect(eatenItems.at(-1)).toMatchObject({ grams: 14, leftoverG: 14 });
  });

  test('an oil added from search is additional', () => {
    const oliveOil = buildPortion('Olive oil', 13.5, 884, 'fat');
    expect(summarizeOiledPlate(addItems([oliveOil], randomUUID)).totals.kcal).toBe(839);
  });

  test('cannot be saved after every food is removed', () => {
    const removals = [CHICKEN_ID, RICE_ID, BROCCOLI_ID].map(removeItem);
    expect(summarizePlate(setOilLevel('light', NEW_OIL), ...removals).canSave).toBe(false);
  });
});

describe('shares', () => {
  const wine = buildScanItem('Wine', 100, 86, { drink: true });

  test('the meal’s share leaves drinks alone', () => {
    const { items } = buildReview([PLATE_ITEMS[0], wine], setMealShare(0.5));
    expect(items.map(({ share }) => share)).toEqual([0.5, 1]);
  });

  test('the meal’s share applies to a meal of only drinks', () => {
    expect(summarizeReview(buildReview([wine], setMealShare(0.5))).totals.kcal).toBe(43);
  });

  test('an uneaten share is not kept unless the user asks', () => {
    expect(summarizePlate(setMealShare(0.5)).leftoverKcal).toBe(0);
  });

  test('leftovers include an item that was not eaten', () => {
    const edits = [
      setItemShare(RICE_ID, 0.5),
      setItemShare(BROCCOLI_ID, 0),
      setMealLeftovers(true),
    ];
    expect(summarizePlate(...edits).leftoverKcal).toBe(130 + 35);
  });

  test('an item that was not eaten is not saved', () => {
    const { eatenItems } = summarizePlate(setItemShare(RICE_ID, 0));
    expect(eatenItems.map(({ name }) => name)).toEqual(['Chicken', 'Broccoli']);
  });
});

describe('flags', () => {
  const buildDoubtfulItem = (kcal, overrides) =>
    buildScanItem('Sauce', 100, kcal, { confidence: 0.59, ...overrides });
  const listFlags = (items, ...edits) =>
    buildReview(items, ...edits).items.map(({ isFlagged }) => isFlagged);
  const threeItems = [100, 300, 200].map((kcal) => buildDoubtfulItem(kcal));

  test('go to the two items with the most calories at stake', () => {
    expect(listFlags(threeItems)).toEqual([false, true, true]);
  });

  test('do not move to another item after a confirmation', () => {
    expect(listFlags(threeItems, confirmItem('1'))).toEqual([false, false, true]);
  });

  test.each([
    ['a confidence of 0.6', buildDoubtfulItem(300, { confidence: 0.6 })],
    ['under 50 kcal', buildDoubtfulItem(49)],
    ['a share of 0', buildDoubtfulItem(300, { share: 0 })],
  ])('skip an item with %s', (_, item) => {
    expect(listFlags([item])).toEqual([false]);
  });

  test.each([
    [30, 200, true],
    [300, 310, false],
  ])('for %d kcal with an alternative of %d kcal: %s', (kcal, alternativeKcal, expected) => {
    const alternatives = [buildPortion('Other', 100, alternativeKcal)];
    expect(listFlags([buildDoubtfulItem(kcal, { alternatives })])).toEqual([expected]);
  });
});

describe('item edits', () => {
  const [chicken] = buildReview(PLATE_ITEMS).items;

  test('submitting unchanged details does not mark the item as edited', () => {
    expect(buildReview(PLATE_ITEMS, setItemDetails(CHICKEN_ID, chicken)).items[0]).toEqual(chicken);
  });

  test('changed nutrients set the nutrient source to user', () => {
    const edit = setItemDetails(CHICKEN_ID, { ...chicken, per100g: TOFU.per100g });
    expect(buildReview(PLATE_ITEMS, edit).items[0].nutrientSource).toBe('user');
  });

  test.each([
    [130, 'catalogue'],
    [150, 'user'],
  ])('catalogue rice added at %d kcal per 100 g has the nutrient source %s', (kcal, expected) => {
    const portion = { ...buildPortion('Rice', 100, kcal), catalogueId: '20045' };
    const rice = markCatalogueValues(portion, { per100g: { kcal: 130 } });
    expect(buildReview([], addItems([rice], randomUUID)).items[0].nutrientSource).toBe(expected);
  });

  test('a swap keeps the grams', () => {
    expect(getServedGrams(summarizePlate(swapFood(CHICKEN_ID, TOFU))).Tofu).toBe(150);
  });

  test('a swap to an unweighed food counts one portion', () => {
    const summary = summarizePlate(swapFood(CHICKEN_ID, { ...TOFU, unweighed: true }));
    expect(summary.totals.kcal).toBe(543 - 248 + 80);
  });

  test('restoring a removed item reverts the removal', () => {
    expect(summarizePlate(removeItem(RICE_ID), restoreItem(RICE_ID))).toEqual(summarizePlate());
  });
});

test.each([
  ['is kept when an unmentioned food is removed', removeItem(BROCCOLI_ID), 'Chicken and rice'],
  [
    'lists the foods when a mentioned food is swapped',
    swapFood(CHICKEN_ID, TOFU),
    'Tofu + Rice + Broccoli',
  ],
  ['is the trimmed custom name', setMealName(' Sunday lunch '), 'Sunday lunch'],
])('the meal name %s', (_, edit, expected) => {
  expect(summarizePlate(edit).name).toBe(expected);
});

describe('suggestions from earlier corrections', () => {
  const suggestAfter = (itemId, ...edits) =>
    getSuggestions(
      buildReview(PLATE_ITEMS).items[itemId],
      extractCorrections(summarizePlate(...edits)),
    );

  test('offer the served grams, regardless of the share eaten', () => {
    expect(suggestAfter(RICE_ID, setGrams(RICE_ID, 180), setMealShare(0.5)).grams).toBe(180);
  });

  test('offer the replacement of a swapped food', () => {
    expect(suggestAfter(CHICKEN_ID, swapFood(CHICKEN_ID, TOFU)).food.name).toBe('Tofu');
  });

  test('exclude estimates that were accepted unchanged', () => {
    expect(extractCorrections(summarizePlate())).toEqual({
      gramsByKey: new Map(),
      foodsByKey: new Map(),
    });
  });
});
