import { createStore } from 'zustand';
import { logError } from '@/errors/logError';
import type { Services } from '@/ports/services';
import { createRuntime, type Runtime } from './createRuntime';
import type { IdentityChange } from './identity';
import { openOnce } from './openOnce';

type HostState =
  | { status: 'opening' }
  | { status: 'ready'; runtime: Runtime; launchCount: number }
  | { status: 'failed'; error: unknown };

export type RuntimeHost = ReturnType<typeof createRuntimeHost>;

/** Holds the runtime of the open diary, and replaces it when another person's diary opens. */
export function createRuntimeHost(createServices: () => Services | Promise<Services>) {
  const getServices = openOnce(async () => createServices());
  const store = createStore<HostState>(() => ({ status: 'opening' }));
  let runtimePromise: Promise<Runtime> | undefined;
  let launchCount = 0;

  async function launchRuntime(change?: IdentityChange, previous?: Promise<Runtime>) {
    try {
      await (await previous)?.close();
      const runtime = await createRuntime(await getServices(), { change, switchRuntime });
      store.setState({ status: 'ready', runtime, launchCount: ++launchCount }, true);
      return runtime;
    } catch (error) {
      logError('launch', error);
      runtimePromise = undefined;
      store.setState({ status: 'failed', error }, true);
      throw error;
    }
  }

  async function switchRuntime(change: IdentityChange): Promise<void> {
    runtimePromise = launchRuntime(change, runtimePromise);
    await runtimePromise;
  }

  /** Every caller shares one runtime. After a failed launch, the next call tries again. */
  function openRuntime() {
    if (!runtimePromise) store.setState({ status: 'opening' }, true);
    return (runtimePromise ??= launchRuntime());
  }

  return {
    store,
    getServices,
    openRuntime,
    /** Like `openRuntime`, but reports a failure only in `store`. */
    launch: async () => void (await Promise.allSettled([openRuntime()])),
  };
}
