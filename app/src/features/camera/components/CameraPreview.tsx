import { useIsFocused } from '@react-navigation/native';
import { CameraView, type CameraViewProps } from 'expo-camera';
import { LinearGradient } from 'expo-linear-gradient';
import { View } from 'react-native';
import { layout } from '@/styles/layout';
import { useTheme } from '@/styles/theme';
import type { Camera } from '../useCamera';

type CameraPreviewProps = { camera: Camera } & Pick<
  CameraViewProps,
  'barcodeScannerSettings' | 'onBarcodeScanned'
>;

/** The live preview, darkened behind the controls. The camera is released while the page is unfocused. */
export function CameraPreview({ camera, ...barcodeProps }: CameraPreviewProps) {
  const { colors } = useTheme();
  const isFocused = useIsFocused();
  const { hasPermission, isTorchOn, setPreviewStatus, setView } = camera;
  if (!hasPermission || !isFocused) return null;

  return (
    <View aria-hidden style={layout.cover}>
      <CameraView
        ref={setView}
        facing="back"
        enableTorch={isTorchOn}
        onCameraReady={() =>
          setPreviewStatus((status) => (status === 'pending' ? 'ready' : status))
        }
        onMountError={() => setPreviewStatus('unavailable')}
        {...barcodeProps}
        style={layout.fill}
      />
      <LinearGradient
        colors={[colors.photoShade, 'transparent', 'transparent', colors.photoShade]}
        locations={[0.08, 0.26, 0.64, 0.86]}
        style={layout.cover}
      />
    </View>
  );
}
