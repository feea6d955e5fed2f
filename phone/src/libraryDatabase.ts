import libraryAsset from '@mesura/core/assets/foods.db';
import { checksum } from '@mesura/core/assets/foods.db.json';
import { deleteDatabaseAsync, importDatabaseFromAssetAsync, openDatabaseAsync } from 'expo-sqlite';
import { logError } from '@/errors/logError';
import type { LibraryDatabase } from '@/ports/libraryDatabase';

const FILE_NAME = 'foods.db';

/** Opens the copy of the library asset, and first replaces it if it is of another app version. */
async function openAssetCopy() {
  const existingCopy = await openDatabaseAsync(FILE_NAME);
  const header = await existingCopy
    .getFirstAsync<{ user_version: number }>('PRAGMA user_version')
    // An interrupted copy is a corrupt database.
    .catch((error) => logError('library.readVersion', error));
  if (header?.user_version === checksum) return existingCopy;

  await existingCopy.closeAsync();
  await deleteDatabaseAsync(FILE_NAME);
  await importDatabaseFromAssetAsync(FILE_NAME, { assetId: libraryAsset });
  const newCopy = await openDatabaseAsync(FILE_NAME);
  // Written last, so that only a complete copy has it.
  await newCopy.execAsync(`PRAGMA user_version = ${checksum}`);
  return newCopy;
}

export const phoneLibraryDatabase: LibraryDatabase = { open: openAssetCopy };
