import { openDatabaseAsync } from 'expo-sqlite';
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

/** `empty` is a diary without a profile, which holds at most an unfinished Onboarding. */
export type DiaryFile =
  { status: 'missing' | 'empty' | 'damaged' } | { status: 'used'; accountId: string | null };

/** Reads a database of any schema version without migrating it. */
export async function inspectDiaryFile(id: DiaryId): Promise<DiaryFile> {
  const connection = await openDatabaseAsync(getDiaryFileName(id));
  try {
    const [header] = await readRows(connection, 'PRAGMA user_version', []);
    if (header?.[0] === 0) return { status: 'missing' };
    const [profile] = await readRows(connection, 'SELECT auth_uid FROM profiles', []);
    return profile
      ? { status: 'used', accountId: profile[0] as string | null }
      : { status: 'empty' };
  } catch (error) {
    if (!isCorruptionError(error)) throw error;
    return { status: 'damaged' };
  } finally {
    await connection.closeAsync();
  }
}
