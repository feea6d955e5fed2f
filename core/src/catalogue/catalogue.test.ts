import { languages } from '../language';
import { findCatalogueFood, searchCatalogue } from './catalogue';
import { everydayFoods } from './foodTables';

const searchNames = (query, language) =>
  searchCatalogue(query, language).map(({ name }) => name[language]);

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
  ['baked slamon', 'Salmon'],
  ['200 g raw chicken breast', 'Chicken breast, raw'],
  ['large apple', 'Apple'],
  ['oat milk latte', 'Latte'],
  ['kohlrabi', 'Kohlrabi, raw'],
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
])('ranks first, for %j in English, %j', (query, expected) => {
  expect(searchNames(query, 'en')[0]).toBe(expected);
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
  ['agua de jamaica', 'Agua fresca'],
  ['crema de calabacín', 'Crema de calabaza'],
  ['cochinita pibil', 'Carnitas'],
])('ranks first, for %j in Spanish, %j', (query, expected) => {
  expect(searchNames(query, 'es')[0]).toBe(expected);
});

test.each(['', '   ', '(*', 'xyzzy', 'constructor', '🍌'])('finds nothing for %j', (query) => {
  expect(searchNames(query, 'en')).toEqual([]);
});

test('appends matches in the other language to a short result list', () => {
  expect(searchNames('arroz', 'en')).toContain('White rice');
});

test('lists a food that matches in both languages once', () => {
  expect(searchNames('guacamole', 'es')).toEqual(['Guacamole']);
});

test('does not treat a known word as a typo', () => {
  expect(searchNames('beer', 'en')).not.toContain('Beef');
});

test('returns at most `limit` foods', () => {
  expect(searchCatalogue('beef', 'en', 50)).toHaveLength(50);
});

test.each(languages)('finds every everyday food in the top 3 for its %s name', (language) => {
  const missingFoods = everydayFoods
    .getAll()
    .filter(
      ({ id, name }) =>
        !searchCatalogue(name[language], language, 3).some((food) => food.id === id),
    );
  expect(missingFoods.map(({ name }) => name[language])).toEqual([]);
});

test('returns a food with USDA’s values and its portions by id', () => {
  expect(findCatalogueFood('09040')).toMatchObject({
    description: 'Bananas, raw',
    per100g: { kcal: 89, proteinG: 1.1, carbsG: 22.8, fatG: 0.3 },
    portions: expect.arrayContaining([{ measure: 'medium', grams: 118 }]),
  });
});

test('a magdalena has its own portion, not that of a muffin', () => {
  expect(searchCatalogue('magdalena', 'es')[0].portions).toEqual([{ measure: 'piece', grams: 30 }]);
});

test('returns undefined for an unknown id', () => {
  expect(findCatalogueFood('0904')).toBeUndefined();
});

test.each(['ice cream', 'peanut butter', 'sweet potato'])(
  'finds %j typed without its space',
  (query) => {
    expect(searchCatalogue(query.replace(' ', ''), 'en')[0].name.en.toLowerCase()).toContain(query);
  },
);
