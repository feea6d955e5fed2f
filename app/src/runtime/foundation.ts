import { preferredLanguage } from '@mesura/core/language';
import { randomUUID } from 'expo-crypto';
import { getLocales } from 'expo-localization';
import { createApiClient } from '@/api/client';
import { createNetwork } from '@/api/network';
import { openSession } from '@/api/session';
import { openDatabase } from '@/db/database';
import { openSettings } from '@/db/settings';
import { setErrorLog } from '@/errors/logError';
import { createTranslator, setTranslatorRegion } from '@/locales/createTranslator';
import type { Services } from '@/ports/services';
import { createCalendar } from './calendar';
import { createEvents } from './events';
import { createLibrary } from './library';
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

export async function openFoundation(services: Services) {
  const { apiUrl, clock, errorLog, secureStorage, system } = services;
  setErrorLog(errorLog);
  const db = await openDatabase();
  const settings = await openSettings();
  const session = await openSession(secureStorage, settings);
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

  return {
    services,
    clock,
    db,
    library: createLibrary(services),
    settings,
    session,
    i18n,
    language,
    events,
    network,
    calendar,
    regionStore,
    api: createApiClient({
      apiUrl,
      network,
      session,
      language,
      timeZone: () => clock.timeZone(),
      now: () => clock.now(),
    }),
    newId: (): string => randomUUID(),
  };
}
