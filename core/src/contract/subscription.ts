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
  firstChargeAt: z.number().optional().describe('Only during a trial that is set to renew.'),
  transferred: z.boolean().optional().describe('The purchase moved to another account at `until`.'),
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

export const createOrder = defineEndpoint({
  method: 'POST',
  path: '/subscription/orders',
  summary:
    'Issues the id to pass to the store as `appAccountToken` or `obfuscatedAccountId`. ' +
    'The purchase that carries it serves the caller, whoever uploads its receipt.',
  auth: 'required',
  input: z.object({}),
  reply: z.object({ orderId: z.string() }),
});

export const verifyReceipt = defineEndpoint({
  method: 'POST',
  path: '/subscription/receipts',
  summary:
    'Verifies an App Store signed transaction or a Google Play purchase token. ' +
    'Without `restore` or `takeOver`, the caller gets only a purchase that has no owner.',
  auth: 'required',
  input: z.object({
    store: z.enum(storeNames),
    token: z
      .string()
      .max(16_000)
      .regex(/^[\w-][!-~]*$/),
    restore: z
      .boolean()
      .optional()
      .describe('Shares the purchase, unless both the caller and its owner are signed in.'),
    takeOver: z
      .boolean()
      .describe('Like `restore`, but also moves it from one signed-in account to another.'),
  }),
  reply: reply.extend({
    needsTakeOver: z
      .boolean()
      .optional()
      .describe('`restore` found an active purchase that another account owns.'),
  }),
});

export const appStoreNotification = defineEndpoint({
  method: 'POST',
  path: '/subscription/app-store-notifications',
  summary: 'Takes App Store Server Notifications V2.',
  auth: 'none',
  input: z.object({ signedPayload: z.string().max(64_000) }),
  reply: z.object({}),
});
