import { logError } from '@/errors/logError';
import { createRuntimeHost } from '@/runtime/host';
import { openOnce } from '@/runtime/openOnce';
import { createLocalAppleSignIn } from '../accounts/appleSignIn';
import { serveBarcodeReader } from '../barcodes/serveBarcodeReader';
import { createLocalBilling } from '../billing';
import { devClock } from '../clock/devClock';
import { apiUrl } from '../devApi';
import { createLocalHealthStore } from '../health';
import { createBrowserPush } from '../push/browserPush';
import { exposeDevHandle } from './devHandle';
import { browserErrorLog } from './errorLog';
import { browserFiles } from './files';
import { browserLibraryDatabase, downloadLibrary } from './libraryDatabase';
import { loadFonts } from './loadFonts';
import { browserPhotoStore } from './photoStore';
import { browserPickers } from './pickers';
import { installSampleCamera } from './sampleCamera';
import { browserSecureStorage, browserSystem } from './system';
import { untilOnlyTab } from './untilOnlyTab';

const IDLE_TIMEOUT_MS = 1000;

const prepareBrowser = openOnce(async () => {
  installSampleCamera();
  await Promise.all([untilOnlyTab(), devClock.load()]);
});

export const host = createRuntimeHost(async () => {
  await prepareBrowser();
  return {
    apiUrl,
    appleSignIn: createLocalAppleSignIn(),
    billing: createLocalBilling(),
    clock: devClock,
    errorLog: browserErrorLog,
    files: browserFiles,
    healthStore: createLocalHealthStore(),
    libraryDatabase: browserLibraryDatabase,
    photoStore: browserPhotoStore,
    pickers: browserPickers,
    push: createBrowserPush(),
    secureStorage: browserSecureStorage,
    system: browserSystem,
  };
});

/** Resolves once the app can be drawn. The runtime opens while the fonts load. */
export const prepareApp = openOnce(async () => {
  await Promise.all([host.launch(), loadFonts()]);
  // Dev tools start after the first screen, so that they do not count towards launch time.
  requestIdleCallback(
    async () => {
      serveBarcodeReader();
      // A phone has the library in its bundle. A browser must download it before it goes offline.
      await downloadLibrary().catch((error) => logError('library.download', error));
      exposeDevHandle(host);
    },
    { timeout: IDLE_TIMEOUT_MS },
  );
});
