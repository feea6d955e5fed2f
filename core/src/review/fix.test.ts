import { loadCatalogue } from '@mesura/backend/foodLibrary';
import { createItem } from '../recognition/testing/fixtures';
import { removeItem, restoreItem, setGrams, swapFood } from './edits';
import { buildFixRequest, undoFix } from './fix';
import { setOilLevel } from './oil';
import { setMealShare } from './shares';
import { summarizeReview } from './summary';
import {
  applyModelFix,
  BROCCOLI_ID,
  buildReview,
  buildScanItem,
  CHICKEN_ID,
  getServedGrams,
  NEW_OIL,
  PLATE_ITEMS,
  RICE_ID,
  summarizePlate,
  TOFU,
} from './testing/fixtures';
import { setWeighedTotal } from './weighing';

beforeAll(loadCatalogue);

// The model's ids start at 1.
const changeItem = (id, item) => applyModelFix({ change: [{ id, item }] });
const setAllShares = (share) => applyModelFix({ setShare: [1, 2, 3].map((id) => ({ id, share })) });
const halveRice = changeItem(2, buildScanItem('Rice', 100, 130));
const BANANA = createItem('Banana', 118, [105, 1.3, 27, 0.4]);
const applyMixedFix = applyModelFix({
  change: [{ id: 2, item: buildScanItem('Rice', 100, 130) }],
  remove: [3],
  add: [BANANA],
  mealName: 'Chicken and banana',
});

describe('the request', () => {
  test('has the weighed grams and the shares', () => {
    const review = buildReview(PLATE_ITEMS, setWeighedTotal(900), setMealShare(0.5));
    expect(buildFixRequest(review, 'turkey').items[0]).toMatchObject({ grams: 300, share: 0.5 });
  });

  test('marks edited items and lists removed ones', () => {
    const review = buildReview(PLATE_ITEMS, setGrams(RICE_ID, 180), removeItem(BROCCOLI_ID));
    expect(buildFixRequest(review, 'turkey')).toMatchObject({
      items: [
        { id: CHICKEN_ID, grams: 150, edited: false },
        { id: RICE_ID, grams: 180, edited: true },
      ],
      removed: ['Broccoli'],
    });
  });
});

test('applies stated calories exactly', () => {
  const bar = {
    ...createItem('Protein bar', 60, [190, 18, 18, 6]),
    extra: { nutrientsStated: true },
  };
  const review = buildReview([buildScanItem('Protein bar', 60, 412)], changeItem(1, bar));
  expect(summarizeReview(review).totals.kcal).toBe(190);
});

test('keeps stated nutrients when a later fix renames the food', () => {
  const rice = createItem('Microwave pouch', 200, [280, 5, 60, 1]);
  const fix = changeItem(1, { ...rice, name: 'White rice' });
  expect(buildReview([{ ...rice, nutrientsStated: true }], fix).items).toMatchObject([
    { name: 'White rice', per100g: { kcal: 140 }, nutrientSource: 'user' },
  ]);
});

test('changes an amount that the user had edited', () => {
  expect(getServedGrams(summarizePlate(setGrams(RICE_ID, 210), halveRice)).Rice).toBe(100);
});

test('changes a share that the user had set', () => {
  expect(summarizePlate(setMealShare(0.5), setAllShares(1)).totals.kcal).toBe(543);
});

test("sets the oil's share without changing the foods", () => {
  const fix = applyModelFix({ setShare: [{ id: 4, share: 0 }] });
  expect(summarizePlate(setOilLevel('light', NEW_OIL), fix).totals.kcal).toBe(543);
});

test('changes an oil level that the user had set', () => {
  const fix = changeItem(4, createItem('Cooking oil', 28, [248, 0, 0, 28]));
  expect(summarizePlate(setOilLevel('light', NEW_OIL), fix).totals.kcal).toBe(543 + 248);
});

test('keeps the share from an earlier fix', () => {
  const fix = changeItem(2, createItem('Whole grain rice', 200, [246, 5.4, 51, 2]));
  expect(summarizePlate(setAllShares(0.5), fix).totals.kcal).toBe(265);
});

test('keeps the edited grams of a replaced food when the model rounds them', () => {
  const fix = changeItem(1, createItem('Turkey', 181, [266, 54, 0, 4]));
  expect(getServedGrams(summarizePlate(setGrams(CHICKEN_ID, 180.5), fix)).Turkey).toBe(180.5);
});

test('keeps the user’s own food when only its amount changes', () => {
  const fix = changeItem(1, createItem('Tofu', 300, [240, 24, 6, 0]));
  const [item] = buildReview(PLATE_ITEMS, swapFood(CHICKEN_ID, TOFU), fix).items;
  expect(item).toMatchObject({ ...TOFU, grams: 300 });
});

test('an item that a fix removed can be restored with its edited grams', () => {
  const edits = [
    setGrams(BROCCOLI_ID, 40),
    applyModelFix({ remove: [3] }),
    restoreItem(BROCCOLI_ID),
  ];
  expect(getServedGrams(summarizePlate(...edits)).Broccoli).toBe(40);
});

test('adding a food that the user had removed restores its item', () => {
  const fix = applyModelFix({ add: [createItem('Broccoli', 80, [28, 2, 6, 0])] });
  expect(buildReview(PLATE_ITEMS, removeItem(BROCCOLI_ID), fix).items.slice(2)).toMatchObject([
    { id: BROCCOLI_ID, grams: 80, isRemoved: false },
  ]);
});

describe('on a plate weighed at 450 g', () => {
  test.each([
    ['adding milk', { add: [createItem('Whole milk', 244, [149, 7.7, 11.7, 8])] }, 692],
    ['adding a banana', { add: [BANANA] }, 648],
    ['leaving the broccoli', { setShare: [{ id: 3, share: 0 }] }, 508],
    ['removing the broccoli', { remove: [3] }, 508],
  ])('%s does not rescale the rest', (_, reply, expectedKcal) => {
    expect(summarizePlate(setWeighedTotal(450), applyModelFix(reply)).totals.kcal).toBe(
      expectedKcal,
    );
  });

  test('the changes include the items that a new amount rescaled', () => {
    const { lastFix } = buildReview(PLATE_ITEMS, setWeighedTotal(450), halveRice);
    expect(lastFix.changes.map(({ after }) => after.grams)).toEqual([210, 100, 140]);
  });
});

test('a later weighing rescales an amount that the model estimated in a fix', () => {
  expect(getServedGrams(summarizePlate(halveRice, setWeighedTotal(700))).Rice).toBe(200);
});

test('records each change with its values before and after', () => {
  expect(buildReview(PLATE_ITEMS, applyMixedFix).lastFix.changes).toMatchObject([
    { before: { name: 'Rice', kcal: 260 }, after: { grams: 100, kcal: 130 } },
    { before: { name: 'Broccoli' }, after: undefined },
    { before: undefined, after: { name: 'Banana' } },
  ]);
});

test('a fix without edits leaves the review as it is', () => {
  expect(buildReview(PLATE_ITEMS, applyModelFix({ change: [] }))).toEqual(buildReview(PLATE_ITEMS));
});

test('undo restores the review', () => {
  expect(buildReview(PLATE_ITEMS, applyMixedFix, undoFix)).toEqual(buildReview(PLATE_ITEMS));
});

test('undo keeps a later edit of another item', () => {
  const summary = summarizePlate(applyMixedFix, setGrams(CHICKEN_ID, 90), undoFix);
  expect(getServedGrams(summary)).toEqual({ Chicken: 90, Rice: 200, Broccoli: 100 });
});
