import { openDatabase, type Database } from '@/db/database';
import { getDiaryFileName } from '@/db/diaries/storage';
import { insertMissingRows } from '@/db/insertMissingRows';
import { scanDrafts } from '@/db/schema/scan';
import { mergeDiary } from '@/features/backup/mergeDiary';
import type { Foundation } from '@/runtime/foundation';

export function createGuestMerge(deps: Foundation & { reload: () => Promise<void> }) {
  const { db, diaries, diaryPhotos, reload } = deps;

  /** An export has no drafts, so `mergeDiary` does not copy them. */
  async function copyScanDrafts(sourceDb: Database) {
    const drafts = await sourceDb.read((sql) => sql.select().from(scanDrafts));
    await db.write((sql) => insertMissingRows(sql, scanDrafts, drafts));
  }

  return {
    /** The guest's diary is erased last. After an interruption the merge is offered again. */
    async mergeGuestDiary() {
      const sourceId = diaries.getMergeSourceId();
      if (sourceId === null) return;
      const sourceDb = await openDatabase(getDiaryFileName(sourceId));
      try {
        await mergeDiary(sourceDb, db);
        await copyScanDrafts(sourceDb);
      } finally {
        await sourceDb.close();
      }
      await diaryPhotos.moveToOpenDiary(sourceId);
      await reload();
      await diaries.removeClosedDiary(sourceId);
    },
  };
}
