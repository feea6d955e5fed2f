import { DAY_MS } from '@mesura/core/days';
import { FREE_RETRIES } from '@mesura/core/limits';
import { purgeExpiredRows } from '../db/purge';
import { retainedUsage } from '../db/schema/allowance';
import { createEmail, setUpBackend } from '../testing/fixtures';
import { fetchUsedScans, MEAL_REPLY, requestScan, requestScans } from '../testing/meteredCalls';

const RICE_PER_100G = { kcal: 130, proteinG: 2.7, carbsG: 28, fatG: 0.3 };

const getBackend = setUpBackend();
let email, user;

const createGuest = async (usedToday) =>
  getBackend().as((await getBackend().as().post('/auth/device', { usedToday })).json().token);

const signOut = async () => getBackend().as((await user.post('/auth/sign-out')).json().token);

async function signInWithApple(sub) {
  const { apple, as } = getBackend();
  const { nonce } = (await as().post('/auth/apple/nonce')).json();
  const credential = await apple.issueCredential({ nonce, sub, email: undefined });
  return as((await as().post('/auth/apple', { ...credential, nonce })).json().token);
}

beforeEach(async () => {
  getBackend().model.always(MEAL_REPLY);
  await getBackend().db.delete(retainedUsage);
  email = createEmail();
  user = await getBackend().signIn(email);
});

describe('deleting an account', () => {
  test('and signing in again, repeatedly, gives no fourth scan', async () => {
    for (let index = 0; index < 3; index += 1) {
      await requestScan(user);
      await user.delete('/account');
      user = await getBackend().signIn(email);
    }
    expect((await requestScan(user)).json().reason).toBe('free_limit');
  });

  test('and signing in with the same Apple id keeps the usage', async () => {
    const appleUser = await signInWithApple('apple-user');
    await requestScans(appleUser, 2);
    await appleUser.delete('/account');
    expect(await fetchUsedScans(await signInWithApple('apple-user'))).toBe(2);
  });

  test('does not count a scan twice when the phone also reports it', async () => {
    await requestScan(user);
    await user.delete('/account');
    const guest = await createGuest({ scans: 1, coach: 0 });
    expect(await fetchUsedScans(await getBackend().signIn(email, guest))).toBe(1);
  });

  test('does not affect the next day', async () => {
    await requestScans(user, 3);
    await user.delete('/account');
    getBackend().clock.advance(DAY_MS);
    expect(await fetchUsedScans(await getBackend().signIn(email))).toBe(0);
  });

  test('leaves a hash that is purged when the day ends', async () => {
    const { db } = getBackend();
    await requestScan(user);
    const { resetsAt } = (await user.get('/allowance')).json();
    await user.delete('/account');
    expect(await db.$count(retainedUsage)).toBe(1);
    await purgeExpiredRows(db, new Date(resetsAt));
    expect(await db.$count(retainedUsage)).toBe(0);
  });

  test('leaves no hash if no free allowance was used', async () => {
    await user.delete('/account');
    expect(await getBackend().db.$count(retainedUsage)).toBe(0);
  });
});

test('a new guest starts with the usage that the phone reports', async () => {
  const guest = await createGuest({ scans: 2, coach: 5 });
  expect((await guest.get('/allowance')).json()).toMatchObject({
    scans: { used: 2 },
    coach: { used: 5 },
  });
});

test("a subscriber's scans are not charged to the next account on the phone", async () => {
  await getBackend().store.subscribe(getBackend().app, user.token);
  await requestScans(user, 4);
  expect(await fetchUsedScans(await getBackend().signIn(createEmail(), await signOut()))).toBe(0);
});

describe('a retry', () => {
  const REQUEST = { requestId: 'request-1' };
  const signIn = () => getBackend().signIn(email, user);

  test('is free after signing in', async () => {
    user = await createGuest();
    await requestScan(user, REQUEST);
    user = await signIn();
    await requestScan(user, REQUEST);
    expect(await fetchUsedScans(user)).toBe(1);
  });

  test.each([
    [FREE_RETRIES, 1],
    [FREE_RETRIES + 1, 2],
  ])('%i times, each under another identity, makes %i scans', async (retryCount, expectedCount) => {
    await requestScan(user, REQUEST);
    for (let index = 0; index < retryCount; index += 1) {
      user = await (index % 2 === 0 ? signOut() : signIn());
      await requestScan(user, REQUEST);
    }
    expect(await fetchUsedScans(user)).toBe(expectedCount);
  });

  test.each([
    [FREE_RETRIES, 0],
    [FREE_RETRIES + 1, 1],
  ])(
    'of a Pro scan %i times after signing out uses %i free scans',
    async (retryCount, expectedCount) => {
      await getBackend().store.subscribe(getBackend().app, user.token);
      await requestScan(user, REQUEST);
      user = await signOut();
      await requestScans(user, retryCount, REQUEST);
      expect(await fetchUsedScans(user)).toBe(expectedCount);
    },
  );

  test("is not used up by another account's identical requests", async () => {
    await requestScan(user, REQUEST);
    await requestScans(await createGuest(), FREE_RETRIES, REQUEST);
    await requestScans(user, FREE_RETRIES, REQUEST);
    expect(await fetchUsedScans(user)).toBe(1);
  });
});

test('a fix is still included in its scan after signing out', async () => {
  await requestScan(user);
  user = await signOut();
  getBackend().model.queue(JSON.stringify({ setShare: [{ id: 1, share: 0.5 }] }));
  const item = { id: 'rice', name: 'Rice', grams: 100, per100g: RICE_PER_100G };
  const fix = JSON.stringify({ words: 'I ate half', items: [item] });
  expect((await requestScan(user, { fix })).json().share).toBe(0.5);
  expect(await fetchUsedScans(user)).toBe(1);
});
