/* eslint-disable @typescript-eslint/no-require-imports */
import { Platform } from 'react-native';
import type { HealthStore } from '@/ports/healthStore';

/** Each library looks for its native module as it loads, so only this platform's is required. */
export const createPhoneHealthStore = (): HealthStore =>
  Platform.OS === 'ios'
    ? (require('./appleHealth') as typeof import('./appleHealth')).appleHealth
    : (require('./healthConnect') as typeof import('./healthConnect')).healthConnect;
