import { findItemCount } from './counts';
import { setGrams } from './edits';
import { buildReview, buildScanItem } from './testing/fixtures';

const FILLET = buildScanItem('Salmon', 140, 206, { count: 1, unit: 'fillet' });
const ALMONDS = buildScanItem('Almonds', 22, 579, { count: 18, unit: 'piece' });

const findCount = (scanItem, ...edits) =>
  findItemCount(buildReview([scanItem], ...edits).items[0])?.count;

test('the count follows the grams', () => {
  expect(findCount(FILLET, setGrams('0', 210))).toBe(1.5);
});

test('a large count is rounded to whole pieces', () => {
  expect(findCount(ALMONDS, setGrams('0', 30))).toBe(25);
});

test('grams between two simple counts have no count', () => {
  expect(findCount(FILLET, setGrams('0', 170))).toBeUndefined();
});

test('ounces are not a count', () => {
  expect(findCount(buildScanItem('Steak', 170, 250, { count: 6, unit: 'oz' }))).toBeUndefined();
});
