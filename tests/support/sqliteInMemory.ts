import { readFileSync } from 'node:fs';
import initSqlJs from 'sql.js/dist/sql-wasm-inline.js';

const PAGE_BYTES = 4096;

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

export async function zeroPagesContaining(name, text) {
  const key = `${phone}/${name}`;
  const { Database } = await initSqlJs();
  const bytes = Buffer.from(databases.get(key).export());
  for (let offset = 0; offset < bytes.length; offset += PAGE_BYTES) {
    const page = bytes.subarray(offset, offset + PAGE_BYTES);
    if (page.includes(text)) page.fill(0);
  }
  databases.set(key, new Database(bytes));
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
  const getDatabase = () => databases.get(key);

  return {
    execAsync: async (script) => void getDatabase().exec(script),
    closeAsync: async () => undefined,
    async getFirstAsync(query) {
      const [result] = getDatabase().exec(query);
      return result
        ? Object.fromEntries(
            result.columns.map((column, index) => [column, result.values[0][index]]),
          )
        : null;
    },
    prepareAsync: async (query) => wrapStatement(getDatabase().prepare(query)),
    async withTransactionAsync(work) {
      getDatabase().exec('BEGIN');
      try {
        await work();
        getDatabase().exec('COMMIT');
      } catch (error) {
        getDatabase().exec('ROLLBACK');
        throw error;
      }
    },
  };
}
