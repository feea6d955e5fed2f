import { randomUUID } from 'node:crypto';
import { addItems, removeItem, restoreItem, setGrams, swapFood } from './edits';
import { applyFix } from './fix';
import { setOilLevel } from './oil';
import { createReview } from './review';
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

const [CHICKEN, RICE] = BOWL_ITEMS;
const OLIVE_OIL = {
  name: 'Olive oil',
  kind: 'fat',
  grams: 10,
  per100g: { kcal: 884, proteinG: 0, carbsG: 0, fatG: 100 },
};

const applyFixReply = (words, items) => applyFix(words, { items }, randomUUID);

function getServedGrams(...edits) {
  const { servedItems } = summarizeReview(buildReview(BOWL_ITEMS, ...edits));
  return servedItems.map(({ name, grams }) => `${name} ${grams}`);
}

describe('an edited item that the reply omits', () => {
  const editCheese = setGrams(CHEESE_ID, 40);
  const omitCheese = (words) => applyFixReply(words, [CHICKEN, RICE]);

  test('is removed if the words name it', () => {
    expect(getServedGrams(editCheese, omitCheese("there's no cheese"))).toEqual([
      'Chicken 200',
      'Rice 150',
    ]);
  });

  test('can be restored with its edited grams', () => {
    expect(getServedGrams(editCheese, omitCheese('no cheese'), restoreItem(CHEESE_ID))).toContain(
      'Cheese 40',
    );
  });

  test('is kept if the words do not name it', () => {
    expect(getServedGrams(editCheese, omitCheese('the rice is basmati'))).toContain('Cheese 40');
  });
});

test.each([
  ['there was cheese after all', true],
  ["that's turkey, and there's no cheese", false],
  ['it didn’t have any cheese', false],
])('after %j, the presence of removed cheese that the reply lists is %s', (words, expected) => {
  const served = getServedGrams(removeItem(CHEESE_ID), applyFixReply(words, BOWL_ITEMS));
  expect(served.includes('Cheese 30')).toBe(expected);
});

test('restores cooking oil that was set to none when the words name it', () => {
  const removeOil = setOilLevel('none', { id: 'oil', name: 'Cooking oil' });
  const fix = applyFixReply('it was fried in oil', [CHICKEN, buildOilItem(12)]);
  expect(getServedGrams(removeOil, fix)).toEqual(['Chicken 200', 'Cooking oil 12']);
});

test.each([
  ["that's turkey", 'Turkey 200'],
  ["that's not turkey", 'Tofu 200'],
  ['look again', 'Tofu 200'],
])('after %j, a food swapped to tofu is %j', (words, expected) => {
  const fix = applyFixReply(words, [buildScanItem('Turkey', 200, 135, { id: CHICKEN_ID })]);
  expect(getServedGrams(swapFood(CHICKEN_ID, TOFU), fix)).toEqual([expected]);
});

test.each([
  ['the chicken was 200 g', 'Rice 220'],
  ['200 g chicken and the rice is basmati', 'Rice 220'],
  ['one cup of rice', 'Rice 180'],
  ['less rice, about 180 g', 'Rice 180'],
  ['make it 180 g', 'Rice 180'],
])('after %j, rice edited to 220 g and stated as 180 g is %j', (words, expected) => {
  const statedRice = buildScanItem('Rice', 180, 130, { id: RICE_ID, stated: true });
  const fix = applyFixReply(words, [CHICKEN, statedRice]);
  expect(getServedGrams(setGrams(RICE_ID, 220), fix)).toContain(expected);
});

test.each([
  [
    'marks it as the cooking oil',
    buildScanItem('Olive oil', 10, 884, { id: 'added', cookingOil: true }),
  ],
  ['estimates cooking oil instead', buildOilItem(10)],
])('counts an added oil once when the reply %s', (_, replyOil) => {
  const review = buildReview(
    [CHICKEN],
    addItems([OLIVE_OIL], () => 'added'),
    applyFixReply('look again', [CHICKEN, replyOil]),
  );
  expect(summarizeReview(review).totals.kcal).toBe(330 + 88);
});

test.each([
  ['actually I ate it all', 1],
  ['al final me lo comí todo', 1],
  ["I didn't eat it all", 0.5],
  ["that's turkey", 0.5],
])('after %j, a share of 0.5 from the note is %d', (words, expected) => {
  const review = createReview({ items: BOWL_ITEMS, share: 0.5 }, randomUUID);
  expect(applyFixReply(words, BOWL_ITEMS)(review).share).toBe(expected);
});
