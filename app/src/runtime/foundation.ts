import { preferredLanguage } from '@mesura/core/language';
import { randomUUID } from 'expo-crypto';
import { getLocales } from 'expo-localization';
import { createApiClient } from '@/api/client';
import { createNetwork } from '@/api/network';
import { openDatabase } from '@/db/database';
import { openPhoneSettings } from '@/db/diaries/phoneSettings';
import { getDiaryFileName, openDiarySettings } from '@/db/diaries/storage';
import { setErrorLog } from '@/errors/logError';
import { createTranslator, setTranslatorRegion } from '@/locales/createTranslator';
import type { Services } from '@/ports/services';
import { createCalendar } from './calendar';
import { createDiaryPhotos } from './diaryPhotos';
import { createEvents } from './events';
import { openIdentity, type IdentityChange } from './identity';
import { createLibrary } from './library';
import { createLifetime } from './lifetime';
import { createRegionStore } from './region';

/** What every feature is built on. */
export type Foundation = Awaited<ReturnType<typeof openFoundation>>;

/** The moments at which the runtime calls a feature, in the order that features were created. */
export interface Lifecycle {
  /**
   * Reads stored state before the first screen, and after an import or a wipe. Features load
   * concurrently, so it must not read another feature's state. No network.
   */
  load?(): Promise<void>;
  /** Begins listening and syncing, once the first screen is up. Returns the way to stop. */
  start?(): () => void;
  /** Runs from the background task, with no screen and without `start`. */
  runInBackground?(): Promise<void>;
}

export interface LaunchOptions {
  change?: IdentityChange;
  /** Closes this runtime, and resolves once its successor has applied `change`. */
  switchRuntime: (change: IdentityChange) => Promise<void>;
}

/** Features receive only the open diary's database, settings and photos. */
async function openStorage(hostServices: Services, change?: IdentityChange) {
  const { clock, photoStore, push, secureStorage } = hostServices;
  const lifetime = createLifetime();
  const guardedServices = {
    ...hostServices,
    push: lifetime.guardMethods(push, ['schedule', 'cancel', 'clear']),
    secureStorage: lifetime.guardMethods(secureStorage, ['write', 'remove']),
  };
  const phoneSettings = lifetime.guardSettings(await openPhoneSettings());
  const identity = await openIdentity(guardedServices, phoneSettings, change);

  const diaryId = identity.diaries.getOpenId();
  const settings = lifetime.guardSettings(await openDiarySettings(diaryId));
  const guardedPhotoStore = lifetime.guardMethods(photoStore, ['save', 'remove']);
  const diaryPhotos = createDiaryPhotos(guardedPhotoStore, clock, diaryId);
  const db = await openDatabase(getDiaryFileName(diaryId));

  return {
    ...identity,
    services: { ...guardedServices, photoStore: diaryPhotos.openDiaryStore },
    db: lifetime.guardMethods(db, ['read', 'write', 'clear']),
    settings,
    phoneSettings,
    diaryPhotos,
    lifetime,
    async closeStorage() {
      await lifetime.end();
      await db.close();
    },
  };
}

export async function openFoundation(services: Services, { change, switchRuntime }: LaunchOptions) {
  const { apiUrl, clock, errorLog, system } = services;
  setErrorLog(errorLog);
  const storage = await openStorage(services, change);
  const { lifetime, session } = storage;
  const i18n = createTranslator(
    preferredLanguage(getLocales().map((each) => each.languageTag)),
    system.readRegion().code,
  );
  const language = () => preferredLanguage([i18n.language]);
  const events = createEvents();
  const network = createNetwork();
  const calendar = createCalendar(clock, events);
  const regionStore = createRegionStore(system, events);
  regionStore.subscribe(({ code }) => setTranslatorRegion(i18n, code));
  const api = createApiClient({
    apiUrl,
    network,
    session,
    language,
    timeZone: () => clock.timeZone(),
    now: () => clock.now(),
  });

  return {
    ...storage,
    switchRuntime,
    clock,
    library: createLibrary(services),
    i18n,
    language,
    events,
    network,
    calendar,
    regionStore,
    api: {
      call: lifetime.guardCall(api.call),
      callWithModelTimeout: lifetime.guardCall(api.callWithModelTimeout),
    },
    newId: (): string => randomUUID(),
  };
}
