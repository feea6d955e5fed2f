import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { phoneFiles } from './files';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const EXPORT = { name: 'mesura.json', mimeType: 'application/json', text: '{}' };

function createCacheFile(directoryName) {
  const file = new File(Paths.cache, directoryName, 'file');
  file.create({ intermediates: true, overwrite: true });
  return file;
}

async function shareExport(overrides = {}) {
  await phoneFiles.share({ ...EXPORT, ...overrides });
  return new File(shareAsync.mock.lastCall[0]);
}

test('a second export with the same name replaces the first', async () => {
  await shareExport({ text: 'a longer, earlier export' });
  expect(await (await shareExport()).text()).toBe(EXPORT.text);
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

test("reading a picked file deletes the picker's copy", async () => {
  const copy = createCacheFile('DocumentPicker');
  getDocumentAsync.mockResolvedValue({ assets: [{ uri: copy.uri }] });
  await (await phoneFiles.pick()).text();
  expect(copy.exists).toBe(false);
});

test('pick resolves to null when the user cancels', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await phoneFiles.pick()).toBeNull();
});
