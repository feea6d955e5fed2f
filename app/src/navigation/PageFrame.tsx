import { useIsFocused, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { CrashBoundary } from '@/components/CrashBoundary';
import { LayerHost } from '@/components/Layer';
import { ToastOutlet } from '@/components/Toast/ToastOutlet';

function ToastWhenInFront() {
  return useIsFocused() ? <ToastOutlet /> : null;
}

/** What every page gets: recovery from a crash, and a place for its sheets and for toasts. */
export function PageFrame({ children }: { children: ReactNode }) {
  const navigation = useNavigation();
  return (
    <CrashBoundary onLeave={navigation.canGoBack() ? navigation.goBack : undefined}>
      <LayerHost above={<ToastWhenInFront />}>{children}</LayerHost>
    </CrashBoundary>
  );
}
