import { AppState } from 'react-native';
import { logError } from '@/errors/logError';
import { createAccount } from '@/features/account';
import { createAiNotifications } from '@/features/aiNotifications';
import { createBackup } from '@/features/backup';
import { createBarcodes } from '@/features/barcode';
import { createCheckIn } from '@/features/checkIn';
import { createCoach } from '@/features/coach';
import { createConsent } from '@/features/consent';
import { createDiary } from '@/features/diary';
import { createFasting } from '@/features/fasting';
import { createFoods } from '@/features/foods';
import { createHealth } from '@/features/health';
import { createOnboarding } from '@/features/onboarding';
import { createPantry } from '@/features/pantry';
import { createProfile } from '@/features/profile';
import { createReminders } from '@/features/reminders';
import { createScan } from '@/features/scan';
import { createSubscription } from '@/features/subscription';
import { createSupport } from '@/features/support';
import { createWater } from '@/features/water';
import { createWeight } from '@/features/weight';
import type { Services } from '@/ports/services';
import { openFoundation, type Foundation, type LaunchOptions, type Lifecycle } from './foundation';
import { createQueryClient } from './queryClient';

export type Runtime = Awaited<ReturnType<typeof createRuntime>>;

function createFeatures(base: Foundation, reload: () => Promise<void>) {
  const profile = createProfile(base);
  const foods = createFoods(base);
  const diary = createDiary({ ...base, profile, foods });
  const weight = createWeight({ ...base, profile });
  const fasting = createFasting({ ...base, diary });
  const water = createWater(base);
  const records = { profile, foods, diary, weight, fasting, water };

  const subscription = createSubscription({ ...base, profile });
  const consent = createConsent(base);
  const reminders = createReminders({ ...base, ...records });
  const shared = { ...base, ...records, subscription, consent, reminders };
  const coach = createCoach(shared);
  const backup = createBackup({ ...base, reload });

  return {
    ...records,
    subscription,
    consent,
    reminders,
    coach,
    backup,
    onboarding: createOnboarding(shared),
    checkIn: createCheckIn(shared),
    health: createHealth(shared),
    scan: createScan(shared),
    barcodes: createBarcodes(shared),
    pantry: createPantry({ ...shared, coach }),
    aiNotifications: createAiNotifications({ ...shared, coach }),
    support: createSupport(shared),
    account: createAccount({ ...shared, backup, reload }),
  };
}

/** The whole app for one diary, without its screens, which background tasks never mount. */
export async function createRuntime(services: Services, options: LaunchOptions) {
  const base = await openFoundation(services, options);
  const { calendar, closeStorage, events, lifetime, network } = base;
  const features = createFeatures(base, async () => {
    await load();
    events.emit('reloaded');
  });
  const parts = [network, calendar, ...Object.values(features)] as Lifecycle[];

  async function load() {
    await Promise.all(parts.map(async (part) => part.load?.()));
    await features.onboarding.restoreDraft();
  }

  try {
    await load();
    await features.backup.finishInterruptedWipe();
  } catch (error) {
    await closeStorage();
    throw error;
  }

  async function runBackgroundWork() {
    await network.load();
    const outcomes = await Promise.allSettled(parts.map(async (part) => part.runInBackground?.()));
    const failures = outcomes.filter((outcome) => outcome.status === 'rejected');
    for (const { reason } of failures) logError('background.run', reason);
    return failures.length === 0;
  }

  const stopCallbacks: ((() => void) | undefined)[] = [];
  const stopFeatures = () => stopCallbacks.splice(0).forEach((stop) => stop?.());

  return {
    ...base,
    ...features,
    queryClient: createQueryClient(events),
    start() {
      const appState = AppState.addEventListener('change', (state) => {
        if (state === 'active') events.emit('foreground');
      });
      stopCallbacks.push(
        () => appState.remove(),
        events.on(['foreground'], () => void network.load()),
        network.store.subscribe(({ online }, before) => {
          if (online && !before.online) events.emit('online');
        }),
        ...parts.map((part) => part.start?.()),
      );
      return stopFeatures;
    },
    /** False if any feature's work failed, or the runtime closed; the others still get their turn. */
    runInBackground: () => Promise.race([runBackgroundWork(), lifetime.ended.then(() => false)]),
    /** Afterwards this runtime can no longer read, store, schedule or send anything. */
    async close() {
      stopFeatures();
      await closeStorage();
    },
  };
}
