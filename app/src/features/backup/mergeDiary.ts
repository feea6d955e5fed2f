import { exportRecords } from '@mesura/core/backup/exportFile';
import { SETTINGS_SECTIONS } from '@mesura/core/backup/sections';
import type { Database, Sql } from '@/db/database';
import { dietaryRestrictions } from '@/db/schema/coach';
import { finishMerge, mergeBatch, mergeRestrictions } from './mergeBatch';
import { readTableBatches } from './readTableBatches';
import { exportedTables, sectionNames } from './tables';

const RECORD_SECTIONS = sectionNames.filter(
  (name) => !SETTINGS_SECTIONS.includes(name) && name !== 'targetPeriods',
);

async function copyRecords(sourceSql: Sql, targetSql: Sql) {
  for (const name of RECORD_SECTIONS) {
    const rowSchema = exportRecords.shape[name].element;
    for await (const records of readTableBatches(sourceSql, exportedTables[name], rowSchema)) {
      await mergeBatch(targetSql, { name, records }, {});
    }
  }
  await mergeRestrictions(targetSql, await sourceSql.select().from(dietaryRestrictions));
  await finishMerge(targetSql);
}

/**
 * Adds the records of `source` to `target` in one transaction, by the rules of an import. `target`
 * keeps its profile, targets and settings. Allergies and avoided foods are combined.
 */
export const mergeDiary = (source: Database, target: Database) =>
  source.read((sourceSql) => target.write((targetSql) => copyRecords(sourceSql, targetSql)));
