import { useCameraPermissions } from 'expo-camera';
import { useEffect } from 'react';
import { useRuntime } from '@/runtime/context';

/** Requests the permission on mount, and reads it again on return from the system settings. */
export function useCameraPermission(): 'pending' | 'granted' | 'denied' {
  const { events } = useRuntime();
  const [permission, , refreshPermission] = useCameraPermissions({ request: true });
  useEffect(
    () => events.on(['foreground'], () => void refreshPermission()),
    [events, refreshPermission],
  );
  if (!permission) return 'pending';
  return permission.granted ? 'granted' : 'denied';
}
