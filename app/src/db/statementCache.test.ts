import { openDatabaseAsync } from 'expo-sqlite';
import { createStatementCache } from './statementCache';

test('a repeated statement is prepared once', async () => {
  const connection = await openDatabaseAsync('test.db');
  const prepareAsync = jest.spyOn(connection, 'prepareAsync');
  const { readRows } = createStatementCache(connection);
  await readRows('SELECT ?', [1]);
  await readRows('SELECT ?', [2]);
  expect(prepareAsync).toHaveBeenCalledTimes(1);
});

test('concurrent reads of one statement each get their own rows', async () => {
  const { readRows } = createStatementCache(await openDatabaseAsync('test.db'));
  await readRows('SELECT ?', [0]);
  const results = await Promise.all([readRows('SELECT ?', [1]), readRows('SELECT ?', [2])]);
  expect(results).toEqual([[[1]], [[2]]]);
});

test('a read succeeds after a failed one', async () => {
  const { readRows } = createStatementCache(await openDatabaseAsync('test.db'));
  await expect(readRows('SELECT * FROM missing', [])).rejects.toThrow('no such table');
  expect(await readRows('SELECT ?', [1])).toEqual([[1]]);
});
