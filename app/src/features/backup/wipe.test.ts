import { count } from 'drizzle-orm';
import { dayTotals } from '@/db/schema/diary';
import { openTestRuntime } from '../../../../tests/support/runtime';

const WIPED_STATE = { hasProfile: false, token: undefined, hasAiConsent: false };

async function openUsedRuntime() {
  const { runtime, restart } = await openTestRuntime();
  await runtime.session.save({ token: 'account-token', account: { id: 'ana', email: null } });
  await runtime.consent.grant();
  return { runtime, restart };
}

const getState = ({ consent, profile, session }) => ({
  hasProfile: profile.current() !== null,
  token: session.store.getState().credentials?.token,
  hasAiConsent: consent.isGranted(),
});

/** Simulates a kill: the next call of the method never returns. Resolves once it is called. */
const hangNextCall = (object, methodName) =>
  new Promise((resolve) => {
    jest.spyOn(object, methodName).mockImplementationOnce(() => new Promise(() => resolve(null)));
  });

test.each([
  ['the database', (runtime) => hangNextCall(runtime.db, 'clear')],
  ['the token', (runtime) => hangNextCall(runtime.services.secureStorage, 'remove')],
  ['the settings', (runtime) => hangNextCall(runtime.settings, 'clear')],
])('the next launch finishes a wipe that was killed before removing %s', async (_, hangStep) => {
  const { runtime, restart } = await openUsedRuntime();
  const stepReached = hangStep(runtime);
  void runtime.backup.wipe();
  await stepReached;

  expect(getState(await restart())).toEqual(WIPED_STATE);
});

test('the next launch does not repeat a wipe that failed with an error', async () => {
  const { runtime, restart } = await openUsedRuntime();
  jest.spyOn(runtime.db, 'clear').mockRejectedValueOnce(new Error('disk I/O error'));
  await expect(runtime.backup.wipe()).rejects.toThrow('disk I/O error');

  expect(getState(await restart()).hasProfile).toBe(true);
});

test('the next launch does not repeat a completed wipe', async () => {
  const { runtime, restart } = await openUsedRuntime();
  await runtime.backup.wipe();
  await runtime.session.save({ token: 'new-token' });

  expect(getState(await restart()).token).toBe('new-token');
});

test('a wipe succeeds while a screen keeps reading the database', async () => {
  const { runtime } = await openUsedRuntime();
  // One read starts per microtask, so that some statement is active throughout.
  runtime.events.on(['reloaded'], async () => {
    for (let index = 0; index < 50; index++) {
      void runtime.db.read((sql) => sql.select({ dayCount: count() }).from(dayTotals));
      await Promise.resolve();
    }
  });

  await runtime.backup.wipe();

  expect(getState(runtime)).toEqual(WIPED_STATE);
});
