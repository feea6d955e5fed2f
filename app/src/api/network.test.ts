import { flushPromises, startTestRuntime } from '../../../tests/support/startedRuntime';

/** The expo-network mock reports a connection and never emits an event. */
async function startWithStaleOfflineState() {
  const { runtime } = await startTestRuntime();
  runtime.network.store.setState({ online: false });
  return runtime;
}

test('a stale offline state is corrected on return to the foreground', async () => {
  const runtime = await startWithStaleOfflineState();
  runtime.events.emit('foreground');
  await flushPromises();
  expect(runtime.network.isOnline()).toBe(true);
});

test('a stale offline state is corrected by the background task', async () => {
  const runtime = await startWithStaleOfflineState();
  await runtime.runInBackground();
  expect(runtime.network.isOnline()).toBe(true);
});
