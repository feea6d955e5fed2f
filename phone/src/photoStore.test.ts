import { File, Paths } from 'expo-file-system';
import { phoneFiles } from './files';
import { phonePhotoStore } from './photoStore';

async function savePhoto(id) {
  const source = new File(Paths.cache, 'ImageManipulator', 'photo.jpg');
  source.create({ intermediates: true });
  source.write('jpeg');
  return { sourceUri: source.uri, uri: await phonePhotoStore.save(id, source.uri) };
}

test('a saved photo survives the deletion of temporary files', async () => {
  await savePhoto('kept');
  await phoneFiles.clearTemporaryFiles();
  const uri = (await phonePhotoStore.list()).get('kept');
  expect(await new File(uri).text()).toBe('jpeg');
});

test('save leaves no temporary copy', async () => {
  const { sourceUri } = await savePhoto('moved');
  expect(new File(sourceUri).exists).toBe(false);
});

test('remove deletes the file and is idempotent', async () => {
  const { uri } = await savePhoto('removed');
  await phonePhotoStore.remove('removed');
  await phonePhotoStore.remove('removed');
  expect(new File(uri).exists).toBe(false);
});
