import * as SecureStore from 'expo-secure-store';
import { logError } from '@/errors/logError';
import type { SecureStorage } from '@/ports/secureStorage';

// Background work needs the token while the phone is locked; it never moves to another phone.
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

async function readValue(key: string) {
  try {
    return await SecureStore.getItemAsync(key, options);
  } catch (error) {
    if ((error as { code?: string }).code !== 'ERR_DECRYPT') throw error;
    // A damaged Android Keystore entry fails at every launch, and must not block the diary.
    logError('secureStorage.read', error);
    return null;
  }
}

export const phoneSecureStorage: SecureStorage = {
  read: readValue,
  write: (key, value) => SecureStore.setItemAsync(key, value, options),
  remove: (key) => SecureStore.deleteItemAsync(key, options),
};
