import type { SQLiteDatabase } from 'expo-sqlite';
import bundledSteps from './migrations/steps.json';

export class NewerDatabaseError extends Error {}

/** Each step commits together with its version number, so a failure leaves the data as it was. */
export async function migrate(connection: SQLiteDatabase, steps: string[] = bundledSteps) {
  const row = await connection.getFirstAsync<{ user_version: number }>('PRAGMA user_version');
  const applied = row?.user_version ?? 0;
  if (applied > steps.length) {
    throw new NewerDatabaseError('A later version of Mesura wrote this database.');
  }
  for (const [index, step] of steps.slice(applied).entries()) {
    await connection.withTransactionAsync(() =>
      connection.execAsync(`${step};\nPRAGMA user_version = ${applied + index + 1}`),
    );
  }
}
