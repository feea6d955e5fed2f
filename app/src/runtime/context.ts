import { createContext, useContext, useEffect, useState } from 'react';
import { useScreenStore } from '@/hooks/screenVisibility';
import type { Runtime } from './createRuntime';

export const RuntimeContext = createContext<Runtime | null>(null);

export function useRuntime(): Runtime {
  const runtime = useContext(RuntimeContext);
  if (!runtime) throw new Error('useRuntime needs <App> above it.');
  return runtime;
}

export const useToday = () => useScreenStore(useRuntime().calendar.store, (state) => state.today);
export const useTimeZone = () =>
  useScreenStore(useRuntime().calendar.store, (state) => state.timeZone);
export const useOnline = () => useScreenStore(useRuntime().network.store, (state) => state.online);

/** The time, read again at that interval and whenever the clock jumps. */
export function useNow(intervalMs: number) {
  const { clock, events } = useRuntime();
  const [now, setNow] = useState(() => clock.now());
  useEffect(() => {
    const tick = () => setNow(clock.now());
    const timer = setInterval(tick, intervalMs);
    const stopListening = events.on(['timeChanged'], tick);
    return () => {
      clearInterval(timer);
      stopListening();
    };
  }, [clock, events, intervalMs]);
  return now;
}
