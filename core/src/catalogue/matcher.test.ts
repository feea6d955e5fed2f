import { createMatcher } from './matcher';

const search = (names: string[], query: string) =>
  createMatcher(names, (name) => name).findItems(query);

test('requires every query word', () => {
  expect(search(['Green tea', 'Green beans'], 'green tea')).toEqual(['Green tea']);
});

test('ranks a whole word above a prefix', () => {
  expect(search(['Peanut', 'Pea'], 'pea')).toEqual(['Pea', 'Peanut']);
});

test('ranks a name without extra words first', () => {
  expect(search(['Apple pie', 'Apple'], 'apple')).toEqual(['Apple', 'Apple pie']);
});

test('keeps the item order on a tie', () => {
  expect(search(['Oat bar', 'Nut bar'], 'bar')).toEqual(['Oat bar', 'Nut bar']);
});

test.each([
  ['Mum’s stew', 'mums'],
  ['Борщ', 'борщ'],
  ['Lasagna', 'la'],
])('finds %j by %j', (name, query) => {
  expect(search([name, 'Other'], query)).toEqual([name]);
});
