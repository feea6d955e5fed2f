import { randomUUID } from 'node:crypto';
import { loadCatalogue } from '@mesura/backend/foodLibrary';
import fc from 'fast-check';
import { scanDescribe } from '../contract/scan';
import { portionColumns } from '../diary/entry';
import { sum } from '../numbers';
import { addItems, removeItem, restoreItem, setGrams, swapFood } from './edits';
import { buildFixRequest, dismissFix, undoFix } from './fix';
import { OIL_GRAMS, oilLevels, setOilLevel } from './oil';
import { getActiveItems } from './review';
import { getEatenNutrients, setItemLeftovers, setItemShare, setMealShare } from './shares';
import { summarizeReview } from './summary';
import {
  applyModelFix,
  buildPortion,
  buildReview,
  buildScanItem,
  NEW_OIL,
  TOFU,
} from './testing/fixtures';
import {
  answerScaleQuestion,
  clearWeighedTotal,
  findScaleQuestionItem,
  setWeighedTotal,
} from './weighing';

beforeAll(loadCatalogue);

const assertProperty = (...args) => fc.assert(fc.property(...args), { seed: 7, numRuns: 200 });
const getTotalKcal = (review) => summarizeReview(review).totals.kcal;

const answerPendingQuestion = (wasOnScale) => (review) => {
  const item = findScaleQuestionItem(review);
  return item ? answerScaleQuestion(item.id, wasOnScale)(review) : review;
};
const fixIfNotEmpty = (reply) => (review) =>
  getActiveItems(review).length > 0 ? applyModelFix(reply)(review) : review;

const anyId = fc.nat(5).map(String);
const anyName = fc.constantFrom('Rice', 'Egg', 'Beans', 'Ham', 'Kale');
const anyGrams = fc.integer({ min: 10, max: 6000 }).map((tenths) => tenths / 10);
const anyKcalPer100g = fc.integer({ min: 1, max: 900 });
const anyShare = fc.nat(20).map((stepCount) => stepCount / 20);
const anyTotalG = fc.integer({ min: 1, max: 5000 });
const anyOilLevel = fc.constantFrom(...oilLevels);
const anyDetails = fc.record(
  {
    stated: fc.boolean(),
    drink: fc.boolean(),
    inedibleG: fc.nat(3),
    fatG: fc.constant(0.5),
    addedFatG: fc.constant(0.5),
    confidence: anyShare,
  },
  { requiredKeys: [] },
);
const anyScanItem = fc
  .tuple(anyName, anyGrams, anyKcalPer100g, anyDetails)
  .map((args) => buildScanItem(...args));
const anyScanItems = fc.array(anyScanItem, { minLength: 1, maxLength: 6 });
const anyPortion = fc.tuple(anyName, anyGrams, anyKcalPer100g).map((args) => buildPortion(...args));
/** Names at most the first active item. */
const anyFix = fc
  .oneof(
    anyScanItem.map((item) => ({ change: [{ id: 1, item }] })),
    anyScanItem.map((item) => ({ add: [item] })),
    anyShare.map((share) => ({ setShare: [{ id: 1, share }] })),
    fc.constant({ remove: [1] }),
  )
  .map(fixIfNotEmpty);
const anyEdit = fc.oneof(
  fc.tuple(anyId, anyGrams).map((args) => setGrams(...args)),
  fc.tuple(anyId, anyShare).map((args) => setItemShare(...args)),
  anyId.map(removeItem),
  anyId.map(restoreItem),
  anyId.map((id) => swapFood(id, TOFU)),
  anyPortion.map((portion) => addItems([portion], randomUUID)),
  anyOilLevel.map((level) => setOilLevel(level, NEW_OIL)),
  anyShare.map(setMealShare),
  anyTotalG.map(setWeighedTotal),
  fc.boolean().map(answerPendingQuestion),
  anyFix,
);
const anyReview = fc
  .tuple(anyScanItems, fc.array(anyEdit))
  .map(([items, edits]) => buildReview(items, ...edits));

test('eating less of an item never raises the total', () =>
  assertProperty(anyReview, anyShare, (review, factor) => {
    for (const { id, share } of review.items) {
      const edited = setItemShare(id, share * factor)(review);
      expect(getTotalKcal(edited)).toBeLessThanOrEqual(getTotalKcal(review));
    }
  }));

test('a smaller meal share never raises the total', () =>
  assertProperty(anyReview, anyShare, anyShare, (review, share, factor) => {
    expect(getTotalKcal(setMealShare(share * factor)(review))).toBeLessThanOrEqual(
      getTotalKcal(setMealShare(share)(review)),
    );
  }));

test('removing an item never raises the total', () =>
  assertProperty(anyReview, (review) => {
    for (const { id } of review.items) {
      expect(getTotalKcal(removeItem(id)(review))).toBeLessThanOrEqual(getTotalKcal(review));
    }
  }));

test('adding food from search never lowers the total', () =>
  assertProperty(anyReview, anyPortion, (review, portion) => {
    const edited = addItems([portion], randomUUID)(review);
    expect(getTotalKcal(edited)).toBeGreaterThanOrEqual(getTotalKcal(review));
  }));

test('adding food in a fix never lowers the total', () =>
  assertProperty(anyReview, anyScanItem, (review, item) => {
    const edited = applyModelFix({ add: [item] })(review);
    expect(getTotalKcal(edited)).toBeGreaterThanOrEqual(getTotalKcal(review));
  }));

test('the cards add up to the total', () =>
  assertProperty(anyReview, (review) => {
    const { foodItems, oilItem, totals } = summarizeReview(review);
    const cards = oilItem ? [...foodItems, oilItem] : foodItems;
    expect(sum(cards.map((item) => getEatenNutrients(item).kcal))).toBe(totals.kcal);
  }));

test('every sequence of edits produces valid diary entries', () =>
  assertProperty(anyReview, (review) => {
    expect(() => summarizeReview(review).eatenItems.map(portionColumns)).not.toThrow();
  }));

test('every review produces a valid fix request', () =>
  assertProperty(anyReview, (review) => {
    const input = { text: 'lunch', fix: buildFixRequest(review, 'words') };
    expect(scanDescribe.input.safeParse(input).error).toBeUndefined();
  }));

test('a review survives a round trip through JSON', () =>
  assertProperty(anyReview, (review) => {
    expect(JSON.parse(JSON.stringify(review))).toEqual(review);
  }));

test('the kcal range contains the total', () =>
  assertProperty(anyReview, (review) => {
    const { totals, kcalRange } = summarizeReview(review);
    expect(kcalRange.min).toBeLessThanOrEqual(totals.kcal);
    expect(kcalRange.max).toBeGreaterThanOrEqual(totals.kcal);
  }));

test('at most two items are flagged', () =>
  assertProperty(anyReview, ({ items }) => {
    expect(items.filter(({ isFlagged }) => isFlagged).length).toBeLessThanOrEqual(2);
  }));

test('a weighed total is either met exactly or not applied', () =>
  assertProperty(anyScanItems, anyTotalG, (items, totalG) => {
    const solidItems = items.map((item) => ({ ...item, drink: false, inedibleG: 0 }));
    const review = buildReview(solidItems, setWeighedTotal(totalG));
    const { servedG, distribution } = summarizeReview(review);
    const estimatedG = summarizeReview(clearWeighedTotal(review)).servedG;
    expect(servedG).toBe(distribution.ok ? totalG : estimatedG);
  }));

test('a weighed total never changes an amount that the user gave', () =>
  assertProperty(anyReview, anyTotalG, (review, totalG) => {
    const listUserGrams = (items) =>
      items.filter((item) => item.amountSource === 'user').map((item) => item.grams);
    const { servedItems } = summarizeReview(setWeighedTotal(totalG)(review));
    expect(listUserGrams(servedItems)).toEqual(listUserGrams(getActiveItems(review)));
  }));

test('eaten and leftover grams sum to the served grams', () =>
  assertProperty(anyReview, (review) => {
    const keptReview = review.items.reduce(
      (state, { id }) => setItemLeftovers(id, true)(state),
      review,
    );
    const { servedItems, eatenItems } = summarizeReview(keptReview);
    for (const { id, grams, leftoverG } of eatenItems) {
      expect(grams + leftoverG).toBeCloseTo(servedItems.find((item) => item.id === id).grams);
    }
  }));

test('cooking oil is counted once, at the selected level', () =>
  assertProperty(anyReview, anyOilLevel, (review, level) => {
    expect(summarizeReview(setOilLevel(level, NEW_OIL)(review)).oilG).toBe(OIL_GRAMS[level]);
  }));

test('a fix does not change an item that it does not name', () =>
  assertProperty(anyReview, anyFix, (review, fix) => {
    const { items } = fix(review);
    for (const { isFlagged, ...item } of getActiveItems(review).slice(1)) {
      expect(items.find(({ id }) => id === item.id)).toMatchObject(item);
    }
  }));

test('undoing a fix restores the total', () =>
  assertProperty(anyReview, anyFix, (review, fix) => {
    expect(getTotalKcal(undoFix(fix(dismissFix(review))))).toBe(getTotalKcal(review));
  }));

test('item ids are unique', () =>
  assertProperty(anyReview, ({ items }) => {
    expect(new Set(items.map(({ id }) => id)).size).toBe(items.length);
  }));
