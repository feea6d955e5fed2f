import { randomUUID } from 'node:crypto';
import { skipOnboarding } from '@mesura/dev-app/src/samples/person';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, cleanupAsync, render } from '@testing-library/react-native/pure';
import { DeviceEventEmitter } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Launch } from '@/Launch';
import { createRuntimeHost } from '@/runtime/host';
import { createStoreBilling } from '../../../phone/src/billing';
import { createDeviceServices } from '../../../phone/src/deviceServices';
import { createPhonePush } from '../../../phone/src/push';
import { switchPhone } from '../../support/sqliteInMemory';
import { disconnectFromStore } from '../fakes/store';
import { SAFE_AREA_METRICS, setAppState } from '../fakes/system';
import { assertNoErrors, errorLog } from './errors';

const START_TIME = '2027-01-07T14:20:00+01:00';

/** The running test's backend, which has its own database. */
export let backend;

beforeEach(async () => {
  backend = await startBackendWithStores();
  backend.clock.set(START_TIME);
  jest.setSystemTime(new Date(START_TIME));
  switchPhone(randomUUID());
  await AsyncStorage.clear();
});

afterEach(assertNoErrors);

afterEach(async () => {
  await closeApp();
  await backend.close();
});

/** The host of the store build, with the same adapters as in phone/index.tsx. */
const createHost = () =>
  createRuntimeHost(() => ({
    ...createDeviceServices(),
    apiUrl: backend.url,
    billing: createStoreBilling(),
    errorLog,
    push: createPhonePush(),
  }));

export const openRuntime = () => createHost().openRuntime();

/** Launches the app on the data that this test has stored so far. Resolves to its runtime. */
export function launchApp(renderOptions = {}) {
  const host = createHost();
  render(
    <SafeAreaProvider initialMetrics={SAFE_AREA_METRICS}>
      <Launch host={host} />
    </SafeAreaProvider>,
    renderOptions,
  );
  return host.openRuntime();
}

/** Launches at Today, as a guest who answered Onboarding as the sample person. */
export async function launchOnboardedApp() {
  await skipOnboarding(await openRuntime());
  return launchApp();
}

/** Ends the app's process. Its stored data remains. */
export async function closeApp() {
  await cleanupAsync();
  disconnectFromStore();
}

/** Suspends the app for `durationMs`, in which none of its timers fire, then resumes it. */
export function spendTimeInBackground(durationMs: number) {
  act(() => setAppState('background'));
  jest.setSystemTime(Date.now() + durationMs);
  backend.clock.advance(durationMs);
  act(() => setAppState('active'));
}

export const pressAndroidBack = () => act(() => DeviceEventEmitter.emit('hardwareBackPress'));
