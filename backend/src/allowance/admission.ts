import { HOUR_MS } from '@mesura/core/days';
import { dailyLimit, FREE_FIXES, FREE_RETRIES, type Allowance } from '@mesura/core/limits';
import { aiFeatures } from '../ai/features';
import type { AiCall } from '../db/schema/allowance';
import { HttpError, tooSoon } from '../http/HttpError';

/** Failures cost the user nothing but still cost model time. */
export const FAILURES = { perHour: 30, perDay: 100 };

export type Attempt = Pick<AiCall, 'feature' | 'requestKey' | 'photoKey' | 'purchaseKey'> & {
  accountId: string;
};
type Charge = Pick<AiCall, 'chargeId' | 'countsUntil' | 'isFreeFix'>;

const hasSucceeded = (call: AiCall) => call.state === 'succeeded';
const isRunning = (call: AiCall, now: Date) =>
  call.state === 'reserved' && call.reservedUntil > now;
const stands = (call: AiCall, now: Date) => hasSucceeded(call) || isRunning(call, now);

const waitForFirstOf = (instants: number[], now: Date) =>
  tooSoon((Math.min(...instants) - now.getTime()) / 1000);

function chargesOn(meter: Allowance, calls: AiCall[], now: Date) {
  const todays = calls.filter(
    (call) => aiFeatures[call.feature].meter === meter && call.countsUntil > now,
  );
  return new Set(todays.map((call) => call.chargeId)).size;
}

export const usedToday = (meter: Allowance, calls: AiCall[], now: Date) =>
  chargesOn(meter, calls.filter(hasSucceeded), now);

/** The charge that a retry or a fix belongs to, while it has free ones left. */
function earlierCharge(attempt: Attempt, standing: AiCall[]): Charge | undefined {
  const repeats = standing.filter((call) => call.requestKey === attempt.requestKey);
  const latest = repeats.at(-1);
  if (latest) {
    const tries = repeats.filter((call) => call.chargeId === latest.chargeId).length;
    return tries <= FREE_RETRIES ? latest : undefined;
  }

  if (attempt.feature !== 'fix' || !attempt.photoKey) return undefined;
  const scan = standing.findLast(
    (call) => call.photoKey === attempt.photoKey && hasSucceeded(call),
  );
  if (!scan) return undefined;
  const fixes = standing.filter((call) => call.chargeId === scan.chargeId && call.isFreeFix);
  const fixCount = new Set(fixes.map((call) => call.requestKey)).size;
  return fixCount < FREE_FIXES ? { ...scan, isFreeFix: true } : undefined;
}

function requireAllowance({ feature, purchaseKey }: Attempt, standing: AiCall[], now: Date) {
  const isPro = purchaseKey !== null;
  const { meter } = aiFeatures[feature];
  const limit = meter && dailyLimit(meter, isPro);
  if (!meter || !limit || chargesOn(meter, standing, now) < limit) return;

  if (usedToday(meter, standing, now) < limit) {
    // A running call may yet be given back, so this is no reason to open the Paywall.
    const running = standing.filter((call) => isRunning(call, now));
    throw waitForFirstOf(
      running.map((call) => call.reservedUntil.getTime()),
      now,
    );
  }
  const reason = isPro ? 'fair_use' : 'free_limit';
  throw new HttpError(429, reason, `Today's limit of ${limit} is used up.`, { reason });
}

function requireModerateUse({ feature }: Attempt, calls: AiCall[], now: Date) {
  function cap(limit: number, counted: AiCall[], countsUntil: (call: AiCall) => number) {
    const ends = counted.map(countsUntil).filter((end) => end > now.getTime());
    if (ends.length >= limit) throw waitForFirstOf(ends, now);
  }
  const anHour = (call: AiCall) => call.startedAt.getTime() + HOUR_MS;
  // A guest who restores the purchase sees a Pro call and the copy that sign-out made of it.
  const callsById = new Map(calls.map((call) => [call.id, call]));
  const alike = [...callsById.values()].filter((call) => call.feature === feature);
  const failed = alike.filter((call) => !stands(call, now));

  cap(FAILURES.perDay, failed, (call) => call.countsUntil.getTime());
  cap(FAILURES.perHour, failed, anHour);
  cap(aiFeatures[feature].perHour, alike, anHour);
}

/**
 * Judges an attempt by the account's recent calls, oldest first. Throws a 429, or returns
 * the earlier charge that covers it, or nothing when it is to be charged by itself.
 */
export function admit(attempt: Attempt, calls: AiCall[], now: Date): Charge | undefined {
  const standing = calls.filter((call) => stands(call, now));
  // Accounts that share a purchase share its limits, but not each other's retries and fixes.
  const ownCalls = standing.filter((call) => call.accountId === attempt.accountId);
  const charge = earlierCharge(attempt, ownCalls);
  if (!charge) requireAllowance(attempt, standing, now);
  requireModerateUse(attempt, calls, now);
  return charge;
}
