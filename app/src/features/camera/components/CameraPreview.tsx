import { useIsFocused } from '@react-navigation/native';
import { CameraView, type CameraViewProps } from 'expo-camera';
import { LinearGradient } from 'expo-linear-gradient';
import { Platform, View } from 'react-native';
import { logError } from '@/errors/logError';
import { layout } from '@/styles/layout';
import { useTheme } from '@/styles/theme';
import type { Camera } from '../useCamera';

/**
 * From iPhone 13 Pro, the default lens cannot focus under about 20 cm, so a small subject must fill
 * the frame from further away. On iOS the factor is `videoMaxZoomFactor ** zoom`: 1.4 to 1.9 for a
 * maximum of 16 to 190.
 */
const IOS_CLOSE_UP_ZOOM = 0.12;

type CameraPreviewProps = { camera: Camera; isCloseUp?: boolean } & Pick<
  CameraViewProps,
  'barcodeScannerSettings' | 'onBarcodeScanned'
>;

/** The live preview, darkened behind the controls. The camera is released while the page is unfocused. */
export function CameraPreview({ camera, isCloseUp, ...barcodeProps }: CameraPreviewProps) {
  const { colors } = useTheme();
  const isFocused = useIsFocused();
  const { hasPermission, isTorchOn, setPreviewStatus, setView } = camera;
  if (!hasPermission || !isFocused) return null;

  return (
    <View aria-hidden style={layout.cover}>
      <CameraView
        ref={setView}
        facing="back"
        zoom={isCloseUp && Platform.OS === 'ios' ? IOS_CLOSE_UP_ZOOM : 0}
        enableTorch={isTorchOn}
        onCameraReady={() =>
          setPreviewStatus((status) => (status === 'pending' ? 'ready' : status))
        }
        onMountError={(error) => {
          logError('camera.mount', error);
          setPreviewStatus('unavailable');
        }}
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
