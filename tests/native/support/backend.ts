import { createAppStoreVerifier } from '@mesura/backend/adapters/appStore/index';
import { startFakeAppStore } from '@mesura/backend/adapters/appStore/testing/fakeAppStore';
import { createGooglePlayVerifier } from '@mesura/backend/adapters/googlePlay/index';
import { startFakeGooglePlay } from '@mesura/backend/adapters/googlePlay/testing/fakeGooglePlay';
import { startTestBackend } from '../../support/backend';

/** The test backend with the production verifiers, which call fakes of both stores' APIs. */
export async function startBackendWithStores() {
  const [backend, appStore, googlePlay] = await Promise.all([
    startTestBackend(),
    startFakeAppStore(),
    startFakeGooglePlay(),
  ]);
  const { now } = backend.clock;
  Object.assign(backend.store.deps.verifiers, {
    app_store: createAppStoreVerifier({ ...appStore.verifierOptions, now }),
    google_play: createGooglePlayVerifier({ ...googlePlay.verifierOptions, now }),
  });

  return {
    ...backend,
    appStore,
    googlePlay,
    close: () => Promise.all([backend.close(), appStore.close(), googlePlay.close()]),
  };
}
