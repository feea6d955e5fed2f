import { createRestrictionCheck } from './restrictionCheck';
import { NO_RESTRICTIONS, parseFoodList } from './restrictions';

const checkText = (restrictions, text, language) =>
  createRestrictionCheck({ ...NO_RESTRICTIONS, ...restrictions })(text, language);

test.each([
  [{ allergens: ['milk'] }, 'Grated Parmesan', 'en'],
  [{ allergens: ['milk'] }, 'Blend almonds, milk and ice', 'en'],
  [{ allergens: ['milk'] }, 'Rice with milk', 'en'],
  [{ allergens: ['milk'] }, 'Yogures naturales', 'es'],
  [{ allergens: ['egg'] }, 'Tortilla de patatas', 'es'],
  [{ allergens: ['peanut'] }, 'Crema de MANÍ', 'es'],
  [{ allergens: ['tree_nut'] }, 'Nueces picadas', 'es'],
  [{ allergens: ['gluten'] }, 'Finish with soy sauce', 'en'],
  [{ allergens: ['gluten'] }, 'Pan integral', 'es'],
  [{ allergens: ['sesame'] }, 'Hummus', 'en'],
  [{ allergens: ['shellfish'] }, 'Camarones al ajillo', 'es'],
  [{ allergens: ['fish'] }, 'Anchovies', 'en'],
  [{ diet: 'vegan' }, 'A drizzle of honey', 'en'],
  [{ diet: 'vegetarian' }, 'Caldo de pollo', 'es'],
  [{ diet: 'no_pork' }, 'Jamón serrano', 'es'],
  [{ avoidedFoods: ['Mushroom'] }, 'Sliced mushrooms', 'en'],
  [{ avoidedFoods: ['durazno'] }, 'Melocotón', 'es'],
  [{ avoidedFoods: ['lactosa'] }, 'Queso fresco', 'es'],
])('%j excludes %j', (restrictions, text, language) => {
  expect(checkText(restrictions, text, language)).toBe(true);
});

test.each([
  [{ allergens: ['milk'] }, 'Peanut butter', 'en'],
  [{ allergens: ['milk'] }, 'Leche de coco', 'es'],
  [{ allergens: ['egg'] }, 'Eggplant', 'en'],
  [{ allergens: ['tree_nut'] }, 'Butternut squash with nutmeg', 'en'],
  [{ allergens: ['gluten'] }, 'Heat a pan', 'en'],
  [{ allergens: ['gluten'] }, 'Gluten-free pasta', 'en'],
  [{ diet: 'pescatarian' }, 'Salmon', 'en'],
  [{ avoidedFoods: ['!!'] }, 'Rice', 'en'],
])('%j allows %j', (restrictions, text, language) => {
  expect(checkText(restrictions, text, language)).toBe(false);
});

test.each([
  [' kiwi,peach ;  mango, ', ['kiwi', 'peach', 'mango']],
  ['kiwi y melocotón', ['kiwi', 'melocotón']],
  ['Allergic to kiwi. No onions', ['kiwi', 'onions']],
  ['', []],
])('parses the food list %j', (text, expectedNames) => {
  expect(parseFoodList(text)).toEqual(expectedNames);
});
