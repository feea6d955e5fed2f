import { DAY_MS, dayOf, type Instant } from '@mesura/core/days';
import { isWithin } from '@mesura/core/numbers';
import { WEIGHT_KG_RANGE } from '@mesura/core/units';
import { gte, max } from 'drizzle-orm';
import type { Sql } from '@/db/database';
import { healthWeightImports } from '@/db/schema/health';
import type { WeightFeature } from '@/features/weight';
import type { Foundation } from '@/runtime/foundation';

/** Health Connect serves 30 days of history. Re-reading them finds readings that were synced late. */
const LOOKBACK_MS = 30 * DAY_MS;

async function readImportState(sql: Sql, now: Instant) {
  const { at } = healthWeightImports;
  const [latest] = await sql.select({ at: max(at) }).from(healthWeightImports);
  const since = Math.min(now - LOOKBACK_MS, latest?.at ?? now);
  const processed = await sql.select().from(healthWeightImports).where(gte(at, since));
  return { since, processedTimes: new Set(processed.map((row) => row.at)) };
}

/** Processes each reading once, so an imported weight that the user deletes stays deleted. */
export async function importWeights(
  { clock, db, services, weight }: Foundation & { weight: WeightFeature },
  isEnabled: () => boolean,
) {
  const { since, processedTimes } = await db.read((sql) => readImportState(sql, clock.now()));
  const readings = await services.healthStore.readWeight(since);
  const newReadings = readings
    .filter(
      ({ at, kg }) => !processedTimes.has(at) && at <= clock.now() && isWithin(kg, WEIGHT_KG_RANGE),
    )
    .sort((a, b) => a.at - b.at);

  for (const { at, kg, date = dayOf(at, clock.timeZone()) } of newReadings) {
    if (!isEnabled()) return;
    await weight.importReading({ date, kg, loggedAt: at });
    await db.write((sql) => sql.insert(healthWeightImports).values({ at }).onConflictDoNothing());
  }
}
