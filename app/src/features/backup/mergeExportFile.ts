import type { ExportFile } from '@mesura/core/backup/exportFile';
import { SETTINGS_SECTIONS } from '@mesura/core/backup/sections';
import type { Day } from '@mesura/core/days';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';
import type { Sql } from '@/db/database';
import { insertMissingRows } from '@/db/insertMissingRows';
import { onboardingDrafts } from '@/db/schema/onboarding';
import { profiles } from '@/db/schema/profile';
import { recordCurrentTargets } from '../profile';
import type { ImportChoices } from './importPlan';
import { finishMerge, mergeBatch, mergeRestrictions, planBatch } from './mergeBatch';
import { planFasts } from './planFasts';
import type { StagedExportFile } from './readImportFile';
import { deleteStagedBatch, readStagedBatch } from './stagedBatches';
import { exportedTables } from './tables';

/** Past targets follow the profile, so they have no plan. */
export async function* planExportFile(
  sql: Sql,
  { file, stagedBatches }: StagedExportFile,
  choices: ImportChoices,
) {
  yield await planFasts(sql, file.fastSessions, choices);
  for (const staged of stagedBatches.filter(({ name }) => name !== 'targetPeriods')) {
    yield await planBatch(sql, await readStagedBatch(sql, staged), choices);
  }
}

async function replaceSettings(sql: Sql, file: ExportFile) {
  if (file.profile) {
    const [deviceProfile] = await sql.delete(profiles).returning();
    await sql.insert(profiles).values({ ...deviceProfile, ...file.profile });
    await sql.delete(onboardingDrafts);
  }
  for (const name of SETTINGS_SECTIONS) {
    if (name === 'dietaryRestrictions') {
      await mergeRestrictions(sql, file[name]);
    } else if (file[name].length > 0) {
      await sql.delete(exportedTables[name]);
      await insertMissingRows(sql, exportedTables[name], file[name]);
    }
  }
}

/** Writes what `planExportFile` plans, and the file's settings. Run it in a transaction. */
export async function mergeExportFile(
  sql: Sql,
  { file, stagedBatches }: StagedExportFile,
  today: Day,
  choices: ImportChoices,
) {
  await mergeBatch(sql, { name: 'fastSessions', records: file.fastSessions }, choices);
  for (const staged of stagedBatches) {
    const batch = await readStagedBatch(sql, staged);
    // Deleted first, so that the inserts reuse its pages.
    await deleteStagedBatch(sql, staged);
    if (batch.name === 'targetPeriods') {
      await insertMissingRows<SQLiteTable>(sql, exportedTables[batch.name], batch.records);
    } else {
      await mergeBatch(sql, batch, choices);
    }
  }
  await replaceSettings(sql, file);
  await recordCurrentTargets(sql, today);
  await finishMerge(sql);
}
