import sharp from 'sharp';

const THUMBNAIL_SIDE_PX = 16;
const INTERMEDIATE_SIDE_PX = 256;

/** Raw RGB pixels, few enough that resizing and re-encoding `image` barely change them. */
export async function renderThumbnail(image: Buffer | string) {
  // In a single large reduction, sharp's result varies with the size of `image`.
  const { data, info } = await sharp(image, { autoOrient: true })
    .resize(INTERMEDIATE_SIDE_PX, INTERMEDIATE_SIDE_PX, { fit: 'fill' })
    .removeAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return sharp(data, { raw: info }).resize(THUMBNAIL_SIDE_PX).raw().toBuffer();
}

/** The mean difference per colour channel (0–255) between two thumbnails. */
export const computeDistance = (first: Buffer, second: Buffer) =>
  first.reduce((total, value, index) => total + Math.abs(value - (second[index] ?? 0)), 0) /
  first.length;
