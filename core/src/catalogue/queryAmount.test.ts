import { removeQueryAmount, resolveAmount, splitQueryAmount } from './queryAmount';

const RICE = { portions: [{ measure: 'cup', grams: 160 }] };
const EGG = {
  portions: [
    { measure: 'large', grams: 50 },
    { measure: 'medium', grams: 44 },
  ],
};
const GRAPEFRUIT = { portions: [{ measure: 'half', grams: 120 }] };
const PEANUTS = { portions: [{ measure: 'handful', grams: 28 }] };
const MILK = { portions: [{ measure: 'glass', grams: 244 }], isLiquid: true };

const weighQuery = (query, food) => resolveAmount(splitQueryAmount(query).amount, food)?.grams;

test.each([
  ['200g chicken', 'chicken'],
  ['Chicken, 200 g', 'chicken'],
  ['2 rebanadas de pan', 'pan'],
  ['half a cup of rice', 'rice'],
  ['taza y media de arroz', 'arroz'],
  ['1 bistec y medio aguacate', 'bistec y medio aguacate'],
  ['a quarter pounder', 'quarter pounder'],
  ['2 grapes', 'grapes'],
  ['apple pie', 'apple pie'],
  ['2% milk', '2% milk'],
])('the food of %j is %j', (query, expected) => {
  expect(splitQueryAmount(query).foodQuery).toBe(expected);
});

test.each([
  ['200g rice', 200, RICE],
  ['arroz 150 gramos', 150, RICE],
  ['0,5 kg de arroz', 500, RICE],
  ['4 oz rice', 113.4, RICE],
  ['1½ cups rice', 240, RICE],
  ['1/2 cup rice', 80, RICE],
  ['media taza de arroz', 80, RICE],
  ['3 tbsp rice', 30, RICE],
  ['dos huevos', 100, EGG],
  ['2 medium eggs', 88, EGG],
  ['ten eggs', 500, EGG],
  ['ocho huevos', 400, EGG],
  ['1 lt de leche', 1000, MILK],
  ['1 kilogramo de arroz', 1000, RICE],
  ['egg x3', 150, EGG],
  ['8 fl oz milk', 236.6, MILK],
  ['media toronja', 120, GRAPEFRUIT],
  ['2 grapefruits', 480, GRAPEFRUIT],
  ['dos puños de cacahuates', 56, PEANUTS],
  ['un cuarto de toronja', 60, GRAPEFRUIT],
  ['un cuarto de taza de arroz', 40, RICE],
  ['a quarter of a cup of rice', 40, RICE],
  ['taza y media de arroz', 240, RICE],
  ['a cup and a half of rice', 240, RICE],
  ['dos huevos y medio', 125, EGG],
  ['un par de huevos', 100, EGG],
  ['2 pzas de huevo', 88, EGG],
  ['3 cditas de arroz', 10, RICE],
  ['glass of milk', 244, MILK],
])('%j weighs %d g', (query, expectedGrams, food) => {
  expect(weighQuery(query, food)).toBe(expectedGrams);
});

test.each(['10 rice', '2 slices of rice'])('%j does not apply to a food in cups', (query) => {
  expect(weighQuery(query, RICE)).toBeUndefined();
});

test.each(['0 g rice', '90 kg rice', '1/0 cup rice'])('%j is out of range', (query) => {
  expect(weighQuery(query, RICE)).toBeUndefined();
});

test.each([
  ['2 rebanadas de pan de Año Nuevo', 'pan de Año Nuevo'],
  ['Piña colada, 200 ml', 'Piña colada'],
  ['', ''],
])('removeQueryAmount(%j) returns %j', (query, expected) => {
  expect(removeQueryAmount(query)).toBe(expected);
});

test.each(['93/7 ground beef', '80/20 beef'])('the lean ratio in %j is not an amount', (query) => {
  expect(splitQueryAmount(query)).toEqual({ foodQuery: query });
});
