import { DAY_MS, HOUR_MS, MINUTE_MS, type Instant } from '../days';
import type { Range } from '../numbers';
import { eatingHours, type FastingPlan } from './plan';

export const fastStates = ['active', 'completed', 'broken'] as const;
export type FastState = (typeof fastStates)[number];

export interface FastTimes {
  startAt: Instant;
  /** `null` while the fast runs. */
  endAt: Instant | null;
}
export type Fast = FastingPlan & FastTimes;
export type TimedFast = FastTimes & Pick<FastingPlan, 'targetHours'>;

export type FastProblem =
  | 'inFuture'
  | 'tooOld'
  | 'endsBeforeStart'
  | 'tooShort'
  | 'tooLong'
  | 'overlaps'
  | 'hoursOutOfRange';

/** A shorter fast was started by mistake, and a longer one is a timer that was left running. */
export const FAST_DURATION_RANGE_MS: Range = { min: 5 * MINUTE_MS, max: 7 * DAY_MS };

export const goalAt = ({ startAt, targetHours }: Pick<Fast, 'startAt' | 'targetHours'>): Instant =>
  startAt + targetHours * HOUR_MS;

/** Never negative, even if the phone's clock was set back after the start. */
export const elapsedMs = ({ startAt, endAt }: FastTimes, now: Instant) =>
  Math.max(0, (endAt ?? now) - startAt);

export const isTooShort = (fast: FastTimes, now: Instant) =>
  elapsedMs(fast, now) < FAST_DURATION_RANGE_MS.min;

export const isTooLong = (fast: FastTimes, now: Instant) =>
  elapsedMs(fast, now) > FAST_DURATION_RANGE_MS.max;

/** This long past the goal, the user has probably left the timer running. */
export const FORGOTTEN_AFTER_MS = 8 * HOUR_MS;

export const isLikelyForgotten = (fast: TimedFast, now: Instant) =>
  (fast.endAt ?? now) - goalAt(fast) >= FORGOTTEN_AFTER_MS;

export function stateOf(fast: TimedFast): FastState {
  if (fast.endAt === null) return 'active';
  return fast.endAt >= goalAt(fast) ? 'completed' : 'broken';
}

export const isCompleted = (fast: TimedFast) => stateOf(fast) === 'completed';

export type Phase =
  | { kind: 'fasting' | 'pastGoal' | 'forgotten' | 'eating'; from: Instant; until: Instant }
  | { kind: 'ready' };

/** Where the user is in the daily cycle. The eating window opens when a fast ends. */
export function phaseAt(now: Instant, latest: Fast | null, plan: FastingPlan): Phase {
  if (!latest) return { kind: 'ready' };
  if (latest.endAt === null) {
    const until = goalAt(latest);
    if (isLikelyForgotten(latest, now)) return { kind: 'forgotten', from: latest.startAt, until };
    return { kind: now < until ? 'fasting' : 'pastGoal', from: latest.startAt, until };
  }
  const until = latest.endAt + eatingHours(plan) * HOUR_MS;
  return now < until ? { kind: 'eating', from: latest.endAt, until } : { kind: 'ready' };
}

/**
 * Time pickers have minute precision. Copies the seconds of `startAt` to `pickedAt`, so that a
 * fast shown as 20:00 to 12:00 lasts exactly 16 h. Never moves a past `pickedAt` beyond `now`.
 */
export function alignEndWithStart(pickedAt: Instant, startAt: Instant, now: Instant): Instant {
  const alignedAt = pickedAt + (startAt % MINUTE_MS);
  return pickedAt <= now ? Math.min(alignedAt, now) : alignedAt;
}
