import type { Services } from '@/ports/services';
import { createPhoneAppleSignIn } from './appleSignIn';
import { phoneClock } from './clock';
import { phoneFiles } from './files';
import { createPhoneHealthStore } from './health';
import { phoneLibraryDatabase } from './libraryDatabase';
import { phonePhotoStore } from './photoStore';
import { phonePickers } from './pickers';
import { phoneSecureStorage } from './secureStorage';
import { createPhoneSystem } from './system';

/** The adapters that a release and a development build have in common. */
export const createDeviceServices = (): Omit<
  Services,
  'apiUrl' | 'billing' | 'errorLog' | 'push'
> => ({
  appleSignIn: createPhoneAppleSignIn(),
  clock: phoneClock,
  files: phoneFiles,
  healthStore: createPhoneHealthStore(),
  libraryDatabase: phoneLibraryDatabase,
  photoStore: phonePhotoStore,
  pickers: phonePickers,
  secureStorage: phoneSecureStorage,
  system: createPhoneSystem(),
});
