import { isDay, type Day } from '@mesura/core/days';
import { isWithin } from '@mesura/core/numbers';
import { lastDays, type ProgressRange } from '@mesura/core/progress/period';
import { summarizeTrend } from '@mesura/core/progress/trend';
import { ESTIMATE_WINDOW_DAYS } from '@mesura/core/progress/weighIns';
import { WEIGHT_KG_RANGE } from '@mesura/core/units';
import { eq, or } from 'drizzle-orm';
import { createStore } from 'zustand';
import type { Sql } from '@/db/database';
import { weightEntries, type WeightEntry } from '@/db/schema/habits';
import type { ProfileFeature } from '@/features/profile';
import type { Foundation } from '@/runtime/foundation';
import { readProgress } from './progress';
import { readDailyTrend, readEntryByDate, readNewest, readWeighIns } from './queries';
import { createScaleReadings } from './scaleReadings';

export type WeightFeature = ReturnType<typeof createWeight>;
export type WeightDraft = Pick<WeightEntry, 'kg'> & Partial<WeightEntry>;

interface WeightState {
  latest: WeightEntry | null;
  previous: WeightEntry | null;
}

const RECENT_TREND_DAYS = 30;

async function readState(sql: Sql): Promise<WeightState> {
  const [latest = null, previous = null] = await readNewest(sql, 2);
  return { latest, previous };
}

export function createWeight({
  calendar,
  clock,
  db,
  events,
  newId,
  profile,
}: Foundation & { profile: ProfileFeature }) {
  const store = createStore<WeightState>(() => ({ latest: null, previous: null }));

  async function change(write: (sql: Sql) => PromiseLike<unknown>) {
    const state = await db.write(async (sql) => {
      await write(sql);
      return readState(sql);
    });
    store.setState(state);
    events.emit('weightChanged');
    await clearStaleDeclinedWeight();
  }

  /** The profile must not keep the value of a weigh-in that was corrected or deleted. */
  async function clearStaleDeclinedWeight() {
    const declinedKg = profile.current()?.declinedWeightKg;
    if (!declinedKg) return;
    const entryCount = await db.read((sql) =>
      sql.$count(weightEntries, eq(weightEntries.kg, declinedKg)),
    );
    if (entryCount === 0) await profile.update({ declinedWeightKg: null });
  }

  return {
    ...createScaleReadings({ db, newId }, change),
    store,
    load: async () => store.setState(await db.read(readState)),

    /** Replaces that day's entry. With the id of an entry, it edits or moves that one. */
    async record({
      id = newId(),
      date = calendar.today(),
      kg,
      source,
      loggedAt = clock.now(),
    }: WeightDraft): Promise<WeightEntry> {
      if (!isWithin(kg, WEIGHT_KG_RANGE) || !isDay(date)) {
        throw new RangeError('A weigh-in needs a real date and a weight in the accepted range.');
      }
      const entry = { id, date, kg, source: source ?? 'manual', loggedAt };
      await change(async (sql) => {
        const replacedEntries = await sql
          .delete(weightEntries)
          .where(or(eq(weightEntries.id, id), eq(weightEntries.date, date)))
          .returning();
        const correctedEntry = replacedEntries.find(
          (replaced) =>
            replaced.source !== 'manual' && (replaced.id === id || date < calendar.today()),
        );
        // Another app's sample cannot be replaced, so syncing its correction would add a second one.
        if (!source && correctedEntry) entry.source = correctedEntry.source;
        await sql.insert(weightEntries).values(entry);
      });
      return entry;
    },
    remove: (id: string) =>
      change((sql) => sql.delete(weightEntries).where(eq(weightEntries.id, id))),

    /** Newest first. */
    entries: (limit: number) => db.read((sql) => readNewest(sql, limit)),
    findEntry: (date: Day) => db.read((sql) => readEntryByDate(sql, date)),
    loadProgress: (range: ProgressRange) =>
      db.read((sql) =>
        readProgress(sql, range, calendar.today(), profile.store.getState().periods),
      ),
    loadRecentWeighIns: () =>
      db.read((sql) => readWeighIns(sql, lastDays(ESTIMATE_WINDOW_DAYS, calendar.today()))),
    /** Over the last 30 days; `null` with no weigh-in in them. */
    async trend() {
      const period = lastDays(RECENT_TREND_DAYS, calendar.today());
      return summarizeTrend(await db.read((sql) => readDailyTrend(sql, period)));
    },
  };
}
