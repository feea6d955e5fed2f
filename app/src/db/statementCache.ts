import type { SQLiteBindValue, SQLiteDatabase, SQLiteStatement } from 'expo-sqlite';
import { createReadWriteQueue } from './readWriteQueue';

/**
 * Prepares each statement once, which halves the native calls of a read. For a connection that
 * stays open: no statement is finalized.
 */
export function createStatementCache(connection: SQLiteDatabase) {
  const statementsBySql = new Map<string, SQLiteStatement>();
  // A statement has one cursor, so its reads must not overlap.
  const { enqueueWrite: runExclusively } = createReadWriteQueue();

  async function executeStatement(sql: string, params: SQLiteBindValue[]) {
    const statement = statementsBySql.get(sql) ?? (await connection.prepareAsync(sql));
    statementsBySql.set(sql, statement);
    const result = await statement.executeForRawResultAsync(params);
    const row = (await result.getFirstAsync()) as unknown[] | null;
    return row?.[0];
  }

  return {
    /** Returns the first column of the first row. */
    readValue: (sql: string, params: SQLiteBindValue[]) =>
      runExclusively(() => executeStatement(sql, params)),
  };
}
