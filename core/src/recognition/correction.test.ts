import { CHICKEN, createItem, processItems, RICE } from './testing/fixtures';

const TURKEY = createItem('Turkey breast', 100, [150, 30, 0, 2]);
const CHEESE = createItem('Cheese', 30, [120, 7, 1, 10]);
const FIX = {
  words: 'that is turkey',
  items: [
    { id: 'rice', name: 'White rice', grams: 150, edited: true },
    { id: 'meat', name: 'Chicken breast', grams: 100 },
  ],
  removed: ['Cheese'],
};

const processFix = (items: object[], words = FIX.words) =>
  processItems(items, { fix: { ...FIX, words } });

test('gives a replacement the id of the item that it references', () => {
  expect(processFix([{ ...TURKEY, ref: 2 }])[0].id).toBe('meat');
});

test('matches by name when the reply has no ref', () => {
  expect(processFix([CHICKEN])[0].id).toBe('meat');
});

test('uses each id at most once', () => {
  const items = processFix([
    { ...TURKEY, ref: 2 },
    { ...CHICKEN, ref: 2 },
  ]);
  expect(items.map(({ id }) => id)).toEqual([undefined, 'meat']);
});

test('ignores an unknown ref', () => {
  expect(processFix([{ ...TURKEY, ref: 9 }])[0].id).toBeUndefined();
});

test('keeps grams that the user edited', () => {
  expect(processFix([RICE])[0].grams).toBe(150);
});

test('prefers edited grams to a weight in the original note', () => {
  expect(processItems([RICE], { fix: FIX, note: '180 g rice' })[0].grams).toBe(150);
});

test('prefers a weight in the correction to edited grams', () => {
  expect(processFix([RICE], 'the rice was 220 g')[0].grams).toBe(220);
});

test('excludes an item that the user removed', () => {
  expect(processFix([RICE, CHEESE])).toHaveLength(1);
});

test('restores a removed item that the correction mentions', () => {
  expect(processFix([RICE, CHEESE], 'there was cheese after all')).toHaveLength(2);
});
