import { randomUUID } from 'node:crypto';
import type { Database } from '@mesura/backend/db/database';
import { rateCounters } from '@mesura/backend/db/schema/rateLimits';
import { supportThreads } from '@mesura/backend/db/schema/support';
import { storeTeamReply } from '@mesura/backend/support/messages';
import { desc } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import type { DevClock } from './clock';
import type { createLocalStore } from './store';

interface PanelRouteDeps {
  db: Database;
  clock: DevClock;
  store: Awaited<ReturnType<typeof createLocalStore>>;
}

/** The routes behind the dev panel's test logins and its support reply. */
export function addPanelRoutes(app: FastifyInstance, { db, clock, store }: PanelRouteDeps) {
  // Switching between test logins would otherwise reach the limit of five codes an hour.
  app.post('/dev/logins/reset-rate-limits', async () => {
    await db.delete(rateCounters);
    return {};
  });

  app.post('/dev/logins/subscribe', async ({ body }) => {
    await store.subscribe(app, z.object({ token: z.string() }).parse(body).token);
    return {};
  });

  app.post('/dev/support/reply', async ({ body }) => {
    const { text } = z.object({ text: z.string() }).parse(body);
    const [latestThread] = await db
      .select()
      .from(supportThreads)
      .orderBy(desc(supportThreads.lastCursor))
      .limit(1);
    if (!latestThread) return { isSent: false };
    const message = { id: randomUUID(), text };
    return { isSent: await storeTeamReply(db, latestThread.id, message, clock.now()) };
  });
}
