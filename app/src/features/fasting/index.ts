import {
  addDays,
  DAY_MS,
  daysBetween,
  daysFrom,
  instantOf,
  MIN_INSTANT,
  type Instant,
} from '@mesura/core/days';
import { listEndOptions, needsEndConfirmation } from '@mesura/core/fasting/endOptions';
import {
  FAST_DURATION_RANGE_MS,
  FORGOTTEN_AFTER_MS,
  isLikelyForgotten,
  isTooLong,
  isTooShort,
  stateOf,
  type Fast,
  type FastProblem,
} from '@mesura/core/fasting/fast';
import { DEFAULT_PLAN, FAST_HOURS_RANGE, type FastingPlan } from '@mesura/core/fasting/plan';
import { buildFastingDays, computeFastStats } from '@mesura/core/fasting/stats';
import { isWithin } from '@mesura/core/numbers';
import type { Period } from '@mesura/core/progress/period';
import { eq } from 'drizzle-orm';
import { createStore } from 'zustand';
import type { Sql } from '@/db/database';
import { fastSessions, type FastSession } from '@/db/schema/habits';
import type { DiaryFeature } from '@/features/diary';
import type { Foundation } from '@/runtime/foundation';
import { readMealTimes } from './mealTimes';
import {
  overlapsAnother,
  readFastTimes,
  readHistory,
  readState,
  readStreak,
  writePlan,
  type FastingState,
} from './queries';

export type FastingFeature = ReturnType<typeof createFasting>;
/** Without an id it is a new fast. */
export type FastDraft = Fast & Partial<Pick<FastSession, 'id' | 'timeZone'>>;

interface EndResult {
  /**
   * `discarded`: the fast was too short to keep, and `fast` is the deleted record.
   * `unconfirmed`: it probably ended earlier, so it stays active until its end is saved.
   */
  outcome: 'ended' | 'discarded' | 'unconfirmed';
  fast: FastSession;
}

export class FastRefused extends Error {
  constructor(readonly problem: FastProblem) {
    super(`The fast was refused: ${problem}.`);
  }
}

function checkPlan({ targetHours }: FastingPlan) {
  if (!Number.isInteger(targetHours) || !isWithin(targetHours, FAST_HOURS_RANGE)) {
    throw new FastRefused('hoursOutOfRange');
  }
}

function checkDuration(fast: Fast, endAt: Instant) {
  if (isTooShort(fast, endAt)) throw new FastRefused('tooShort');
  if (isTooLong(fast, endAt)) throw new FastRefused('tooLong');
}

export function createFasting(deps: Foundation & { diary: DiaryFeature }) {
  const { calendar, clock, db, events, newId, settings } = deps;
  const store = createStore<FastingState>(() => ({
    plan: DEFAULT_PLAN,
    active: null,
    latest: null,
  }));

  async function change<Result>(work: (sql: Sql, before: FastingState) => Promise<Result>) {
    const { result, after } = await db.write(async (sql) => ({
      result: await work(sql, await readState(sql)),
      after: await readState(sql),
    }));
    store.setState(after);
    events.emit('fastChanged');
    return result;
  }

  async function put(sql: Sql, draft: FastDraft): Promise<FastSession> {
    const fast = { id: newId(), timeZone: clock.timeZone(), ...draft, state: stateOf(draft) };
    checkPlan(fast);
    if (fast.endAt !== null && fast.endAt < fast.startAt) throw new FastRefused('endsBeforeStart');
    if (await overlapsAnother(sql, fast)) throw new FastRefused('overlaps');
    await sql
      .insert(fastSessions)
      .values(fast)
      .onConflictDoUpdate({ target: fastSessions.id, set: fast });
    return fast;
  }

  async function putPast(sql: Sql, draft: FastDraft) {
    if (Math.max(draft.startAt, draft.endAt ?? 0) > clock.now()) throw new FastRefused('inFuture');
    if (draft.startAt < MIN_INSTANT) throw new FastRefused('tooOld');
    if (draft.endAt !== null && draft.endAt >= draft.startAt) checkDuration(draft, draft.endAt);
    return put(sql, draft);
  }

  async function findLastMealTime(): Promise<Instant | null> {
    const from = instantOf(addDays(calendar.today(), -1), 0, clock.timeZone());
    return (await readMealTimes(deps, from, clock.now())).at(-1) ?? null;
  }

  const readMealTimesDuring = ({ startAt }: Fast) =>
    readMealTimes(deps, startAt, Math.min(clock.now(), startAt + FAST_DURATION_RANGE_MS.max));

  const isEndUnconfirmed = async (active: Fast, endAt: Instant) =>
    needsEndConfirmation(active, await readMealTimesDuring(active), endAt);

  /** Resolves to `null` if no fast is active. */
  async function end(at: Instant = clock.now()): Promise<EndResult | null> {
    const endAt = Math.min(at, clock.now());
    const { active: loadedFast } = store.getState();
    if (loadedFast && (await isEndUnconfirmed(loadedFast, endAt))) {
      return { outcome: 'unconfirmed', fast: loadedFast };
    }
    return change(async (sql, { active }): Promise<EndResult | null> => {
      if (!active) return null;
      if (isTooShort(active, endAt)) {
        await sql.delete(fastSessions).where(eq(fastSessions.id, active.id));
        return { outcome: 'discarded', fast: active };
      }
      const fast = await put(sql, { ...active, endAt, timeZone: clock.timeZone() });
      return { outcome: 'ended', fast };
    });
  }

  return {
    store,
    safetyNoteAccepted: settings.define('fastingSafetyNoteAccepted', false),
    load: async () => store.setState(await db.read(readState)),

    /** Sets the plan of later fasts. The active fast keeps its goal unless `includeActive` is set. */
    choosePlan: (plan: FastingPlan, { includeActive = false } = {}) =>
      change(async (sql, { active }) => {
        checkPlan(plan);
        await writePlan(sql, plan);
        if (active && includeActive) await put(sql, { ...active, ...plan });
      }),

    /** Returns the active fast if there is one. `planOverride` applies to this fast only. */
    begin: (startAt: Instant = clock.now(), planOverride?: FastingPlan) =>
      change(
        async (sql, { active, plan }) =>
          active ?? putPast(sql, { ...plan, ...planOverride, startAt, endAt: null }),
      ),

    end,
    isEndUnconfirmed,

    listEndOptions: async (active: Fast) =>
      listEndOptions(active, await readMealTimesDuring(active), clock.now()),

    /** Returns the active fast, or `null` if there is none or its timer is likely forgotten. */
    getPlausibleActiveFast() {
      const { active } = store.getState();
      return active && !isLikelyForgotten(active, clock.now()) ? active : null;
    },

    /** Adds or corrects a fast. Its state follows from its times. */
    save: (draft: FastDraft) =>
      change((sql, { active }) => {
        // The phone's zone says nothing about where a forgotten fast ended.
        const isRecentEnd = draft.endAt !== null && clock.now() - draft.endAt < FORGOTTEN_AFTER_MS;
        const isActive = active !== null && draft.id === active.id;
        return putPast(
          sql,
          isActive && isRecentEnd ? { ...draft, timeZone: clock.timeZone() } : draft,
        );
      }),
    /** Stores `fast` as it was, to undo its end or its removal. */
    restore: (fast: FastSession) => change((sql) => put(sql, fast)),
    /** Returns the fast as it was stored, or `null` if `id` is unknown. */
    remove: (id: string) =>
      change(async (sql) => {
        const [fast = null] = await sql
          .delete(fastSessions)
          .where(eq(fastSessions.id, id))
          .returning();
        return fast;
      }),

    findLastMealTime,

    /** Returns the time of the last meal if a fast that starts then overlaps none and is plausible, else `null`. */
    async findBackdatedStart() {
      const mealAt = await findLastMealTime();
      const { active, latest, plan } = store.getState();
      if (active || mealAt === null || mealAt < (latest?.endAt ?? 0)) return null;
      const fast = { ...plan, startAt: mealAt, endAt: null };
      return isLikelyForgotten(fast, clock.now()) ? null : mealAt;
    },

    /** Returns the time of the last meal if it is inside the active fast, else `null`. */
    async findMealDuringFast() {
      const mealAt = await findLastMealTime();
      const { active } = store.getState();
      return active && mealAt !== null && mealAt > active.startAt ? mealAt : null;
    },

    /** Ended fasts, newest first. */
    history: (limit: number) => db.read((sql) => readHistory(sql, limit)),

    async readDays({ from, to }: Period) {
      // The margin covers fasts that are dated in another zone.
      const fromAt = instantOf(from, 0, clock.timeZone()) - 2 * DAY_MS;
      const fasts = await db.read((sql) => readFastTimes(sql, fromAt));
      return buildFastingDays(fasts, daysFrom(from, daysBetween(from, to) + 1));
    },

    readStats: async () =>
      computeFastStats(await db.read((sql) => readFastTimes(sql, MIN_INSTANT))),
    readStreak: () => db.read((sql) => readStreak(sql, clock.now(), clock.timeZone())),
  };
}
