import { createContext, useContext } from 'react';
import type { RuntimeHost } from '@/runtime/host';

export const HostContext = createContext<RuntimeHost | null>(null);

export function useRuntimeHost(): RuntimeHost {
  const host = useContext(HostContext);
  if (!host) throw new Error('useRuntimeHost needs <DevTools> above it.');
  return host;
}
