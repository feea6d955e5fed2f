import { dietaryRestrictions } from '@mesura/core/contract/diet';
import { NO_RESTRICTIONS, type DietaryRestrictions } from '@mesura/core/diet/restrictions';
import { z } from 'zod';

const summaryRestrictions = z.object({ restrictions: dietaryRestrictions.partial() });

/** A client may send `summary` in its own shape, without restrictions. */
export const parseRestrictions = (summary: unknown): DietaryRestrictions => ({
  ...NO_RESTRICTIONS,
  ...summaryRestrictions.safeParse(summary).data?.restrictions,
});
