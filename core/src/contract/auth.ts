import { z } from 'zod';
import { FREE_DAILY, FREE_DAILY_LABELS } from '../limits';
import { CODE_LENGTH, normalizeCode } from '../signInCode';
import { defineEndpoint } from './endpoint';

// Both are sent with status 400, because a 401 would end the caller's guest session.
/** The emailed code is incorrect, expired or already used. */
export const INVALID_CODE = 'invalid_code';
/** Apple's identity token or its nonce failed verification. */
export const INVALID_APPLE_TOKEN = 'invalid_apple_token';

export const emailAddress = z.string().trim().toLowerCase().max(254).pipe(z.email());

export const signInCode = z
  .string()
  .max(32)
  .overwrite(normalizeCode)
  .regex(new RegExp(`^\\d{${CODE_LENGTH}}$`), `Expected a code of ${CODE_LENGTH} digits`);

const signInReply = z.object({
  token: z.string(),
  account: z.object({ id: z.string(), email: z.string().nullable() }),
});
export type SignInReply = z.infer<typeof signInReply>;

export const authDevice = defineEndpoint({
  method: 'POST',
  path: '/auth/device',
  summary: 'Gives a guest a device token.',
  auth: 'none',
  input: z.object({
    usedToday: z
      .object({
        scans: z.int().min(0).max(FREE_DAILY.scans),
        coach: z.int().min(0).max(FREE_DAILY.coach),
        labels: z.int().min(0).max(FREE_DAILY_LABELS).default(0),
      })
      .optional()
      .describe('The free allowance that this phone used under a token that it no longer has.'),
  }),
  reply: z.object({ token: z.string() }),
});

export const authEmail = defineEndpoint({
  method: 'POST',
  path: '/auth/email',
  summary:
    'Without `code`, emails a sign-in code. With it, returns a session token. ' +
    "A guest caller's usage, subscription and support thread move to the account.",
  auth: 'optional',
  input: z.object({ email: emailAddress, code: signInCode.optional() }),
  reply: z.union([signInReply, z.object({ sent: z.literal(true) })]),
});

export const authAppleNonce = defineEndpoint({
  method: 'POST',
  path: '/auth/apple/nonce',
  summary: 'Issues a single-use nonce for Sign in with Apple.',
  auth: 'none',
  input: z.object({}),
  reply: z.object({ nonce: z.string() }),
});

export const authApple = defineEndpoint({
  method: 'POST',
  path: '/auth/apple',
  summary:
    "Verifies Apple's identity token and nonce, and returns a session token. " +
    "A guest caller's usage, subscription and support thread move to the account.",
  auth: 'optional',
  input: z.object({
    identityToken: z.string().min(1).max(8000),
    authorizationCode: z.string().min(1).max(1000).optional(),
    nonce: z.string().min(1).max(100),
  }),
  reply: signInReply,
});

export const authSignOut = defineEndpoint({
  method: 'POST',
  path: '/auth/sign-out',
  summary: "Revokes the caller's token.",
  auth: 'required',
  input: z.object({}),
  reply: z.object({
    token: z
      .string()
      .optional()
      .describe("A device token with today's free usage. Absent past the device-token rate limit."),
  }),
});

export const deleteAccount = defineEndpoint({
  method: 'DELETE',
  path: '/account',
  summary:
    "Deletes the caller's account, sessions, usage and support thread. Guests may call it. " +
    'A retry with the same token succeeds again. A missing or unknown token gets a 401.',
  auth: 'optional',
  input: z.object({}),
  reply: z.object({ deleted: z.literal(true) }),
});
