import { getTableName, sql as statement } from 'drizzle-orm';
import { sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import { isCorruptionError } from '@/db/corruption';
import { openDatabase, type Database, type Sql } from '@/db/database';
import { openPhoneSettings } from '@/db/diaries/phoneSettings';
import { eraseDiary, getDiaryFileName, openDiarySettings } from '@/db/diaries/storage';
import { insertMissingRows } from '@/db/insertMissingRows';
import { readAppliedSteps } from '@/db/migrate';
import type { TextFile } from '@/ports/files';
import type { Services } from '@/ports/services';
import { clearDiaryNotifications } from '@/runtime/clearDiaryNotifications';
import { openIdentity } from '@/runtime/identity';
import { readTableBatches } from './readTableBatches';
import { exportedTables, sectionNames } from './tables';
import { writeExportFile, type ExportPart } from './writeExportFile';

const COPY_FILE_NAME = 'salvage.db';

async function deleteCopy() {
  // Deleting a missing file is an error, and opening creates it.
  const connection = await openDatabaseAsync(COPY_FILE_NAME);
  // Removes a write-ahead log that a kill has left, which `deleteDatabaseAsync` does not.
  await connection.execAsync('PRAGMA journal_mode = DELETE').finally(() => connection.closeAsync());
  await deleteDatabaseAsync(COPY_FILE_NAME);
}

/** Reads the columns from the database, because an old schema differs from `db/schema/`. */
async function copyTable(source: Sql, target: Sql, tableName: string, onDamage: () => void) {
  const rows = await target.values<[string]>(
    statement`SELECT name FROM pragma_table_info(${tableName})`,
  );
  if (rows.length === 0) return;
  const shape = Object.fromEntries(rows.map(([name]) => [name, text(name)]));
  const table = sqliteTable(tableName, shape);
  for await (const records of readTableBatches(source, table, { shape }, onDamage)) {
    await insertMissingRows(target, table, records as never[]);
  }
}

/** For a database whose migration met the damage: migrates a copy of its readable rows instead. */
async function openMigratedCopy(fileName: string, onDamage: (part: ExportPart) => void) {
  const steps = await readAppliedSteps(fileName);
  const source = await openDatabase(fileName, steps);
  const copy = await openDatabase(COPY_FILE_NAME, steps);
  try {
    await copy.read((sql) => sql.run('PRAGMA foreign_keys = OFF'));
    await source.read((sourceSql) =>
      copy.write(async (copySql) => {
        await copyTable(sourceSql, copySql, 'profiles', () => onDamage('profile'));
        for (const name of sectionNames) {
          const tableName = getTableName(exportedTables[name]);
          await copyTable(sourceSql, copySql, tableName, () => onDamage(name));
        }
      }),
    );
  } finally {
    await Promise.all([source.close(), copy.close()]);
  }
  return openDatabase(COPY_FILE_NAME);
}

async function openOwnIdentity(services: Services) {
  return openIdentity(services, await openPhoneSettings());
}

/**
 * Shares what can be read of the open diary, without a runtime, and resolves to the parts that
 * lost rows. It rejects with a corruption error if not even the schema can be read.
 */
export async function exportDamagedDiary(services: Services, file: Omit<TextFile, 'chunks'>) {
  const diaryId = (await openOwnIdentity(services)).diaries.getOpenId();
  const fileName = getDiaryFileName(diaryId);
  const settings = await openDiarySettings(diaryId);
  const damagedParts = new Set<ExportPart>();
  const onDamage = (part: ExportPart) => void damagedParts.add(part);
  let db: Database | undefined;

  await deleteCopy();
  try {
    db = await openDatabase(fileName).catch((error: unknown) => {
      if (!isCorruptionError(error)) throw error;
      return openMigratedCopy(fileName, onDamage);
    });
    const chunks = writeExportFile({ clock: services.clock, db, settings }, onDamage);
    await services.files.share({ ...file, chunks });
  } finally {
    await db?.close();
    await deleteCopy();
  }
  return [...damagedParts];
}

/** Replaces the open diary with an empty one, without a runtime. The session stays. */
export async function eraseDamagedDiary(services: Services) {
  const { diaries, session } = await openOwnIdentity(services);
  await deleteCopy();
  await clearDiaryNotifications(services.push);
  // Welcome offers to import the export.
  await session.pastWelcome.set(false);
  await eraseDiary(diaries.getOpenId());
}
