import type { StoreApi } from 'zustand';

/** For what a phone's system remembers while the app is closed. */
export function keepAcrossReloads<State>(key: string, store: StoreApi<State>) {
  const saved = localStorage.getItem(key);
  if (saved) store.setState(JSON.parse(saved) as State);
  // Saved on leaving, since a month of samples arrives as hundreds of changes.
  addEventListener('pagehide', () => localStorage.setItem(key, JSON.stringify(store.getState())));
}
