import { randomInt } from 'node:crypto';
import { INVALID_CODE } from '@mesura/core/contract/auth';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@mesura/core/days';
import { CODE_LENGTH } from '@mesura/core/signInCode';
import type { FastifyRequest } from 'fastify';
import type { Context } from '../context';
import { runTransaction, type Transaction } from '../db/database';
import { getClientAddress, USERS_PER_ADDRESS } from '../http/clientAddress';
import { HttpError, tooSoon } from '../http/HttpError';
import { consumeSecret, MAX_ATTEMPTS, startAttempt, storeSecret } from './oneTimeSecrets';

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
    codesPerAddress: createRule('codes_per_address', 2 * USERS_PER_ADDRESS, HOUR_MS),
    attemptsPerAddress: createRule('attempts_per_address', 3 * USERS_PER_ADDRESS, HOUR_MS),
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
export async function issueEmailCode(context: Context, { purpose, email, request }: CodeRequest) {
  const { codeHasher, rateLimits } = context;
  const rules = getRateRules(purpose);
  await rateLimits.take(rules.codesPerAddress, getClientAddress(request));
  // A code issued during a lockout could not be redeemed.
  const lockoutSeconds = await rateLimits.getRetryDelay(rules.attemptsPerRecipient, email);
  if (lockoutSeconds > 0) throw tooSoon(lockoutSeconds);
  for (const rule of rules.codesPerRecipient) await rateLimits.take(rule, email);

  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  const secretHash = await codeHasher.hashCode({ purpose, email, code });
  await storeSecret(context, { purpose, holder: email, secretHash });
  return code;
}

const createInvalidCodeError = (retryAfterSeconds?: number) =>
  new HttpError(400, INVALID_CODE, 'The code is incorrect, expired or already used.', {
    retryAfterSeconds,
  });

/**
 * Runs `work` and consumes `code` in one transaction, so the code stays valid if `work` fails.
 * Throws a 400 if the code is invalid, with `retryAfterSeconds` if that was the last allowed
 * attempt, or a 429 past the attempt limit.
 */
export async function redeemEmailCode<Result>(
  context: Context,
  { purpose, email, request }: CodeRequest,
  code: string,
  work: (sql: Transaction) => Promise<Result>,
) {
  const { db, codeHasher, rateLimits } = context;
  const rules = getRateRules(purpose);
  await rateLimits.take(rules.attemptsPerAddress, getClientAddress(request));
  for (const rule of rules.attemptsPerRecipient) await rateLimits.take(rule, email);

  const secretHash = await startAttempt(context, { purpose, holder: email });
  if (!secretHash || !(await codeHasher.verifyCode({ purpose, email, code }, secretHash))) {
    const lockoutSeconds = await rateLimits.getRetryDelay(rules.attemptsPerRecipient, email);
    throw createInvalidCodeError(lockoutSeconds || undefined);
  }

  return runTransaction(db, async (sql) => {
    // Account, counters, then secret: the lock order of `deleteAccountRows`.
    const result = await work(sql);
    await rateLimits.resetCounters(sql, rules.attemptsPerRecipient, email);
    const wasUnused = await consumeSecret(context, sql, { purpose, holder: email, secretHash });
    if (!wasUnused) throw createInvalidCodeError();
    return result;
  });
}

/** Consumes `code`, with the errors of `redeemEmailCode`. */
export const verifyEmailCode = (context: Context, codeRequest: CodeRequest, code: string) =>
  redeemEmailCode(context, codeRequest, code, async () => undefined);
