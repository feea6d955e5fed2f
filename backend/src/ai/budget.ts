import { AI_UNAVAILABLE } from '@mesura/core/contract/problem';
import { DAY_MS } from '@mesura/core/days';
import { HttpError } from '../http/HttpError';
import type { RateLimits } from '../rateLimits';
import type { Settings } from '../settings';

/** The fraction of the daily budget from which each tier is refused. Pro is only counted. */
const SHARES = { guest: 0.6, free: 0.8, pro: Infinity };
/** The fraction of the guests' share that one client address may spend. */
const ADDRESS_SHARE = 0.25;
export const BUDGET_RULE_NAME = 'ai_budget';
const MAX_POSTGRES_INTEGER = 2 ** 31 - 1;

export interface BudgetContext {
  rateLimits: RateLimits;
  settings: Settings;
  now: () => Date;
}

export class BudgetSpentError extends HttpError {
  constructor(details: { budgetResetsAt: number; retryAfterSeconds: number }) {
    const options = { cause: { code: 'budget_spent' } };
    super(503, AI_UNAVAILABLE, "The server's daily AI budget is spent.", details, options);
  }
}

/** Counts one model call against the UTC day's budget, and a guest's also against their address. */
export async function spendBudget(
  { rateLimits, settings, now }: BudgetContext,
  tier: keyof typeof SHARES,
  clientAddress: string,
) {
  const nowMs = now().getTime();
  const windowMs = DAY_MS - (nowMs % DAY_MS);

  async function spendShare(name: string, share: number, subject: string) {
    const limit = Math.min(Math.ceil(settings.model.dailyCalls * share), MAX_POSTGRES_INTEGER);
    const retryAfterSeconds = await rateLimits.takeOrGetRetryDelay(
      { name, limit, windowMs },
      subject,
    );
    if (retryAfterSeconds > 0) {
      throw new BudgetSpentError({ budgetResetsAt: nowMs + windowMs, retryAfterSeconds });
    }
  }

  // The address is checked first, so that its refused calls do not spend the server's budget.
  if (tier === 'guest')
    await spendShare('ai_budget_per_address', SHARES.guest * ADDRESS_SHARE, clientAddress);
  await spendShare(BUDGET_RULE_NAME, SHARES[tier], 'server');
}
