import { createScratchDatabase } from '@mesura/dev-backend/postgres';
import { startDevBackend } from '@mesura/dev-backend/startDevBackend';
import { Client } from 'pg';
import { createApiUser } from '../../../tests/support/apiUser';
import { countDumpedRows, readFixture } from '../../../tests/support/storedFormats';

describe('the version 1 server database', () => {
  const dump = readFixture('server-v1.sql');
  let database, backend;

  beforeAll(async () => {
    database = await createScratchDatabase();
    const client = new Client(database.url);
    await client.connect();
    await client.query(dump).finally(() => client.end());
    backend = await startDevBackend({ databaseUrl: database.url });
    backend.clock.set('2027-01-07T12:05:00Z');
  });
  afterAll(async () => {
    await backend?.close();
    await database.drop();
  });

  const fetchJson = async (token: string, path: string) =>
    (await createApiUser(backend.app, token).get(path)).json();

  test.each(Object.entries(countDumpedRows(dump)))(
    'keeps the rows of %s through the migrations',
    async (table, expectedCount) => {
      const { rowCount } = await backend.db.$client.query(`SELECT FROM ${table}`);
      expect(rowCount).toBe(expectedCount);
    },
  );

  test("holds the subscriber's purchase", async () => {
    const { entitlement } = await fetchJson('subscriber-token', '/subscription');
    expect(entitlement).toMatchObject({ status: 'active', plan: 'yearly' });
  });

  test("holds the subscriber's support thread", async () => {
    expect((await fetchJson('subscriber-token', '/support/messages')).messages).toMatchObject([
      { role: 'user', text: '¿Puedo exportar mi diario?' },
      { role: 'team', text: 'Sí, en Ajustes 👍' },
    ]);
  });

  test("holds the guest's usage", async () => {
    expect(await fetchJson('guest-token', '/allowance')).toMatchObject({
      scans: { used: 1, limit: 3 },
      coach: { used: 1, limit: 5 },
    });
  });

  test('accepts the pending sign-in code', async () => {
    const credentials = { email: 'ana@mesura.test', code: '482913' };
    expect((await createApiUser(backend.app).post('/auth/email', credentials)).statusCode).toBe(
      200,
    );
  });

  test("accepts the team's inbox session", async () => {
    const page = await createApiUser(backend.app).get('/inbox', {
      cookie: 'mesura_inbox=inbox-token',
    });
    expect(page.body).toContain('ana@mesura.test');
  });
});
