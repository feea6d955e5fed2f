import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';
import bundledSteps from './migrations/steps.json';

export class NewerDatabaseError extends Error {}

async function readVersion(connection: SQLiteDatabase) {
  const row = await connection.getFirstAsync<{ user_version: number }>('PRAGMA user_version');
  return row?.user_version ?? 0;
}

/** The steps that produced the schema of the closed database `fileName`. */
export async function readAppliedSteps(fileName: string) {
  const connection = await openDatabaseAsync(fileName);
  const version = await readVersion(connection).finally(() => connection.closeAsync());
  return bundledSteps.slice(0, version);
}

/** Each step commits together with its version number, so a failure leaves the data as it was. */
export async function migrate(connection: SQLiteDatabase, steps: string[] = bundledSteps) {
  const applied = await readVersion(connection);
  if (applied > steps.length) {
    throw new NewerDatabaseError('A later version of Mesura wrote this database.');
  }
  for (const [index, step] of steps.slice(applied).entries()) {
    await connection.withTransactionAsync(() =>
      connection.execAsync(`${step};\nPRAGMA user_version = ${applied + index + 1}`),
    );
  }
}
