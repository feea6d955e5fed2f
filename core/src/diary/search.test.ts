import { openFoodLibrary } from '@mesura/backend/foodLibrary';
import { computeQuantity } from './amounts';
import { guessKind } from './guessKind';
import { getVariantKey } from './recents';
import { createFoodSearch } from './search';
import { buildEntry, buildHistory, buildOwnFood } from './testing/entries';
import { rice } from './testing/foods';

const history = buildHistory(
  [buildEntry(rice, '2027-01-06T13:00')],
  [buildOwnFood({ ...rice, name: 'Ángela’s rice pudding' }, 'pudding')],
);

let library;
beforeAll(async () => {
  library = await openFoodLibrary();
});

const searchFoods = (query, scope, foodHistory = history, language = 'en') =>
  createFoodSearch(library, foodHistory, { language })(query, scope);

test.each([
  ['all', ['recent', 'own', 'catalogue']],
  ['favorites', []],
  ['own', ['own']],
])('scope "%s" returns the groups %j', async (scope, expectedSources) => {
  expect((await searchFoods('rice', scope)).map(({ source }) => source)).toEqual(expectedSources);
});

test.each(['rice', '', 'cheese', 'beef', 'soup'])(
  'query "%s" lists each food once',
  async (query) => {
    const groups = await searchFoods(query, 'all');
    const keys = groups.flatMap(({ results }) =>
      results.map(({ portion }) => getVariantKey(portion)),
    );
    expect(keys).toEqual([...new Set(keys)]);
  },
);

test.each(['ANGELA', 'puding', ' pudd '])('query "%s" finds the own food', async (query) => {
  expect(await searchFoods(query, 'own')).toMatchObject([
    { results: [{ portion: { foodId: 'pudding' } }] },
  ]);
});

async function findFirstName(query, recentName, language = 'en') {
  const entry = buildEntry({ ...rice, name: recentName }, '2027-01-06T13:00');
  const [group] = await searchFoods(query, 'all', buildHistory([entry]), language);
  return group.results[0].portion.name;
}

test.each([
  ['beer', 'Beer', 'Ground beef', 'en'],
  ['pear', 'Pear', 'Peas', 'en'],
  ['grilled cheese', 'Grilled cheese sandwich', 'Cream cheese', 'en'],
  ['2 boiled eggs', 'Boiled egg', 'Fried egg', 'en'],
  ['pita', 'Pan de pita', 'Piña', 'es'],
])('"%s" lists %s first, not the recent %s', async (query, expectedName, recentName, language) => {
  expect(await findFirstName(query, recentName, language)).toBe(expectedName);
});

test.each(['salmon', 'slamon', '100 g salmon', 'large salmon'])(
  '"%s" lists the recent food first',
  async (query) => {
    expect(await findFirstName(query, 'Salmon from Xuixo')).toBe('Salmon from Xuixo');
  },
);

test.each([
  ['banana', 'en', 'Banana'],
  ['platano', 'es', 'Plátano'],
  ['platano', 'en', 'Banana'],
])('with no history, "%s" in %s finds %s', async (query, language, expectedName) => {
  const [group] = await searchFoods(query, 'all', buildHistory([]), language);
  expect(group.results[0].portion.name).toBe(expectedName);
});

test('with no history, an empty query lists common foods', async () => {
  const [group] = await searchFoods('', 'all', buildHistory([]));
  expect(group).toMatchObject({ source: 'common', results: { length: 6 } });
});

test.each([
  ['Salmon', 'fish'],
  ['Salmon from Xuixo', 'fish'],
  ['Xuixo', undefined],
  ['', undefined],
])('guessKind("%s") returns %s', async (name, expectedKind) => {
  expect(await guessKind(library, name, 'en')).toBe(expectedKind);
});

test.each([
  ['4 tacos al pastor', 'es', 4, 'piece'],
  ['4 tacos', 'en', 4, 'piece'],
  ['2 rebanadas de pan', 'es', 2, 'slice'],
  ['banana', 'en', 1, 'medium'],
  ['200g chicken', 'en', 200, 'g'],
  ['8 oz chicken', 'en', 8, 'oz'],
  ['12 oz beer', 'en', 12, 'flOz'],
  ['medio litro de leche', 'es', 500, 'ml'],
])('"%s" in %s is %d of the unit %s', async (query, language, count, measure) => {
  const [{ results }] = await searchFoods(query, 'all', buildHistory([]), language);
  const { grams, unit } = results[0].portion;
  expect([computeQuantity({ grams, unit }), unit.measure]).toEqual([count, measure]);
});

test('a weight in the query applies to recent, own and library foods', async () => {
  const groups = await searchFoods('200g rice', 'all');
  expect(groups.map(({ results }) => results[0].portion.grams)).toEqual([200, 200, 200]);
});

test('guesses are in the group "similar"', async () => {
  expect(await searchFoods('slamon', 'all')).toMatchObject([{ source: 'similar' }]);
});

test('a product is logged with its barcode', async () => {
  const [{ results }] = await searchFoods('serpis', 'all');
  expect(results[0].portion.barcode).toMatch(/^\d{13}$/);
});

const listResults = async (...args) =>
  (await searchFoods(...args)).flatMap(({ results }) => results);

test("an edited latte is marked, and the library's is listed too", async () => {
  const [{ portion: latte }] = await listResults('latte', 'all', buildHistory([]));
  const entry = buildEntry(
    { ...latte, per100g: { ...latte.per100g, kcal: 133 } },
    '2027-01-06T08:00',
  );
  const results = await listResults('latte', 'all', buildHistory([entry]));
  expect(results.slice(0, 2)).toMatchObject([
    { isEdited: true, portion: { name: latte.name, per100g: { kcal: 133 } } },
    { isEdited: false, portion: latte },
  ]);
});

test('all of 121 own foods are listed', async () => {
  const ownFoods = Array.from({ length: 121 }, (_, index) => buildOwnFood(rice, String(index)));
  expect(await listResults('', 'own', buildHistory([], ownFoods))).toHaveLength(121);
});

test.each([
  ['with a serving size', { servingG: 60 }, 180],
  ['with no weight', { unweighed: true }, 300],
])('a count in the query applies to an own food %s', async (_, values, expectedGrams) => {
  const ownFoods = [buildOwnFood({ ...rice, name: 'Xuixo', ...values }, 'xuixo')];
  const [{ portion }] = await listResults('3 xuixo', 'own', buildHistory([], ownFoods));
  expect(portion.grams).toBe(expectedGrams);
});

test('the scope "favorites" lists the matching favourites', async () => {
  const favorites = [rice, { ...rice, name: 'Xuixo' }];
  expect(await listResults('xuixo', 'favorites', { ...history, favorites })).toMatchObject([
    { portion: { name: 'Xuixo' } },
  ]);
});

test('a query with few matches also lists similar foods', async () => {
  const groups = await searchFoods('3 tacos al pastor', 'all');
  expect(groups.map(({ source }) => source)).toEqual(['catalogue', 'similar']);
});

test('a corrected product is listed once, with its corrected values', async () => {
  const [{ portion: product }] = await listResults('serpis', 'all');
  const corrected = buildOwnFood({ ...product, per100g: { ...product.per100g, kcal: 99 } }, 'own');
  const results = await listResults('serpis', 'all', buildHistory([], [corrected]));
  expect(results.filter(({ portion }) => portion.barcode === product.barcode)).toMatchObject([
    { isEdited: true, portion: { per100g: { kcal: 99 } } },
  ]);
});

test('a recent serving keeps its weight after its food loses the serving size', async () => {
  const serving = { ...rice, grams: 450, unit: { measure: 'serving', grams: 450 }, foodId: 'own' };
  const entries = [buildEntry(serving, '2027-01-06T13:00')];
  const ownFoods = [buildOwnFood({ ...rice, servingG: null }, 'own')];
  const [{ portion }] = await listResults('', 'all', buildHistory(entries, ownFoods));
  expect(portion).toMatchObject({ grams: 450, unit: { measure: 'g' } });
});
