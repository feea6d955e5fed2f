import { openFoodLibrary } from '@mesura/backend/foodLibrary';
import { languages } from '../language';
import { searchLibrary } from './searchLibrary';

let library;
beforeAll(async () => {
  library = await openFoodLibrary();
});

const searchFoods = (query, language = 'en', regionCode = undefined) =>
  searchLibrary(library, query, { language, regionCode });
const findFirstMatch = async (...args) => (await searchFoods(...args)).matches[0];
const searchNames = async (...args) => (await searchFoods(...args)).matches.map(({ name }) => name);

test.each([
  ['banana', 'Banana'],
  ['  BANANAS ', 'Banana'],
  ['rice', 'White rice'],
  ['rice brown', 'Brown rice'],
  ['chick', 'Chicken breast'],
  ['aubergine', 'Eggplant'],
  ['strawberry', 'Strawberries'],
  ['brocoli', 'Broccoli'],
  ['avacado', 'Avocado'],
  ['slamon', 'Salmon'],
  ['greek yoghurt', 'Greek yogurt'],
  ['manzana', 'Apple'],
  ['2 eggs', 'Boiled egg'],
  ['100g chicken breast', 'Chicken breast'],
  ['half a cup of rice', 'White rice'],
  ['glass of milk', 'Whole milk'],
  ['2% milk', 'Semi-skimmed milk'],
  ['grilled chicken breast', 'Chicken breast'],
  ['baked slamon', 'Salmon, baked or broiled'],
  ['200 g raw chicken breast', 'Chicken breast, raw'],
  ['large apple', 'Apple'],
  ['oat milk latte', 'Oat milk latte'],
  ['kohlrabi', 'Kohlrabi, cooked'],
  ['2 baked potatoes', 'Baked potato'],
  ['1 grilled cheese', 'Grilled cheese sandwich'],
  ['coffee no sugar', 'Coffee'],
  ['tea without sugar', 'Tea'],
  ['oatmeal with banana', 'Porridge'],
  ['2 poached eggs with spinach', 'Poached egg'],
  ['mac n cheese', 'Macaroni and cheese'],
  ['big mac', 'Big Mac'],
  ['oj', 'Orange juice'],
  ['iced coffee', 'Coffee'],
  ['unsweetened tea', 'Tea'],
  ['eggs and bacon', 'Bacon and eggs'],
  ['sausage roll', 'Sausage roll'],
])('ranks first, for %j in English, %j', async (query, expected) => {
  expect((await searchNames(query, 'en'))[0]).toBe(expected);
});

test.each([
  ['platano', 'Plátano'],
  ['PLÁTANOS', 'Plátano'],
  ['pla\u0301tano', 'Plátano'],
  ['pina', 'Piña'],
  ['palta', 'Aguacate'],
  ['frutillas', 'Fresas'],
  ['nuez', 'Nueces'],
  ['jugo de naranja', 'Zumo de naranja'],
  ['uevo', 'Huevo cocido'],
  ['cerbeza', 'Cerveza'],
  ['poyo', 'Pechuga de pollo'],
  ['apple', 'Manzana'],
  ['un plátano', 'Plátano'],
  ['taza de café', 'Café'],
  ['pechuga de pollo a la plancha', 'Pechuga de pollo'],
  ['merluza al horno', 'Merluza'],
  ['chilaquiles verdes', 'Chilaquiles'],
  ['agua de jamaica', 'Agua de jamaica'],
  ['crema de calabacín', 'Crema de calabacín'],
  ['cochinita pibil', 'Cochinita pibil'],
])('ranks first, for %j in Spanish, %j', async (query, expected) => {
  expect((await searchNames(query, 'es'))[0]).toBe(expected);
});

test.each(['', '   ', '(*', 'xyzzy', 'constructor', '🍌'])(
  'finds nothing for %j',
  async (query) => {
    expect(await searchNames(query, 'en')).toEqual([]);
  },
);

test('appends matches in the other language to a short result list', async () => {
  expect(await searchNames('arroz', 'en')).toContain('White rice');
});

test('lists a food that matches in both languages once', async () => {
  const { matches } = await searchFoods('guacamole', 'es');
  expect(matches.filter(({ food }) => food.id === 'guacamole')).toHaveLength(1);
});

test('does not treat a known word as a typo', async () => {
  expect(await searchNames('beer', 'en')).not.toContain('Beef');
});

test('returns at most `limit` foods', async () => {
  const { matches } = await searchLibrary(library, 'beef', { language: 'en' }, 50);
  expect(matches).toHaveLength(50);
});

test.each(languages)('finds every everyday food in the top 3 for its %s name', async (language) => {
  const missingNames = [];
  for (const { id, name } of await library.listFoods('everyday')) {
    const { matches } = await searchLibrary(library, name[language], { language }, 3);
    if (!matches.some(({ food }) => food.id === id)) missingNames.push(name[language]);
  }
  expect(missingNames).toEqual([]);
});

test('returns a food with USDA’s values and its portions by id', async () => {
  expect(await library.findFood('09040')).toMatchObject({
    description: 'Bananas, raw',
    per100g: { kcal: 89, proteinG: 1.1, carbsG: 22.8, fatG: 0.3 },
    portions: expect.arrayContaining([{ measure: 'medium', grams: 118 }]),
  });
});

test('a magdalena has its own portion, not that of a muffin', async () => {
  expect((await findFirstMatch('magdalena', 'es')).food.portions).toEqual([
    { measure: 'piece', grams: 30 },
  ]);
});

test('returns undefined for an unknown id', async () => {
  expect(await library.findFood('0904')).toBeUndefined();
});

test.each(['ice cream', 'peanut butter', 'sweet potato'])(
  'finds %j typed without its space',
  async (query) => {
    expect((await findFirstMatch(query.replace(' ', ''))).name.toLowerCase()).toContain(query);
  },
);

test.each([
  ['takis', /Takis/],
  ['bud light', /Bud Light/],
  ['spicy tuna roll', /Spicy tuna roll/],
  ['cheez its', /Cheez-It/],
  ['wheat thins', /Wheat Thins/],
  ['steak fajitas', /Fajita, beef/],
  ['egg mcmuffin', /Egg McMuffin/],
  ['bibimbap', /Bibimbap/],
])('%j is a real match', async (query, expectedName) => {
  const { matches, isSimilar } = await searchFoods(query);
  expect([matches[0].name, isSimilar]).toEqual([expect.stringMatching(expectedName), false]);
});

test.each(['slamon', 'xyzzy hummus', 'oatmeal with kimchi'])(
  '%j has only similar foods',
  async (query) => {
    expect(await searchFoods(query)).toMatchObject({ isSimilar: true, matches: { 0: {} } });
  },
);

test('does not combine words from different names of one food', async () => {
  expect((await searchFoods('eggplant aubergine')).isSimilar).toBe(true);
});

test('finds a product by its brand and name', async () => {
  expect(await findFirstMatch('serpis aceitunas', 'es')).toMatchObject({
    name: 'Serpis Aceitunas rellenas de anchoa',
    food: { source: 'product' },
  });
});

test.each([
  ['aubergine', 'Aubergine'],
  ['eggplant', undefined],
])('%j has the matched name %j', async (query, expected) => {
  expect((await findFirstMatch(query)).matchedName).toBe(expected);
});

test.each([
  ['porridge', 'en', 'US', 'Oatmeal'],
  ['oatmeal', 'en', 'GB', 'Porridge'],
  ['2% milk', 'en', 'US', '2% milk'],
  ['zumo de naranja', 'es', 'MX', 'Jugo de naranja'],
  ['torta', 'es', 'MX', 'Torta de jamón'],
  ['2 tostadas', 'es', 'MX', 'Tostada de maíz'],
  ['2 tostadas', 'es', 'ES', 'Tostada de pan'],
  ['elote', 'es', 'MX', 'Elote'],
  ['te de manzanilla', 'es', 'MX', 'Té de hierbas'],
  ['barbacoa', 'es', 'MX', 'Barbacoa de borrego'],
  ['pancita', 'es', 'MX', 'Menudo'],
  ['quesadilla', 'es', 'MX', 'Quesadilla de maíz'],
  ['milanesa de pollo', 'es', 'MX', 'Milanesa de pollo'],
])('%j in %s-%s is named %j', async (query, language, regionCode, expected) => {
  expect((await findFirstMatch(query, language, regionCode)).name).toBe(expected);
});

test.each(['3 musketeers', 'half and half', 'tres leches', 'dos equis', '2% milk'])(
  'reads no amount from the name %j',
  async (query) => {
    expect((await searchFoods(query)).amount).toBeUndefined();
  },
);

test.each([
  ['whole milk', true],
  ['beer', true],
  ['milk chocolate', false],
  ['milk powder', false],
])('%j has isLiquid %s', async (query, expected) => {
  expect((await findFirstMatch(query)).food.isLiquid).toBe(expected);
});

test.each([
  ['cuarto de libra con queso', "Cuarto de Libra con queso (McDonald's)"],
  ['un cuarto de libra con queso', "Cuarto de Libra con queso (McDonald's)"],
  ['un cuarto de pollo', 'Pollo rostizado'],
])('the quarter in %j belongs to the name of %j', async (query, expectedName) => {
  const { matches, amount } = await searchFoods(query, 'es', 'MX');
  expect([matches[0].name, amount]).toEqual([expectedName, undefined]);
});

test.each([
  ['MX', 'caldo-pollo'],
  ['ES', '06194'],
])('in region %s, "caldo de pollo" ranks %s first', async (regionCode, expectedId) => {
  expect((await findFirstMatch('caldo de pollo', 'es', regionCode)).food.id).toBe(expectedId);
});

test('lists the name "Frijoles" once', async () => {
  const names = await searchNames('frijoles', 'es', 'MX');
  expect(names.filter((name) => name === 'Frijoles')).toHaveLength(1);
});
