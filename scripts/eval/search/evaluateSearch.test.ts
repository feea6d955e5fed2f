import { openFoodLibrary } from '@mesura/backend/foodLibrary';
import { listResults, parseQueries } from './evaluateSearch';

test('parses a file saved with a BOM and CRLF', () => {
  expect(parseQueries('\uFEFFquery\tlanguage\tgroup\r\npb&j\ten\tdish\r\n\r\n')).toEqual([
    { query: 'pb&j', language: 'en', group: 'dish' },
  ]);
});

test('names the row with an unknown language', () => {
  expect(() => parseQueries('query\tlanguage\npomme\tfr')).toThrow('row 1');
});

test('lists a result with its matched synonym and energy', async () => {
  const [result] = await listResults(await openFoodLibrary(), { query: 'palta', language: 'es' });
  expect(result).toEqual({ name: 'Aguacate (Palta)', kcalPer100g: 160 });
});
