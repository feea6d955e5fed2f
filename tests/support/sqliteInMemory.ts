import { readFileSync } from 'node:fs';
import initSqlJs from 'sql.js/dist/sql-wasm-inline.js';

const PAGE_BYTES = 4096;

// Real SQLite behind the part of expo-sqlite's API that the app uses. A database outlives its
// connection, so that opening it again on the same phone is a restart.
const databases = new Map();
const openConnections = new Set();
let phone = '';
let statementCount = 0;

export const getStatementCount = () => statementCount;

export function switchPhone(id: string) {
  phone = id;
  openConnections.clear();
}

/** As in expo-sqlite, executing reads one row and leaves the statement active until the last. */
function wrapStatement(statement) {
  return {
    async executeForRawResultAsync(params) {
      statementCount += 1;
      statement.bind(params);
      let hasRow = statement.step();
      return {
        getFirstAsync: async () => (hasRow ? statement.get() : null),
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

async function zeroPages(name, isSelected) {
  const key = `${phone}/${name}`;
  const { Database } = await initSqlJs();
  const bytes = Buffer.from(databases.get(key).export());
  for (let offset = 0; offset < bytes.length; offset += PAGE_BYTES) {
    const page = bytes.subarray(offset, offset + PAGE_BYTES);
    if (isSelected(page, offset / PAGE_BYTES + 1)) page.fill(0);
  }
  databases.set(key, new Database(bytes));
}

export const zeroPagesContaining = (name, text) => zeroPages(name, (page) => page.includes(text));

export function zeroIndexRootPage(name, indexName) {
  const query = `SELECT rootpage FROM sqlite_schema WHERE name = '${indexName}'`;
  const [[rootPageNumber]] = databases.get(`${phone}/${name}`).exec(query)[0].values;
  return zeroPages(name, (_page, pageNumber) => pageNumber === rootPageNumber);
}

/** As in expo-sqlite, it fails for an open or a missing database. */
export async function deleteDatabaseAsync(name) {
  const isOpen = [...openConnections].some(({ key }) => key === `${phone}/${name}`);
  if (isOpen) throw new Error(`Database ${name} is open`);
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
  const connection = { key, isClosed: false };
  openConnections.add(connection);

  function getDatabase() {
    if (connection.isClosed) throw new Error(`The connection to ${name} is closed`);
    return databases.get(key);
  }

  return {
    execAsync: async (script) => void getDatabase().exec(script),
    async closeAsync() {
      getDatabase();
      connection.isClosed = true;
      openConnections.delete(connection);
    },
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
