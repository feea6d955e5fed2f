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
