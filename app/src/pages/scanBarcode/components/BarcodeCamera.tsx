import type { BarcodeSettings } from 'expo-camera';
import Barcode from 'lucide-react-native/icons/barcode';
import KeyboardIcon from 'lucide-react-native/icons/keyboard';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ButtonProps } from '@/components/Button';
import { LabelledButton, TorchButton } from '@/features/camera/components/CameraControls';
import { CameraHeader, CameraTitle } from '@/features/camera/components/CameraHeader';
import { CameraHint } from '@/features/camera/components/CameraHint';
import { CameraLayout } from '@/features/camera/components/CameraLayout';
import { CameraNotice } from '@/features/camera/components/CameraNotice';
import { CameraPreview } from '@/features/camera/components/CameraPreview';
import { EmptyViewfinder } from '@/features/camera/components/EmptyViewfinder';
import { ScanLine } from '@/features/camera/components/ScanLine';
import { Viewfinder } from '@/features/camera/components/Viewfinder';
import { useCamera } from '@/features/camera/useCamera';
import { space } from '@/styles/tokens';

const SCANNER_SETTINGS: BarcodeSettings = { barcodeTypes: ['ean13', 'ean8', 'upc_a', 'upc_e'] };
const VIEWFINDER_ASPECT_RATIO = 1.5;

export interface CameraActions {
  headerAction?: ReactNode;
  /** Offered when the camera cannot be used. */
  fallbackActions?: ButtonProps[];
}

interface BarcodeCameraProps extends CameraActions {
  onScan: (scannedText: string) => void;
  onTypeCode: () => void;
}

export function BarcodeCamera({
  headerAction,
  fallbackActions = [],
  onScan,
  onTypeCode,
}: BarcodeCameraProps) {
  const { t } = useTranslation('barcode');
  const camera = useCamera();
  const typeCodeAction = { label: t('input.open'), icon: KeyboardIcon, onPress: onTypeCode };

  const header = (
    <CameraHeader action={headerAction}>
      <CameraTitle title={t('camera.title')} subtitle={t('camera.subtitle')} />
    </CameraHeader>
  );

  if (camera.status === 'denied' || camera.status === 'unavailable') {
    return (
      <CameraLayout header={header}>
        <EmptyViewfinder icon={Barcode} aspectRatio={VIEWFINDER_ASPECT_RATIO} />
        <CameraNotice status={camera.status} alternatives={[typeCodeAction, ...fallbackActions]} />
      </CameraLayout>
    );
  }

  const preview = (
    <CameraPreview
      camera={camera}
      isCloseUp
      barcodeScannerSettings={SCANNER_SETTINGS}
      // The result's `type` is not portable: UPC-A is `ean13` on iOS and `upc_a` on Android.
      onBarcodeScanned={({ data }) => onScan(data)}
    />
  );
  return (
    <CameraLayout background={preview} header={header}>
      <View style={styles.hint}>
        <CameraHint text={t('camera.hint')} />
      </View>
      <Viewfinder aspectRatio={VIEWFINDER_ASPECT_RATIO}>
        <ScanLine />
      </Viewfinder>
      <View style={styles.controls}>
        <LabelledButton {...typeCodeAction} />
        <TorchButton camera={camera} />
      </View>
    </CameraLayout>
  );
}

const styles = StyleSheet.create({
  hint: { marginTop: space.xxl },
  controls: { flexDirection: 'row', gap: space.xxl, marginBottom: space.xxl },
});
