import { listSuggestions } from './quickAdd';
import { buildEntry, buildHistory, buildOwnFood } from './testing/entries';
import { oats, rice, salmon } from './testing/foods';

function getSuggestions(entries, { now = '2027-01-07T13:00', slot = 'lunch', ownFoods } = {}) {
  const context = { now: Date.parse(`${now}Z`), slot, isCurrentMeal: true };
  return listSuggestions(buildHistory(entries, ownFoods), context);
}
const getNames = (entries, options) => getSuggestions(entries, options).map(({ name }) => name);

describe('ranking', () => {
  test.each([
    ['2027-01-07T10:30', ['Oats', 'Salmon']],
    ['2027-01-07T17:00', ['Salmon', 'Oats']],
  ])('at %s the food eaten at that hour is first', (now, expectedNames) => {
    const entries = [
      buildEntry(oats, '2027-01-06T10:00', { slot: 'snack' }),
      buildEntry(salmon, '2027-01-06T17:30', { slot: 'snack' }),
    ];
    expect(getNames(entries, { now, slot: 'snack' })).toEqual(expectedNames);
  });

  test('a frequent food ranks above one eaten once', () => {
    const entries = [
      buildEntry(rice, '2027-01-04T13:00'),
      buildEntry(rice, '2027-01-05T13:00'),
      buildEntry(salmon, '2027-01-06T13:00'),
    ];
    expect(getNames(entries)).toEqual(['White rice', 'Salmon']);
  });

  test('a recent food ranks above one that was frequent two months ago', () => {
    const entries = [
      buildEntry(rice, '2026-11-04T13:00'),
      buildEntry(rice, '2026-11-05T13:00'),
      buildEntry(salmon, '2027-01-06T13:00'),
    ];
    expect(getNames(entries)).toEqual(['Salmon', 'White rice']);
  });
});

describe('repeats', () => {
  const loggedAt = '2027-01-06T13:00';

  test('a food is suggested once, with its latest amount', () => {
    const entries = [
      buildEntry(rice, '2027-01-05T13:00'),
      buildEntry({ ...rice, grams: 90 }, loggedAt),
    ];
    expect(getSuggestions(entries)).toMatchObject([{ items: [{ grams: 90 }] }]);
  });

  test.each([
    ['breakfast', 244],
    ['snack', 30],
  ])('at %s, milk is suggested with the amount of that slot', (slot, expectedGrams) => {
    const milk = { ...oats, name: 'Milk' };
    const entries = [
      buildEntry({ ...milk, grams: 244 }, '2027-01-06T08:00', { slot: 'breakfast' }),
      buildEntry({ ...milk, grams: 30 }, '2027-01-06T17:00', { slot: 'snack' }),
    ];
    expect(getSuggestions(entries, { slot })).toMatchObject([
      { items: [{ grams: expectedGrams }] },
    ]);
  });

  test('a mixed meal is one suggestion with all its items', () => {
    const meal = { mealId: 'meal', mealName: 'Salmon plate' };
    const entries = [buildEntry(salmon, loggedAt, meal), buildEntry(rice, loggedAt, meal)];
    expect(getSuggestions(entries)).toMatchObject([
      { name: 'Salmon plate', items: [salmon, rice] },
    ]);
  });

  test('an edited own Food is suggested with its current values', () => {
    const entries = [buildEntry({ ...oats, foodId: 'oats' }, loggedAt)];
    const ownFoods = [buildOwnFood({ ...oats, per100g: rice.per100g }, 'oats')];
    expect(getSuggestions(entries, { ownFoods })).toMatchObject([
      { items: [{ grams: 80, per100g: rice.per100g }] },
    ]);
  });

  test.each([
    ['a deleted own Food', { ...oats, foodId: 'deleted' }],
    ['a calories-only entry', { ...oats, grams: 100, unweighed: true }],
  ])('%s is not suggested', (_, portion) => {
    expect(getSuggestions([buildEntry(portion, loggedAt)])).toEqual([]);
  });
});

describe('leftovers', () => {
  const partlyEaten = buildEntry(rice, '2027-01-06T20:00', { slot: 'dinner', leftoverG: 70 });
  const getLeftovers = (entries, options) =>
    getSuggestions(entries, options).filter(({ leftoversOf }) => leftoversOf);

  test('are suggested first, with the uneaten grams', () => {
    const [first] = getSuggestions([buildEntry(salmon, '2027-01-06T13:00'), partlyEaten]);
    expect(first).toMatchObject({ leftoversOf: partlyEaten.id, items: [{ grams: 70 }] });
  });

  test('are not suggested once logged', () => {
    const eaten = buildEntry(rice, '2027-01-07T12:00', { leftoversOf: partlyEaten.id });
    expect(getLeftovers([partlyEaten, eaten])).toEqual([]);
  });

  test('expire after four days', () => {
    expect(getLeftovers([partlyEaten], { now: '2027-01-10T20:00' })).toEqual([]);
  });
});
