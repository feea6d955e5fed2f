import type { ExportFile, ExportRecords, SectionName } from '@mesura/core/backup/exportFile';
import type { Day } from '@mesura/core/days';
import type { FastTimes } from '@mesura/core/fasting/fast';
import type { Sql } from '@/db/database';
import { insertMissingRows } from '@/db/insertMissingRows';
import { dietaryRestrictions } from '@/db/schema/coach';
import { fastSessions } from '@/db/schema/habits';
import { onboardingDrafts } from '@/db/schema/onboarding';
import { profiles } from '@/db/schema/profile';
import { rebuildDerived } from '../diary/totals';
import { recordCurrentTargets } from '../profile';
import { exportedTables, sectionNames } from './tables';

/** The file's rows replace the device's in these sections, if the file has any. */
const SETTINGS_SECTIONS: SectionName[] = [
  'fastingPlans',
  'dietaryRestrictions',
  'reminders',
  'quietHours',
];

const areOverlapping = (first: FastTimes, second: FastTimes) =>
  first.startAt < (second.endAt ?? Infinity) && second.startAt < (first.endAt ?? Infinity);

async function excludeOverlappingFasts(sql: Sql, importedFasts: ExportRecords['fastSessions']) {
  const deviceFasts = await sql.select().from(fastSessions);
  const deviceIds = new Set(deviceFasts.map(({ id }) => id));
  return importedFasts.filter(
    (fast) =>
      !deviceIds.has(fast.id) &&
      !deviceFasts.some((deviceFast) => areOverlapping(fast, deviceFast)),
  );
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

/** Adds the records that the device lacks and applies the file's settings. Run it in a transaction. */
export async function mergeExportFile(sql: Sql, file: ExportFile, today: Day) {
  const [deviceProfile] = await sql.delete(profiles).returning();
  await sql.insert(profiles).values({ ...deviceProfile, ...file.profile });
  await sql.delete(onboardingDrafts);

  const records: ExportRecords = {
    ...file,
    fastSessions: await excludeOverlappingFasts(sql, file.fastSessions),
    dietaryRestrictions: await combineRestrictions(sql, file.dietaryRestrictions),
  };
  for (const name of sectionNames) {
    const table = exportedTables[name];
    if (SETTINGS_SECTIONS.includes(name) && records[name].length > 0) await sql.delete(table);
    await insertMissingRows(sql, table, records[name]);
  }

  await recordCurrentTargets(sql, today);
  await rebuildDerived(sql);
}
