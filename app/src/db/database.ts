import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';
import { deleteDatabaseAsync, openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';
import { isCorruptionError } from './corruption';
import { migrate } from './migrate';
import { readRows } from './readRows';
import { createReadWriteQueue } from './readWriteQueue';

/** Tombstones come last, because deleting from the other tables creates them. */
const TABLE_NAMES_QUERY =
  "SELECT name FROM sqlite_schema WHERE type = 'table' AND name NOT LIKE 'sqlite%' ORDER BY name = 'tombstones'";

export type Sql = Omit<SqliteRemoteDatabase, 'transaction' | 'batch'>;

/**
 * One connection behind one queue, since overlapping transactions would share their writes.
 * Work must use the `sql` that it is given: calling `read` or `write` from inside waits forever.
 */
export interface Database {
  read<Result>(work: (sql: Sql) => PromiseLike<Result>): Promise<Result>;
  /** Runs `work` as one transaction. */
  write<Result>(work: (sql: Sql) => PromiseLike<Result>): Promise<Result>;
  /** Deletes every row and leaves no copy in the database's files. Replaces a corrupt file. */
  clear(): Promise<void>;
  /** Waits for the queued work first. */
  close(): Promise<void>;
}

async function deleteAllRows(connection: SQLiteDatabase) {
  const tables = await readRows(connection, TABLE_NAMES_QUERY, []);
  await connection.withTransactionAsync(async () => {
    await connection.execAsync('PRAGMA defer_foreign_keys = ON');
    for (const [name] of tables) await connection.execAsync(`DELETE FROM "${String(name)}"`);
  });
  // secure_delete does not reach the earlier page versions in the write-ahead log. The checkpoint
  // fails inside a transaction, and while any other statement is active.
  await connection.execAsync('PRAGMA wal_checkpoint(TRUNCATE)');
}

/** Returns false if the file is corrupt, in which case rows may remain. */
async function clearIfIntact(connection: SQLiteDatabase) {
  try {
    await deleteAllRows(connection);
    // Deleting does not read every page, such as the index of an empty table.
    const [result] = await readRows(connection, 'PRAGMA quick_check(1)', []);
    return result?.[0] === 'ok';
  } catch (error) {
    if (!isCorruptionError(error)) throw error;
    return false;
  }
}

async function openConnection(fileName: string, steps?: string[]) {
  const connection = await openDatabaseAsync(fileName);
  try {
    // secure_delete overwrites deleted health records instead of leaving them in free pages.
    await connection.execAsync('PRAGMA journal_mode = WAL; PRAGMA secure_delete = ON');
    await migrate(connection, steps);
    await connection.execAsync('PRAGMA foreign_keys = ON');
    return connection;
  } catch (error) {
    // An open file cannot be deleted.
    await connection.closeAsync();
    throw error;
  }
}

async function replaceFile(fileName: string) {
  await deleteDatabaseAsync(fileName);
  return openConnection(fileName);
}

/** Applies the migration `steps` that the file lacks: by default, all of this version's. */
export async function openDatabase(fileName: string, steps?: string[]): Promise<Database> {
  let connection = await openConnection(fileName, steps);

  async function clearDatabase() {
    if (await clearIfIntact(connection)) return;
    await connection.closeAsync();
    connection = await replaceFile(fileName);
  }

  const sql = drizzle(
    async (query, params, method) => {
      const rows = await readRows(connection, query, params);
      return { rows: method === 'get' ? (rows[0] as unknown[]) : rows };
    },
    // Drizzle reads `casing` only from the third argument.
    undefined,
    { casing: 'snake_case' },
  );
  const queue = createReadWriteQueue();

  return {
    read: (work) => queue.enqueueRead(async () => work(sql)),
    write: <Result>(work: (sql: Sql) => PromiseLike<Result>) =>
      queue.enqueueWrite(async () => {
        let result!: Result;
        await connection.withTransactionAsync(async () => {
          result = await work(sql);
        });
        return result;
      }),
    clear: () => queue.enqueueWrite(clearDatabase),
    close: () => queue.enqueueWrite(() => connection.closeAsync()),
  };
}

/** Replaces a closed database, corrupt or not, with an empty one. */
export async function resetDatabase(fileName: string) {
  await (await replaceFile(fileName)).closeAsync();
}
