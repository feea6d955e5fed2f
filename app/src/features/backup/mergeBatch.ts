import type { ExportRecords } from '@mesura/core/backup/exportFile';
import type { RecordBatch } from '@mesura/core/backup/sections';
import { isImportedEntry } from '@mesura/core/diary/entry';
import type { Sql } from '@/db/database';
import { insertMissingRows } from '@/db/insertMissingRows';
import { dietaryRestrictions } from '@/db/schema/coach';
import { rebuildDerived } from '../diary/totals';
import { registerImportedSamples } from '../health/sampleQueue';
import { applySectionPlan, planSection, type ImportChoices } from './importPlan';
import { planFasts } from './planFasts';
import { planWater } from './planWater';

export function planBatch(sql: Sql, { name, records }: RecordBatch, choices: ImportChoices) {
  if (name === 'fastSessions') {
    return planFasts(sql, records as ExportRecords['fastSessions'], choices);
  }
  if (name === 'waterEntries') {
    return planWater(sql, records as ExportRecords['waterEntries'], choices);
  }
  if (name !== 'foodEntries') return planSection(sql, name, records, choices);
  const entries = (records as ExportRecords['foodEntries']).map((entry) =>
    isImportedEntry(entry) ? { ...entry, syncedToHealth: true } : entry,
  );
  return planSection(sql, name, entries, choices);
}

export const mergeBatch = async (sql: Sql, batch: RecordBatch, choices: ImportChoices) =>
  applySectionPlan(sql, await planBatch(sql, batch, choices));

/** An older file must not remove an allergy that the user has added since. */
export async function mergeRestrictions(
  sql: Sql,
  [imported]: ExportRecords['dietaryRestrictions'],
) {
  if (!imported) return;
  const [current = imported] = await sql.delete(dietaryRestrictions).returning();
  const allergens = [...new Set([...current.allergens, ...imported.allergens])];
  const avoidedFoods = [...new Set([...current.avoidedFoods, ...imported.avoidedFoods])];
  const diet = current.diet === 'unrestricted' ? imported.diet : current.diet;
  await insertMissingRows(sql, dietaryRestrictions, [
    { ...current, diet, allergens, avoidedFoods },
  ]);
}

/** Updates what depends on the merged records. Call it after the last batch. */
export async function finishMerge(sql: Sql) {
  await registerImportedSamples(sql);
  await rebuildDerived(sql);
}
