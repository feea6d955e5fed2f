import type { CameraView } from 'expo-camera';
import { useState } from 'react';
import { useCameraPermission } from './useCameraPermission';

const CAPTURE_QUALITY = 0.9;

export type Camera = ReturnType<typeof useCamera>;
type PreviewStatus = 'pending' | 'ready' | 'unavailable';

/** The camera's permission, preview and torch state. Pass the result to CameraPreview. */
export function useCamera() {
  const permission = useCameraPermission();
  const [view, setView] = useState<CameraView | null>(null);
  const [previewStatus, setPreviewStatus] = useState<PreviewStatus>('pending');
  const [isTorchOn, setTorchOn] = useState(false);
  const status: PreviewStatus | 'denied' = permission === 'granted' ? previewStatus : permission;

  return {
    status,
    hasPermission: permission === 'granted',
    isTorchOn,
    toggleTorch: () => setTorchOn(!isTorchOn),
    setView,
    setPreviewStatus,
    /** Resolves to the URI of a temporary file that the caller must delete. */
    async takePhoto() {
      if (!view) throw new Error('takePhoto requires a mounted CameraPreview');
      return (await view.takePictureAsync({ quality: CAPTURE_QUALITY })).uri;
    },
  };
}
