import { AI_UNAVAILABLE } from '@mesura/core/contract/problem';
import { DAY_MS } from '@mesura/core/days';
import { HttpError } from '../http/HttpError';
import type { RateLimits } from '../rateLimits';
import type { Settings } from '../settings';

/** The fraction of the daily budget from which each tier is refused. Pro is only counted. */
const SHARES = { guest: 0.6, free: 0.8, pro: Infinity };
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

/** Counts one model call against the whole server's budget for the UTC day. */
export async function spendBudget(
  { rateLimits, settings, now }: BudgetContext,
  tier: keyof typeof SHARES,
) {
  const nowMs = now().getTime();
  const windowMs = DAY_MS - (nowMs % DAY_MS);
  const limit = Math.min(Math.ceil(settings.model.dailyCalls * SHARES[tier]), MAX_POSTGRES_INTEGER);
  const rule = { name: BUDGET_RULE_NAME, limit, windowMs };
  const retryAfterSeconds = Math.ceil(await rateLimits.takeOrGetRetryDelay(rule, 'server'));
  if (retryAfterSeconds > 0) {
    throw new BudgetSpentError({ budgetResetsAt: nowMs + windowMs, retryAfterSeconds });
  }
}
