import { openDatabaseAsync } from 'expo-sqlite';
import { createStatementCache } from './statementCache';

test('a repeated statement is prepared once', async () => {
  const connection = await openDatabaseAsync('test.db');
  const prepareAsync = jest.spyOn(connection, 'prepareAsync');
  const { readValue } = createStatementCache(connection);
  await readValue('SELECT ?', [1]);
  await readValue('SELECT ?', [2]);
  expect(prepareAsync).toHaveBeenCalledTimes(1);
});

test('concurrent reads of one statement each get their own value', async () => {
  const { readValue } = createStatementCache(await openDatabaseAsync('test.db'));
  await readValue('SELECT ?', [0]);
  const results = await Promise.all([readValue('SELECT ?', [1]), readValue('SELECT ?', [2])]);
  expect(results).toEqual([1, 2]);
});

test('a read succeeds after a failed one', async () => {
  const { readValue } = createStatementCache(await openDatabaseAsync('test.db'));
  await expect(readValue('SELECT * FROM missing', [])).rejects.toThrow('no such table');
  expect(await readValue('SELECT ?', [1])).toBe(1);
});
