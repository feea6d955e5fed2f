import { openFoodLibrary } from '@mesura/backend/foodLibrary';
import { searchLibrary } from './searchLibrary';

let library;
beforeAll(async () => {
  library = await openFoodLibrary();
});

const searchFoods = (query, language) => searchLibrary(library, query, { language });

test.each([
  ['bistec de res', 'es', 'Filete de res'],
  ['chicharrón de cerdo', 'es', 'Chicharrones'],
  ['canela en polvo', 'es', 'Canela'],
  ['manzana amarilla', 'es', 'Manzana'],
  ['almendras naturales', 'es', 'Almendras'],
  ['burrata cheese', 'en', 'Mozzarella'],
])('%j in %s is a real match of %j', async (query, language, expectedName) => {
  const { matches, isSimilar } = await searchFoods(query, language);
  expect([matches[0].name, isSimilar]).toEqual([expectedName, false]);
});

test.each(['arrachera de cerdo', 'chicharrón de res', 'aguacate en polvo', 'brownie congelado'])(
  '%j has only similar foods, since its qualifier does not apply',
  async (query) => {
    expect((await searchFoods(query, 'es')).isSimilar).toBe(true);
  },
);

test('a qualified query does not match a name by prefix', async () => {
  const { matches } = await searchFoods('sal pura', 'es');
  expect(matches.map(({ name }) => name)).toEqual(['Sal']);
});
