import { BUDGET_RULE_NAME, spendBudget } from '@mesura/backend/ai/budget';
import { createIdentifierHasher } from '@mesura/backend/auth/identifierHasher';
import type { ServerDeps } from '@mesura/backend/context';
import { rateCounters } from '@mesura/backend/db/schema/rateLimits';
import { createRateLimits } from '@mesura/backend/rateLimits/index';
import { eq } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';

/** Lets the dev panel spend or refill the server's daily AI budget. */
export function addBudgetRoutes(
  app: FastifyInstance,
  { db, now, settings }: Pick<ServerDeps, 'db' | 'now' | 'settings'>,
) {
  app.post('/dev/ai-budget', async ({ body }) => {
    const { isSpent } = z.object({ isSpent: z.boolean() }).parse(body);
    // Creates today's counter if there is none.
    const rateLimits = createRateLimits({
      db,
      now,
      hashIdentifier: createIdentifierHasher(settings),
    });
    await spendBudget({ rateLimits, settings, now }, 'pro', '127.0.0.1');
    await db
      .update(rateCounters)
      .set({ count: isSpent ? settings.model.dailyCalls : 0 })
      .where(eq(rateCounters.rule, BUDGET_RULE_NAME));
    return {};
  });
}
