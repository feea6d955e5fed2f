import { addItems, removeItem, restoreItem, setGrams } from './edits';
import { setOilLevel } from './oil';
import { setItemShare } from './shares';
import { summarizeReview } from './summary';
import {
  BROCCOLI_ID,
  buildPortion,
  buildReview,
  buildScanItem,
  CHICKEN_ID,
  getServedGrams,
  NEW_OIL,
  RICE_ID,
  summarizePlate,
} from './testing/fixtures';
import {
  answerScaleQuestion,
  clearWeighedTotal,
  setScaleReading,
  setWeighedTotal,
} from './weighing';

const weighPlate = setWeighedTotal(450);
const addBanana = addItems([buildPortion('Banana', 118, 89)], () => 'banana');
const addMilk = addItems([buildPortion('Milk', 244, 61, 'dairy')], () => 'milk');
const addWine = addItems([buildPortion('Wine', 150, 85, 'alcohol')], () => 'wine');
const removeBroccoli = removeItem(BROCCOLI_ID);

function weighWithRice(item, totalG) {
  const review = buildReview([buildScanItem('Rice', 150, 130), item], setWeighedTotal(totalG));
  return getServedGrams(summarizeReview(review));
}

describe('a weighed total', () => {
  test('rescales only the unedited amounts', () => {
    const summary = summarizePlate(setGrams(RICE_ID, 180), setWeighedTotal(680));
    expect(getServedGrams(summary)).toEqual({ Chicken: 300, Rice: 180, Broccoli: 200 });
  });

  test('excludes drinks', () => {
    const wine = buildScanItem('Wine', 150, 85, { drink: true });
    expect(weighWithRice(wine, 200)).toEqual({ Rice: 200, Wine: 150 });
  });

  test('includes inedible parts', () => {
    const wings = buildScanItem('Wings', 100, 250, { inedibleG: 50 });
    expect(weighWithRice(wings, 600)).toEqual({ Rice: 300, Wings: 200 });
  });

  test('excludes a food that was removed before weighing', () => {
    const summary = summarizePlate(removeBroccoli, setWeighedTotal(700));
    expect(getServedGrams(summary)).toEqual({ Chicken: 300, Rice: 400 });
  });

  test('is not applied when it is below the edited amounts', () => {
    const summary = summarizePlate(setGrams(CHICKEN_ID, 150), setWeighedTotal(100));
    expect(summary).toMatchObject({ distribution: { ok: false, fixedG: 150 }, servedG: 450 });
  });

  test('restores the original grams when cleared', () => {
    expect(summarizePlate(setWeighedTotal(333), clearWeighedTotal)).toEqual(summarizePlate());
  });
});

test.each([
  ['adding milk', [weighPlate, addMilk], 692],
  ['adding a banana', [weighPlate, addBanana], 648],
  ['adding a banana before entering the weight', [addBanana, weighPlate], 648],
  ['leaving the broccoli', [weighPlate, setItemShare(BROCCOLI_ID, 0)], 508],
  ['removing the broccoli', [weighPlate, removeBroccoli], 508],
  ['setting an oil level', [weighPlate, setOilLevel('light', NEW_OIL)], 587],
])('%s does not rescale a weighed plate', (_, edits, expectedKcal) => {
  expect(summarizePlate(...edits).totals.kcal).toBe(expectedKcal);
});

describe('the scale question', () => {
  test.each([
    ['an added food', [weighPlate, addBanana], 'Banana'],
    ['a removed food', [weighPlate, removeBroccoli], 'Broccoli'],
    ['an added drink', [weighPlate, addWine], undefined],
    ['a plate that is not weighed', [addBanana], undefined],
    ['a restored food', [weighPlate, removeBroccoli, restoreItem(BROCCOLI_ID)], undefined],
    ['an answer', [weighPlate, addBanana, answerScaleQuestion('banana', false)], undefined],
  ])('after %s', (_, edits, expectedName) => {
    expect(summarizePlate(...edits).scaleQuestionItem?.name).toBe(expectedName);
  });

  test('an added food that was on the scale is part of the total', () => {
    const summary = summarizePlate(weighPlate, addBanana, answerScaleQuestion('banana', true));
    expect(summary.servedG).toBe(450);
  });

  const denyBroccoli = [weighPlate, removeBroccoli, answerScaleQuestion(BROCCOLI_ID, false)];

  test('the weight of a food that was not on the scale goes to the rest', () => {
    expect(getServedGrams(summarizePlate(...denyBroccoli))).toEqual({ Chicken: 193, Rice: 257 });
  });

  test('restoring that food puts it back on the scale', () => {
    expect(summarizePlate(...denyBroccoli, restoreItem(BROCCOLI_ID)).totals.kcal).toBe(543);
  });
});

test("the plate's weight is subtracted from a scale's reading", () => {
  expect(summarizePlate(setScaleReading(820, 320)).servedG).toBe(500);
});
