import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { PickersContext } from '@/hooks/usePickers';
import { RuntimeContext } from './context';
import type { Runtime } from './createRuntime';

export function RuntimeProvider({ runtime, children }: { runtime: Runtime; children: ReactNode }) {
  return (
    <RuntimeContext value={runtime}>
      <QueryClientProvider client={runtime.queryClient}>
        <PickersContext value={runtime.services.pickers}>{children}</PickersContext>
      </QueryClientProvider>
    </RuntimeContext>
  );
}
