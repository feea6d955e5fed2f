import libraryAsset from '@mesura/core/assets/foods.db';
import { deserializeDatabaseAsync } from 'expo-sqlite';
import type { LibraryDatabase } from '@/ports/libraryDatabase';
import { openOnce } from '@/runtime/openOnce';

export const downloadLibrary = openOnce(async () => {
  // Metro resolves this asset to its URL in a web build.
  const url = String(libraryAsset);
  const response = await fetch(url);
  if (!response.ok) throw new Error(`GET ${url} responded with status ${response.status}`);
  return new Uint8Array(await response.arrayBuffer());
});

/** In memory: copying the library into a browser's storage, as a phone does, takes seconds. */
export const browserLibraryDatabase: LibraryDatabase = {
  open: async () => deserializeDatabaseAsync(await downloadLibrary()),
};
