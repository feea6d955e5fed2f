import { openFoodLibrary } from '@mesura/backend/foodLibrary';
import { rankFoods } from './rankFoods';

let library;
beforeAll(async () => {
  library = await openFoodLibrary();
});

test.each([
  ['US', 'Potato chips'],
  ['GB', 'Chips'],
])('in region %s, "chips" ranks %s first', async (regionCode, expectedName) => {
  const [first] = await rankFoods(library, 'chips', { language: 'en', regionCode }, 10);
  expect(first.name).toBe(expectedName);
});

const rankInRegion = (query, language = 'en') =>
  rankFoods(library, query, { language, regionCode: language === 'en' ? 'US' : 'MX' }, 20);

test.each([
  ['cheez its', 'Cheez-It Original'],
  ['special k', "Kellogg's Special K"],
  ['eggo waffles', "Kellogg's, Eggo, Waffles, Homestyle"],
])('%j ranks the default product, %j, above its flavours', async (query, expectedName) => {
  const [first] = await rankInRegion(query);
  expect(first.name).toBe(expectedName);
});

test.each([
  ['papas mcdonalds', "McDonald's, french fries"],
  ['hamburguesa burger king', 'Burger King, Hamburger'],
])('the Spanish query %j finds %j', async (query, expectedName) => {
  const [first] = await rankInRegion(query, 'es');
  expect([first.name, first.matchedName]).toEqual([expectedName, undefined]);
});

test('a Spanish query without a brand does not match translated branded names', async () => {
  const matches = await rankInRegion('pan con tomate', 'es');
  expect(matches.filter(({ name }) => name.startsWith('Subway'))).toEqual([]);
});

test('matches a variant of a word in the name', async () => {
  const [first] = await rankInRegion('bbq ribs');
  expect(first).toMatchObject({ name: 'Pork ribs', matchedName: 'Barbecue ribs' });
});

test('matches a synonym of a prepared dish', async () => {
  const [first] = await rankInRegion('dolmas');
  expect(first).toMatchObject({ name: 'Grape leaves stuffed with rice', matchedName: 'Dolmas' });
});
