import type { Placement } from '@mesura/core/diary/entry';
import type { BarcodeSettings } from 'expo-camera';
import Barcode from 'lucide-react-native/icons/barcode';
import CameraIcon from 'lucide-react-native/icons/camera';
import KeyboardIcon from 'lucide-react-native/icons/keyboard';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { LabelledButton, TorchButton } from '@/components/camera/CameraControls';
import { CameraHeader, CameraTitle } from '@/components/camera/CameraHeader';
import { CameraHint } from '@/components/camera/CameraHint';
import { CameraLayout } from '@/components/camera/CameraLayout';
import { CameraNotice } from '@/components/camera/CameraNotice';
import { CameraPreview } from '@/components/camera/CameraPreview';
import { EmptyViewfinder } from '@/components/camera/EmptyViewfinder';
import { ScanLine } from '@/components/camera/ScanLine';
import { useCamera } from '@/components/camera/useCamera';
import { Viewfinder } from '@/components/camera/Viewfinder';
import { IconButton } from '@/components/IconButton';
import { useFallbackActions } from '@/features/scan/useFallbackActions';
import { useStartScan } from '@/features/scan/useStartScan';
import { space } from '@/styles/tokens';

const SCANNER_SETTINGS: BarcodeSettings = { barcodeTypes: ['ean13', 'ean8', 'upc_a', 'upc_e'] };
const VIEWFINDER_ASPECT_RATIO = 1.5;

interface BarcodeCameraProps {
  placement: Placement;
  onScan: (scannedText: string) => void;
  onTypeCode: () => void;
}

export function BarcodeCamera({ placement, onScan, onTypeCode }: BarcodeCameraProps) {
  const { t } = useTranslation(['barcode', 'addFood']);
  const camera = useCamera();
  const startPhotoScan = useStartScan({ replace: true });
  const { searchAction } = useFallbackActions(placement);
  const typeCodeAction = { label: t('input.open'), icon: KeyboardIcon, onPress: onTypeCode };

  const header = (
    <CameraHeader
      action={
        <IconButton
          icon={CameraIcon}
          label={t('addFood:options.scan')}
          variant="glass"
          onPress={() => startPhotoScan(placement)}
        />
      }
    >
      <CameraTitle title={t('camera.title')} subtitle={t('camera.subtitle')} />
    </CameraHeader>
  );

  if (camera.status === 'denied' || camera.status === 'unavailable') {
    return (
      <CameraLayout header={header}>
        <EmptyViewfinder icon={Barcode} aspectRatio={VIEWFINDER_ASPECT_RATIO} />
        <CameraNotice status={camera.status} alternatives={[typeCodeAction, searchAction]} />
      </CameraLayout>
    );
  }

  const preview = (
    <CameraPreview
      camera={camera}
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
