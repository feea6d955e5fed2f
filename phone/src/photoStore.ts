import { Directory, File, Paths } from 'expo-file-system';
import type { PhotoStore } from '@/ports/photoStore';

/** Not in the cache, which the system may purge. `config/backupPlugins.ts` excludes it from iCloud. */
const DIRECTORY_NAME = 'ScanPhotos';
const EXTENSION = '.jpg';

const getDirectory = () => new Directory(Paths.document, DIRECTORY_NAME);
const getFile = (id: string) => new File(getDirectory(), id + EXTENSION);

export const phonePhotoStore: PhotoStore = {
  async save(id, sourceUri) {
    getDirectory().create({ idempotent: true });
    const file = getFile(id);
    await new File(sourceUri).move(file);
    return file.uri;
  },

  async list() {
    const directory = getDirectory();
    const files = directory.exists ? directory.list() : [];
    return new Map(files.map(({ name, uri }) => [name.replace(EXTENSION, ''), uri]));
  },

  async remove(id) {
    const file = getFile(id);
    if (file.exists) file.delete();
  },
};
