import { readFile } from 'node:fs/promises';
import { createFoodLibrary } from '@mesura/core/catalogue/library';
import { loadNameLookup } from '@mesura/core/catalogue/nameLookup';
import initSqlJs from 'sql.js';

export const LIBRARY_PATH = require.resolve('@mesura/core/assets/foods.db');

/** Reads the file into memory. sql.js is WebAssembly, so installing it compiles nothing. */
export async function openFoodLibrary(libraryPath = LIBRARY_PATH) {
  const [{ Database }, bytes] = await Promise.all([initSqlJs(), readFile(libraryPath)]);
  const database = new Database(bytes);
  return {
    ...createFoodLibrary(async (sql, params) => database.exec(sql, params)[0]?.values[0]?.[0]),
    close: () => database.close(),
  };
}

async function readCatalogue() {
  const library = await openFoodLibrary();
  await loadNameLookup(library);
  library.close();
}

let cataloguePromise: Promise<void> | undefined;

/** Must resolve before recognition, meal ideas or a diet check runs. Loads once per process. */
export const loadCatalogue = () => (cataloguePromise ??= readCatalogue());
