import { PHOTO_MAX_PIXELS, PHOTO_SIDE_PX, scanFailures } from '@mesura/core/recognition/limits';
import sharp from 'sharp';
import { HttpError } from '../http/HttpError';

const JPEG_QUALITY = 80;
/** JPEG, PNG and WebP. Checked first, so that no upload reaches sharp's SVG or TIFF parser. */
const SUPPORTED_SIGNATURE = /^(ffd8ff|89504e47|52494646.{8}57454250)/;
const SIGNATURE_BYTES = 12;
/** sharp's errors have no code. */
const PIXEL_LIMIT_MESSAGE = 'exceeds pixel limit';

// The operation cache would keep decoded photos in memory after their scan.
sharp.cache(false);
sharp.concurrency(1);

function rejectAsUnreadable(): never {
  throw new HttpError(415, scanFailures.notAnImage, 'Send a JPEG, PNG or WebP photo.');
}

function rethrowAsHttpError({ message }: Error): never {
  if (!message.includes(PIXEL_LIMIT_MESSAGE)) rejectAsUnreadable();
  const megapixels = PHOTO_MAX_PIXELS / 1_000_000;
  throw new HttpError(413, scanFailures.tooLarge, `The photo is over ${megapixels} megapixels.`);
}

const convertToJpeg = (upload: Buffer) =>
  // Some phone cameras write JPEGs that decode correctly but with warnings.
  sharp(upload, { autoOrient: true, failOn: 'error', limitInputPixels: PHOTO_MAX_PIXELS })
    .resize(PHOTO_SIDE_PX, PHOTO_SIDE_PX, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: JPEG_QUALITY, optimiseCoding: false })
    .toBuffer();

/**
 * Returns `upload` as an upright JPEG of at most `PHOTO_SIDE_PX` per side, without metadata.
 * Rejects with 415 for an unreadable image, and with 413 above `PHOTO_MAX_PIXELS`.
 */
export async function preparePhoto(upload: Buffer): Promise<Buffer> {
  if (!SUPPORTED_SIGNATURE.test(upload.toString('hex', 0, SIGNATURE_BYTES))) rejectAsUnreadable();
  return convertToJpeg(upload).catch(rethrowAsHttpError);
}
