import { MAX_SCAN_PHOTOS } from '@mesura/core/recognition/limits';
import { useTranslation } from 'react-i18next';
import { showToast } from '@/components/Toast';
import { logError } from '@/errors/logError';
import type { Camera } from '@/features/camera/useCamera';
import { useRequireAiConsent } from '@/features/consent/useRequireAiConsent';
import { useAction } from '@/hooks/useAction';
import { useNavigator } from '@/navigation/useNavigator';
import { useRuntime } from '@/runtime/context';
import {
  deletePhotos,
  pickGalleryPhotos,
  UnreadablePhotoError,
  type CapturedPhoto,
} from './photos';

/** Takes ownership of the temporary files. */
export type PhotosHandler = (photos: [CapturedPhoto, ...CapturedPhoto[]]) => Promise<unknown>;

/** Shutter and gallery handlers that run one at a time. `onPhotos` runs only with AI consent. */
export function usePhotoCapture(camera: Camera, maxCount: number, onPhotos: PhotosHandler) {
  const { t } = useTranslation('scan');
  const { files } = useRuntime().services;
  const navigation = useNavigator();
  const requireAiConsent = useRequireAiConsent();
  const showLimit = () => showToast(t('photos.limit', { max: MAX_SCAN_PHOTOS }));

  const capture = useAction(async (getPhotos: () => Promise<CapturedPhoto[]>) => {
    if (maxCount === 0) return showLimit();
    const photos = await getPhotos();
    const [first, ...others] = photos;
    if (!first) return;
    if (photos.length > maxCount) {
      showLimit();
      return deletePhotos(files, photos);
    }
    // The page can close while the camera is still writing the file.
    if (!navigation.isFocused() || !(await requireAiConsent())) return deletePhotos(files, photos);
    return onPhotos([first, ...others]).catch((error) => {
      if (!(error instanceof UnreadablePhotoError)) throw error;
      logError('scan.preparePhoto', error);
      showToast(t('failure.unreadablePhoto'));
    });
  }, t('camera.captureFailed'));

  return {
    takePhoto: () => capture.run(async () => [{ uri: await camera.takePhoto() }]),
    pickPhoto: () => capture.run(() => pickGalleryPhotos(maxCount)),
  };
}
