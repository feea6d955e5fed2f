import { startTransition, useEffect, useState, type ReactNode } from 'react';
import type { Runtime } from '@/runtime/createRuntime';
import { RuntimeProvider } from '@/runtime/RuntimeProvider';
import { PurchaseSheet } from './billing/PurchaseSheet';
import { ScriptedAnswerNotice } from './plates/ScriptedAnswerNotice';
import { NotificationBanner } from './push/NotificationBanner';

interface DevToolsProps {
  openRuntime: () => Promise<Runtime>;
  panel: ReactNode;
}

/** All that dev/ draws around the app: the panel, and what the phone's system would show. */
export function DevTools({ openRuntime, panel }: DevToolsProps) {
  const [runtime, setRuntime] = useState<Runtime>();
  useEffect(() => {
    // The transition lets the app render first. The app shows a failed launch itself.
    openRuntime().then(
      (openedRuntime) => startTransition(() => setRuntime(openedRuntime)),
      () => undefined,
    );
  }, [openRuntime]);

  if (!runtime) return null;
  return (
    <RuntimeProvider runtime={runtime}>
      {panel}
      <ScriptedAnswerNotice />
      <NotificationBanner />
      <PurchaseSheet />
    </RuntimeProvider>
  );
}
