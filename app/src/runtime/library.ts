import { createFoodLibrary } from '@mesura/core/catalogue/library';
import { createStatementCache } from '@/db/statementCache';
import type { Services } from '@/ports/services';
import { openOnce } from './openOnce';

/** The first read opens the database, so launch does not. */
export function createLibrary({ libraryDatabase }: Services) {
  const openStatements = openOnce(async () => createStatementCache(await libraryDatabase.open()));
  return createFoodLibrary(async (sql, params) => (await openStatements()).readValue(sql, params));
}
