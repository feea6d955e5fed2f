import { randomUUID } from 'node:crypto';
import { openDatabaseAsync } from 'expo-sqlite';
import { migrate, NewerDatabaseError } from './migrate';

const CREATE_STEP = 'CREATE TABLE counter (value INTEGER); INSERT INTO counter VALUES (1)';
const INCREMENT_STEP = 'UPDATE counter SET value = value + 1';

async function openMigratedDatabase() {
  const connection = await openDatabaseAsync(randomUUID());
  await migrate(connection, [CREATE_STEP]);
  return connection;
}

const readCounter = async (connection) =>
  (await connection.getFirstAsync('SELECT value FROM counter')).value;

test('applies each step once', async () => {
  const connection = await openMigratedDatabase();
  await migrate(connection, [CREATE_STEP, INCREMENT_STEP]);
  await migrate(connection, [CREATE_STEP, INCREMENT_STEP]);
  expect(await readCounter(connection)).toBe(2);
});

test('rolls back an interrupted step and applies it on the next launch', async () => {
  const connection = await openMigratedDatabase();
  await expect(
    migrate(connection, [CREATE_STEP, `${INCREMENT_STEP}; INVALID SQL`]),
  ).rejects.toThrow();
  await migrate(connection, [CREATE_STEP, INCREMENT_STEP]);
  expect(await readCounter(connection)).toBe(2);
});

test('refuses a database written by a later version', async () => {
  await expect(migrate(await openMigratedDatabase(), [])).rejects.toThrow(NewerDatabaseError);
});
