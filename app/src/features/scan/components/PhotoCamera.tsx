import ImageIcon from 'lucide-react-native/icons/image';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ButtonProps } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { CameraControls } from '@/features/camera/components/CameraControls';
import { CameraHint } from '@/features/camera/components/CameraHint';
import { CameraLayout } from '@/features/camera/components/CameraLayout';
import { CameraNotice } from '@/features/camera/components/CameraNotice';
import { CameraPreview } from '@/features/camera/components/CameraPreview';
import { EmptyViewfinder } from '@/features/camera/components/EmptyViewfinder';
import { Viewfinder } from '@/features/camera/components/Viewfinder';
import { useCamera } from '@/features/camera/useCamera';
import { layout } from '@/styles/layout';
import { space } from '@/styles/tokens';
import { usePhotoCapture, type PhotosHandler } from '../usePhotoCapture';

interface PhotoCameraProps {
  header: ReactNode;
  hint: string;
  /** Says when the photo is deleted. Defaults to the rule for meal photos. */
  privacyNote?: string;
  isCloseUp?: boolean;
  /** Offered beside the gallery when the camera is denied or unavailable. */
  manualAction: ButtonProps;
  /** How many more photos the scan accepts. */
  maxPhotoCount?: number;
  onPhotos: PhotosHandler;
  /** The photos taken so far. Rendered whether or not the camera is available. */
  tray?: ReactNode;
  /** Rendered under the viewfinder while the camera is available. */
  children?: ReactNode;
}

/** The input stage of a photo scan. */
export function PhotoCamera({
  header,
  hint,
  privacyNote,
  isCloseUp,
  manualAction,
  maxPhotoCount = 1,
  onPhotos,
  tray,
  children,
}: PhotoCameraProps) {
  const { t } = useTranslation('scan');
  const camera = useCamera();
  const { takePhoto, pickPhoto } = usePhotoCapture(camera, maxPhotoCount, onPhotos);

  if (camera.status === 'denied' || camera.status === 'unavailable') {
    const galleryAction = { label: t('camera.gallery'), icon: ImageIcon, onPress: pickPhoto };
    return (
      <CameraLayout header={header}>
        <EmptyViewfinder />
        {tray}
        <CameraNotice status={camera.status} alternatives={[galleryAction, manualAction]} />
      </CameraLayout>
    );
  }

  return (
    <CameraLayout
      background={<CameraPreview camera={camera} isCloseUp={isCloseUp} />}
      header={header}
    >
      <View style={{ marginTop: space.xxl }}>
        <CameraHint text={hint} />
      </View>
      <Viewfinder />
      {tray}
      {children}
      <CameraControls camera={camera} onShutter={takePhoto} onGallery={pickPhoto} />
      <View style={layout.row}>
        <Icon icon={Lock} size={14} color="onForest" />
        <Text variant="caption" color="onForest">
          {privacyNote ?? t('camera.privacy')}
        </Text>
      </View>
    </CameraLayout>
  );
}
