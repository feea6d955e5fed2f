import { loadCatalogue } from '@mesura/backend/foodLibrary';
import { findFoodsByName } from './nameLookup';

beforeAll(loadCatalogue);

const findName = (name, language) => findFoodsByName(name, language)[0]?.name.en;

test.each([
  ['rice', 'White rice'],
  ['Rice, white, cooked', 'White rice'],
  ['uncooked rice', 'White rice, dry'],
  ['pasta, dry', 'Pasta, dry'],
  ['oats, cooked', 'Porridge'],
  ['lentils', 'Lentils'],
  ['sliced grilled chicken breast', 'Chicken breast'],
  ['chicken breast, raw', 'Chicken breast, raw'],
  ['fried chicken', 'Fried chicken'],
  ['spinach, raw', 'Spinach'],
  ['sautéed spinach', 'Cooked spinach'],
  ['potato, roasted', 'Roast potatoes'],
  ['potato wedges', 'Oven fries'],
  ['chocolate milk', 'Chocolate milk'],
  ['milk chocolate', 'Milk chocolate'],
  ['dried apricots', 'Dried apricots'],
  ['muenster cheese', 'Cheese, muenster'],
  ['eel', 'Fish, eel, mixed species, cooked, dry heat'],
  ['adzuki beans', 'Beans, adzuki, mature seeds, cooked, boiled, without salt'],
])('resolves the English name %j to %j', (name, expected) => {
  expect(findName(name, 'en')).toBe(expected);
});

test.each([
  ['Pechuga de pollo a la plancha', 'Chicken breast'],
  ['Zanahorias al vapor', 'Cooked carrots'],
  ['Jitomate en rodajas', 'Tomato'],
  ['Arroz crudo', 'White rice, dry'],
  ['Tuna', 'Prickly pear'],
])('resolves the Spanish name %j to %j', (name, expected) => {
  expect(findName(name, 'es')).toBe(expected);
});

test.each(['chick', 'chiken', 'chicken in mole sauce', 'fried broccoli', 'raw cod', 'sliced', ''])(
  'resolves %j to no labelled food',
  (name) => {
    const labelledFoods = findFoodsByName(name, 'en').filter(
      (food) => food.name.en !== food.description,
    );
    expect(labelledFoods).toEqual([]);
  },
);
