import type { Runtime } from '@/runtime/createRuntime';
import type { RuntimeHost } from '@/runtime/host';
import { checkInScenarios } from '../checkIn/scenarios';
import { devClock } from '../clock/devClock';
import { sampleDiary } from '../diary/sampleDiary';
import { closeDrawer, openDrawer } from '../panel/drawer';
import { loadSampleHistory } from '../samples/loadSampleHistory';
import { skipOnboarding } from '../samples/person';

const tools = {
  ...checkInScenarios,
  clock: devClock,
  loadSampleHistory,
  sampleDiary,
  openDrawer,
  closeDrawer,
  skipOnboarding,
};

declare global {
  /** For the browser's console and the journeys. */
  var mesuraDev: typeof tools & { runtime: Runtime };
}

export function exposeDevHandle(host: RuntimeHost) {
  function updateHandle() {
    const state = host.store.getState();
    if (state.status === 'ready') globalThis.mesuraDev = { ...tools, runtime: state.runtime };
  }
  updateHandle();
  host.store.subscribe(updateHandle);
}
