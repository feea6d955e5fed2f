import { createFoodLibrary } from '@mesura/core/catalogue/library';
import { openLibraryDatabase } from '@/db/libraryDatabase';
import { readRows } from '@/db/readRows';
import { openOnce } from '@/runtime/openOnce';

/** The first read opens the database, so launch does not. */
export function createLibrary() {
  const openConnection = openOnce(() => openLibraryDatabase());
  return createFoodLibrary(async (sql, params) => readRows(await openConnection(), sql, params));
}
