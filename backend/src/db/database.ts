import path from 'node:path';
import { memoizeByObject } from '@mesura/core/memoize';
import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { Client, Pool, type PoolClient } from 'pg';
import { DatabaseConnectionError, isTransientDatabaseError } from './errors';

/** For obtaining a connection, and for each statement outside migrations. */
export const DATABASE_TIMEOUT_MS = 10_000;
const MIGRATION_LOCK = 1;
const DRIZZLE_CONFIG = { casing: 'snake_case' } as const;

export type Database = Omit<NodePgDatabase, 'transaction'> & { $client: Pool };
export type Transaction = Omit<NodePgDatabase, 'transaction'> & { $client: PoolClient };
/** For queries that run the same inside a transaction or outside one. */
export type Sql = Database | Transaction;

// A dropped connection fails its own query. Without a listener, it would also end the process.
const ignoreConnectionError = () => undefined;

/**
 * Runs `prepareQuery` once per pool or transaction client. Use it for frequent statements: Drizzle
 * otherwise rebuilds the SQL on the event loop each time, and PostgreSQL plans it again.
 */
export const definePreparedQuery = <Query>(prepareQuery: (sql: Sql) => Query) =>
  memoizeByObject(prepareQuery);

async function applyMigrations(connectionString: string) {
  const client = new Client({ connectionString, connectionTimeoutMillis: DATABASE_TIMEOUT_MS });
  client.on('error', ignoreConnectionError);
  try {
    await client.connect();
    // Several backends may start at once.
    await client.query('SELECT pg_advisory_lock($1)', [MIGRATION_LOCK]);
    await migrate(drizzle(client), { migrationsFolder: path.join(__dirname, 'migrations') });
  } finally {
    await client.end();
  }
}

/** One Drizzle instance per pool client, so that its prepared queries outlive a transaction. */
const getClientDatabase = memoizeByObject((client: PoolClient) => drizzle(client, DRIZZLE_CONFIG));

/**
 * Use it instead of `db.transaction`. On a pool, Drizzle 0.45 never releases a client whose BEGIN
 * failed, and reuses one whose ROLLBACK timed out.
 */
export async function runTransaction<Result>(
  db: Database,
  work: (sql: Transaction) => Promise<Result>,
) {
  const client = await db.$client.connect().catch((cause: unknown) => {
    throw new DatabaseConnectionError(cause);
  });
  let shouldDiscardClient = false;
  try {
    const sql = getClientDatabase(client);
    return await sql.transaction(() => work(sql));
  } catch (error) {
    shouldDiscardClient = isTransientDatabaseError(error);
    throw error;
  } finally {
    client.release(shouldDiscardClient);
  }
}

/** Migrates and connects. Close it with `db.$client.end()`. */
export async function openDatabase(connectionString: string, poolSize?: number): Promise<Database> {
  await applyMigrations(connectionString);
  const pool = new Pool({
    connectionString,
    max: poolSize,
    connectionTimeoutMillis: DATABASE_TIMEOUT_MS,
    query_timeout: DATABASE_TIMEOUT_MS,
  });
  pool.on('error', ignoreConnectionError);
  pool.on('connect', (client) => client.on('error', ignoreConnectionError));
  return drizzle(pool, DRIZZLE_CONFIG);
}
