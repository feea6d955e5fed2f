import { createFoodLibrary } from '@mesura/core/catalogue/library';
import { deserializeDatabaseAsync } from 'expo-sqlite';
import { openLibraryDatabase } from '@/db/libraryDatabase';
import { readRows } from '@/db/readRows';
import type { Services } from '@/ports/services';
import { openOnce } from './openOnce';

/** The first read opens the database, so launch does not. */
export function createLibrary({ downloadLibrary }: Services) {
  const openConnection = openOnce(async () =>
    downloadLibrary ? deserializeDatabaseAsync(await downloadLibrary()) : openLibraryDatabase(),
  );
  return createFoodLibrary(async (sql, params) => readRows(await openConnection(), sql, params));
}
