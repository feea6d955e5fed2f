import { getUnitName } from './unitNames';

test.each([
  ['piece', 'Taco al pastor', 'en', 3, 'tacos'],
  ['piece', 'Pork burrito, with rice', 'en', 1, 'burrito'],
  ['piece', 'Taco shell', 'en', 2, 'pieces'],
  ['piece', 'Tamales de pollo', 'es', 1, 'tamal'],
  ['cup', 'Egg', 'en', 1.5, 'cups'],
  ['flOz', 'Leche', 'es', 8, 'fl oz'],
  ['portion', 'Guiso', 'es', 3, 'porciones'],
])(
  'names the measure %s of "%s" in %s for a count of %d',
  (measure, name, language, count, expected) => {
    expect(getUnitName({ measure, grams: 50 }, name, language, count)).toBe(expected);
  },
);
