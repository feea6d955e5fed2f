import { createStore } from 'zustand';
import { shallow } from 'zustand/shallow';
import type { System } from '@/ports/system';
import type { Events } from './events';

/** The user changes the region in the phone's settings, so it is read again on `foreground`. */
export function createRegionStore(system: System, events: Events) {
  const store = createStore(() => system.readRegion());
  events.on(['foreground'], () => {
    const region = system.readRegion();
    if (!shallow(region, store.getState())) store.setState(region);
  });
  return store;
}
