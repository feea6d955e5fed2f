import { createFoodLibrary } from '@mesura/core/catalogue/library';
import { readRows } from '@/db/readRows';
import type { Services } from '@/ports/services';
import { openOnce } from './openOnce';

/** The first read opens the database, so launch does not. */
export function createLibrary({ libraryDatabase }: Services) {
  const openConnection = openOnce(() => libraryDatabase.open());
  return createFoodLibrary(async (sql, params) => readRows(await openConnection(), sql, params));
}
