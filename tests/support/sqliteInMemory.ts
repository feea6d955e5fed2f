import initSqlJs from 'sql.js/dist/sql-wasm-inline.js';

// Real SQLite behind the part of expo-sqlite's API that the app uses. A database outlives its
// connection, so that opening it again on the same phone is a restart.
const databases = new Map();
let phone = '';

export function switchPhone(id: string) {
  phone = id;
}

export async function openDatabaseAsync(name) {
  const key = `${phone}/${name}`;
  const { Database } = await initSqlJs();
  if (!databases.has(key)) databases.set(key, new Database());
  const database = databases.get(key);

  return {
    execAsync: async (script) => void database.exec(script),
    async getFirstAsync(query) {
      const [result] = database.exec(query);
      return result
        ? Object.fromEntries(
            result.columns.map((column, index) => [column, result.values[0][index]]),
          )
        : null;
    },
    prepareAsync: async (query) => ({
      async executeForRawResultAsync(params) {
        const rows = database.exec(query, params)[0]?.values ?? [];
        return { getAllAsync: async () => rows };
      },
      finalizeAsync: async () => undefined,
    }),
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
