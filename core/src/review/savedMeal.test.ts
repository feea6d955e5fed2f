import { randomUUID } from 'node:crypto';
import { computeQuantity } from '../diary/amounts';
import { GRAM } from '../diary/amountUnits';
import { portionColumns } from '../diary/entry';
import { setUnit, swapFood } from './edits';
import { assignItemUnits, getItemMeasures } from './itemUnits';
import { setOilLevel } from './oil';
import { createReviewFromMeal } from './savedMeal';
import { setMealLeftovers, setMealShare } from './shares';
import { summarizeReview } from './summary';
import {
  buildReview,
  buildScanItem,
  CHICKEN_ID,
  NEW_OIL,
  PLATE_ITEMS,
  summarizePlate,
  TOFU,
} from './testing/fixtures';
import { setWeighedTotal } from './weighing';

const buildEntries = ({ eatenItems }) =>
  assignItemUnits(eatenItems, 'metric').map((item) => ({
    ...portionColumns(item),
    id: item.id,
    leftoverG: item.leftoverG,
  }));

const reopenMeal = (summary, edit = (review) => review) =>
  summarizeReview(
    edit(createReviewFromMeal({ name: summary.name, entries: buildEntries(summary) }, randomUUID)),
  );

const HALF_EATEN_PLATE = summarizePlate(setMealShare(0.5), setMealLeftovers(true));

test('an unedited meal saves the same entries again', () => {
  const summary = summarizePlate(setWeighedTotal(333), setMealShare(0.35), setMealLeftovers(true));
  expect(buildEntries(reopenMeal(summary))).toEqual(buildEntries(summary));
});

test('a meal with leftovers reopens with its served grams and its share', () => {
  expect(reopenMeal(HALF_EATEN_PLATE)).toMatchObject({ servedG: 450, share: 0.5 });
});

test('eating all of a reopened meal leaves no leftovers', () => {
  expect(reopenMeal(HALF_EATEN_PLATE, setMealShare(1)).leftoverKcal).toBe(0);
});

test('an oil level replaces the saved cooking oil', () => {
  const summary = summarizePlate(setOilLevel('heavy', NEW_OIL));
  expect(reopenMeal(summary, setOilLevel('light', NEW_OIL)).totals.kcal).toBe(543 + 44);
});

test.each([
  ['kept', true],
  ['not kept', false],
])('a half-eaten meal whose leftovers were %s reopens with the same oil eaten', (_, isKept) => {
  const edits = [setOilLevel('heavy', NEW_OIL), setMealShare(0.5), setMealLeftovers(isKept)];
  expect(reopenMeal(summarizePlate(...edits)).eatenItems.at(-1).grams).toBe(14);
});

test('a reopened single food takes the name of the food that replaces it', () => {
  const summary = summarizeReview(buildReview(PLATE_ITEMS.slice(0, 1)));
  expect(reopenMeal(summary, swapFood(CHICKEN_ID, TOFU)).name).toBe('Tofu');
});

test('a weighed total rescales a reopened meal', () => {
  expect(reopenMeal(summarizePlate(), setWeighedTotal(900)).servedG).toBe(900);
});

test.each([
  ['its own unit', { unit: { measure: 'glass', grams: 250 } }],
  ['its library food', { catalogueId: 'milk' }],
])('the share of a reopened meal skips milk that is a drink by %s', (_, milkFields) => {
  const libraryMilk = {
    id: 'milk',
    per100g: { kcal: 61 },
    portions: [{ measure: 'glass', grams: 250 }],
  };
  const milk = { name: 'Milk', kind: 'dairy', grams: 250, per100g: { kcal: 61 }, ...milkFields };
  const entries = [
    ...buildEntries(summarizePlate()),
    { ...portionColumns(milk), id: 'milk-entry' },
  ];
  const review = createReviewFromMeal({ name: 'Lunch', entries }, randomUUID, [libraryMilk]);

  const { items } = setMealShare(0.5)(review);

  expect(items.map(({ share }) => share)).toEqual([0.5, 0.5, 0.5, 1]);
});

describe('a scanned count', () => {
  const TACOS = buildScanItem('Tacos', 300, 200, { count: 3, unit: 'piece' });
  const summarizeTacos = (...edits) => summarizeReview(buildReview([TACOS], ...edits));

  test('survives a share that leaves no simple count', () => {
    const summary = summarizeTacos(setMealShare(0.75), setMealLeftovers(true));
    expect(computeQuantity(reopenMeal(summary).servedItems[0])).toBe(3);
  });

  test('is still offered after a switch to grams', () => {
    const [tacos] = reopenMeal(summarizeTacos(), setUnit('0', GRAM)).servedItems;
    expect(getItemMeasures(tacos).portions).toEqual([{ measure: 'piece', grams: 100 }]);
  });
});
