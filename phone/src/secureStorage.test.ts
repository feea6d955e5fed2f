import { getItemAsync, setItemAsync } from 'expo-secure-store';
import { phoneSecureStorage } from './secureStorage';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'thisDeviceOnly',
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
}));

test('stores a value so that no backup restores it on another phone', async () => {
  await phoneSecureStorage.write('key', 'token');
  expect(setItemAsync).toHaveBeenCalledWith('key', 'token', {
    keychainAccessible: 'thisDeviceOnly',
  });
});

test('reads a value that Android cannot decrypt as missing', async () => {
  getItemAsync.mockRejectedValue({ code: 'ERR_DECRYPT' });
  expect(await phoneSecureStorage.read('key')).toBeNull();
});

test('rejects while the iOS keychain is locked', async () => {
  getItemAsync.mockRejectedValue({ code: 'ERR_KEY_CHAIN' });
  await expect(phoneSecureStorage.read('key')).rejects.toEqual({ code: 'ERR_KEY_CHAIN' });
});
