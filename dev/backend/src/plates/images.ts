import path from 'node:path';
import sharp from 'sharp';
import { plateIds, type PlateId } from './plates';

/** Together these turn a 900 px drawing into a 9:16 frame with the plate inside the viewfinder. */
const FRAME_CROP = { left: 0, top: 0, width: 900, height: 820 };
const FRAME_PADDING = { top: 300, bottom: 480, extendWith: 'copy' } as const;
const THUMBNAIL_SIDE_PX = 16;
/** The mean difference per colour channel (0–255) that resizing and re-encoding stay under. */
const MAX_THUMBNAIL_DISTANCE = 10;

export const getPlateImagePath = (id: PlateId) => path.join(__dirname, 'images', `${id}.jpg`);

export const renderCameraFrame = (id: PlateId) =>
  sharp(getPlateImagePath(id))
    .extract(FRAME_CROP)
    .extend(FRAME_PADDING)
    .jpeg({ quality: 90 })
    .toBuffer();

const renderThumbnail = (image: Buffer | string) =>
  sharp(image)
    .resize(THUMBNAIL_SIDE_PX, THUMBNAIL_SIDE_PX, { fit: 'fill' })
    .removeAlpha()
    .raw()
    .toBuffer();

const computeDistance = (first: Buffer, second: Buffer) =>
  first.reduce((total, value, index) => total + Math.abs(value - (second[index] ?? 0)), 0) /
  first.length;

/** Returns the id of the drawing that `photo` shows, as a file or as a camera frame. */
export async function identifyPlate(photo: Buffer): Promise<PlateId | undefined> {
  const thumbnail = await renderThumbnail(photo);
  const isMatch = async (image: Buffer | string) =>
    computeDistance(thumbnail, await renderThumbnail(image)) <= MAX_THUMBNAIL_DISTANCE;

  for (const id of plateIds) {
    if ((await isMatch(getPlateImagePath(id))) || (await isMatch(await renderCameraFrame(id))))
      return id;
  }
  return undefined;
}
