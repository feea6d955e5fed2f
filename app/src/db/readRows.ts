import type { SQLiteBindValue, SQLiteDatabase } from 'expo-sqlite';
import { logError } from '@/errors/logError';

export async function readRows(
  connection: SQLiteDatabase,
  query: string,
  params: SQLiteBindValue[],
) {
  const statement = await connection.prepareAsync(query);
  try {
    const result = await statement.executeForRawResultAsync(params);
    return (await result.getAllAsync()) as unknown[][];
  } finally {
    // After a failed statement, finalizing throws too and would hide the real message.
    await statement.finalizeAsync().catch((error) => logError('database.finalize', error));
  }
}
