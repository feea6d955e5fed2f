import AsyncStorage from '@react-native-async-storage/async-storage';
import { ANA, BEN, setUpAccount } from '@/features/account/testing/setUpAccount';
import { setUpDiaries } from '@/features/account/testing/setUpDiaries';
import { readFixture } from '../../../tests/support/storedFormats';

afterEach(() => jest.restoreAllMocks());

/**
 * Simulates a kill: the write to settings or secure storage with index `writeIndex` never happens
 * or returns. Resolves to false if `action` finished with fewer writes.
 */
async function killAtWrite({ secureStorage }, writeIndex: number, action) {
  let reportKill;
  const killed = new Promise((resolve) => (reportKill = resolve));
  let writeCount = 0;
  const methods = [
    [AsyncStorage, 'setItem'],
    [secureStorage, 'write'],
    [secureStorage, 'remove'],
  ].map(([target, name]) => ({ target, name, original: target[name] }));
  for (const { target, name, original } of methods) {
    target[name] = (...args) =>
      writeCount++ < writeIndex ? original(...args) : new Promise(() => reportKill(true));
  }
  const wasKilled = await Promise.race([killed, action().then(() => false)]);
  for (const { target, name, original } of methods) target[name] = original;
  return wasKilled;
}

/** Runs `verify` after a restart, once for a kill at each write of `action` from `firstIndex`. */
async function forEachKill({ prepare, action, verify, firstIndex = 0 }) {
  for (let writeIndex = firstIndex, wasKilled = true; wasKilled; writeIndex++) {
    const phone = await setUpDiaries();
    await prepare?.(phone);
    wasKilled = await killAtWrite(phone.services, writeIndex, () => action(phone));
    await phone.restart();
    await verify(phone);
  }
}

describe('a kill at any write', () => {
  test('after the start of a sign-out leaves the diary locked and whole', () =>
    forEachKill({
      firstIndex: 1,
      action: (phone) => phone.signOut(),
      async verify(phone) {
        expect(phone.getState()).toMatchObject({ hasDiary: false, isAtWelcome: true });
        expect(phone.getRuntime().session.getAccountId()).toBeUndefined();
        await phone.signIn(ANA);
        expect(await phone.listFoods()).toEqual(['Ana food']);
      },
    }));

  test("of another account's sign-in never opens the diary under that account", () =>
    forEachKill({
      action: (phone) => phone.signIn(BEN),
      async verify(phone) {
        const isBen = phone.getRuntime().session.getAccountId() === BEN;
        expect(await phone.listFoods()).toEqual(isBen ? [] : ['Ana food']);
        await phone.signIn(ANA);
        expect(await phone.listFoods()).toEqual(['Ana food']);
      },
    }));

  test("of a wipe leaves another person's diary whole", () =>
    forEachKill({
      prepare: (phone) => phone.signIn(BEN).then(() => phone.logFood('Ben food')),
      firstIndex: 1,
      action: (phone) => phone.getRuntime().backup.wipe(),
      async verify(phone) {
        expect(await phone.listFoods()).toEqual([]);
        await phone.signIn(ANA);
        expect(await phone.listFoods()).toEqual(['Ana food']);
      },
    }));
});

describe('an install of version 1.0.0', () => {
  const getCredentials = (id) => ({ token: `token-${id}`, account: { id, email: id } });
  const openInstall = ({ ownerId, credentials, pastWelcome = true }) =>
    setUpAccount({
      person: null,
      databaseDump: `${readFixture('phone-v1.sql')} UPDATE profiles SET auth_uid = ${ownerId ? `'${ownerId}'` : 'NULL'}`,
      storedValues: {
        'mesura.settings': {
          state: { pastWelcome, hasSavedCredentials: true, appearance: 'dark' },
          version: 0,
        },
      },
      storedSecrets: { 'mesura.session': credentials },
    });
  const INSTALLS = {
    'signed in': { ownerId: ANA, credentials: getCredentials(ANA) },
    'as a guest': { credentials: { token: 'guest-token' } },
    'signed out': { ownerId: ANA, credentials: { token: 'guest-token' }, pastWelcome: false },
  };

  test.each(Object.entries(INSTALLS))('%s keeps its diary and session', async (_, install) => {
    const { getState, runtime } = await openInstall(install);
    expect(getState()).toMatchObject({
      hasDiary: true,
      token: install.credentials.token,
      isAtWelcome: install.pastWelcome === false,
    });
    expect(runtime.settings.define('appearance', 'system').get()).toBe('dark');
  });

  test.each([
    ['signed out', INSTALLS['signed out']],
    ['asking whether to keep the diary', { ownerId: ANA, credentials: getCredentials(BEN) }],
  ])("%s keeps its owner's diary from another account", async (_description, install) => {
    const { getState, signIn } = await openInstall(install);
    await signIn(BEN);
    expect(getState().hasDiary).toBe(false);
    await signIn(ANA);
    expect(getState().hasDiary).toBe(true);
  });
});

describe('a transfer that moves only the databases', () => {
  async function transferPhone(phone) {
    await AsyncStorage.clear();
    await phone.restart();
  }

  test('opens the only diary', async () => {
    const phone = await setUpDiaries();
    await transferPhone(phone);
    expect(await phone.listFoods()).toEqual(['Ana food']);
  });

  test('keeps a locked diary locked until its owner signs in', async () => {
    const phone = await setUpDiaries();
    await phone.signOut();
    await phone.logFood('Guest food');
    await transferPhone(phone);
    await phone.continueAsGuest();
    expect(await phone.listFoods()).toEqual(['Guest food']);
    await phone.signIn(ANA);
    expect(await phone.listFoods()).toEqual(['Ana food']);
  });
});
