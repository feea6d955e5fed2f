import { createContext, useContext, useEffect, useState } from 'react';
import { useIsScreenVisible, useScreenStore } from '@/hooks/screenVisibility';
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

/** The time, refreshed every `intervalMs` and when the clock jumps. It pauses on a hidden tab. */
export function useNow(intervalMs: number) {
  const { clock, events } = useRuntime();
  const isVisible = useIsScreenVisible();
  const [now, setNow] = useState(() => clock.now());
  const [wasVisible, setWasVisible] = useState(isVisible);
  if (isVisible !== wasVisible) {
    setWasVisible(isVisible);
    setNow(clock.now());
  }

  useEffect(() => {
    if (!isVisible) return;
    const refreshNow = () => setNow(clock.now());
    const timer = setInterval(refreshNow, intervalMs);
    const unsubscribe = events.on(['timeChanged'], refreshNow);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [clock, events, intervalMs, isVisible]);
  return now;
}
