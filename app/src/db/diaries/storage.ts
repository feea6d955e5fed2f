import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';
import { isCorruptionError } from '../corruption';
import { resetDatabase } from '../database';
import { readRows } from '../readRows';
import { openSettings } from '../settings';

/** Ids are consecutive and are reused. A diary's file is never left deleted, so there is no gap. */
export type DiaryId = number;

/** Its file and settings have the names that version 1.0.0 used for its only diary. */
export const FIRST_DIARY_ID = 1;

const getSuffix = (id: DiaryId) => (id === FIRST_DIARY_ID ? '' : `-${id}`);

export const getDiaryFileName = (id: DiaryId) => `mesura${getSuffix(id)}.db`;

export const openDiarySettings = (id: DiaryId) => openSettings(`mesura.settings${getSuffix(id)}`);

/** The diary's database must be closed. */
export async function eraseDiary(id: DiaryId) {
  await resetDatabase(getDiaryFileName(id));
  await (await openDiarySettings(id)).clear();
}

/** `empty` has neither a profile nor imported records: at most an unfinished Onboarding. */
export type DiaryFile =
  { status: 'missing' | 'empty' | 'damaged' } | { status: 'used'; accountId: string | null };

/** An import at Welcome fills these before a profile exists. An older schema lacks some. */
const RECORD_TABLES_QUERY = `SELECT name FROM sqlite_schema
  WHERE name IN ('food_entries', 'weight_entries', 'fast_sessions', 'water_entries')`;

async function hasRecords(connection: SQLiteDatabase) {
  for (const [name] of await readRows(connection, RECORD_TABLES_QUERY, [])) {
    const rows = await readRows(connection, `SELECT 1 FROM "${String(name)}" LIMIT 1`, []);
    if (rows.length > 0) return true;
  }
  return false;
}

/** Reads a database of any schema version without migrating it. */
export async function inspectDiaryFile(id: DiaryId): Promise<DiaryFile> {
  const connection = await openDatabaseAsync(getDiaryFileName(id));
  try {
    const [header] = await readRows(connection, 'PRAGMA user_version', []);
    if (header?.[0] === 0) return { status: 'missing' };
    const [profile] = await readRows(connection, 'SELECT auth_uid FROM profiles', []);
    if (!profile && !(await hasRecords(connection))) return { status: 'empty' };
    return { status: 'used', accountId: (profile?.[0] ?? null) as string | null };
  } catch (error) {
    if (!isCorruptionError(error)) throw error;
    return { status: 'damaged' };
  } finally {
    await connection.closeAsync();
  }
}
