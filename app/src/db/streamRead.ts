import type { Database, Sql } from './database';

interface OpenRead {
  sql: Sql;
  endRead: () => void;
}

/** Runs `generate` as one read: writes wait until the iteration ends, so it sees one snapshot. */
export async function* streamRead<Value>(
  db: Pick<Database, 'read'>,
  generate: (sql: Sql) => AsyncIterable<Value>,
) {
  const { sql, endRead } = await new Promise<OpenRead>((resolve, reject) => {
    const holdRead = (sql: Sql) => new Promise<void>((endRead) => resolve({ sql, endRead }));
    db.read(holdRead).catch((error) => reject(error));
  });
  try {
    yield* generate(sql);
  } finally {
    endRead();
  }
}
