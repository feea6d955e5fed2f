import { readFileSync } from 'node:fs';
import initSqlJs from 'sql.js/dist/sql-wasm-inline.js';

// Real SQLite behind the part of expo-sqlite's API that the app uses. A database outlives its
// connection, so that opening it again on the same phone is a restart.
const databases = new Map();
let phone = '';
let statementCount = 0;

export const getStatementCount = () => statementCount;

export function switchPhone(id: string) {
  phone = id;
}

/** As in expo-sqlite, executing reads one row and leaves the statement active until the last. */
function wrapStatement(statement) {
  return {
    async executeForRawResultAsync(params) {
      statementCount += 1;
      statement.bind(params);
      let hasRow = statement.step();
      return {
        async getAllAsync() {
          const rows = [];
          for (; hasRow; hasRow = statement.step()) rows.push(statement.get());
          return rows;
        },
      };
    },
    finalizeAsync: async () => void statement.free(),
  };
}

export async function deleteDatabaseAsync(name) {
  if (!databases.delete(`${phone}/${name}`)) throw new Error(`Database ${name} not found`);
}

/** As in expo-sqlite, an existing database is kept. The food library is the only asset. */
export async function importDatabaseFromAssetAsync(name) {
  const key = `${phone}/${name}`;
  if (databases.has(key)) return;
  const { Database } = await initSqlJs();
  databases.set(key, new Database(readFileSync(require.resolve('@mesura/core/assets/foods.db'))));
}

export async function openDatabaseAsync(name) {
  const key = `${phone}/${name}`;
  const { Database } = await initSqlJs();
  if (!databases.has(key)) databases.set(key, new Database());
  const database = databases.get(key);

  return {
    execAsync: async (script) => void database.exec(script),
    closeAsync: async () => undefined,
    async getFirstAsync(query) {
      const [result] = database.exec(query);
      return result
        ? Object.fromEntries(
            result.columns.map((column, index) => [column, result.values[0][index]]),
          )
        : null;
    },
    prepareAsync: async (query) => wrapStatement(database.prepare(query)),
    async withTransactionAsync(work) {
      database.exec('BEGIN');
      try {
        await work();
        database.exec('COMMIT');
      } catch (error) {
        database.exec('ROLLBACK');
        throw error;
      }
    },
  };
}
