import { signInAsync } from 'expo-apple-authentication';
import { createPhoneAppleSignIn } from './appleSignIn';

jest.mock('expo-apple-authentication', () => ({
  signInAsync: jest.fn(),
  AppleAuthenticationScope: { EMAIL: 1 },
}));

const { requestCredential } = createPhoneAppleSignIn();

test('passes the nonce unchanged and requests only the email scope', async () => {
  signInAsync.mockResolvedValue({ identityToken: 'jwt', authorizationCode: 'code' });
  await requestCredential('nonce-1');
  expect(signInAsync).toHaveBeenLastCalledWith({ nonce: 'nonce-1', requestedScopes: [1] });
});

test('resolves to null when the user cancels', async () => {
  signInAsync.mockRejectedValue({ code: 'ERR_REQUEST_CANCELED' });
  expect(await requestCredential('nonce-1')).toBeNull();
});

test('rejects with any other error', async () => {
  signInAsync.mockRejectedValue({ code: 'ERR_REQUEST_FAILED' });
  await expect(requestCredential('nonce-1')).rejects.toEqual({ code: 'ERR_REQUEST_FAILED' });
});
