import { useDeferredValue, type ReactNode } from 'react';
import { useStore } from 'zustand';
import type { RuntimeHost } from '@/runtime/host';
import { RuntimeProvider } from '@/runtime/RuntimeProvider';
import { PurchaseSheet } from './billing/PurchaseSheet';
import { HostContext } from './hostContext';
import { ScriptedAnswerNotice } from './plates/ScriptedAnswerNotice';
import { NotificationBanner } from './push/NotificationBanner';

interface DevToolsProps {
  host: RuntimeHost;
  panel: ReactNode;
}

/** All that dev/ draws around the app: the panel, and what the phone's system would show. */
export function DevTools({ host, panel }: DevToolsProps) {
  // Deferring lets the app render first. The app shows a failed launch itself.
  const state = useDeferredValue(useStore(host.store), { status: 'opening' });

  if (state.status !== 'ready') return null;
  return (
    <HostContext value={host}>
      <RuntimeProvider runtime={state.runtime}>
        {panel}
        <ScriptedAnswerNotice />
        <NotificationBanner />
        <PurchaseSheet />
      </RuntimeProvider>
    </HostContext>
  );
}
