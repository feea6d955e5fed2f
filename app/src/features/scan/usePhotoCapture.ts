import { useTranslation } from 'react-i18next';
import type { Camera } from '@/features/camera/useCamera';
import { useAction } from '@/hooks/useAction';
import { pickGalleryPhoto } from './photos';

/** Shutter and gallery handlers that run one at a time. `onPhoto` takes ownership of the file. */
export function usePhotoCapture(camera: Camera, onPhoto: (uri: string) => unknown) {
  const { t } = useTranslation('scan');
  const capture = useAction(async (getPhotoUri: () => Promise<string | null>) => {
    const uri = await getPhotoUri();
    if (uri) await onPhoto(uri);
  }, t('camera.captureFailed'));

  return {
    takePhoto: () => capture.run(camera.takePhoto),
    pickPhoto: () => capture.run(pickGalleryPhoto),
  };
}
