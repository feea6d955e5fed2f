import { randomInt } from 'node:crypto';
import { INVALID_CODE } from '@mesura/core/contract/auth';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@mesura/core/days';
import { CODE_LENGTH } from '@mesura/core/signInCode';
import type { FastifyRequest } from 'fastify';
import type { Context } from '../context';
import { runTransaction, type Transaction } from '../db/database';
import { getClientAddress } from '../http/clientAddress';
import { HttpError } from '../http/HttpError';
import { resetCounters } from '../rateLimits';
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
  { db, codeHasher, rateLimits, now }: Context,
  { purpose, email, request }: CodeRequest,
) {
  const rules = getRateRules(purpose);
  await rateLimits.take(rules.codesPerAddress, getClientAddress(request));
  for (const rule of rules.codesPerRecipient) await rateLimits.take(rule, email);

  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  const secretHash = await codeHasher.hashCode({ purpose, email, code });
  await storeSecret(db, { purpose, holder: email, secretHash }, now());
  return code;
}

const createInvalidCodeError = () =>
  new HttpError(400, INVALID_CODE, 'The code is incorrect, expired or already used.');

/**
 * Runs `work` and consumes `code` in one transaction, so the code stays valid if `work` fails.
 * Throws a 400 if the code is invalid, or a 429 past the attempt limit.
 */
export async function redeemEmailCode<Result>(
  { db, codeHasher, rateLimits, now }: Context,
  { purpose, email, request }: CodeRequest,
  code: string,
  work: (sql: Transaction) => Promise<Result>,
) {
  const rules = getRateRules(purpose);
  await rateLimits.take(rules.attemptsPerAddress, getClientAddress(request));
  for (const rule of rules.attemptsPerRecipient) await rateLimits.take(rule, email);

  const secretHash = await startAttempt(db, { purpose, holder: email }, now());
  if (!secretHash || !(await codeHasher.verifyCode({ purpose, email, code }, secretHash))) {
    throw createInvalidCodeError();
  }

  return runTransaction(db, async (sql) => {
    // Account, counters, then secret: the lock order of `deleteAccountRows`.
    const result = await work(sql);
    await resetCounters(sql, rules.attemptsPerRecipient, email);
    const wasUnused = await consumeSecret(sql, { purpose, holder: email, secretHash }, now());
    if (!wasUnused) throw createInvalidCodeError();
    return result;
  });
}

/** Consumes `code`, with the errors of `redeemEmailCode`. */
export const verifyEmailCode = (context: Context, codeRequest: CodeRequest, code: string) =>
  redeemEmailCode(context, codeRequest, code, async () => undefined);
