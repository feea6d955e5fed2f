import { randomBytes } from 'node:crypto';
import { Client, escapeIdentifier } from 'pg';

const DEFAULT_DATABASE_URL = 'postgres://mesura:mesura@127.0.0.1:5432/mesura_dev';
const LOGIN_REFUSED = ['28000', '28P01'];
const NO_SUCH_DATABASE = '3D000';
const NOT_PERMITTED = '42501';

export const devDatabaseUrl = () => process.env.DATABASE_URL || DEFAULT_DATABASE_URL;

/** A problem that the developer can fix; its message says how. */
export class SetupError extends Error {}

const codeOf = (error: unknown) => (error as { code?: string }).code ?? '';
const databaseNameOf = (url: string) => decodeURIComponent(new URL(url).pathname.slice(1));
const withDatabase = (url: string, name: string) =>
  Object.assign(new URL(url), { pathname: name }).href;

function adviceFor(error: unknown, url: string): string {
  const { host, username } = new URL(url);
  const role = escapeIdentifier(decodeURIComponent(username));
  const password = url.startsWith(withDatabase(DEFAULT_DATABASE_URL, '/'))
    ? 'mesura'
    : '<password>';
  const asAdmin = (statement: string) => {
    const command = `psql -d postgres -c ${JSON.stringify(statement)}`;
    return `  Linux: sudo -u postgres ${command}\n  macOS: ${command}`;
  };

  if (LOGIN_REFUSED.includes(codeOf(error))) {
    const create = asAdmin(`CREATE ROLE ${role} LOGIN CREATEDB PASSWORD '${password}'`);
    return `PostgreSQL at ${host} refused the login ${role}. Create it (if it exists, write ALTER for CREATE):\n${create}`;
  }
  if (codeOf(error) === NOT_PERMITTED) {
    return `The login ${role} may not create databases. Allow it:\n${asAdmin(`ALTER ROLE ${role} CREATEDB`)}`;
  }
  return [
    `PostgreSQL did not answer at ${host} (${codeOf(error) || String(error)}). Install and start it:`,
    '  Linux: sudo apt install postgresql && sudo service postgresql start',
    '  macOS: brew install postgresql@17 && brew services start postgresql@17',
  ].join('\n');
}

const setupErrorFor = (error: unknown, url: string) =>
  new SetupError(`${adviceFor(error, url)}\nOr set DATABASE_URL to another server or login.`);

async function run(url: string, statement: string) {
  const client = new Client({ connectionString: url, connectionTimeoutMillis: 15_000 });
  try {
    await client.connect();
    await client.query(statement);
  } finally {
    await client.end();
  }
}

const administer = (url: string, statement: string) =>
  run(withDatabase(url, 'postgres'), statement).catch((error: unknown) => {
    throw setupErrorFor(error, url);
  });

export async function ensureDatabase(url: string) {
  if (!URL.canParse(url)) {
    throw new SetupError(`DATABASE_URL must look like ${DEFAULT_DATABASE_URL}`);
  }
  try {
    await run(url, 'SELECT 1');
  } catch (error) {
    if (codeOf(error) !== NO_SUCH_DATABASE) throw setupErrorFor(error, url);
    await administer(url, `CREATE DATABASE ${escapeIdentifier(databaseNameOf(url))}`);
  }
}

/** Without superuser rights, `WITH (FORCE)` fails while an autovacuum worker is connected. */
async function dropDatabase(url: string, name: string) {
  await administer(
    url,
    `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
     WHERE datname = '${name}' AND usename = current_user`,
  );
  await administer(url, `DROP DATABASE ${name}`);
}

/** An empty database of its own on the dev server, for a test or a benchmark. */
export async function createScratchDatabase() {
  const name = `mesura_scratch_${randomBytes(8).toString('hex')}`;
  const url = withDatabase(devDatabaseUrl(), name);
  await administer(url, `CREATE DATABASE ${name}`);
  return { url, drop: () => dropDatabase(url, name) };
}
