import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { RuntimeContext } from './context';
import type { Runtime } from './createRuntime';

export function RuntimeProvider({ runtime, children }: { runtime: Runtime; children: ReactNode }) {
  return (
    <RuntimeContext value={runtime}>
      <QueryClientProvider client={runtime.queryClient}>{children}</QueryClientProvider>
    </RuntimeContext>
  );
}
