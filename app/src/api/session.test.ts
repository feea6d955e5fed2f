import AsyncStorage from '@react-native-async-storage/async-storage';
import { openTestRuntime } from '../../../tests/support/runtime';

const GUEST = { token: 'guest-token' };
const ACCOUNT = { token: 'account-token', account: { id: 'ana', email: 'ana@mesura.test' } };

test('an account session survives a restart', async () => {
  const { runtime, restart } = await openTestRuntime();
  await runtime.session.save(ACCOUNT);
  expect((await restart()).session.store.getState().credentials).toEqual(ACCOUNT);
});

test.each([
  ['discards an account token', ACCOUNT, null],
  ['keeps a guest token', GUEST, GUEST],
])('a reinstall that keeps the keychain %s', async (_description, saved, expected) => {
  const { runtime, restart } = await openTestRuntime();
  await runtime.session.save(saved);
  await AsyncStorage.clear();
  expect((await restart()).session.store.getState().credentials).toEqual(expected);
});
