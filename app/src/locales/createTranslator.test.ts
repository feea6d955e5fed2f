import { createTranslator } from './createTranslator';
import { esMX } from './esMX';

test.each([
  ['MX', 'Comida'],
  ['CO', 'Almuerzo'],
])('in region %s, the Spanish name of lunch is %s', (regionCode, expectedName) => {
  expect(createTranslator('es', regionCode).t('slots.lunch')).toBe(expectedName);
});

test.each([
  'almuerzo',
  'almorzar',
  'tentempié',
  'picar',
  'cacahuete',
  'soja',
  'sésamo',
  'tomate',
  'patata',
  'zumo',
  'ración',
  'raciones',
  'coste',
  'pulsa',
  'gestiona',
  'móvil',
])('no Mexican string has a word that starts with "%s"', (word) => {
  expect(JSON.stringify(esMX).match(new RegExp(`(?<!\\p{L})${word}.{0,20}`, 'giu'))).toBeNull();
});
