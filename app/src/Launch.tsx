import { useEffect, useState } from 'react';
import { App } from './App';
import type { Runtime } from './runtime/createRuntime';

interface LaunchProps {
  openRuntime: () => Promise<Runtime>;
  /** Called once there is something to show, so that the entry point can hide its splash. */
  onReady?: () => void;
}

/** What an entry point mounts, inside its `SafeAreaProvider`. */
export function Launch({ openRuntime, onReady }: LaunchProps) {
  const [runtime, setRuntime] = useState<Runtime>();
  useEffect(() => {
    void openRuntime().then(setRuntime).finally(onReady);
  }, [openRuntime, onReady]);
  return runtime ? <App runtime={runtime} /> : null;
}
