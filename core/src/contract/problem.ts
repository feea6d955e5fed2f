import { z } from 'zod';

/** Why a 429 was given. Only `free_limit` may open the Paywall. */
export const limitReasons = ['free_limit', 'fair_use', 'rate'] as const;
export type LimitReason = (typeof limitReasons)[number];

export const PRO_REQUIRED = 'pro_required';

/** The body of every reply that is not a success. */
export const problem = z.object({
  code: z.string(),
  message: z.string(),
  traceId: z.string(),
  reason: z.enum(limitReasons).optional(),
  retryAfterSeconds: z.number().optional(),
});
export type Problem = z.infer<typeof problem>;
