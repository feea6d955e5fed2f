import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { writeAsStringAsync } from 'expo-file-system/legacy';
import { shareAsync } from 'expo-sharing';
import { phoneFiles } from './files';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const EXPORT = { name: 'mesura.json', mimeType: 'application/json', chunks: ['{', '}'] };

beforeEach(() => {
  writeAsStringAsync.mockImplementation(async (uri, text, options) => {
    await new Promise(setImmediate);
    new File(uri).write(text, options);
  });
});

function createCacheFile(directoryName) {
  const file = new File(Paths.cache, directoryName, 'file');
  file.create({ intermediates: true, overwrite: true });
  return file;
}

function pickFile(copy) {
  getDocumentAsync.mockResolvedValue({ assets: [{ uri: copy.uri }] });
  return phoneFiles.pick();
}

async function shareExport(overrides = {}) {
  await phoneFiles.share({ ...EXPORT, ...overrides });
  return new File(shareAsync.mock.lastCall[0]);
}

test('a second export with the same name replaces the first', async () => {
  await shareExport({ chunks: ['a longer, earlier export'] });
  expect(await (await shareExport()).text()).toBe('{}');
});

test('share writes each chunk before it requests the next', async () => {
  const writtenSizes = [];
  async function* generateChunks() {
    for (const chunk of ['ab', 'cde']) {
      yield chunk;
      writtenSizes.push(new File(writeAsStringAsync.mock.lastCall[0]).size);
    }
  }
  await shareExport({ chunks: generateChunks() });
  expect(writtenSizes).toEqual([2, 5]);
});

test('clearTemporaryFiles deletes a shared export', async () => {
  const file = await shareExport();
  await phoneFiles.clearTemporaryFiles();
  expect(file.exists).toBe(false);
});

test.each(['Camera', 'ImagePicker', 'ImageManipulator'])(
  'clearTemporaryFiles deletes a photo left in %s',
  async (directoryName) => {
    const photo = createCacheFile(directoryName);
    await phoneFiles.clearTemporaryFiles();
    expect(photo.exists).toBe(false);
  },
);

async function joinChunks(chunks) {
  let text = '';
  for await (const chunk of chunks) text += chunk;
  return text;
}

test("reading a picked file deletes the picker's copy", async () => {
  const copy = createCacheFile('DocumentPicker');
  await joinChunks((await pickFile(copy)).readChunks());
  expect(copy.exists).toBe(false);
});

test("an abandoned read deletes the picker's copy", async () => {
  const copy = createCacheFile('DocumentPicker');
  copy.write('text');
  const chunks = (await pickFile(copy)).readChunks();
  await chunks.next();
  await chunks.return();
  expect(copy.exists).toBe(false);
});

test('a character that spans two chunks is decoded whole', async () => {
  const text = '€'.repeat(100_000);
  const copy = createCacheFile('DocumentPicker');
  copy.write(text);
  expect(await joinChunks((await pickFile(copy)).readChunks())).toBe(text);
});

test('pick resolves to null when the user cancels', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await phoneFiles.pick()).toBeNull();
});
