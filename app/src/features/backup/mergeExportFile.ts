import type { ExportFile, ExportRecords, SectionName } from '@mesura/core/backup/exportFile';
import type { Day } from '@mesura/core/days';
import type { Sql } from '@/db/database';
import { insertMissingRows } from '@/db/insertMissingRows';
import { dietaryRestrictions } from '@/db/schema/coach';
import { onboardingDrafts } from '@/db/schema/onboarding';
import { profiles } from '@/db/schema/profile';
import { rebuildDerived } from '../diary/totals';
import { registerImportedSamples } from '../health/sampleQueue';
import { recordCurrentTargets } from '../profile';
import {
  applySectionPlan,
  findPrimaryKey,
  planFasts,
  planSection,
  type ImportChoices,
} from './importPlan';
import { exportedTables, sectionNames } from './tables';

/** The file's rows replace the device's in these sections, if the file has any. */
const SETTINGS_SECTIONS: SectionName[] = [
  'fastingPlans',
  'waterSettings',
  'dietaryRestrictions',
  'reminders',
  'quietHours',
];

/** The sections that are compared record by record. Past targets follow the profile. */
const RECORD_SECTIONS = sectionNames.filter(
  (name) => !SETTINGS_SECTIONS.includes(name) && name !== 'targetPeriods' && findPrimaryKey(name),
);

/** History from other apps is never written to the health store. */
const markImportedAsSynced = (entries: ExportRecords['foodEntries']) =>
  entries.map((entry) =>
    entry.source === 'imported' || entry.source === 'importedTotal'
      ? { ...entry, syncedToHealth: true }
      : entry,
  );

export async function planExportFile(sql: Sql, file: ExportFile, choices: ImportChoices) {
  const records = { ...file, foodEntries: markImportedAsSynced(file.foodEntries) };
  const plans = [await planFasts(sql, file.fastSessions, choices)];
  for (const name of RECORD_SECTIONS) {
    if (name !== 'fastSessions') plans.push(await planSection(sql, name, records[name], choices));
  }
  return plans;
}

/** An older file must not remove an allergy that the user has added since. */
async function combineRestrictions(sql: Sql, importedRows: ExportRecords['dietaryRestrictions']) {
  const [imported] = importedRows;
  const [current] = await sql.select().from(dietaryRestrictions);
  if (!imported || !current) return importedRows;
  const allergens = [...new Set([...current.allergens, ...imported.allergens])];
  const avoidedFoods = [...new Set([...current.avoidedFoods, ...imported.avoidedFoods])];
  const diet = current.diet === 'unrestricted' ? imported.diet : current.diet;
  return [{ ...current, diet, allergens, avoidedFoods }];
}

/** Applies `planExportFile` and the file's settings. Run it in a transaction. */
export async function mergeExportFile(
  sql: Sql,
  file: ExportFile,
  today: Day,
  choices: ImportChoices,
) {
  for (const plan of await planExportFile(sql, file, choices)) await applySectionPlan(sql, plan);

  const [deviceProfile] = await sql.delete(profiles).returning();
  await sql.insert(profiles).values({ ...deviceProfile, ...file.profile });
  await sql.delete(onboardingDrafts);

  const records: ExportRecords = {
    ...file,
    dietaryRestrictions: await combineRestrictions(sql, file.dietaryRestrictions),
  };
  for (const name of sectionNames.filter((section) => !RECORD_SECTIONS.includes(section))) {
    const table = exportedTables[name];
    if (SETTINGS_SECTIONS.includes(name) && records[name].length > 0) await sql.delete(table);
    await insertMissingRows(sql, table, records[name]);
  }

  await registerImportedSamples(sql);
  await recordCurrentTargets(sql, today);
  await rebuildDerived(sql);
}
