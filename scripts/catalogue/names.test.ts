import { cleanBrandedName, cleanLegacyBrandName, removeParentBrand } from './brandNames';
import { cleanSurveyName } from './preparedFoods';
import { removeNearDuplicates } from './removeNearDuplicates';
import { translateName, translateWords } from './translateName';

test.each([
  ['Coca-Cola Cherry Cans, 12 fl oz, 15 Pack', 'Coca-Cola Cherry'],
  ['OREO COOKIES DOUBLE STUF 1X12.2 OZ', 'Oreo Cookies Double Stuf'],
  ['CHOBANI, PEACH GREEK YOGURT, PEACH', 'Chobani Peach Greek Yogurt'],
  ['DIET MTN DEW 7.5 FLUID OUNCES CAN', 'Mountain Dew Diet'],
  ['TRIPLE ZERO NONFAT YOGURT', 'Oikos Triple Zero Nonfat Yogurt'],
  ['ONE OF A KIND COOKIES', undefined],
])('cleanBrandedName(%j) returns %j', (description, expected) => {
  expect(cleanBrandedName(description)).toBe(expected);
});

test('cleanLegacyBrandName drops the food group and the capitals', () => {
  expect(cleanLegacyBrandName('Candies, KIT KAT Wafer Bar')).toBe('Kit Kat Wafer Bar');
});

test.each([
  ["Kellogg's, Eggo, Waffles", 'Eggo, Waffles'],
  ["Kellogg's Corn Flakes", "Kellogg's Corn Flakes"],
])('removeParentBrand(%j) returns %j', (name, expected) => {
  expect(removeParentBrand(name)).toBe(expected);
});

test.each([
  ['Soup, lentil, NFS', 'Lentil soup'],
  ['Ravioli, NS as to filling, with cream sauce', 'Ravioli, with cream sauce'],
])('cleanSurveyName(%j) returns %j', (description, expected) => {
  expect(cleanSurveyName(description)).toBe(expected);
});

test.each([
  ['Black bean salad', 'Ensalada de frijoles negros'],
  ['Clams, fried', 'Almejas, fritas'],
  ['Ham and cheese sandwich', 'Sándwich de jamón y queso'],
  ['Chicken xyzzy', undefined],
])('translateName(%j) returns %j', (name, expected) => {
  expect(translateName(name)).toBe(expected);
});

test('translateWords keeps the words that the vocabulary lacks', () => {
  expect(translateWords('Xyzzy french fries')).toBe('xyzzy patatas fritas');
});

test.each([
  ['the same words', 'Cookies, Oreo Original', 470, 0],
  ['an extra word and equal nutrients', 'Oreo Sandwich Cookies', 480, 0],
  ['an extra word and other nutrients', 'Oreo Thin Cookies', 500, 1],
])('a food with %s (%s, %d kcal) is kept %d times', (_, name, kcal, expectedCount) => {
  const buildFood = (en, foodKcal) => ({
    name: { en },
    synonyms: { en: [] },
    per100g: { kcal: foodKcal, proteinG: 4, carbsG: 70, fatG: 20 },
  });
  const foods = removeNearDuplicates([buildFood(name, kcal)], [buildFood('Oreo Cookies', 480)]);
  expect(foods).toHaveLength(expectedCount);
});
