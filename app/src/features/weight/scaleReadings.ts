import type { Day, Instant } from '@mesura/core/days';
import {
  COMPARED_WEIGH_IN_COUNT,
  isPlausibleChange,
  isSuspiciousReading,
} from '@mesura/core/progress/weighIns';
import { and, desc, eq } from 'drizzle-orm';
import type { Sql } from '@/db/database';
import { unconfirmedReadings, weightEntries, type UnconfirmedReading } from '@/db/schema/habits';
import type { Foundation } from '@/runtime/foundation';
import { readEntryByDate, readWeighInsAround } from './queries';

async function isSuperseded(sql: Sql, { date, loggedAt }: UnconfirmedReading) {
  const entry = await readEntryByDate(sql, date);
  return entry !== null && entry.loggedAt >= loggedAt;
}

async function saveAsEntry(sql: Sql, reading: UnconfirmedReading) {
  await sql.delete(weightEntries).where(eq(weightEntries.date, reading.date));
  await sql.insert(weightEntries).values({ ...reading, source: 'health' });
}

async function importReading(sql: Sql, reading: UnconfirmedReading) {
  if (await isSuperseded(sql, reading)) return;
  const weighIns = await readWeighInsAround(sql, reading.date, COMPARED_WEIGH_IN_COUNT);
  if (isSuspiciousReading(reading, weighIns)) {
    await sql.insert(unconfirmedReadings).values(reading).onConflictDoNothing();
  } else {
    await saveAsEntry(sql, reading);
  }
}

const deleteReading = (sql: Sql, { id }: UnconfirmedReading) =>
  sql.delete(unconfirmedReadings).where(eq(unconfirmedReadings.id, id));

/** Weights from the health store, which a scale may record for anyone who steps on it. */
export function createScaleReadings(
  { db, newId }: Pick<Foundation, 'db' | 'newId'>,
  commitChange: (write: (sql: Sql) => PromiseLike<unknown>) => Promise<void>,
) {
  return {
    /** Saves each reading as its day's weigh-in, or as unconfirmed if it may be another person's. */
    importReadings: (readings: Omit<UnconfirmedReading, 'id'>[]) =>
      commitChange(async (sql) => {
        for (const reading of readings) await importReading(sql, { ...reading, id: newId() });
      }),

    /** Removes the readings measured at `times`. Returns the days that lost their weigh-in. */
    async removeReadings(times: Instant[]) {
      const emptiedDays: Day[] = [];
      await commitChange(async (sql) => {
        for (const time of times) {
          await sql.delete(unconfirmedReadings).where(eq(unconfirmedReadings.loggedAt, time));
          const entries = await sql
            .delete(weightEntries)
            .where(and(eq(weightEntries.source, 'health'), eq(weightEntries.loggedAt, time)))
            .returning();
          emptiedDays.push(...entries.map(({ date }) => date));
        }
      });
      return emptiedDays;
    },

    /** The newest unconfirmed reading, then those similar to it, so that one answer covers all. */
    async loadUnconfirmedReadings() {
      const readings = await db.read((sql) =>
        sql.select().from(unconfirmedReadings).orderBy(desc(unconfirmedReadings.loggedAt)),
      );
      const [newest] = readings;
      return newest ? readings.filter((reading) => isPlausibleChange(newest, reading)) : [];
    },
    confirmReadings: (readings: UnconfirmedReading[]) =>
      commitChange(async (sql) => {
        for (const reading of readings) {
          await deleteReading(sql, reading);
          if (!(await isSuperseded(sql, reading)))
            await saveAsEntry(sql, { ...reading, id: newId() });
        }
      }),
    discardReadings: (readings: UnconfirmedReading[]) =>
      commitChange(async (sql) => {
        for (const reading of readings) await deleteReading(sql, reading);
      }),
  };
}
