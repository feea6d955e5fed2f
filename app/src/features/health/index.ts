import { createStore } from 'zustand';
import type { ProfileFeature } from '@/features/profile';
import type { WeightFeature } from '@/features/weight';
import type { HealthAccess } from '@/ports/healthStore';
import { coalesceCalls } from '@/runtime/coalesceCalls';
import type { Foundation } from '@/runtime/foundation';
import { exportSamples } from './exportSamples';
import { importWeights } from './importWeights';
import { requeueImportedEntries } from './sampleQueue';

/** `accessLost`: sync was turned off because the OS no longer grants access. */
type SyncError = 'accessLost' | 'syncFailed';

export function createHealth(
  deps: Foundation & { profile: ProfileFeature; weight: WeightFeature },
) {
  const { db, events, profile } = deps;
  const { healthStore } = deps.services;
  const store = createStore<{ error: SyncError | null }>(() => ({ error: null }));
  const isEnabled = () => profile.current()?.healthSync ?? false;

  async function runSync(): Promise<SyncError | null> {
    if ((await healthStore.access()) !== 'granted') {
      await profile.update({ healthSync: false });
      return 'accessLost';
    }
    const isExportComplete = await exportSamples(deps, isEnabled);
    await importWeights(deps, isEnabled);
    return isExportComplete ? null : 'syncFailed';
  }

  /** Never rejects: a failure sets `error`, and the next call retries what is still queued. */
  const syncSamples = coalesceCalls(async () => {
    if (!isEnabled()) return;
    try {
      store.setState({ error: await runSync() });
    } catch {
      store.setState({ error: 'syncFailed' });
    }
  });

  async function syncAfterReload() {
    store.setState({ error: null });
    await db.write(requeueImportedEntries);
    await syncSamples();
  }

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

    // There is no runInBackground: neither store allows reads from a locked or background app.
    start() {
      void syncSamples();
      const subscriptions = [
        events.on(
          ['foreground', 'timeChanged', 'profileChanged', 'diaryChanged', 'weightChanged'],
          () => void syncSamples(),
        ),
        events.on(['reloaded'], () => {
          syncAfterReload().catch(() => store.setState({ error: 'syncFailed' }));
        }),
      ];
      return () => subscriptions.forEach((unsubscribe) => unsubscribe());
    },
  };
}
