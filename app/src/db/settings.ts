import AsyncStorage from '@react-native-async-storage/async-storage';
import { useSyncExternalStore } from 'react';
import { createStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

export interface Setting<Value> {
  get: () => Value;
  set: (value: Value) => Promise<void>;
  subscribe: (listener: () => void) => () => void;
}

/** Small preferences. Health data never goes here: this storage may reach a cloud backup. */
export interface Settings {
  define<Value>(key: string, initial: Value): Setting<Value>;
  clear(): Promise<void>;
}

export async function openSettings(storageKey: string): Promise<Settings> {
  const saved = createStore<Record<string, unknown>>()(
    persist(() => ({}), {
      name: storageKey,
      storage: createJSONStorage(() => AsyncStorage),
      skipHydration: true,
    }),
  );
  await saved.persist.rehydrate();

  return {
    define: <Value>(key: string, initial: Value): Setting<Value> => ({
      get: () => (key in saved.getState() ? (saved.getState()[key] as Value) : initial),
      set: async (value) => void (await saved.setState({ [key]: value })),
      subscribe: saved.subscribe,
    }),
    clear: async () => void (await saved.setState({}, true)),
  };
}

export const useSetting = <Value>(setting: Setting<Value>) =>
  useSyncExternalStore(setting.subscribe, setting.get);
