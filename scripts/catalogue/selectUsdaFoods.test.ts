import { selectBrandedFoods, selectGenericFoods } from './selectUsdaFoods';

const selectDescriptions = (descriptions) =>
  selectGenericFoods(descriptions.map((description) => ({ description }))).map(
    ({ description }) => description,
  );

test.each([
  "CAMPBELL'S, Tomato Soup, condensed",
  'Babyfood, fruit, pears, strained',
  'Oil, industrial, palm kernel, confection fat',
  'Lamb, New Zealand, imported, liver, raw',
])('omits %p', (description) => {
  expect(selectDescriptions([description])).toEqual([]);
});

test.each(['Quinces, raw', 'Chicken, broiler, rotisserie, BBQ, breast meat only'])(
  'keeps %p',
  (description) => {
    expect(selectDescriptions([description])).toEqual([description]);
  },
);

test('keeps only the "all grades" row of a graded cut', () => {
  const descriptions = ['choice', 'all grades', 'select'].map(
    (grade) => `Beef, flank, trimmed to 0" fat, ${grade}, raw`,
  );
  expect(selectDescriptions(descriptions)).toEqual([descriptions[1]]);
});

test('keeps the raw and the cooked row of one cut', () => {
  const descriptions = ['Beef, flank, choice, raw', 'Beef, flank, choice, cooked, braised'];
  expect(selectDescriptions(descriptions)).toEqual(descriptions);
});

test('selects a chain food as branded', () => {
  const foods = [{ description: "McDONALD'S, BIG MAC" }, { description: 'Quinces, raw' }];
  expect(selectBrandedFoods(foods)).toEqual([foods[0]]);
});
