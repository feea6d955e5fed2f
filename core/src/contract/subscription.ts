import { z } from 'zod';
import { statuses, type Entitlement } from '../subscription/entitlement';
import { planIds, storeNames } from '../subscription/plans';
import { defineEndpoint } from './endpoint';

/** The store does not vouch for the receipt, so sending it again is of no use. */
export const INVALID_RECEIPT = 'invalid_receipt';

const entitlement: z.ZodType<Entitlement, Entitlement> = z.object({
  status: z.enum(statuses),
  store: z.enum(storeNames),
  plan: z.enum(planIds),
  nextPlan: z.enum(planIds).nullable(),
  until: z.number(),
  sandbox: z.boolean(),
});
const reply = z.object({ entitlement: entitlement.nullable() });

export const getSubscription = defineEndpoint({
  method: 'GET',
  path: '/subscription',
  summary: "Gives the caller's entitlement, or null if they have never subscribed.",
  auth: 'required',
  input: z.object({}),
  reply,
});

export const verifyReceipt = defineEndpoint({
  method: 'POST',
  path: '/subscription/receipts',
  summary:
    'Verifies an App Store signed transaction or a Google Play purchase token. ' +
    'With `takeOver`, a purchase that serves another account moves to the caller.',
  auth: 'required',
  input: z.object({
    store: z.enum(storeNames),
    token: z
      .string()
      .max(16_000)
      .regex(/^[\w-][!-~]*$/),
    takeOver: z.boolean(),
  }),
  reply,
});

export const appStoreNotification = defineEndpoint({
  method: 'POST',
  path: '/subscription/app-store-notifications',
  summary: 'Takes App Store Server Notifications V2.',
  auth: 'none',
  input: z.object({ signedPayload: z.string().max(64_000) }),
  reply: z.object({}),
});
