import { PHOTO_SIDE_PX } from '@mesura/core/recognition/limits';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { logError } from '@/errors/logError';
import type { Files } from '@/ports/files';

const JPEG_QUALITY = 0.85;

/** A temporary file from the camera or the gallery. */
export interface CapturedPhoto {
  uri: string;
  /** A gallery photo's EXIF DateTimeOriginal. */
  exifDateTime?: string;
}

export class UnreadablePhotoError extends Error {}

/** Opens the system photo picker. Older Android pickers ignore `maxCount`. */
export async function pickGalleryPhotos(maxCount: number): Promise<CapturedPhoto[]> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: 'images',
    exif: true,
    allowsMultipleSelection: maxCount > 1,
    selectionLimit: maxCount,
    orderedSelection: true,
  });
  return (assets ?? []).map(({ uri, exif }) => ({
    uri,
    exifDateTime: exif?.DateTimeOriginal as string | undefined,
  }));
}

/** Never rejects: `clearTemporaryFiles` deletes any remaining file at the next launch. */
export const deletePhoto = (files: Files, uri: string) =>
  files.discard(uri).catch((error) => logError('scan.deletePhoto', error));

export const deletePhotos = (files: Files, photos: CapturedPhoto[]) =>
  Promise.all(photos.map(({ uri }) => deletePhoto(files, uri)));

async function convertToJpeg(sourceUri: string) {
  const context = ImageManipulator.manipulate(sourceUri);
  try {
    let image = await context.renderAsync();
    const { width, height } = image;
    if (Math.max(width, height) > PHOTO_SIDE_PX) {
      const fullSizeImage = image;
      context.resize(width > height ? { width: PHOTO_SIDE_PX } : { height: PHOTO_SIDE_PX });
      image = await context.renderAsync();
      fullSizeImage.release();
    }
    const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    image.release();
    return uri;
  } catch (cause) {
    throw new UnreadablePhotoError('Cannot convert sourceUri to a JPEG', { cause });
  } finally {
    context.release();
  }
}

/**
 * Re-encodes `sourceUri`, in any format that the phone decodes (including HEIC), as a JPEG of at
 * most `PHOTO_SIDE_PX` per side without metadata, and returns its URI. Always deletes `sourceUri`;
 * the caller must delete the result. Rejects with `UnreadablePhotoError` if it is not an image.
 */
export const preparePhoto = (files: Files, sourceUri: string) =>
  convertToJpeg(sourceUri).finally(() => deletePhoto(files, sourceUri));
