import sharp from 'sharp';
import { getPlateImagePath, identifyPlate, renderCameraFrame } from './images';
import { plateIds } from './plates';

const reencodeImage = (image) =>
  sharp(image).resize({ height: 800 }).jpeg({ quality: 70 }).toBuffer();

test.each(plateIds)('identifies the re-encoded file of %s', async (id) => {
  expect(await identifyPlate(await reencodeImage(getPlateImagePath(id)))).toBe(id);
});

test.each(plateIds)('identifies the re-encoded camera frame of %s', async (id) => {
  expect(await identifyPlate(await reencodeImage(await renderCameraFrame(id)))).toBe(id);
});

test('returns undefined for a different photo with the same colours', async () => {
  const photo = await sharp(getPlateImagePath('salmon')).rotate(180).toBuffer();
  expect(await identifyPlate(photo)).toBeUndefined();
});
