import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { portionColumns } from '../diary/entry';
import { removeItem, restoreItem, setGrams, setShare, setWeighedTotal, swapFood } from './edits';
import { applyFix } from './fix';
import { OIL_GRAMS, oilLevels, setOilLevel } from './oil';
import { getActiveItems } from './review';
import { summarizeReview } from './summary';
import { buildOilItem, buildReview, buildScanItem, TOFU } from './testing/fixtures';

const NEW_OIL = { id: 'oil', name: 'Oil' };

const assertProperty = (property) => fc.assert(property, { seed: 7, numRuns: 200 });
const applyFixReply = (review, items) => applyFix('look again', { items }, randomUUID)(review);

const anyId = fc.nat(7).map(String);
const anyGrams = fc.integer({ min: 10, max: 6000 }).map((tenths) => tenths / 10);
const anyTotalG = fc.integer({ min: 1, max: 5000 });
const anyOilLevel = fc.constantFrom(...oilLevels);
const anyScanItem = fc
  .tuple(
    fc.constantFrom('Rice', 'Egg', 'Beans', 'Ham', 'Kale'),
    anyGrams,
    fc.nat(900),
    fc.record({ id: anyId, stated: fc.boolean() }, { requiredKeys: [] }),
  )
  .map((args) => buildScanItem(...args));
const anyScanItems = fc
  .tuple(
    fc.array(anyScanItem, { minLength: 1, maxLength: 7 }),
    fc.array(anyGrams, { maxLength: 1 }),
  )
  .map(([items, oilGrams]) => [...items, ...oilGrams.map(buildOilItem)]);
const anyEdit = fc.oneof(
  fc.tuple(anyId, anyGrams).map((args) => setGrams(...args)),
  anyId.map(removeItem),
  anyId.map(restoreItem),
  anyId.map((id) => swapFood(id, TOFU)),
  anyOilLevel.map((level) => setOilLevel(level, NEW_OIL)),
  fc.nat(20).map((stepCount) => setShare(stepCount / 20)),
  anyTotalG.map(setWeighedTotal),
);
const anyReview = fc
  .tuple(anyScanItems, fc.array(anyEdit))
  .map(([items, edits]) => buildReview(items, ...edits));

test('every sequence of edits produces valid diary entries', () =>
  assertProperty(
    fc.property(anyReview, (review) => {
      expect(() => summarizeReview(review).eatenItems.map(portionColumns)).not.toThrow();
    }),
  ));

test('the kcal range contains the total', () =>
  assertProperty(
    fc.property(anyReview, (review) => {
      const { totals, kcalRange } = summarizeReview(review);
      expect(kcalRange.min).toBeLessThanOrEqual(totals.kcal);
      expect(kcalRange.max).toBeGreaterThanOrEqual(totals.kcal);
    }),
  ));

test('a weighed total is either met exactly or not applied', () =>
  assertProperty(
    fc.property(anyReview, anyTotalG, (review, totalG) => {
      const unweighed = summarizeReview(setWeighedTotal(undefined)(review));
      const weighed = summarizeReview(setWeighedTotal(totalG)(review));
      expect(weighed.servedG).toBe(weighed.distribution.ok ? totalG : unweighed.servedG);
    }),
  ));

test('a weighed total never changes an edited amount', () =>
  assertProperty(
    fc.property(anyReview, anyTotalG, (review, totalG) => {
      const getEditedGrams = (items) =>
        items.filter((item) => item.isAmountEdited).map((item) => item.grams);
      const { servedItems } = summarizeReview(setWeighedTotal(totalG)(review));
      expect(getEditedGrams(servedItems)).toEqual(getEditedGrams(getActiveItems(review)));
    }),
  ));

test('eaten and leftover grams sum to the served grams', () =>
  assertProperty(
    fc.property(anyReview, (review) => {
      const { servedItems, eatenItems } = summarizeReview(review);
      eatenItems.forEach((item, index) =>
        expect(item.grams + item.leftoverG).toBeCloseTo(servedItems[index].grams),
      );
    }),
  ));

test('cooking oil is counted once, at the selected level, after any fix', () =>
  assertProperty(
    fc.property(anyReview, anyOilLevel, anyScanItems, (review, level, replyItems) => {
      const fixed = applyFixReply(setOilLevel(level, NEW_OIL)(review), replyItems);
      const oilGrams = getActiveItems(fixed)
        .filter((item) => item.isCookingOil)
        .map((item) => item.grams);
      expect(oilGrams).toEqual(level === 'none' ? [] : [OIL_GRAMS[level]]);
    }),
  ));

test('a fix preserves every edit and removal', () =>
  assertProperty(
    fc.property(anyReview, anyScanItems, (review, replyItems) => {
      const fixedItems = applyFixReply(review, replyItems).items;
      for (const item of review.items) {
        const fixedItem = fixedItems.find(({ id }) => id === item.id);
        if (item.isRemoved) expect(fixedItem.isRemoved).toBe(true);
        if (item.isAmountEdited) expect(fixedItem.grams).toBe(item.grams);
        if (item.isFoodEdited)
          expect(fixedItem).toMatchObject({ name: item.name, per100g: item.per100g });
      }
    }),
  ));

test('item ids are unique after any fix', () =>
  assertProperty(
    fc.property(anyReview, anyScanItems, (review, replyItems) => {
      const ids = applyFixReply(review, replyItems).items.map((item) => item.id);
      expect(new Set(ids).size).toBe(ids.length);
    }),
  ));
