import { useIsFocused, useNavigation, useRoute } from '@react-navigation/native';
import { useLayoutEffect, type ReactNode } from 'react';
import { CrashBoundary } from '@/components/CrashBoundary';
import { DoubleTapGuard } from '@/components/DoubleTapGuard';
import { LayerHost } from '@/components/Layer';
import { hideToast } from '@/components/Toast';
import { ToastOutlet } from '@/components/Toast/ToastOutlet';
import { screens } from './screens';

function FocusedPageOverlay() {
  if (!useIsFocused()) return null;
  return (
    <>
      <ToastOutlet />
      <DoubleTapGuard />
    </>
  );
}

/** Wraps every page in a crash boundary and a host for its sheets and for toasts. */
export function PageFrame({ children }: { children: ReactNode }) {
  const navigation = useNavigation();
  const isPushedPage = useRoute().name in screens;
  // A toast stays when the user goes back, but does not apply to a page that they open next.
  useLayoutEffect(() => {
    if (isPushedPage) hideToast();
  }, [isPushedPage]);
  return (
    <CrashBoundary onLeave={navigation.canGoBack() ? navigation.goBack : undefined}>
      <LayerHost above={<FocusedPageOverlay />}>{children}</LayerHost>
    </CrashBoundary>
  );
}
