import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { writeAsStringAsync } from 'expo-file-system/legacy';
import { shareAsync } from 'expo-sharing';
import type { Files } from '@/ports/files';

const EXPORT_DIRECTORY = 'Export';
/** The cache subdirectories that Expo's modules write to. */
const EXPO_DIRECTORIES = ['Camera', 'ImagePicker', 'ImageManipulator', 'DocumentPicker'];
const READ_CHUNK_BYTES = 256 * 1024;

function deleteIfExists(entry: File | Directory) {
  if (entry.exists) entry.delete();
}

async function* readAndDelete(file: File) {
  const handle = file.open(FileMode.ReadOnly);
  const decoder = new TextDecoder();
  try {
    let bytes = handle.readBytes(READ_CHUNK_BYTES);
    while (bytes.length > 0) {
      yield decoder.decode(bytes, { stream: true });
      // `readBytes` is synchronous, so the event loop runs between chunks.
      await new Promise((resolve) => setTimeout(resolve));
      bytes = handle.readBytes(READ_CHUNK_BYTES);
    }
    yield decoder.decode();
  } finally {
    handle.close();
    deleteIfExists(file);
  }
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
  async share({ name, mimeType, chunks }) {
    const file = new File(Paths.cache, EXPORT_DIRECTORY, name);
    file.create({ intermediates: true, overwrite: true });
    // Every write of `File` blocks the JavaScript thread. Only the legacy API has an asynchronous one.
    for await (const chunk of chunks) await writeAsStringAsync(file.uri, chunk, { append: true });
    await shareAsync(file.uri, { mimeType });
  },

  async pick() {
    const asset = (await getDocumentAsync()).assets?.[0];
    if (!asset) return null;
    const file = new File(asset.uri);
    return { sizeBytes: file.size, readChunks: () => readAndDelete(file) };
  },
};
