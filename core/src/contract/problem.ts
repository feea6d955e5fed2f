import { z } from 'zod';

/** Why a 429 was given. Only `free_limit` may open the Paywall. */
export const limitReasons = ['free_limit', 'fair_use', 'rate'] as const;
export type LimitReason = (typeof limitReasons)[number];

/** 401: the token's account has been deleted. */
export const ACCOUNT_DELETED = 'account_deleted';
export const PRO_REQUIRED = 'pro_required';
/** 502: the model refused, was cut off, or answered in another shape. */
export const AI_UNUSABLE = 'ai_unusable';
/** 504: the model did not finish in time. */
export const AI_TIMEOUT = 'ai_timeout';
/** 503: the provider is down or refuses us, or today's budget is spent. */
export const AI_UNAVAILABLE = 'ai_unavailable';

/** The body of every reply that is not a success. */
export const problem = z.object({
  code: z.string(),
  message: z.string(),
  traceId: z.string(),
  reason: z.enum(limitReasons).optional(),
  retryAfterSeconds: z.number().optional(),
  /** Only when the server's daily AI budget is spent. Milliseconds since the epoch. */
  budgetResetsAt: z.number().optional(),
});
export type Problem = z.infer<typeof problem>;
