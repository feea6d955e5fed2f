import { getAllowance } from '@mesura/core/contract/allowance';
import { HOUR_MS } from '@mesura/core/days';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { createErrorResponse } from '@/api/testing/mockApi';
import { exportedTables } from '@/features/backup/tables';
import { populateAllTables } from '@/features/backup/testing/populateAllTables';
import { flushPromises } from '../../../../tests/support/startedRuntime';
import { ANA, BEN } from './testing/setUpAccount';
import { setUpDiaries } from './testing/setUpDiaries';

let phone;
beforeEach(async () => {
  phone = await setUpDiaries();
});

async function rejectToken(code: string) {
  phone.api.routes['GET /allowance'] = () => createErrorResponse(401, code);
  await phone.getRuntime().api.call(getAllowance, {});
}

describe.each([
  ['a guest', () => phone.continueAsGuest()],
  ['another account', () => phone.signIn(BEN)],
])('after sign-out, %s', (_description, enterApp) => {
  test('starts with every table empty', async () => {
    await populateAllTables(phone.runtime);
    await phone.signOut();
    await enterApp();
    const { db } = phone.getRuntime();
    const tables = Object.values(exportedTables);
    const rowCounts = await db.read((sql) => Promise.all(tables.map((table) => sql.$count(table))));
    expect(rowCounts).toEqual(tables.map(() => 0));
  });

  test('starts at Onboarding', async () => {
    await phone.signOut();
    await enterApp();
    expect(phone.getState()).toMatchObject({ hasDiary: false, isAtWelcome: false });
  });

  test('is asked for AI consent', async () => {
    await phone.runtime.consent.grant();
    await phone.signOut();
    await enterApp();
    expect(phone.getRuntime().consent.isGranted()).toBe(false);
  });

  test('deletes only their own diary', async () => {
    await phone.signOut();
    await enterApp();
    await phone.logFood('Other food');
    await phone.getRuntime().account.deleteAccount();
    await phone.signIn(ANA);
    expect(await phone.listFoods()).toEqual(['Ana food']);
  });
});

describe('a locked diary', () => {
  test('opens with its consent when its owner signs in', async () => {
    await phone.runtime.consent.grant();
    await phone.signOut();
    await phone.signIn(ANA);
    expect(await phone.listFoods()).toEqual(['Ana food']);
    expect(phone.getRuntime().consent.isGranted()).toBe(true);
  });

  test("opens directly from another account's diary", async () => {
    await phone.signIn(BEN);
    await phone.logFood('Ben food');
    await phone.signIn(ANA);
    expect(await phone.listFoods()).toEqual(['Ana food']);
    await phone.signIn(BEN);
    expect(await phone.listFoods()).toEqual(['Ben food']);
  });

  test('opens for a new account with the same email address', async () => {
    await phone.signOut();
    phone.api.routes['POST /auth/email'] = () => ({
      token: 'new-token',
      account: { id: 'recreated', email: ANA },
    });
    await phone.signIn(ANA);
    expect(await phone.listFoods()).toEqual(['Ana food']);
  });

  test('opens for an Apple sign-in to the same account', async () => {
    phone = await setUpDiaries({ appleCredential: { identityToken: 'jwt' } });
    await phone.signOut();
    phone.api.routes['POST /auth/apple'] = () => ({
      token: 'token-apple',
      account: { id: ANA, email: null },
    });
    await phone.getRuntime().account.signInWithApple();
    expect(await phone.listFoods()).toEqual(['Ana food']);
  });

  test("leaves no copy of its owner's email address in the settings or the session", async () => {
    phone.api.routes['POST /auth/email'] = ({ body: { email } }) => ({
      token: 'token',
      account: { id: 'opaque-id', email },
    });
    await phone.signIn(ANA);
    await phone.signOut();
    const settings = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
    const session = await phone.runtime.services.secureStorage.read('mesura.session');
    expect(JSON.stringify([settings, session])).not.toContain(ANA);
  });

  test('has no scheduled reminders until it opens again', async () => {
    await phone.runtime.reminders.requestPermission();
    await phone.runtime.reminders.setEnabled(['lunch'], true);
    await phone.runtime.reminders.reschedule();
    const expectedReminders = await phone.push.pending();
    expect(expectedReminders).not.toEqual([]);

    await phone.signOut();
    await phone.getRuntime().runInBackground();
    expect(await phone.push.pending()).toEqual([]);

    await phone.signIn(ANA);
    await phone.getRuntime().runInBackground();
    expect(await phone.push.pending()).toEqual(expectedReminders);
  });

  test("does not enable the next person's health sync", async () => {
    await phone.runtime.profile.update({ healthSync: true });
    await phone.signOut();
    await phone.logFood('Guest food');
    expect(phone.getRuntime().profile.current().healthSync).toBe(false);
  });
});

describe("a locked diary's photo", () => {
  beforeEach(async () => {
    await phone.runtime.services.photoStore.save('photo', 'file:///plate.jpg');
    await phone.signOut();
  });

  test('is not listed in another diary', async () => {
    expect((await phone.getRuntime().services.photoStore.list()).size).toBe(0);
  });

  test.each([
    [47, 1],
    [48, 0],
  ])('after %d hours is stored %d times', async (hours, expectedCount) => {
    phone.clock.advance(hours * HOUR_MS);
    await phone.getRuntime().runInBackground();
    await phone.signIn(ANA);
    expect((await phone.getRuntime().services.photoStore.list()).size).toBe(expectedCount);
  });
});

describe('the runtime of a locked diary', () => {
  test('does not store a coach reply that arrives after the switch', async () => {
    await phone.runtime.consent.grant();
    phone.api.routes['GET /config'] = () => ({ aiProvider: 'Provider', scanTimeoutMs: 1000 });
    const switched = new Promise((resolve) => {
      phone.api.routes['POST /coach/messages'] = async () => {
        await phone.signIn(BEN);
        resolve(null);
        return { text: 'Reply' };
      };
    });
    void phone.runtime.coach.sendMessage('Question');
    await switched;
    await flushPromises();
    const { db } = phone.getRuntime();
    expect(await db.read((sql) => sql.$count(exportedTables.chatMessages))).toBe(0);
  });

  test('sends no request', async () => {
    await phone.signIn(BEN);
    phone.api.requests.length = 0;
    void phone.runtime.api.call(getAllowance, {});
    await flushPromises();
    expect(phone.api.requests).toEqual([]);
  });

  test('schedules no notification', async () => {
    await phone.signOut();
    void phone.runtime.services.push.schedule({ id: 'late', at: Infinity });
    await flushPromises();
    expect(await phone.push.pending()).toEqual([]);
  });

  test("does not overwrite the phone's settings", async () => {
    await phone.signOut();
    void phone.runtime.session.pastWelcome.set(true);
    await phone.restart();
    expect(phone.getState()).toMatchObject({ hasDiary: false, isAtWelcome: true });
  });

  test('ends a background task that is in progress', async () => {
    phone.api.routes['GET /subscription'] = () => phone.signOut().then(() => ({}));
    expect(await phone.runtime.runInBackground()).toBe(false);
  });
});

describe('after a 401', () => {
  beforeEach(() => rejectToken('unauthorized'));

  test('the diary stays open without an account', async () => {
    await phone.continueAsGuest();
    expect(await phone.listFoods()).toEqual(['Ana food']);
  });

  test.each([
    ['at Welcome', () => undefined],
    ['after Continue without account', () => phone.continueAsGuest()],
  ])('another account that signs in %s neither takes nor erases it', async (_, prepare) => {
    await prepare();
    await phone.signIn(BEN);
    expect(await phone.listFoods()).toEqual([]);
    await phone.signIn(ANA);
    expect(await phone.listFoods()).toEqual(['Ana food']);
  });
});

test.each([
  ['signed out and kept it', () => phone.runtime.account.signOutKeepingDiary()],
  [
    'deleted the account elsewhere',
    () => rejectToken('account_deleted').then(phone.continueAsGuest),
  ],
])('a diary whose owner %s goes to their next account', async (_description, becomeGuest) => {
  await becomeGuest();
  await phone.signIn(BEN);
  expect(await phone.listFoods()).toEqual(['Ana food']);
});

test("an unfinished Onboarding is not shown in the next person's diary", async () => {
  await phone.signOut();
  await phone.getRuntime().onboarding.updateAnswers({ weightKg: 123 });
  await phone.signIn(ANA);
  await phone.signOut();
  expect(phone.getRuntime().onboarding.store.getState().answers.weightKg).toBe(70);
});
