import { createScratchDatabase } from '@mesura/dev-backend/postgres';
import { startDevBackend } from '@mesura/dev-backend/startDevBackend';
import { startTestBackend } from '../../../tests/support/backend';

test('reports ready while PostgreSQL answers', async () => {
  const backend = await startTestBackend();
  const response = await backend.app.inject('/health').finally(backend.close);
  expect(response.json()).toEqual({ status: 'ready' });
});

test('answers 503 when the database is unavailable', async () => {
  const database = await createScratchDatabase();
  const backend = await startDevBackend({ databaseUrl: database.url });
  await database.drop();
  const response = await backend.app.inject('/health').finally(backend.close);
  expect(response.statusCode).toBe(503);
});
