import { createTranslator } from './createTranslator';
import { esMX } from './esMX';

test.each([
  ['MX', 'Comida'],
  ['CO', 'Almuerzo'],
])('in region %s, the Spanish name of lunch is %s', (regionCode, expectedName) => {
  expect(createTranslator('es', regionCode).t('slots.lunch')).toBe(expectedName);
});

test('no Mexican string calls lunch "almuerzo"', () => {
  expect(JSON.stringify(esMX).match(/alm(ue|o)rz\w+/gi)).toBeNull();
});
