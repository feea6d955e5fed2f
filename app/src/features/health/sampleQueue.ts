import type { Day, Instant } from '@mesura/core/days';
import { and, desc, eq, inArray, isNull, lte, notExists, sql as raw } from 'drizzle-orm';
import type { Sql } from '@/db/database';
import { foodEntries } from '@/db/schema/diary';
import { weightEntries } from '@/db/schema/habits';
import { healthSamples } from '@/db/schema/health';
import type { SampleRef } from '@/ports/healthStore';

/** Bounds each transaction, so that a backlog never delays the user's own writes. */
const BATCH_SIZE = 10;

/** Entries dated after `today` stay queued: Health Connect rejects records in the future. */
export const readUnsyncedFoodEntries = (sql: Sql, today: Day) =>
  sql
    .select()
    .from(foodEntries)
    .where(and(eq(foodEntries.syncedToHealth, false), lte(foodEntries.date, today)))
    .orderBy(desc(foodEntries.date))
    .limit(BATCH_SIZE);

/** Excludes imported weights, which the health store already holds. */
export function readUnsyncedWeightEntries(sql: Sql, today: Day) {
  const writtenSample = sql
    .select({ id: healthSamples.id })
    .from(healthSamples)
    .where(
      and(eq(healthSamples.weightEntryId, weightEntries.id), eq(healthSamples.isWritten, true)),
    );
  return sql
    .select()
    .from(weightEntries)
    .where(
      and(
        eq(weightEntries.source, 'manual'),
        lte(weightEntries.date, today),
        notExists(writtenSample),
      ),
    )
    .orderBy(desc(weightEntries.date))
    .limit(BATCH_SIZE);
}

/** Returns samples whose entry has been deleted. */
export function readOrphanedSamples(sql: Sql) {
  const { id, kind, at, foodEntryId, weightEntryId } = healthSamples;
  return sql
    .select({ id, kind, at })
    .from(healthSamples)
    .where(and(isNull(foodEntryId), isNull(weightEntryId)))
    .limit(BATCH_SIZE);
}

/**
 * Records a sample before it is written, so that a crash cannot leave an untracked one in the
 * store. Versions start at `now`, which exceeds any version written by an earlier install.
 */
export async function registerSample(sql: Sql, sample: SampleRef, now: Instant) {
  const foreignKey =
    sample.kind === 'nutrition' ? { foodEntryId: sample.id } : { weightEntryId: sample.id };
  const row = { ...sample, ...foreignKey, isWritten: false };
  const { id, at, version } = healthSamples;
  return sql
    .insert(healthSamples)
    .values({ ...row, version: now })
    .onConflictDoUpdate({ target: id, set: { ...row, version: raw`max(${version} + 1, ${now})` } })
    .returning({ id, at, version })
    .get();
}

/**
 * Tracks a sample for each entry that has none. An earlier install may have written the entries of
 * an export file, so deleting one must queue the deletion of its sample.
 */
export async function registerImportedSamples(sql: Sql) {
  await sql.run(raw`
    INSERT OR IGNORE INTO ${healthSamples}
      (id, kind, at, version, is_written, food_entry_id, weight_entry_id)
    SELECT id, 'nutrition', coalesce(eaten_at, logged_at), 0, false, id, NULL FROM ${foodEntries}
    WHERE NOT synced_to_health
    UNION ALL
    SELECT id, 'weight', logged_at, 0, false, NULL, id FROM ${weightEntries}
    WHERE source = 'manual'`);
}

/** An entry edited since `registerSample` has lost its foreign key, and so stays queued. */
export async function markSampleWritten(sql: Sql, sampleId: string) {
  const isSample = eq(healthSamples.id, sampleId);
  const linkedEntryId = sql
    .select({ id: healthSamples.foodEntryId })
    .from(healthSamples)
    .where(isSample);
  await sql.update(healthSamples).set({ isWritten: true }).where(isSample);
  await sql
    .update(foodEntries)
    .set({ syncedToHealth: true })
    .where(inArray(foodEntries.id, linkedEntryId));
}

export const unregisterSample = (sql: Sql, sampleId: string) =>
  sql.delete(healthSamples).where(eq(healthSamples.id, sampleId));
