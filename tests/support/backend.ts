import { createScratchDatabase } from '@mesura/dev-backend/postgres';
import { startDevBackend, type DevBackendOptions } from '@mesura/dev-backend/startDevBackend';

export type TestBackend = Awaited<ReturnType<typeof startTestBackend>>;

/** The dev backend on a free port, with a database of its own that `close` drops. */
export async function startTestBackend(options: Omit<DevBackendOptions, 'databaseUrl'> = {}) {
  const database = await createScratchDatabase();
  const backend = await startDevBackend({ ...options, databaseUrl: database.url });
  return {
    ...backend,
    databaseUrl: database.url,
    async close() {
      await backend.close();
      await database.drop();
    },
  };
}
