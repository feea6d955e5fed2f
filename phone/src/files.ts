import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { Files } from '@/ports/files';

const EXPORT_DIRECTORY = 'Export';
/** The cache subdirectories that Expo's modules write to. */
const EXPO_DIRECTORIES = ['Camera', 'ImagePicker', 'ImageManipulator', 'DocumentPicker'];

function deleteIfExists(entry: File | Directory) {
  if (entry.exists) entry.delete();
}

export const phoneFiles: Files = {
  read: async (uri) => new File(uri),
  discard: async (uri) => deleteIfExists(new File(uri)),

  async clearTemporaryFiles() {
    for (const directoryName of [...EXPO_DIRECTORIES, EXPORT_DIRECTORY]) {
      deleteIfExists(new Directory(Paths.cache, directoryName));
    }
  },

  // The file is deleted at the next launch: on Android the receiving app reads it after
  // `shareAsync` resolves.
  async share({ name, mimeType, text }) {
    const file = new File(Paths.cache, EXPORT_DIRECTORY, name);
    file.create({ intermediates: true, overwrite: true });
    file.write(text);
    await shareAsync(file.uri, { mimeType });
  },

  async pick() {
    const asset = (await getDocumentAsync()).assets?.[0];
    if (!asset) return null;
    const file = new File(asset.uri);
    return { sizeBytes: file.size, text: () => file.text().finally(() => deleteIfExists(file)) };
  },
};
