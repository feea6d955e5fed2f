import { authDevice, authSignOut } from '@mesura/core/contract/auth';
import { DAY_MS, HOUR_MS } from '@mesura/core/days';
import type { FastifyRequest } from 'fastify';
import { copyUsage } from '../allowance/copyUsage';
import { currentDay } from '../allowance/day';
import { raiseFreeUsage } from '../allowance/freeUsage';
import type { Context } from '../context';
import { runTransaction } from '../db/database';
import { getClientAddress, USERS_PER_ADDRESS } from '../http/clientAddress';
import { tooSoon } from '../http/HttpError';
import { insertAccount } from './accounts';
import { revokeSession, startSession } from './sessions';

// Each guest has a free allowance. `spendBudget` bounds what all guests of one address can spend.
export const GUESTS_PER_HOUR = {
  name: 'guests_hourly',
  limit: USERS_PER_ADDRESS,
  windowMs: HOUR_MS,
};
export const GUESTS_PER_DAY = {
  name: 'guests_daily',
  limit: 3 * USERS_PER_ADDRESS,
  windowMs: DAY_MS,
};

/** The two routes that issue device tokens. */
export function serveGuestSessions({ serve, db, rateLimits, now }: Context) {
  /** Counts a new guest against the client address. Returns the retry delay, or 0 if allowed. */
  async function countNewGuest(request: FastifyRequest) {
    for (const rule of [GUESTS_PER_HOUR, GUESTS_PER_DAY]) {
      const retryAfterSeconds = await rateLimits.takeOrGetRetryDelay(
        rule,
        getClientAddress(request),
      );
      if (retryAfterSeconds > 0) return retryAfterSeconds;
    }
    return 0;
  }

  serve(authDevice, async ({ input: { usedToday }, request, timeZone }) => {
    const retryAfterSeconds = await countNewGuest(request);
    if (retryAfterSeconds > 0) throw tooSoon(retryAfterSeconds);
    return runTransaction(db, async (sql) => {
      const guest = await insertAccount(sql, { createdAt: now() });
      if (usedToday) {
        const today = currentDay(undefined, now(), timeZone);
        await raiseFreeUsage(sql, guest.id, { ...today, ...usedToday }, now());
      }
      return { token: await startSession(sql, guest.id, now()) };
    });
  });

  serve(authSignOut, async ({ caller, request }) => {
    const isRateLimited = (await countNewGuest(request)) > 0;
    return runTransaction(db, async (sql) => {
      await revokeSession(sql, caller.token);
      if (isRateLimited) return {};
      const guest = await insertAccount(sql, { createdAt: now() });
      await copyUsage(
        sql,
        { sourceId: caller.accountId, targetId: guest.id, countsProCalls: false },
        now(),
      );
      return { token: await startSession(sql, guest.id, now()) };
    });
  });
}
