import { MAX_SCAN_PHOTOS } from '@mesura/core/recognition/limits';
import { useTranslation } from 'react-i18next';
import { showToast } from '@/components/Toast';
import { CameraHeader, CameraTitle } from '@/features/camera/components/CameraHeader';
import { PhotoCamera } from '@/features/scan/components/PhotoCamera';
import { countFreeFixes } from '@/features/scan/drafts/draft';
import { useDraft } from '@/features/scan/drafts/hooks';
import type { CapturedPhoto } from '@/features/scan/photos';
import { useIsPro } from '@/features/subscription/hooks';
import type { PageProps } from '@/navigation/params';
import { useRuntime } from '@/runtime/context';

/** The camera for another photo of a meal that is in review. */
export function AddScanPhotoPage({ navigation, route }: PageProps<'AddScanPhoto'>) {
  const { t } = useTranslation(['scan', 'common']);
  const { drafts } = useRuntime().scan;
  const isPro = useIsPro();
  const draft = useDraft(route.params.id);
  if (!draft) return null;
  const { id, fixCount, photoUris } = draft;
  const cost = t(countFreeFixes(draft) > 0 ? 'photos.usesFix' : 'photos.usesScan');

  async function scanPhotos(photos: CapturedPhoto[]) {
    await drafts.addPhotos(id, photos);
    if (navigation.isFocused()) navigation.goBack();
    await drafts.runScan(id);
    const scanned = drafts.findDraft(id);
    if (scanned?.fixCount === fixCount && !scanned.isIncomplete) showToast(t('photos.nothingNew'));
  }

  return (
    <PhotoCamera
      header={
        <CameraHeader>
          <CameraTitle title={t('photos.addTitle')} subtitle={isPro ? undefined : cost} />
        </CameraHeader>
      }
      hint={t('photos.hint')}
      manualAction={{ label: t('common:cancel'), onPress: navigation.goBack }}
      maxPhotoCount={MAX_SCAN_PHOTOS - photoUris.length}
      onPhotos={scanPhotos}
    />
  );
}
