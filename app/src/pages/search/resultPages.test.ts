import { rice } from '@mesura/core/diary/testing/foods';
import { getMaxPageSize, splitIntoPages } from './resultPages';

const WINDOW = { height: 844, fontScale: 1 };
const plainRow = { result: { portion: rice }, isFirst: false, isLast: false };
const titledRow = { ...plainRow, title: 'Recent' };
const synonymRow = { ...plainRow, result: { portion: rice, matchedName: 'Arroz' } };
const plainRows = Array(20).fill(plainRow);

test.each([
  ['no rows', [], 1, [0]],
  ['plain rows', plainRows, 1, [12, 8]],
  ['rows under two titles', [titledRow, titledRow, ...plainRows], 1, [11, 11]],
  ['rows with a matched name', Array(20).fill(synonymRow), 1, [10, 10]],
  ['rows in large text', plainRows, 2, [8, 8, 4]],
])('splits %s into pages that fill the window', (_, rows, fontScale, expectedSizes) => {
  const pages = splitIntoPages(rows, { ...WINDOW, fontScale });
  expect(pages.map((page) => page.length)).toEqual(expectedSizes);
});

test('a page of the shortest rows has the maximum page size', () => {
  const [firstPage] = splitIntoPages(plainRows, { ...WINDOW, fontScale: 0.8 });
  expect(firstPage).toHaveLength(getMaxPageSize(WINDOW));
});
