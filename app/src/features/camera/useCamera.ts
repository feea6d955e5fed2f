import { useCameraPermissions, type CameraView } from 'expo-camera';
import { useEffect, useState } from 'react';
import { useRuntime } from '@/runtime/context';

const CAPTURE_QUALITY = 0.9;

export type Camera = ReturnType<typeof useCamera>;
type PreviewStatus = 'pending' | 'ready' | 'unavailable';

/** Requests the permission on mount, and reads it again on return from the system settings. */
function useCameraPermission(): 'pending' | 'granted' | 'denied' {
  const { events } = useRuntime();
  const [permission, , refreshPermission] = useCameraPermissions({ request: true });
  useEffect(
    () => events.on(['foreground'], () => void refreshPermission()),
    [events, refreshPermission],
  );
  if (!permission) return 'pending';
  return permission.granted ? 'granted' : 'denied';
}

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
