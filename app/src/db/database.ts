import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';
import { openDatabaseAsync, type SQLiteBindValue, type SQLiteDatabase } from 'expo-sqlite';
import pLimit from 'p-limit';
import { migrate } from './migrate';

const FILE_NAME = 'mesura.db';

export type Sql = Omit<SqliteRemoteDatabase, 'transaction' | 'batch'>;

/**
 * One connection behind one queue, since overlapping transactions would share their writes.
 * Work must use the `sql` that it is given: calling `read` or `write` from inside waits forever.
 */
export interface Database {
  read<Result>(work: (sql: Sql) => PromiseLike<Result>): Promise<Result>;
  /** Runs `work` as one transaction. */
  write<Result>(work: (sql: Sql) => PromiseLike<Result>): Promise<Result>;
}

async function rowsOf(connection: SQLiteDatabase, query: string, params: SQLiteBindValue[]) {
  const statement = await connection.prepareAsync(query);
  try {
    const result = await statement.executeForRawResultAsync(params);
    return (await result.getAllAsync()) as unknown[][];
  } finally {
    // After a failed statement, finalizing throws too and would hide the real message.
    await statement.finalizeAsync().catch(() => undefined);
  }
}

export async function openDatabase(): Promise<Database> {
  const connection = await openDatabaseAsync(FILE_NAME);
  // secure_delete overwrites deleted health records instead of leaving them in free pages.
  await connection.execAsync('PRAGMA journal_mode = WAL; PRAGMA secure_delete = ON');
  await migrate(connection);
  await connection.execAsync('PRAGMA foreign_keys = ON');

  const sql = drizzle(
    async (query, params, method) => {
      const rows = await rowsOf(connection, query, params);
      return { rows: method === 'get' ? (rows[0] as unknown[]) : rows };
    },
    // Drizzle reads `casing` only from the third argument.
    undefined,
    { casing: 'snake_case' },
  );
  const inTurn = pLimit(1);

  return {
    read: (work) => inTurn(() => work(sql)),
    write: <Result>(work: (sql: Sql) => PromiseLike<Result>) =>
      inTurn(async () => {
        let result!: Result;
        await connection.withTransactionAsync(async () => {
          result = await work(sql);
        });
        return result;
      }),
  };
}
