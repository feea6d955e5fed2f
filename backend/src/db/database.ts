import path from 'node:path';
import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { Pool } from 'pg';

const MIGRATION_LOCK = 1;
const CONNECT_TIMEOUT_MS = 10_000;

export type Database = NodePgDatabase & { $client: Pool };
export type Transaction = Parameters<Parameters<Database['transaction']>[0]>[0];
/** For queries that run the same inside a transaction or outside one. */
export type Sql = Database | Transaction;

async function applyMigrations(pool: Pool) {
  const client = await pool.connect();
  try {
    // Several backends may start at once.
    await client.query('SELECT pg_advisory_lock($1)', [MIGRATION_LOCK]);
    await migrate(drizzle(client), { migrationsFolder: path.join(__dirname, 'migrations') });
  } finally {
    client.release(true);
  }
}

/** Connects and migrates. Close it with `db.$client.end()`. */
export async function openDatabase(connectionString: string, poolSize?: number): Promise<Database> {
  const pool = new Pool({
    connectionString,
    max: poolSize,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
  });
  // A dropped connection fails its own query and is replaced; unheard, it would end the process.
  pool.on('error', () => undefined);
  pool.on('connect', (client) => client.on('error', () => undefined));
  try {
    await applyMigrations(pool);
  } catch (error) {
    await pool.end();
    throw error;
  }
  return drizzle(pool, { casing: 'snake_case' });
}
