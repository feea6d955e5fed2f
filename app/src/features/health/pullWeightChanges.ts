import { DAY_MS, dayOf } from '@mesura/core/days';
import { isWithin } from '@mesura/core/numbers';
import { WEIGHT_KG_RANGE } from '@mesura/core/units';
import { eq, max } from 'drizzle-orm';
import { insertMissingRows } from '@/db/insertMissingRows';
import {
  healthCursors,
  healthReadings,
  healthWeightImports,
  type HealthReading,
} from '@/db/schema/health';
import type { WeightFeature } from '@/features/weight';
import type { WeightChanges } from '@/ports/healthStore';
import type { Foundation } from '@/runtime/foundation';

type Dependencies = Foundation & { weight: WeightFeature };

/** Without its history permission, Health Connect serves this much from before access was granted. */
const LOOKBACK_MS = 30 * DAY_MS;

const getMeasurementKey = ({ at, kg }: HealthReading) => `${at}:${kg}`;

function readChangeQuery({ clock, db, services }: Dependencies) {
  return db.read(async (sql) => {
    const [saved] = await sql
      .select()
      .from(healthCursors)
      .where(eq(healthCursors.provider, services.healthStore.provider));
    const [latest] = await sql
      .select({ at: max(healthWeightImports.at) })
      .from(healthWeightImports);
    return {
      cursor: saved?.cursor,
      since: Math.min(clock.now() - LOOKBACK_MS, latest?.at ?? Infinity),
    };
  });
}

function mergeChanges(stored: HealthReading[], changes: WeightChanges, timeZone: string) {
  const readingsById = new Map(stored.map((reading) => [reading.id, reading]));
  for (const id of changes.deletedIds) readingsById.delete(id);
  for (const { id, at, kg, date = dayOf(at, timeZone) } of changes.readings) {
    readingsById.set(id, { id, at, kg, date });
  }
  return [...readingsById.values()].filter(({ kg }) => isWithin(kg, WEIGHT_KG_RANGE));
}

async function applyChanges({ clock, db, weight }: Dependencies, changes: WeightChanges) {
  const previous = await db.read((sql) => sql.select().from(healthReadings));
  const current = mergeChanges(previous, changes, clock.timeZone());
  // Compared by value, because a scale's app may save the same measurement again under a new id.
  const currentKeys = new Set(current.map(getMeasurementKey));
  const removed = previous.filter((reading) => !currentKeys.has(getMeasurementKey(reading)));
  const emptiedDays =
    removed.length > 0 ? await weight.removeReadings(removed.map(({ at }) => at)) : [];
  const fallbacks = current.filter(({ date }) => emptiedDays.includes(date));

  // `mergeChanges` keeps the object identity of an unchanged row.
  const [previousRows, currentRows] = [new Set(previous), new Set(current)];
  await db.write(async (sql) => {
    for (const { id } of previous.filter((row) => !currentRows.has(row))) {
      await sql.delete(healthReadings).where(eq(healthReadings.id, id));
    }
    await insertMissingRows(
      sql,
      healthReadings,
      current.filter((row) => !previousRows.has(row)),
    );
    // Marks these times as unprocessed, so that an edited reading or a fallback is imported.
    for (const { at } of [...removed, ...fallbacks]) {
      await sql.delete(healthWeightImports).where(eq(healthWeightImports.at, at));
    }
  });
}

/** Updates `healthReadings` from the store, and removes the weights of deleted or edited readings. */
export async function pullWeightChanges(deps: Dependencies, isEnabled: () => boolean) {
  const { healthStore } = deps.services;
  const query = await readChangeQuery(deps);
  const changes = await healthStore.readWeightChanges(query);
  if (!isEnabled()) return;
  if (changes.readings.length > 0 || changes.deletedIds.length > 0)
    await applyChanges(deps, changes);

  // Saved last, so that an interrupted run reads the same changes again.
  const cursor = changes.nextCursor;
  if (!cursor || cursor === query.cursor || !isEnabled()) return;
  await deps.db.write((sql) =>
    sql
      .insert(healthCursors)
      .values({ provider: healthStore.provider, cursor })
      .onConflictDoUpdate({ target: healthCursors.provider, set: { cursor } }),
  );
}
