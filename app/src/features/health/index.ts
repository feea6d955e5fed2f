import { createStore } from 'zustand';
import { logError } from '@/errors/logError';
import type { ProfileFeature } from '@/features/profile';
import type { WeightFeature } from '@/features/weight';
import type { HealthAccess } from '@/ports/healthStore';
import { coalesceCalls } from '@/runtime/coalesceCalls';
import type { Foundation } from '@/runtime/foundation';
import { exportSamples } from './exportSamples';
import { importWeights } from './importWeights';
import { pullWeightChanges } from './pullWeightChanges';

/** `accessLost`: sync was turned off because the OS no longer grants access. */
type SyncError = 'accessLost' | 'syncFailed';

export function createHealth(
  deps: Foundation & { profile: ProfileFeature; weight: WeightFeature },
) {
  const { events, profile } = deps;
  const { healthStore } = deps.services;
  const store = createStore<{ error: SyncError | null }>(() => ({ error: null }));
  const isEnabled = () => profile.current()?.healthSync ?? false;

  async function runSync(): Promise<SyncError | null> {
    if ((await healthStore.access()) !== 'granted') {
      await profile.update({ healthSync: false });
      return 'accessLost';
    }
    const isExportComplete = await exportSamples(deps, isEnabled);
    await pullWeightChanges(deps, isEnabled);
    await importWeights(deps, isEnabled);
    return isExportComplete ? null : 'syncFailed';
  }

  /** Never rejects: a failure sets `error`, and the next call retries what is still queued. */
  const syncSamples = coalesceCalls(async () => {
    if (!isEnabled()) return;
    try {
      store.setState({ error: await runSync() });
    } catch (error) {
      logError('health.sync', error);
      store.setState({ error: 'syncFailed' });
    }
  });

  return {
    store,
    syncSamples,

    /** Requests access, and turns sync on only if it is granted. */
    async enableSync(): Promise<HealthAccess> {
      const access = await healthStore.requestAccess();
      if (access === 'granted') await profile.update({ healthSync: true });
      return access;
    },
    async disableSync() {
      await profile.update({ healthSync: false });
      store.setState({ error: null });
    },

    // Foreground only: HealthKit cannot be read while the device is locked, and background reads
    // from Health Connect need an additional permission.
    start() {
      void syncSamples();
      const subscriptions = [
        events.on(
          ['foreground', 'timeChanged', 'profileChanged', 'diaryChanged', 'weightChanged'],
          () => void syncSamples(),
        ),
        events.on(['reloaded'], () => {
          store.setState({ error: null });
          void syncSamples();
        }),
      ];
      return () => subscriptions.forEach((unsubscribe) => unsubscribe());
    },
  };
}
