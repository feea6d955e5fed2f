import { addMissingFoods } from './addMissingFoods';
import { addItems, removeItem, setGrams, swapFood } from './edits';
import { createFoodFromPortion, createReview, getActiveItems } from './review';
import { buildPortion, buildScanItem } from './testing/fixtures';

const STEAK = buildScanItem('Steak', 150, 250, { kind: 'meat' });
const SAUSAGE = buildScanItem('Sausage', 60, 300, { kind: 'meat' });
const RICE = buildScanItem('Rice', 200, 130, { kind: 'grain' });
const TOFU = createFoodFromPortion(buildPortion('Tofu', 100, 80, 'legume'));

/** Edits a scan that delivered only the steak, completes it with `items`, and lists its foods. */
function completeMeal(edit, items) {
  const review = edit(createReview({ items: [STEAK] }, () => 'steak'));
  const completed = addMissingFoods(
    review,
    createReview({ items }, () => 'new'),
  );
  return getActiveItems(completed).map(({ name, grams }) => `${name} ${grams}`);
}

test.each(['Steak', 'Grilled steak', 'Beef'])(
  'an edited food is kept once when the second scan names it "%s"',
  (name) => {
    expect(completeMeal(setGrams('steak', 90), [RICE, { ...STEAK, name }])).toEqual([
      'Steak 90',
      'Rice 200',
    ]);
  },
);

test('another food of the same kind is added', () => {
  expect(completeMeal(setGrams('steak', 90), [SAUSAGE, STEAK])).toEqual(['Steak 90', 'Sausage 60']);
});

test('a removed food is not added again', () => {
  expect(completeMeal(removeItem('steak'), [STEAK, RICE])).toEqual(['Rice 200']);
});

test('a swapped food is not added again', () => {
  expect(completeMeal(swapFood('steak', TOFU), [STEAK, RICE])).toEqual(['Tofu 150', 'Rice 200']);
});

test.each([
  ['White rice', ['Steak 150', 'White rice 120']],
  ['Bread', ['Steak 150', 'Bread 120', 'Rice 200']],
])('after the user adds "%s", the foods are %j', (name, expected) => {
  const addFood = addItems([buildPortion(name, 120, 130, 'grain')], () => 'added');
  expect(completeMeal(addFood, [STEAK, RICE])).toEqual(expected);
});
