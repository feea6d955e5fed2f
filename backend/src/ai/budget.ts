import { AI_UNAVAILABLE } from '@mesura/core/contract/problem';
import { DAY_MS } from '@mesura/core/days';
import type { Context } from '../context';
import { HttpError } from '../http/HttpError';

/** How much of the day's budget may be gone before each kind of user is refused. */
const shares = { guest: 0.6, free: 0.8, pro: 1 };

/** Counts one model call against the whole server's budget for the UTC day. */
export async function spendBudget(
  { rateLimits, settings, now }: Pick<Context, 'rateLimits' | 'settings' | 'now'>,
  tier: keyof typeof shares,
) {
  const rule = {
    name: 'ai_budget',
    limit: Math.ceil(settings.model.dailyCalls * shares[tier]),
    windowMs: DAY_MS - (now().getTime() % DAY_MS),
  };
  const seconds = await rateLimits.takeOrGetRetryDelay(rule, 'server');
  if (seconds > 0) {
    throw new HttpError(
      503,
      AI_UNAVAILABLE,
      'The AI is too busy today.',
      { retryAfterSeconds: Math.ceil(seconds) },
      { cause: { code: 'budget_spent' } },
    );
  }
}
