import { randomUUID } from 'node:crypto';
import { openDatabaseAsync } from 'expo-sqlite';
import { openTestRuntime } from '../../tests/support/runtime';
import { switchPhone } from '../../tests/support/sqliteInMemory';
import { phoneLibraryDatabase } from './libraryDatabase';

const hasTable = async (connection, name) =>
  !!(await connection.getFirstAsync(`SELECT 1 FROM sqlite_schema WHERE name = '${name}'`));

beforeEach(() => switchPhone(randomUUID()));

test('launch does not copy the asset', async () => {
  await openTestRuntime();
  expect(await hasTable(await openDatabaseAsync('foods.db'), 'foods')).toBe(false);
});

test('the first use copies the asset', async () => {
  expect(await hasTable(await phoneLibraryDatabase.open(), 'foods')).toBe(true);
});

test('a copy of the same asset is reused', async () => {
  await (await phoneLibraryDatabase.open()).execAsync('CREATE TABLE marker (id)');
  expect(await hasTable(await phoneLibraryDatabase.open(), 'marker')).toBe(true);
});

test('a copy from another app version is replaced', async () => {
  const oldCopy = await phoneLibraryDatabase.open();
  await oldCopy.execAsync('DROP TABLE foods; PRAGMA user_version = 1');
  await oldCopy.closeAsync();
  expect(await hasTable(await phoneLibraryDatabase.open(), 'foods')).toBe(true);
});
