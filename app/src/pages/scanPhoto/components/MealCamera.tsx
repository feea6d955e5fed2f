import type { Placement } from '@mesura/core/diary/entry';
import ImageIcon from 'lucide-react-native/icons/image';
import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CameraControls } from '@/components/camera/CameraControls';
import { CameraHint } from '@/components/camera/CameraHint';
import { CameraLayout } from '@/components/camera/CameraLayout';
import { CameraNotice } from '@/components/camera/CameraNotice';
import { CameraPreview } from '@/components/camera/CameraPreview';
import { useCamera } from '@/components/camera/useCamera';
import { Viewfinder } from '@/components/camera/Viewfinder';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { useFallbackActions } from '@/features/scan/useFallbackActions';
import { usePhotoCapture } from '@/features/scan/usePhotoCapture';
import { layout } from '@/styles/layout';
import { space } from '@/styles/tokens';
import { NoteButton } from './NoteButton';
import { ScanHeader } from './ScanHeader';

interface MealCameraProps {
  placement: Placement;
  note: string;
  onNoteChange: (note: string) => void;
  onPhoto: (uri: string) => unknown;
}

export function MealCamera({ placement, note, onNoteChange, onPhoto }: MealCameraProps) {
  const { t } = useTranslation('scan');
  const camera = useCamera();
  const { takePhoto, pickPhoto } = usePhotoCapture(camera, onPhoto);
  const { manualAction } = useFallbackActions(placement);
  const noteButton = <NoteButton note={note} onChange={onNoteChange} />;

  if (camera.status === 'denied' || camera.status === 'unavailable') {
    const galleryAction = { label: t('camera.gallery'), icon: ImageIcon, onPress: pickPhoto };
    return (
      <CameraLayout header={<ScanHeader />}>
        <Viewfinder />
        {noteButton}
        <CameraNotice status={camera.status} alternatives={[galleryAction, manualAction]} />
      </CameraLayout>
    );
  }

  return (
    <CameraLayout background={<CameraPreview camera={camera} />} header={<ScanHeader />}>
      <View style={{ marginTop: space.xxl }}>
        <CameraHint text={t('camera.hint')} />
      </View>
      <Viewfinder />
      {noteButton}
      <CameraControls camera={camera} onShutter={takePhoto} onGallery={pickPhoto} />
      <View style={layout.row}>
        <Icon icon={Lock} size={14} color="onForest" />
        <Text variant="caption" color="onForest">
          {t('camera.privacy')}
        </Text>
      </View>
    </CameraLayout>
  );
}
