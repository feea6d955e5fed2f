import { createContext, useContext } from 'react';
import type { Pickers } from '@/ports/pickers';

export const PickersContext = createContext<Pickers | null>(null);

export function usePickers(): Pickers {
  const pickers = useContext(PickersContext);
  if (!pickers) throw new Error('usePickers requires a RuntimeProvider ancestor.');
  return pickers;
}
