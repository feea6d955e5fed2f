import type { AddressInfo } from 'node:net';
import cors from '@fastify/cors';
import { openDatabase } from '@mesura/backend/db/database';
import { buildServer } from '@mesura/backend/server';
import { createDevClock } from './clock';
import { createLocalStore } from './store';
import { devSupport } from './supportTeam';

const LOOPBACK_ORIGIN = /^http:\/\/(localhost|127\.0\.0\.1):\d+$/;

export interface DevBackendOptions {
  databaseUrl: string;
  /** Settings such as `AI_BASE_URL`; whatever is missing gets a stand-in. */
  env?: Record<string, string | undefined>;
  host?: string;
  port?: number;
}

export type DevBackend = Awaited<ReturnType<typeof startDevBackend>>;

/** The real server with stand-ins handed in, and their controls under `/dev`. */
export async function startDevBackend({
  databaseUrl,
  host = '127.0.0.1',
  port = 0,
}: DevBackendOptions) {
  const db = await openDatabase(databaseUrl);
  const clock = createDevClock();
  const store = await createLocalStore({ db, clock });

  const app = await buildServer({
    db,
    now: clock.now,
    subscription: store.deps,
    support: devSupport,
  });
  // Phones need no CORS, so only this entry lets a browser in.
  await app.register(cors, { origin: LOOPBACK_ORIGIN, methods: ['GET', 'POST', 'DELETE'] });
  clock.addRoutes(app);
  store.addRoutes(app);
  await app.listen({ host, port });

  return {
    app,
    db,
    clock,
    store,
    url: `http://127.0.0.1:${(app.server.address() as AddressInfo).port}`,
    async close() {
      const closing = app.close();
      app.server.closeAllConnections();
      await closing;
      await db.$client.end();
    },
  };
}
