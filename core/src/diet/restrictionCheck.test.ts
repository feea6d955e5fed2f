import { loadCatalogue, openFoodLibrary } from '@mesura/backend/foodLibrary';
import { listNames } from '../catalogue/food';
import { languages } from '../language';
import { createIngredientCheck, createRestrictionCheck, findConflicts } from './restrictionCheck';
import { allergens, NO_RESTRICTIONS, parseFoodList } from './restrictions';

beforeAll(loadCatalogue);

const checkText = (restrictions, text, language) =>
  createRestrictionCheck({ ...NO_RESTRICTIONS, ...restrictions })(text, language);

test.each([
  [{ allergens: ['milk'] }, 'Grated Parmesan', 'en'],
  [{ allergens: ['milk'] }, 'Blend almonds, milk and ice', 'en'],
  [{ allergens: ['milk'] }, 'Rice with milk', 'en'],
  [{ allergens: ['milk'] }, 'Yogures naturales', 'es'],
  [{ allergens: ['milk'] }, 'Havarti', 'en'],
  [{ allergens: ['milk'] }, 'Top with queso fresco', 'en'],
  [{ allergens: ['milk'] }, 'Sirve con crema', 'es'],
  [{ allergens: ['gluten'] }, 'Cuece el couscous', 'es'],
  [{ allergens: ['fish'] }, 'Dorada', 'es'],
  [{ diet: 'no_pork' }, 'Baby back ribs', 'en'],
  [{ avoidedFoods: ['celíaca'] }, 'Pan', 'es'],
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
  [{ avoidedFoods: ['kiwi (severe)'] }, 'Kiwi', 'en'],
  [{ avoidedFoods: ['kiwi makes me itch'] }, 'Kiwi', 'en'],
  [{ avoidedFoods: ['lupin - anaphylaxis'] }, 'Lupin flour', 'en'],
  [{ avoidedFoods: ['frutos secos (grave)'] }, 'Almendras', 'es'],
  [{ allergens: ['milk'] }, 'Lactose-free milk', 'en'],
  [{ allergens: ['milk'] }, 'Gluten-free pizza', 'en'],
  [{ allergens: ['milk'] }, 'Dairy-free yogurt or cheese', 'en'],
  [{ allergens: ['gluten'] }, 'Bread (not gluten-free)', 'en'],
  [{ allergens: ['tree_nut'] }, 'Cashew milk', 'en'],
  [{ diet: 'vegetarian' }, 'Turkey bacon', 'en'],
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
  [{ allergens: ['gluten'] }, 'Tortillas de maíz', 'es'],
  [{ allergens: ['fish'] }, 'Sofríe la cebolla hasta que esté dorada', 'es'],
  [{ diet: 'vegan' }, 'Vegan sausage', 'en'],
  [{ diet: 'pescatarian' }, 'Salmon', 'en'],
  [{ avoidedFoods: ['!!'] }, 'Rice', 'en'],
  [{ avoidedFoods: ['tomato (raw)'] }, 'Raw spinach', 'en'],
  [{ allergens: ['milk'] }, 'Dairy-free yogurt', 'en'],
  [{ allergens: ['milk'] }, 'Yogurt, dairy free', 'en'],
  [{ allergens: ['milk'] }, 'Cashew milk', 'en'],
  [{ allergens: ['milk'] }, 'Leche de anacardos', 'es'],
  [{ allergens: ['gluten'] }, 'Galletas sin gluten', 'es'],
  [{ diet: 'no_pork' }, 'Turkey bacon', 'en'],
])('%j allows %j', (restrictions, text, language) => {
  expect(checkText(restrictions, text, language)).toBe(false);
});

describe('declared ingredients', () => {
  const checkIngredient = (restrictions, declaration) =>
    createIngredientCheck(
      { ...NO_RESTRICTIONS, ...restrictions },
      'en',
    )({ name: 'House sauce', allergens: [], ...declaration });

  test.each(allergens)('a declared %s is excluded', (allergen) => {
    expect(checkIngredient({ allergens: [allergen] }, { allergens: [allergen] })).toBe(true);
  });

  test.each([
    [{ allergens: ['egg'] }, { allergens: ['eggs'] }],
    [{ allergens: ['milk'] }, { allergens: ['dairy'] }],
    [{ allergens: ['milk'] }, { name: 'Vegan cheese', allergens: ['milk'] }],
    [{ avoidedFoods: ['eggs (severe)'] }, { allergens: ['egg'] }],
    [{ diet: 'vegan' }, { dietClass: 'animal_product' }],
    [{ diet: 'vegetarian' }, { dietClass: 'fish' }],
    [{ diet: 'no_pork' }, { dietClass: 'pork' }],
  ])('%j excludes %j', (restrictions, declaration) => {
    expect(checkIngredient(restrictions, declaration)).toBe(true);
  });

  test.each([
    [{ allergens: ['peanut'] }, { allergens: ['tree_nut'] }],
    [{ allergens: ['shellfish'] }, { allergens: ['fish'], dietClass: 'seafood' }],
    [{ diet: 'no_pork' }, { dietClass: 'meat' }],
    [{ diet: 'vegetarian' }, { dietClass: 'animal_product' }],
  ])('%j allows %j', (restrictions, declaration) => {
    expect(checkIngredient(restrictions, declaration)).toBe(false);
  });
});

test('findConflicts returns only the restrictions that the text violates', () => {
  const restrictions = { diet: 'vegan', allergens: ['peanut', 'milk'], avoidedFoods: ['kiwi'] };
  expect(findConflicts('Try **peanut butter**.', restrictions, 'en')).toEqual({
    ...NO_RESTRICTIONS,
    allergens: ['peanut'],
  });
});

describe('food families', () => {
  test.each([
    ['mushrooms', 'Shiitake stir-fry', 'en'],
    ['las setas', 'Portobellos rellenos', 'es'],
    ['champiñones', 'Risotto de boletus', 'es'],
    ['legumes', 'Hummus', 'en'],
    ['legumbres', 'Lentejas estofadas', 'es'],
    ['frijoles', 'Alubias blancas', 'es'],
    ['onions', 'Soften the shallots', 'en'],
    ['ajo', 'Gambas al ajillo', 'es'],
    ['tomatoes', 'Stir in the passata', 'en'],
    ['nightshades', 'Roast potatoes', 'en'],
    ['spicy food', 'Top with jalapeños', 'en'],
    ['el picante', 'Añade dos chiles', 'es'],
    ['crucíferas', 'Coles de Bruselas', 'es'],
    ['citrus', 'Juice of two limes', 'en'],
    ['cítricos', 'Dos limones', 'es'],
    ['berries', 'Strawberries', 'en'],
    ['frutos rojos', 'Arándanos', 'es'],
    ['fruit', 'Sliced peaches', 'en'],
    ['cheese', 'Crumble the feta', 'en'],
    ['red meat', 'Lamb chops', 'en'],
    ['carnes rojas', 'Lomo de cerdo', 'es'],
    ['embutidos', 'Chorizo', 'es'],
    ['crustáceos', 'Langostinos', 'es'],
    ['alcohol', 'Add the white wine', 'en'],
    ['peppers', 'Add the paprika', 'en'],
    ['pepper', 'Add black pepper', 'en'],
    ['pepper', 'Season with salt and pepper', 'en'],
    ['black pepper', 'Season with salt and pepper', 'en'],
    ['salt', 'Season with salt and pepper', 'en'],
  ])('avoiding %j excludes %j', (avoidedFood, text, language) => {
    expect(checkText({ avoidedFoods: [avoidedFood] }, text, language)).toBe(true);
  });

  test.each([
    ['shiitake', 'Portobello', 'en'],
    ['strawberries', 'Blueberries', 'en'],
    ['cheese', 'Greek yogurt', 'en'],
    ['red meat', 'Chicken breast', 'en'],
    ['beef', 'Tuna steak', 'en'],
    ['stone fruit', 'Cherry tomatoes', 'en'],
    ['nightshades', 'Season with salt and pepper', 'en'],
    ['olives', 'Olive oil', 'en'],
    ['aceitunas', 'Aceite de oliva', 'es'],
  ])('avoiding %j allows %j', (avoidedFood, text, language) => {
    expect(checkText({ avoidedFoods: [avoidedFood] }, text, language)).toBe(false);
  });

  test("one family's exception does not allow another avoided food", () => {
    expect(checkText({ avoidedFoods: ['offal', 'beans'] }, 'Kidney beans', 'en')).toBe(true);
  });
});

test.each([
  [' kiwi,peach ;  mango, ', ['kiwi', 'peach', 'mango']],
  ['kiwi y melocotón', ['kiwi', 'melocotón']],
  ['Allergic to kiwi. No onions', ['kiwi', 'onions']],
  ['kiwi allergy, lactose intolerant, gluten-free', ['kiwi', 'lactose', 'gluten']],
  ["I'm allergic to peaches and I don't like olives", ['peaches', 'olives']],
  ['soy alérgica al kiwi y no me gusta el apio', ['kiwi', 'el apio']],
  ['soy celíaco, soy sauce', ['celíaco', 'soy sauce']],
  ['', []],
])('parses the food list %j', (text, expectedNames) => {
  expect(parseFoodList(text)).toEqual(expectedNames);
});

test.each(languages)(
  'a vegetarian diet excludes every %s name of a meat or fish',
  async (language) => {
    const isRestricted = createRestrictionCheck({ ...NO_RESTRICTIONS, diet: 'vegetarian' });
    const library = await openFoodLibrary();
    const names = (await library.listFoods('everyday'))
      .filter(({ kind }) => ['meat', 'poultry', 'fish'].includes(kind))
      .flatMap((food) => listNames(food, language));
    expect(names.filter((name) => !isRestricted(name, language))).toEqual([]);
  },
);
