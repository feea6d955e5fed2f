import type { Day, Instant } from '@mesura/core/days';
import { and, lte, notInArray } from 'drizzle-orm';
import type { Sql } from '@/db/database';
import { insertMissingRows } from '@/db/insertMissingRows';
import { healthReadings, healthWeightImports, type HealthReading } from '@/db/schema/health';
import type { WeightFeature } from '@/features/weight';
import type { Foundation } from '@/runtime/foundation';

/** Bounds each transaction, so that a long history never delays the user's own writes. */
const BATCH_SIZE = 30;

function readUnprocessedReadings(sql: Sql, now: Instant) {
  const { at } = healthReadings;
  return sql
    .select()
    .from(healthReadings)
    .where(and(lte(at, now), notInArray(at, sql.select().from(healthWeightImports))))
    .orderBy(at);
}

/**
 * Orders ascending `readings` away from `origin`, the day of a known weigh-in. The shared-scale
 * check then compares each reading with an adjacent one, and not with a weight from a year later.
 */
const orderFromOrigin = (readings: HealthReading[], origin: Day) => [
  ...readings.filter(({ date }) => date >= origin),
  ...readings.filter(({ date }) => date < origin).reverse(),
];

/** Processes each reading once, so an imported weight that the user deletes stays deleted. */
export async function importWeights(
  { calendar, clock, db, weight }: Foundation & { weight: WeightFeature },
  isEnabled: () => boolean,
) {
  const unprocessed = await db.read((sql) => readUnprocessedReadings(sql, clock.now()));
  const readings = orderFromOrigin(
    unprocessed,
    weight.store.getState().latest?.date ?? calendar.today(),
  );

  for (let offset = 0; offset < readings.length && isEnabled(); offset += BATCH_SIZE) {
    const batch = readings.slice(offset, offset + BATCH_SIZE);
    await weight.importReadings(batch.map(({ at, date, kg }) => ({ date, kg, loggedAt: at })));
    await db.write((sql) => insertMissingRows(sql, healthWeightImports, batch));
  }
}
