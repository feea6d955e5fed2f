import { flushPromises, startTestRuntime } from '../../../../../tests/support/startedRuntime';

export async function startWithSync() {
  const context = await startTestRuntime();
  await context.runtime.health.enableSync();
  await flushPromises();
  return context;
}

export async function listSamples(healthStore) {
  await flushPromises();
  return healthStore.records.getState().samples;
}
