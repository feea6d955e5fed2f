import sharp from 'sharp';
import { preparePhoto } from './preparePhoto';
import { createImage } from './testing/images';

const getPreparedMetadata = async (image) =>
  sharp(await preparePhoto(await image.toBuffer())).metadata();

/** Overwrites the dimensions in a baseline JPEG's frame header. */
function setJpegDimensions(jpeg: Buffer, width: number, height: number) {
  const frameOffset = jpeg.indexOf(Buffer.from([0xff, 0xc0]));
  jpeg.writeUInt16BE(height, frameOffset + 5);
  jpeg.writeUInt16BE(width, frameOffset + 7);
  return jpeg;
}

test.each(['jpeg', 'png', 'webp'])('converts %s to JPEG', async (format) => {
  expect((await getPreparedMetadata(createImage().toFormat(format))).format).toBe('jpeg');
});

test.each([
  [2048, 1536, { width: 1024, height: 768 }],
  [1000, 2000, { width: 512, height: 1024 }],
  [640, 480, { width: 640, height: 480 }],
])('scales %d × %d to %j', async (width, height, expected) => {
  expect(await getPreparedMetadata(createImage(width, height).jpeg())).toMatchObject(expected);
});

test.each([
  [1, 0, 0],
  [3, 63, 47],
  [6, 47, 0],
  [8, 0, 63],
])('moves the first pixel of EXIF orientation %d to (%d, %d)', async (orientation, left, top) => {
  const marker = await createImage(16, 16, 'black').png().toBuffer();
  const upload = await createImage(64, 48, 'white')
    .composite([{ input: marker, left: 0, top: 0 }])
    .withMetadata({ orientation })
    .jpeg()
    .toBuffer();

  const pixel = sharp(await preparePhoto(upload)).extract({ left, top, width: 1, height: 1 });

  expect((await pixel.raw().toBuffer())[0]).toBeLessThan(20);
});

test('strips EXIF data', async () => {
  const image = createImage()
    .withExif({ IFD3: { GPSLatitudeRef: 'N' } })
    .jpeg();
  expect((await getPreparedMetadata(image)).exif).toBeUndefined();
});

test('renders transparency as white', async () => {
  const photo = await preparePhoto(await createImage(8, 8, '#0000').png().toBuffer());
  expect((await sharp(photo).raw().toBuffer())[0]).toBe(255);
});

test('rejects more than 50 megapixels with 413', async () => {
  const upload = setJpegDimensions(await createImage().jpeg().toBuffer(), 10_000, 5001);
  await expect(preparePhoto(upload)).rejects.toMatchObject({ status: 413, code: 'too_large' });
});

test.each([
  ['an empty file', async () => Buffer.alloc(0)],
  ['text', async () => Buffer.from('not a photo')],
  ['an SVG', async () => Buffer.from('<svg width="9" height="9"></svg>')],
  [
    'a truncated JPEG',
    async () => (await createImage(900, 900).jpeg().toBuffer()).subarray(0, 900),
  ],
])('rejects %s with 415', async (_, createUpload) => {
  await expect(preparePhoto(await createUpload())).rejects.toMatchObject({
    status: 415,
    code: 'not_an_image',
  });
});
