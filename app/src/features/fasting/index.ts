import { addDays, MIN_INSTANT, type Instant } from '@mesura/core/days';
import { findEatenAt } from '@mesura/core/diary/eatenAt';
import {
  FORGOTTEN_AFTER_MS,
  goalAt,
  stateOf,
  type Fast,
  type FastProblem,
} from '@mesura/core/fasting/fast';
import { DEFAULT_PLAN, FAST_HOURS_RANGE, type FastingPlan } from '@mesura/core/fasting/plan';
import { isWithin } from '@mesura/core/numbers';
import { eq } from 'drizzle-orm';
import { createStore } from 'zustand';
import type { Sql } from '@/db/database';
import { fastSessions, type FastSession } from '@/db/schema/habits';
import type { DiaryFeature } from '@/features/diary';
import type { Foundation } from '@/runtime/foundation';
import {
  overlapsAnother,
  readHistory,
  readState,
  readStreak,
  writePlan,
  type FastingState,
} from './queries';

export type FastingFeature = ReturnType<typeof createFasting>;
/** Without an id it is a new fast. */
export type FastDraft = Fast & Partial<Pick<FastSession, 'id' | 'timeZone'>>;

/** Entries up to this energy, such as black coffee or tea, do not interrupt a fast. */
const MAX_FASTING_KCAL = 10;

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

export function createFasting(deps: Foundation & { diary: DiaryFeature }) {
  const { calendar, clock, db, diary, events, newId, settings } = deps;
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
    return put(sql, draft);
  }

  /** Ignores entries whose time is unknown or in the future. */
  async function findLastMealTime(): Promise<Instant | null> {
    const entries = await diary.entriesBetween(addDays(calendar.today(), -1), calendar.today());
    const mealTimes = entries
      .filter(({ kcal }) => kcal > MAX_FASTING_KCAL)
      .flatMap((entry) => findEatenAt(entry, clock.timeZone()) ?? [])
      .filter((eatenAt) => eatenAt <= clock.now());
    return mealTimes.length > 0 ? Math.max(...mealTimes) : null;
  }

  return {
    store,
    safetyNoteAccepted: settings.define('fastingSafetyNoteAccepted', false),
    load: async () => store.setState(await db.read(readState)),

    /** A running fast takes the new goal too. */
    choosePlan: (plan: FastingPlan) =>
      change(async (sql, { active }) => {
        checkPlan(plan);
        await writePlan(sql, plan);
        if (active) await put(sql, { ...active, ...plan });
      }),

    /** Returns the active fast if there is one. `planOverride` applies to this fast only. */
    begin: (startAt: Instant = clock.now(), planOverride?: FastingPlan) =>
      change(
        async (sql, { active, plan }) =>
          active ?? putPast(sql, { ...plan, ...planOverride, startAt, endAt: null }),
      ),

    /** Gives the ended fast, or `null` if none was running. */
    end: (at: Instant = clock.now()) =>
      change(async (sql, { active }) => {
        if (!active) return null;
        // A clock that was set back must not trap the user in a fast.
        const endAt = Math.max(active.startAt, Math.min(at, clock.now()));
        return put(sql, { ...active, endAt, timeZone: clock.timeZone() });
      }),

    /** Adds, corrects or restores a fast. Its state follows from its times. */
    save: (draft: FastDraft) => change((sql) => putPast(sql, draft)),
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

    /** Returns the time of the last meal if a new fast can start then without overlap, else `null`. */
    async findBackdatedStart() {
      const mealAt = await findLastMealTime();
      const { active, latest } = store.getState();
      return !active && mealAt !== null && mealAt >= (latest?.endAt ?? 0) ? mealAt : null;
    },

    /** Returns the time of the last meal if it is inside the active fast, else `null`. */
    async findMealDuringFast() {
      const mealAt = await findLastMealTime();
      const { active } = store.getState();
      return active && mealAt !== null && mealAt > active.startAt ? mealAt : null;
    },

    /** Ended fasts, newest first. */
    history: (limit: number) => db.read((sql) => readHistory(sql, limit)),

    /** The streak stops growing while the active fast is likely forgotten. */
    readStreak() {
      const { active } = store.getState();
      const forgottenAt = active ? goalAt(active) + FORGOTTEN_AFTER_MS : Infinity;
      const countedUntil = Math.min(clock.now(), forgottenAt);
      return db.read((sql) => readStreak(sql, countedUntil, clock.timeZone()));
    },
  };
}
