import type { AppleSignIn } from './appleSignIn';
import type { Billing } from './billing';
import type { Clock } from './clock';
import type { ErrorLog } from './errorLog';
import type { Files } from './files';
import type { HealthStore } from './healthStore';
import type { LibraryDatabase } from './libraryDatabase';
import type { PhotoStore } from './photoStore';
import type { Pickers } from './pickers';
import type { Push } from './push';
import type { SecureStorage } from './secureStorage';
import type { System } from './system';

/** All that an entry point hands to the app. */
export interface Services {
  apiUrl: string;
  appleSignIn: AppleSignIn;
  billing: Billing;
  clock: Clock;
  errorLog: ErrorLog;
  files: Files;
  healthStore: HealthStore;
  libraryDatabase: LibraryDatabase;
  photoStore: PhotoStore;
  pickers: Pickers;
  push: Push;
  secureStorage: SecureStorage;
  system: System;
}
