import { isDay, type Day } from '@mesura/core/days';
import { isWithin, type Range } from '@mesura/core/numbers';
import type { Period, ProgressRange } from '@mesura/core/progress/period';
import { INITIAL_WATER_SETTINGS, type StoredWaterSettings } from '@mesura/core/water/settings';
import { WATER_AMOUNT_ML_RANGE, WATER_GOAL_ML_RANGE } from '@mesura/core/water/volume';
import { eq } from 'drizzle-orm';
import { createStore } from 'zustand';
import type { Sql } from '@/db/database';
import { waterEntries, waterSettings, type WaterEntry } from '@/db/schema/water';
import type { Foundation } from '@/runtime/foundation';
import { readDayEntries, readTotalMl, readWaterProgress } from './queries';

export type WaterFeature = ReturnType<typeof createWater>;
type WaterDraft = Pick<WaterEntry, 'date' | 'ml'> & Partial<WaterEntry>;

const INITIAL_SETTINGS_ROW = { id: 'water', ...INITIAL_WATER_SETTINGS };

async function readSettings(sql: Sql) {
  const [row = INITIAL_SETTINGS_ROW] = await sql.select().from(waterSettings);
  return row;
}

function assertInRange(name: string, value: number, range: Range) {
  if (isWithin(value, range)) return;
  throw new RangeError(`Expected ${name} to be from ${range.min} to ${range.max}, got ${value}`);
}

export function createWater({ calendar, clock, db, events, newId }: Foundation) {
  const store = createStore<StoredWaterSettings>(() => INITIAL_WATER_SETTINGS);

  async function commit<Result>(write: (sql: Sql) => PromiseLike<Result>) {
    const result = await db.write(write);
    events.emit('waterChanged');
    return result;
  }

  return {
    store,
    load: async () => store.setState(await db.read(readSettings)),

    /** With the values of a removed entry, it restores that entry. */
    async addEntry({ id = newId(), date, ml, loggedAt = clock.now() }: WaterDraft) {
      if (!isDay(date)) throw new RangeError(`Expected date to be YYYY-MM-DD, got ${date}`);
      assertInRange('ml', ml, WATER_AMOUNT_ML_RANGE);
      return commit(async (sql) => {
        await sql.insert(waterEntries).values({ id, date, ml, loggedAt });
        return { id, dayTotalMl: await readTotalMl(sql, { from: date, to: date }) };
      });
    },
    removeEntry: (id: string) =>
      commit((sql) => sql.delete(waterEntries).where(eq(waterEntries.id, id))),

    async updateSettings(changes: Partial<StoredWaterSettings>) {
      const { goalMl, glassMl } = changes;
      if (typeof goalMl === 'number') assertInRange('goalMl', goalMl, WATER_GOAL_ML_RANGE);
      if (typeof glassMl === 'number') assertInRange('glassMl', glassMl, WATER_AMOUNT_ML_RANGE);
      const settings = await db.write(async (sql) => {
        const row = { ...(await readSettings(sql)), ...changes };
        await sql
          .insert(waterSettings)
          .values(row)
          .onConflictDoUpdate({ target: waterSettings.id, set: changes });
        return row;
      });
      store.setState(settings);
      events.emit('waterChanged');
    },

    readEntries: (day: Day) => db.read((sql) => readDayEntries(sql, day)),
    readTotalMl: (period: Period) => db.read((sql) => readTotalMl(sql, period)),
    readProgress: (range: ProgressRange) =>
      db.read((sql) => readWaterProgress(sql, range, calendar.today())),
  };
}
