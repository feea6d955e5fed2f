import { setImmediate as waitForNextTick } from 'node:timers/promises';
import { createMemoryHealthStore } from '@mesura/dev-app/src/health/memoryHealthStore';
import { createLocalPush } from '@mesura/dev-app/src/push/localPush';
import { openTestRuntime } from './runtime';

let stopRuntime: (() => void) | undefined;
afterEach(() => stopRuntime?.());

/** SQLite and the fake ports resolve in microtasks, so event handlers finish within one tick. */
export const flushPromises = () => waitForNextTick();

/** A started runtime with the in-memory Push and HealthStore. It is stopped after the test. */
export async function startTestRuntime(options = {}) {
  const healthStore = createMemoryHealthStore();
  const push = {};
  const { runtime, clock, restart } = await openTestRuntime({
    ...options,
    services: { healthStore, push },
  });
  // The fake needs the clock, which openTestRuntime creates.
  Object.assign(push, createLocalPush(clock));
  stopRuntime = runtime.start();
  await flushPromises();

  return {
    runtime,
    clock,
    push,
    healthStore,
    /** Stops the runtime and opens another on the same data, as a background task does. */
    async reopenInBackground() {
      stopRuntime();
      return restart();
    },
    async restartRuntime() {
      stopRuntime();
      const restarted = await restart();
      stopRuntime = restarted.start();
      await flushPromises();
      return restarted;
    },
  };
}

export const RICE = {
  name: 'Rice',
  kind: 'dish',
  grams: 100,
  per100g: { kcal: 100, proteinG: 3, carbsG: 20, fatG: 1 },
};

/** Logs `RICE` for today's lunch by default, and waits for the event handlers. */
export async function logFood({ calendar, diary }, overrides = {}) {
  const change = await diary.log({
    date: calendar.today(),
    slot: 'lunch',
    source: 'manual',
    items: [RICE],
    ...overrides,
  });
  await flushPromises();
  return change.entries[0];
}
