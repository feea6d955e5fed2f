import { CHICKEN, createItem, processItems, RICE } from './testing/fixtures';

const getGrams = (items: object[], input: object) =>
  processItems(items, input).map(({ grams }) => grams);

test.each([
  ['180 g rice', [180, 100]],
  ['180g of cooked rice.', [180, 100]],
  ['Rice: 180 grams', [180, 100]],
  ['the rice weighs 0.25 kg', [250, 100]],
  ['1/4 lb chicken', [200, 113.4]],
  ['180 g rice and 6 oz chicken', [180, 170.1]],
  ['180g rice,120g chicken', [180, 120]],
  ['180g rice 120g chicken', [180, 120]],
  ['arroz 180 gr pollo 120 gr', [180, 120]],
  ['180 g rice, raw carrots', [180, 100]],
  ["half is my partner's, 180 g rice", [180, 100]],
  ['182,5 gramos de arroz y 90 g de pollo', [182.5, 90]],
])('applies the weights in the note %j', (note, expected) => {
  expect(getGrams([RICE, CHICKEN], { note })).toEqual(expected);
});

test.each([
  '20 g more rice',
  'I left 50 g rice',
  'not 180 g rice',
  '2 x 60 g chicken',
  '80 g dry rice',
  '80 g raw rice',
  '80 g rice, dry weight',
  '80 g de arroz, pesado en crudo',
  '300 g de pollo con hueso',
  '2 150g chicken fillets',
  '1.200 g rice',
  '9000 g rice',
  '-50 g rice',
  '+50 g rice',
  '150-180 g rice',
  '50 g butter',
  '450 g',
])('leaves the note %j to the model', (note) => {
  expect(getGrams([RICE, CHICKEN], { note })).toEqual([200, 100]);
});

test('scales the nutrients to the stated weight', () => {
  expect(processItems([RICE], { note: '180 g rice' })).toMatchObject([{ kcal: 234, stated: true }]);
});

test('applies the weights in a description', () => {
  expect(getGrams([RICE], { description: 'I had 180 g of rice' })).toEqual([180]);
});

test('does not read a nutrient amount as a weight', () => {
  const shake = createItem('Protein shake', 300, [180, 30, 8, 3]);
  expect(getGrams([shake], { note: '30 g protein' })).toEqual([300]);
});

test('does not apply a weight to a food that only contains the word', () => {
  const pudding = createItem('Rice pudding', 150, [220, 5, 37, 6]);
  expect(getGrams([pudding], { note: '40 g rice' })).toEqual([150]);
});

test('does not apply a weight that fits two items', () => {
  const brownRice = { ...RICE, name: 'Brown rice' };
  expect(getGrams([RICE, brownRice], { note: '180 g rice' })).toEqual([200, 200]);
});

test('keeps a weight that the model split between items', () => {
  const items = [RICE, CHICKEN].map((item) => ({ ...item, stated: true }));
  expect(getGrams(items, { note: '300 g rice with chicken' })).toEqual([200, 100]);
});
