import { phoneClock } from '@mesura/phone/src/clock';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { createStore } from 'zustand';
import type { Clock } from '@/ports/clock';
import { devApi } from '../devApi';

const STORAGE_KEY = 'mesura.dev.clock';

interface ClockState {
  shiftMs: number;
  /** Stands in for the device's own zone, as after a flight. */
  timeZone?: string;
}

const state = createStore<ClockState>(() => ({ shiftMs: 0 }));

// The app works offline, so the backend hears of the shift if it can.
const tellBackend = (shiftMs: number) => devApi('/clock', { shiftMs }).catch(() => undefined);

async function change(next: ClockState) {
  await Promise.all([
    AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(next)),
    tellBackend(next.shiftMs),
  ]);
  state.setState(next, true);
}

const clock: Clock = {
  now: () => phoneClock.now() + state.getState().shiftMs,
  timeZone: () => state.getState().timeZone ?? phoneClock.timeZone(),
  onJump(listener) {
    const stops = [phoneClock.onJump(listener), state.subscribe(listener)];
    return () => stops.forEach((stop) => stop());
  },
};

/** The device's clock, which the dev panel can move. It stays moved after a restart. */
export const devClock = {
  ...clock,
  state,
  advance: (ms: number) => change({ ...state.getState(), shiftMs: state.getState().shiftMs + ms }),
  travel: (timeZone?: string) => change({ ...state.getState(), timeZone }),
  reset: () => change({ shiftMs: 0 }),
  async load() {
    const saved = await AsyncStorage.getItem(STORAGE_KEY);
    if (!saved) return;
    state.setState(JSON.parse(saved) as ClockState);
    void tellBackend(state.getState().shiftMs);
  },
};
