import { randomUUID } from 'node:crypto';
import { SAMPLE_REGIONS } from '@mesura/dev-app/src/region/sampleRegions';
import { skipOnboarding } from '@mesura/dev-app/src/samples/person';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { createErrorLog } from '@/errors/createErrorLog';
import { createRuntimeHost } from '@/runtime/host';
import { phoneLibraryDatabase } from '../../phone/src/libraryDatabase';
import { openDatabaseAsync, switchPhone } from './sqliteInMemory';

function createTestClock(startsAt: string, startZone: string) {
  let [now, zone] = [Date.parse(startsAt), startZone];
  const listeners = new Set<() => void>();
  const jump = (to: number, toZone = zone) => {
    [now, zone] = [to, toZone];
    listeners.forEach((listener) => listener());
  };
  return {
    now: () => now,
    timeZone: () => zone,
    onJump(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    set: (time: string) => jump(Date.parse(time)),
    advance: (ms: number) => jump(now + ms),
    travel: (timeZone: string) => jump(now, timeZone),
  };
}

export const createMemoryStorage = (text: string | null = null) => ({
  read: () => text,
  write: (newText: string) => void (text = newText),
});

function createMemoryPhotoStore() {
  const urisById = new Map();
  return {
    save: async (id, sourceUri) => urisById.set(id, sourceUri).get(id),
    list: async () => new Map(urisById),
    remove: async (id) => void urisById.delete(id),
  };
}

/** A port that the test does not care about: listeners never fire and calls resolve to nothing. */
const idlePort = () =>
  new Proxy(
    {},
    {
      get: (_, name) =>
        /^on[A-Z]/.test(String(name)) ? () => () => undefined : async () => undefined,
    },
  );

const serializeValues = (values: object) =>
  Object.entries(values).map(([key, value]) => [key, JSON.stringify(value)]);

/** A fresh install on real SQLite with a stopped clock. `person: null` leaves Onboarding undone. */
export async function openTestRuntime({
  now = '2027-01-07T14:20:00+01:00',
  timeZone = 'Europe/Madrid',
  person = {},
  services: overrides = {},
  databaseDump = '',
  storedValues = {},
  storedSecrets = {},
} = {}) {
  await AsyncStorage.clear();
  await AsyncStorage.multiSet(serializeValues(storedValues));
  const secrets = new Map(serializeValues(storedSecrets));
  const clock = createTestClock(now, timeZone);
  const services = {
    apiUrl: 'http://127.0.0.1:0',
    appleSignIn: { isAvailable: false },
    billing: idlePort(),
    clock,
    errorLog: createErrorLog(createMemoryStorage(), clock),
    files: idlePort(),
    healthStore: idlePort(),
    libraryDatabase: phoneLibraryDatabase,
    photoStore: createMemoryPhotoStore(),
    pickers: { DayPicker: () => null, TimePicker: () => null },
    push: idlePort(),
    secureStorage: {
      read: async (key) => secrets.get(key) ?? null,
      write: async (key, value) => void secrets.set(key, value),
      remove: async (key) => void secrets.delete(key),
    },
    system: { readRegion: () => SAMPLE_REGIONS.GB, openSettings: async () => undefined },
    ...overrides,
  };
  const phone = randomUUID();
  switchPhone(phone);
  await (await openDatabaseAsync('mesura.db')).execAsync(databaseDump);
  let host;
  const launch = () => {
    switchPhone(phone);
    host = createRuntimeHost(() => services);
    return host.openRuntime();
  };
  const runtime = await launch();
  if (person) await skipOnboarding(runtime, person);
  /** The runtime of the open diary, which a restart or a switch of diary replaces. */
  const getRuntime = () => host.store.getState().runtime;
  return { runtime, clock, services, getRuntime, restart: launch };
}
