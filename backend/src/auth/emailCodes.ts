import { randomInt } from 'node:crypto';
import { INVALID_CODE } from '@mesura/core/contract/auth';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@mesura/core/days';
import { CODE_LENGTH } from '@mesura/core/signInCode';
import type { FastifyRequest } from 'fastify';
import type { Context } from '../context';
import { getClientAddress } from '../http/clientAddress';
import { HttpError } from '../http/HttpError';
import { consumeSecret, MAX_ATTEMPTS, storeSecret } from './oneTimeSecrets';

export interface CodeRequest {
  /** A code is valid only for the purpose that it was issued for. */
  purpose: 'sign_in' | 'inbox' | 'deletion';
  email: string;
  request: FastifyRequest;
}

function getRateRules(purpose: CodeRequest['purpose']) {
  const createRule = (name: string, limit: number, windowMs: number) => ({
    name: `${purpose}_${name}`,
    limit,
    windowMs,
  });
  return {
    codesPerAddress: createRule('codes_per_address', 30, HOUR_MS),
    attemptsPerAddress: createRule('attempts_per_address', 100, HOUR_MS),
    codesPerRecipient: [
      createRule('codes_hourly', 5, HOUR_MS),
      createRule('codes_daily', 20, DAY_MS),
    ],
    // Counted per recipient and not per code, so a new code does not reset them.
    attemptsPerRecipient: [
      createRule('attempts', MAX_ATTEMPTS, 15 * MINUTE_MS),
      createRule('attempts_daily', 20, DAY_MS),
    ],
  };
}

/** Stores a new random code for `email` and returns it for mailing. Throws a 429 past a limit. */
export async function issueEmailCode(
  { db, rateLimits, now }: Context,
  { purpose, email, request }: CodeRequest,
) {
  const rules = getRateRules(purpose);
  await rateLimits.take(rules.codesPerAddress, getClientAddress(request));
  for (const rule of rules.codesPerRecipient) await rateLimits.take(rule, email);

  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  await storeSecret(db, { purpose, holder: email, secret: code }, now());
  return code;
}

/** Consumes `code`. Throws a 400 if it is invalid, or a 429 past the attempt limit. */
export async function verifyEmailCode(
  { db, rateLimits, now }: Context,
  { purpose, email, request }: CodeRequest,
  code: string,
) {
  const rules = getRateRules(purpose);
  await rateLimits.take(rules.attemptsPerAddress, getClientAddress(request));
  for (const rule of rules.attemptsPerRecipient) await rateLimits.take(rule, email);

  if (!(await consumeSecret(db, { purpose, holder: email, secret: code }, now()))) {
    throw new HttpError(400, INVALID_CODE, 'The code is incorrect, expired or already used.');
  }
  for (const rule of rules.attemptsPerRecipient) await rateLimits.resetCounter(rule, email);
}
