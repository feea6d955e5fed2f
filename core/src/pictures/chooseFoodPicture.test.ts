import { chooseFoodPicture } from './chooseFoodPicture';

test.each([
  ['Banana', 'fruit', 'banana'],
  ['PLÁTANOS', 'fruit', 'banana'],
  ['Steamed broccoli', 'vegetable', 'broccoli'],
  ['Arroz blanco', 'grain', 'rice'],
  ['Avocado', 'vegetable', 'avocado'],
] as const)('pictures %s by its name', (name, kind, expected) => {
  expect(chooseFoodPicture(name, kind)).toBe(expected);
});

test.each([
  ['Apple pie', 'pie'],
  ['Zumo de naranja', 'juice'],
  ['Chicken soup', 'stew'],
  ['Chili con carne', 'stew'],
])('prefers the preparation to the ingredient in %s', (name, expected) => {
  expect(chooseFoodPicture(name)).toBe(expected);
});

test.each(['Salmon, rice and broccoli', 'Salmón con arroz'])('uses the main food of %s', (name) => {
  expect(chooseFoodPicture(name, 'grain')).toBe('fish');
});

test('prefers the longest keyword', () => {
  expect(chooseFoodPicture('Peanut butter')).toBe('peanuts');
});

test('separates namesakes by kind', () => {
  expect(chooseFoodPicture('Tortilla', 'egg')).toBe('friedEgg');
  expect(chooseFoodPicture('Tortilla', 'bread')).toBe('flatbread');
});

test('does not picture a processed food as its flavour', () => {
  expect(chooseFoodPicture('Strawberry kefir', 'dairy')).toBe('milk');
});

test.each(['Branzino', '', '寿司'])('falls back to the kind for "%s"', (name) => {
  expect(chooseFoodPicture(name, 'fish')).toBe('fish');
});
