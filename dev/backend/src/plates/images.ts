import path from 'node:path';
import sharp from 'sharp';
import { computeDistance, renderThumbnail } from '../thumbnails';
import { plateIds, type PlateId, type SampleItem } from './plates';

/** A 9:16 frame, and the offset that puts a 900 px drawing's plate inside the viewfinder. */
const FRAME_SIZE = { width: 900, height: 1600 };
const DRAWING_OFFSET = { left: 0, top: 300 };
/** Completes the napkin that the salmon drawing's bottom edge crops. */
const NAPKIN_CORNER = Buffer.from(`<svg width="900" height="1100">
  <path d="M0 899H490L0 1058Z" fill="#769687"/>
  <path d="M327 899L0 1005M364 899L0 1017" stroke="#c5d5cc" stroke-width="3"/>
</svg>`);
/** The mean difference per colour channel (0–255) that resizing and re-encoding stay under. */
const MAX_THUMBNAIL_DISTANCE = 10;

export const getPlateImagePath = (id: PlateId) => path.join(__dirname, 'images', `${id}.jpg`);

export function renderCameraFrame(id: PlateId) {
  const imagePath = getPlateImagePath(id);
  const layers = id === 'salmon' ? [NAPKIN_CORNER, imagePath] : [imagePath];
  // Every table has a vertical grain, so its top row can be stretched into the background.
  return sharp(imagePath)
    .extract({ left: 0, top: 0, width: FRAME_SIZE.width, height: 1 })
    .resize({ ...FRAME_SIZE, fit: 'fill', kernel: 'nearest' })
    .composite(layers.map((input) => ({ input, ...DRAWING_OFFSET })))
    .jpeg({ quality: 90 })
    .toBuffer();
}

/** Converts the items' points from the square drawing to `photo`, which may be a camera frame. */
export async function mapPointsToPhoto(items: SampleItem[], photo: Buffer): Promise<SampleItem[]> {
  const { width, height } = await sharp(photo).metadata();
  if (height <= width) return items;
  const mapY = (y: number) =>
    Math.round((DRAWING_OFFSET.top * 1000 + y * FRAME_SIZE.width) / FRAME_SIZE.height);
  return items.map(({ point, ...item }) => ({
    ...item,
    point: point && [point[0], mapY(point[1])],
  }));
}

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
