import { useEffect, useState } from 'react';
import { createPortal } from 'react-dom';
import { useWindowDimensions } from 'react-native';
import { SafeAreaInsetsContext, SafeAreaProvider } from 'react-native-safe-area-context';
import { Launch } from '@/Launch';
import { DevTools } from '../DevTools';
import { DevPanel } from '../panel/DevPanel';
import { PanelDrawer } from '../panel/PanelDrawer';
import { host, prepareApp } from './host';

/** From this width on, public/index.html draws the body as a phone. */
const FRAMED_FROM_WIDTH = 820;
/** A phone's status bar and home bar, so that screens lay out as they will there. */
const PHONE_INSETS = { top: 47, bottom: 34, left: 0, right: 0 };

// Sheets attach to the body and must stay in the phone's frame, so the panel lives beside it.
const panelHost = document.documentElement.appendChild(document.createElement('div'));
panelHost.id = 'dev-panel';

export function Root() {
  const framed = useWindowDimensions().width >= FRAMED_FROM_WIDTH;
  const [isPrepared, setIsPrepared] = useState(false);
  useEffect(() => void prepareApp().finally(() => setIsPrepared(true)), []);

  if (!isPrepared) return null;
  return (
    <SafeAreaProvider>
      <SafeAreaInsetsContext value={PHONE_INSETS}>
        <Launch host={host} />
      </SafeAreaInsetsContext>
      <DevTools
        host={host}
        panel={framed ? createPortal(<DevPanel />, panelHost) : <PanelDrawer />}
      />
    </SafeAreaProvider>
  );
}
