import { computeQuantity } from '../diary/amounts';
import { OUNCE } from '../diary/amountUnits';
import { setGrams, setUnit } from './edits';
import { assignItemUnits } from './itemUnits';
import { buildReview, buildScanItem } from './testing/fixtures';

const FILLET = buildScanItem('Salmon', 140, 206, { count: 1, unit: 'fillet' });
const ALMONDS = buildScanItem('Almonds', 22, 579, { count: 18, unit: 'piece' });

function describeAmount(scanItem, ...edits) {
  const [item] = assignItemUnits(buildReview([scanItem], ...edits).items, 'metric');
  return `${computeQuantity(item)} ${item.unit.measure}`;
}

test('the count follows the grams', () => {
  expect(describeAmount(FILLET, setGrams('0', 210))).toBe('1.5 fillet');
});

test('a large count is rounded to whole pieces', () => {
  expect(describeAmount(ALMONDS, setGrams('0', 30))).toBe('25 piece');
});

test('grams between two simple counts are a weight', () => {
  expect(describeAmount(FILLET, setGrams('0', 170))).toBe('170 g');
});

test('ounces are not a count', () => {
  expect(describeAmount(buildScanItem('Steak', 170, 250, { count: 6, unit: 'oz' }))).toBe('170 g');
});

test('an uncounted drink is a volume', () => {
  expect(describeAmount(buildScanItem('Cola', 330, 42, { drink: true }))).toBe('330 ml');
});

test("the user's unit overrides the scan's", () => {
  expect(describeAmount(FILLET, setUnit('0', OUNCE))).toBe('4.9 oz');
});

test("an item with no count of its own gets its library food's measure", () => {
  const { items } = buildReview([buildScanItem('Egg', 100, 155, { catalogueId: 'egg' })]);
  const getFood = () => ({ portions: [{ measure: 'large', grams: 50 }] });
  expect(assignItemUnits(items, 'metric', getFood)[0].unit).toEqual({
    measure: 'large',
    grams: 50,
  });
});
