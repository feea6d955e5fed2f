import { removeItem } from './edits';
import { listPinnedFoods } from './pinnedFoods';
import { buildReview, buildScanItem } from './testing/fixtures';

const ITEMS = [
  buildScanItem('Rice', 200, 130, { point: { photo: 0, x: 0.3, y: 0.3 } }),
  buildScanItem('Butter', 10, 717),
  buildScanItem('Flan', 100, 145, { point: { photo: 1, x: 0.5, y: 0.5 } }),
];

const listPinLabels = (photoCount, ...edits) =>
  listPinnedFoods(buildReview(ITEMS, ...edits), photoCount).map(
    ({ number, name }) => `${number} ${name}`,
  );

test('an item without a point has no pin', () => {
  expect(listPinLabels(2)).toEqual(['1 Rice', '2 Flan']);
});

test('removing a food keeps the numbers of the others', () => {
  expect(listPinLabels(2, removeItem('0'))).toEqual(['2 Flan']);
});

test('there are no pins once the photos are deleted', () => {
  expect(listPinLabels(0)).toEqual([]);
});
